import type { Source } from '../content/source';
import type { Lang } from '../language';
import { formatDate } from '../text/format';

/** Returns the cited sources, newest first and undated last. */
export function listCitedSources(sources: readonly Source[], sourceIds: readonly string[]): Source[] {
  const getSortKey = ({ date }: Source): number => (date === 'undated' ? 0 : Date.parse(date));
  return sources
    .filter((source) => sourceIds.includes(source.id))
    .sort((first, second) => getSortKey(second) - getSortKey(first));
}

export function formatSource({ publisher, date }: Source, lang: Lang): string {
  return `${publisher}, ${formatDate(date, lang)}`;
}
