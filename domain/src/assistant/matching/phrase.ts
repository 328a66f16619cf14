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

function fillsSlot(slot: Slot, tokenTerms: string[]): boolean {
  for (let index = 0; index < tokenTerms.length; index++) {
    if (slot.terms.includes(tokenTerms[index])) return true;
  }
  return false;
}

function matchSlots(sequence: Sequence, slotIndex: number, reading: Reading, index: number): number[] | null {
  const { tokens, termsByToken } = reading;
  if (!fillsSlot(sequence.slots[slotIndex], termsByToken[index])) return null;
  if (slotIndex === sequence.slots.length - 1) {
    return sequence.endsClause && tokens[index + 1]?.clauseIndex === tokens[index].clauseIndex
      ? null
      : [index];
  }
  const lastIndex = index + 1 + sequence.slots[slotIndex + 1].maxGap;
  for (let next = index + 1; next <= lastIndex; next++) {
    if (tokens[next]?.sentenceIndex !== tokens[index].sentenceIndex) break;
    const rest = matchSlots(sequence, slotIndex + 1, reading, next);
    if (rest) return [index, ...rest];
  }
  return null;
}

function matchSequence(sequence: Sequence, reading: Reading, index: number): number[] | null {
  const { tokens } = reading;
  if (sequence.startsClause && tokens[index - 1]?.clauseIndex === tokens[index].clauseIndex) return null;
  return matchSlots(sequence, 0, reading, index);
}

function matchNearby(sequence: Sequence, reading: Reading, usedIndexes: number[]): number[] | null {
  const first = Math.max(0, usedIndexes[0] - MAX_DISTANCE_WORDS);
  const last = Math.min(reading.tokens.length - 1, usedIndexes[usedIndexes.length - 1] + MAX_DISTANCE_WORDS);
  for (let index = first; index <= last; index++) {
    const indexes = matchSequence(sequence, reading, index);
    if (indexes?.every((matchedIndex) => !usedIndexes.includes(matchedIndex))) return indexes;
  }
  return null;
}

/** Returns the ascending indexes of the matched tokens if the first sequence of `phrase` starts at `index`. */
export function matchPhrase(phrase: Phrase, reading: Reading, index: number): number[] | null {
  let indexes = matchSequence(phrase[0], reading, index);
  for (let sequenceIndex = 1; indexes && sequenceIndex < phrase.length; sequenceIndex++) {
    const nearbyIndexes = matchNearby(phrase[sequenceIndex], reading, indexes);
    indexes = nearbyIndexes && [...indexes, ...nearbyIndexes].sort((left, right) => left - right);
  }
  return indexes;
}
