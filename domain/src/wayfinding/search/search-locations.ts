import FlatQueue from 'flatqueue';
import type { LatLng } from '../../geo/coordinates';
import type { Atlas } from '../../map/atlas';
import type { Point } from '../../map/planar';
import { toGridPoint } from '../pack/grid';
import { listSearchKeys } from '../pack/search-keys';
import type { PackedSearchEntry } from '../pack/search-entry-codec';
import type { LocationKind } from '../pack/wayfinding-pack';
import { matchEntries } from './key-matches';
import { getSearchResult, type SearchResult } from './search-result';

export const MAX_SEARCH_LENGTH = 100;
const MAX_TERM_COUNT = 8;
const MAX_RESULT_COUNT = 20;

// People confuse these words or copy them from an address, so a result need not have them.
const OPTIONAL_WORDS =
  'street avenue road lane square the of georgia ქუჩა გამზირი მოედანი საქართველო улица проспект переулок площадь грузия';

const MATCH_QUALITY_WEIGHT = 100;
const NAME_COVERAGE_WEIGHT = 12;
// Greater than the sum of the other weights, so the entry that matches the most words ranks first.
const MISSING_TERM_PENALTY = 200;
// She looks for a town or a sight anywhere in the country, but for a street or a service near her.
const KIND_RANKS: Record<LocationKind, { weight: number; penaltyPerDoubling: number }> = {
  city: { weight: 46, penaltyPerDoubling: 0.5 },
  zone: { weight: 36, penaltyPerDoubling: 1.2 },
  town: { weight: 36, penaltyPerDoubling: 1.2 },
  occupiedArea: { weight: 36, penaltyPerDoubling: 1.2 },
  sight: { weight: 34, penaltyPerDoubling: 1.8 },
  district: { weight: 22, penaltyPerDoubling: 1.2 },
  village: { weight: 18, penaltyPerDoubling: 1.2 },
  mainStreet: { weight: 35, penaltyPerDoubling: 3.5 },
  editorPlace: { weight: 32, penaltyPerDoubling: 3.5 },
  street: { weight: 26, penaltyPerDoubling: 3.5 },
  mapPlace: { weight: 22, penaltyPerDoubling: 3.5 },
};
// Distance doublings are counted from about 300 m, in grid units.
const BASE_DISTANCE = 340;
// Without a position, everything counts as about 10 km away.
const DEFAULT_DOUBLING_COUNT = 5;

interface Term {
  isOptional: boolean;
  qualityByEntryIndex: Map<number, number>;
}

function listTerms({ mapPack, getSearchPostings }: Atlas, query: string): Term[] {
  const queryKeys = listSearchKeys(query.slice(0, MAX_SEARCH_LENGTH)).slice(0, MAX_TERM_COUNT);
  const optionalKeys = listSearchKeys(OPTIONAL_WORDS);
  // A house number, an initial, or the start of an optional word.
  const isOptional = (key: string): boolean =>
    /^(\d+|.)$/.test(key) || optionalKeys.some((optionalKey) => optionalKey.startsWith(key));
  const hasRequiredKey = !queryKeys.every(isOptional);
  return queryKeys.map((key) => ({
    isOptional: hasRequiredKey && isOptional(key),
    qualityByEntryIndex: matchEntries(mapPack.searchIndex.keys, getSearchPostings(), key),
  }));
}

/** The score is positive only when every required term matches the entry or its town. */
function scoreEntry(
  entryIndex: number,
  entry: PackedSearchEntry,
  terms: Term[],
  origin: Point | null,
): number {
  const { x, y, kind, townEntryIndex, wordCount } = entry;
  let minQuality = 1;
  let matchedWordCount = 0;
  let missingTermCount = 0;
  for (const { isOptional, qualityByEntryIndex } of terms) {
    const quality = qualityByEntryIndex.get(entryIndex) ?? 0;
    if (quality > 0) matchedWordCount++;
    if (isOptional) continue;
    const termQuality = quality || qualityByEntryIndex.get(townEntryIndex);
    if (termQuality === undefined) missingTermCount++;
    else minQuality = Math.min(minQuality, termQuality);
  }
  const { weight, penaltyPerDoubling } = KIND_RANKS[kind];
  const doublingCount = origin
    ? Math.log2(1 + Math.hypot(x - origin.x, y - origin.y) / BASE_DISTANCE)
    : DEFAULT_DOUBLING_COUNT;
  return (
    MATCH_QUALITY_WEIGHT * minQuality +
    NAME_COVERAGE_WEIGHT * Math.min(1, matchedWordCount / wordCount) +
    weight -
    penaltyPerDoubling * doublingCount -
    MISSING_TERM_PENALTY * missingTermCount
  );
}

/**
 * Finds zones, streets, towns and places by a name in any of the three scripts, best first. When nothing matches every
 * word, as with a pasted address that names a hotel, the entries that match the most words are returned.
 */
export function searchLocations(atlas: Atlas, query: string, origin: LatLng | null): SearchResult[] {
  const entries = atlas.getSearchEntries();
  const terms = listTerms(atlas, query);
  const originPoint = origin && toGridPoint(origin);

  const queue = new FlatQueue<number>();
  for (const term of terms.filter(({ isOptional }) => !isOptional)) {
    term.qualityByEntryIndex.forEach((_, entryIndex) => {
      const score = scoreEntry(entryIndex, entries[entryIndex] as PackedSearchEntry, terms, originPoint);
      queue.push(entryIndex, -score);
    });
  }
  const bestEntryIndexes = new Set<number>();
  const getNextScore = (): number => -(queue.peekValue() ?? Infinity);
  const minScore = getNextScore() > 0 ? 0 : -Infinity;
  while (getNextScore() > minScore && bestEntryIndexes.size < MAX_RESULT_COUNT)
    bestEntryIndexes.add(queue.pop() as number);
  return [...bestEntryIndexes].map((entryIndex) => getSearchResult(atlas, entryIndex));
}

/** Returns the first house number in `query`, such as `15` or `37a`, or an empty string. A postcode has 4 digits. */
export function findHouseNumber(query: string, { name }: SearchResult): string {
  const nameNumbers: string[] = Object.values(name).join().match(/\d+/g) ?? [];
  const isHouseNumber = (word: string): boolean =>
    /^\d{1,3}(\p{L}|\/\d+)?$/u.test(word) && !nameNumbers.includes(word);
  return query.split(/[\s,.#№]+/).find(isHouseNumber) ?? '';
}
