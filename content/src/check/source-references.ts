import type { Source } from '@travel-safety/domain/content/source';
import type { LocatedRecord } from './data-reader';
import type { Problem } from './problem';

/** Collects every `sourceIds` array in `value`, at any depth. */
export function collectCitations(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    key === 'sourceIds' ? [child as string[]] : collectCitations(child),
  );
}

export function checkSourceReferences(records: LocatedRecord<unknown>[], sources: Source[]): Problem[] {
  const knownIds = new Set(sources.map((source) => source.id));
  return records.flatMap(({ file, record, value }) =>
    collectCitations(value)
      .flat()
      .filter((id) => !knownIds.has(id))
      .map((id) => ({ file, record, cause: `source "${id}" is not in sources.json` })),
  );
}
