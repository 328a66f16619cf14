import { decodeIntegers } from '../../map/pack/varint';
import { findFirstIndex } from '../binary-search';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
// The trie is widest at its root, so a second edit is tried only from this depth.
const MIN_SECOND_EDIT_DEPTH = 3;
const MIN_STEM_LENGTH = 5;

const INFLECTION_PENALTY = 0.05;
const EDIT_PENALTY = 0.35;
const PREFIX_PENALTY = 0.12;

/** A node of the implicit trie: the sorted keys in `[low, high)`, which share their first `depth` letters. */
interface KeyRange {
  low: number;
  high: number;
  depth: number;
}

function narrowRange(keys: string[], { low, high, depth }: KeyRange, letter: string): KeyRange {
  const start = findFirstIndex(low, high, (index) => (keys[index] as string).charAt(depth) >= letter);
  const end = findFirstIndex(start, high, (index) => (keys[index] as string).charAt(depth) > letter);
  return { low: start, high: end, depth: depth + 1 };
}

function getMaxEditCount(queryKey: string): number {
  if (queryKey.length < MIN_LENGTH_FOR_ONE_EDIT || /\d/.test(queryKey)) return 0;
  return queryKey.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
}

/** Returns a quality up to 1, by key index, for each key that starts with `queryKey` or with a misspelling of it. */
function matchKeys(keys: string[], queryKey: string): Map<number, number> {
  const maxEditCount = getMaxEditCount(queryKey);
  const qualityByKeyIndex = new Map<number, number>();

  function recordMatches({ low, high, depth }: KeyRange, editCount: number): void {
    for (let index = low; index < high; index++) {
      const isWholeKey = (keys[index] as string).length === depth;
      // One letter is the prefix of too many keys to mean anything. The whole key sorts first.
      if (!isWholeKey && queryKey.length === 1) return;
      const quality = 1 - editCount * EDIT_PENALTY - (isWholeKey ? 0 : PREFIX_PENALTY);
      if (quality > (qualityByKeyIndex.get(index) ?? 0)) qualityByKeyIndex.set(index, quality);
    }
  }

  function visitRange(range: KeyRange, offset: number, editCount: number): void {
    if (range.low === range.high) return;
    if (offset === queryKey.length) return recordMatches(range, editCount);
    const letter = queryKey.charAt(offset);
    visitRange(narrowRange(keys, range, letter), offset + 1, editCount);
    // A Russian or Georgian genitive adds one letter to a name: Пушкина, Pushkin.
    const isInflection =
      editCount === 0 && offset >= MIN_STEM_LENGTH && keys[range.low] === queryKey.slice(0, -1);
    if (isInflection) qualityByKeyIndex.set(range.low, 1 - INFLECTION_PENALTY);
    if (editCount === maxEditCount || (editCount > 0 && range.depth < MIN_SECOND_EDIT_DEPTH)) return;

    // An extra letter in the query, then two swapped letters.
    visitRange(range, offset + 1, editCount + 1);
    if (offset + 1 < queryKey.length) {
      const swappedRange = narrowRange(keys, narrowRange(keys, range, queryKey.charAt(offset + 1)), letter);
      visitRange(swappedRange, offset + 2, editCount + 1);
    }
    // A wrong letter, then a missing one.
    for (let low = range.low; low < range.high;) {
      const keyLetter = (keys[low] as string).charAt(range.depth);
      const child = narrowRange(keys, range, keyLetter);
      low = child.high;
      if (keyLetter === '' || keyLetter === letter) continue;
      visitRange(child, offset + 1, editCount + 1);
      visitRange(child, offset, editCount + 1);
    }
  }

  visitRange({ low: 0, high: keys.length, depth: 0 }, 0, 0);
  return qualityByKeyIndex;
}

/** Returns the quality of the best match of `queryKey` in each entry that has one, by entry index. */
export function matchEntries(keys: string[], postings: string[], queryKey: string): Map<number, number> {
  const qualityByEntryIndex = new Map<number, number>();
  matchKeys(keys, queryKey).forEach((quality, keyIndex) => {
    let entryIndex = 0;
    for (const delta of decodeIntegers(postings[keyIndex] as string)) {
      entryIndex += delta;
      if (quality > (qualityByEntryIndex.get(entryIndex) ?? 0)) qualityByEntryIndex.set(entryIndex, quality);
    }
  });
  return qualityByEntryIndex;
}
