import { pack } from '@travel-safety/content/pack';
import { formatSource, listCitedSources } from '@travel-safety/domain/help/sources';
import type { ReactElement } from 'react';
import { useLang, useMessages } from '../i18n/language-context';
import { sourceMessages } from '../i18n/sources';
import { Text } from './text';

/** One line of small print with the publisher and date of each source, newest first. */
export function SourceNote({ sourceIds }: { sourceIds: readonly string[] }): ReactElement | null {
  const t = useMessages(sourceMessages);
  const lang = useLang();
  const citations = listCitedSources(pack.sources, sourceIds).map((source) => formatSource(source, lang));
  if (citations.length === 0) return null;
  return (
    <Text variant="caption" color="textMuted">
      {citations.length === 1 ? t.source : t.sources}: {citations.join(' · ')}
    </Text>
  );
}
