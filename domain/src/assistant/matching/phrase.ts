import type { Token } from './tokenize';

interface Slot {
  terms: string[];
  /** How many other words may stand before this slot. */
  maxGap: number;
}

interface Sequence {
  slots: Slot[];
  startsClause: boolean;
  endsClause: boolean;
}

/** Sequences that must all occur near the first one, in any order. */
export type Phrase = Sequence[];

/** A message in one spelling: `termsByToken[i]` holds the vocabulary terms that `tokens[i]` matches. */
export interface Reading {
  tokens: Token[];
  termsByToken: string[][];
}

const MAX_GAP_WORDS = 3;
const MAX_DISTANCE_WORDS = 6;

function parseSequence(source: string): Sequence {
  const slots: Slot[] = [];
  let maxGap = 0;
  for (const word of source.split(' ')) {
    if (word === '..') maxGap += MAX_GAP_WORDS;
    else if (word !== '^' && word !== '$') {
      slots.push({ terms: word.split('|'), maxGap });
      maxGap = 0;
    }
  }
  return { slots, startsClause: source.startsWith('^'), endsClause: source.endsWith(' $') };
}

/** Parses a comma-separated list of phrases. docs/recognition.md describes the syntax. */
export function parsePhrases(source: string): Phrase[] {
  return source
    .replace(/\n */g, ' ')
    .replaceAll('| ', '|')
    .split(',')
    .map((phrase) => phrase.trim())
    .filter((phrase) => phrase !== '')
    .map((phrase) => phrase.split(' + ').map(parseSequence));
}

function isSameClause({ tokens }: Reading, leftIndex: number, rightIndex: number): boolean {
  return tokens[leftIndex]?.clauseIndex === tokens[rightIndex]?.clauseIndex;
}

function matchSlots(sequence: Sequence, slotIndex: number, reading: Reading, index: number): number[] | null {
  const slot = sequence.slots[slotIndex];
  if (!slot || !reading.termsByToken[index]?.some((term) => slot.terms.includes(term))) return null;
  const nextSlot = sequence.slots[slotIndex + 1];
  if (!nextSlot) return sequence.endsClause && isSameClause(reading, index, index + 1) ? null : [index];
  for (let next = index + 1; next <= index + 1 + nextSlot.maxGap; next++) {
    if (reading.tokens[next]?.sentenceIndex !== reading.tokens[index]?.sentenceIndex) break;
    const rest = matchSlots(sequence, slotIndex + 1, reading, next);
    if (rest) return [index, ...rest];
  }
  return null;
}

function matchSequence(sequence: Sequence, reading: Reading, index: number): number[] | null {
  if (sequence.startsClause && isSameClause(reading, index - 1, index)) return null;
  return matchSlots(sequence, 0, reading, index);
}

function matchNearby(sequence: Sequence, reading: Reading, usedIndexes: number[]): number[] | null {
  const first = Math.max(0, Math.min(...usedIndexes) - MAX_DISTANCE_WORDS);
  const last = Math.min(reading.tokens.length - 1, Math.max(...usedIndexes) + MAX_DISTANCE_WORDS);
  for (let index = first; index <= last; index++) {
    const indexes = matchSequence(sequence, reading, index);
    if (indexes?.every((matchedIndex) => !usedIndexes.includes(matchedIndex))) return indexes;
  }
  return null;
}

/** Returns the indexes of the matched tokens if the first sequence of `phrase` starts at `index`. */
export function matchPhrase(phrase: Phrase, reading: Reading, index: number): number[] | null {
  const usedIndexes: number[] = [];
  for (const sequence of phrase) {
    const indexes =
      usedIndexes.length === 0
        ? matchSequence(sequence, reading, index)
        : matchNearby(sequence, reading, usedIndexes);
    if (!indexes) return null;
    usedIndexes.push(...indexes);
  }
  return usedIndexes;
}
