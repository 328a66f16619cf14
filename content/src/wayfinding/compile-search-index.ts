import { encodeIntegers, TEXT_SEPARATOR } from '@travel-safety/domain/map/pack/varint';
import { listSearchKeys } from '@travel-safety/domain/wayfinding/pack/search-keys';
import { encodeSearchEntries, NO_TOWN } from '@travel-safety/domain/wayfinding/pack/search-entry-codec';
import type { PackedSearchIndex } from '@travel-safety/domain/wayfinding/pack/wayfinding-pack';
import { listSearchEntries, type SearchEntry, type SearchSources } from './search-entries';

// Thousands of names have these words. A query treats them as optional.
const UNINDEXED_KEYS = listSearchKeys('street ქუჩა улица');

function listIndexedKeys(text: string): string[] {
  return [...new Set(listSearchKeys(text))].filter((key) => !UNINDEXED_KEYS.includes(key));
}

export function compileSearchIndex(sources: SearchSources): PackedSearchIndex {
  const entries = listSearchEntries(sources);
  const indexByEntry = new Map<SearchEntry | undefined, number>(
    entries.map((entry, index) => [entry, index]),
  );

  const entryIndexesByKey = new Map<string, number[]>();
  entries.forEach(({ name, aliases = [] }, entryIndex) => {
    for (const key of listIndexedKeys([...Object.values(name), ...aliases].join(' '))) {
      const entryIndexes = entryIndexesByKey.get(key) ?? [];
      entryIndexes.push(entryIndex);
      entryIndexesByKey.set(key, entryIndexes);
    }
  });

  const keys = [...entryIndexesByKey.keys()].sort();
  return {
    entries: encodeSearchEntries(
      entries.map((entry) => ({
        ...entry,
        townEntryIndex: indexByEntry.get(entry.town) ?? NO_TOWN,
        wordCount: Math.max(1, listIndexedKeys(entry.name.en).length),
      })),
    ),
    keys,
    postings: keys
      .map((key) => {
        const entryIndexes = entryIndexesByKey.get(key) as number[];
        return encodeIntegers(entryIndexes.map((value, index) => value - (entryIndexes[index - 1] ?? 0)));
      })
      .join(TEXT_SEPARATOR),
  };
}
