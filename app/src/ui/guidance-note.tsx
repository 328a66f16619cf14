import type { ReactElement } from 'react';
import { useMessages } from '../i18n/language-context';
import { sourceMessages } from '../i18n/sources';
import { Text } from './text';

/** Small print for model-written text, of which the cited sources support only a part. */
export function GuidanceNote(): ReactElement {
  const t = useMessages(sourceMessages);
  return (
    <Text variant="caption" color="textMuted">
      {t.guidance}
    </Text>
  );
}
