import { matchPhrase, type Reading } from './phrase';
import { buildPhraseIndex, type PhraseIndex, type Vocabulary } from './phrase-index';
import { SPELLINGS, type Spelling } from './spellings';
import type { Token, TokenRange } from './tokenize';

export interface Match<Id> extends TokenRange {
  id: Id;
  /** The matched tokens, without those skipped by a gap. */
  tokenIndexes: number[];
  /** True if no token matched as typed, so the match rests on typo correction alone. */
  isCorrected: boolean;
  /** True if every token matched as typed. */
  isExact: boolean;
}

export type Matcher<Id> = (tokens: Token[]) => Match<Id>[];

interface Candidate<Id> {
  spelling: Spelling;
  index: PhraseIndex<Id>;
  exactTermsByToken: string[][];
  knownLetterCount: number;
}

/** Latin text is read in each language that knows at least this share of what the best language knows. */
const MIN_COVERAGE_RATIO = 0.6;
/** A language that knows fewer letters of a message rules out no other language. */
const MIN_IDENTIFYING_LETTER_COUNT = 7;
const NUMBER_TERM = '#';

/** A message of only numbers and symbols is read as English. */
function selectSpellings(tokens: Token[]): Spelling[] {
  const spellings = SPELLINGS.filter(({ script }) => tokens.some((token) => token.script === script));
  return spellings.length > 0 ? spellings : SPELLINGS.filter(({ lang }) => lang === 'en');
}

function createCandidate<Id>(tokens: Token[], spelling: Spelling, index: PhraseIndex<Id>): Candidate<Id> {
  let knownLetterCount = 0;
  const exactTermsByToken = tokens.map(({ text, script }) => {
    if (script === 'other') return /^\d/.test(text) ? [text, NUMBER_TERM] : [text];
    if (script !== spelling.script) return [];
    const terms = spelling.getKeys(text).flatMap(index.lexicon.findExactTerms);
    if (terms.length > 0) knownLetterCount += text.length;
    return terms;
  });
  return { spelling, index, exactTermsByToken, knownLetterCount };
}

function isPlausible<Id>(candidate: Candidate<Id>, candidates: Candidate<Id>[]): boolean {
  return candidates
    .filter((other) => other.spelling.script === candidate.spelling.script)
    .filter((other) => other.knownLetterCount >= MIN_IDENTIFYING_LETTER_COUNT)
    .every((other) => candidate.knownLetterCount >= other.knownLetterCount * MIN_COVERAGE_RATIO);
}

function createReading<Id>(tokens: Token[], { spelling, index, exactTermsByToken }: Candidate<Id>): Reading {
  const termsByToken = tokens.map(({ text, script }, tokenIndex) => {
    const exactTerms = exactTermsByToken[tokenIndex] ?? [];
    const isUnknown = exactTerms.length === 0 && script === spelling.script;
    const terms = isUnknown ? spelling.getKeys(text).flatMap(index.lexicon.findSimilarTerms) : exactTerms;
    return [...new Set([...terms, ...terms.flatMap((term) => index.classNamesByTerm.get(term) ?? [])])];
  });
  return { tokens, termsByToken };
}

function findMatches<Id>(tokens: Token[], candidate: Candidate<Id>): Match<Id>[] {
  const reading = createReading(tokens, candidate);
  const isUnknownToken = (index: number): boolean => candidate.exactTermsByToken[index]?.length === 0;
  const matches: Match<Id>[] = [];
  reading.termsByToken.forEach((terms, tokenIndex) => {
    for (const term of terms) {
      candidate.index.phrasesByFirstTerm.get(term)?.forEach(({ id, phrase }) => {
        const tokenIndexes = matchPhrase(phrase, reading, tokenIndex);
        if (!tokenIndexes) return;
        matches.push({
          id,
          tokenIndexes,
          start: Math.min(...tokenIndexes),
          end: Math.max(...tokenIndexes) + 1,
          isCorrected: tokenIndexes.every(isUnknownToken),
          isExact: !tokenIndexes.some(isUnknownToken),
        });
      });
    }
  });
  return matches;
}

/**
 * Returns a function that finds every concept of `vocabulary` in a message, in any of the three languages
 * and in Latin-spelled Georgian and Russian. The index of each spelling is built on first use.
 */
export function createMatcher<Id>(vocabulary: Vocabulary<Id>): Matcher<Id> {
  const indexes = new Map<Spelling, PhraseIndex<Id>>();

  function getIndex(spelling: Spelling): PhraseIndex<Id> {
    const index = indexes.get(spelling) ?? buildPhraseIndex(vocabulary, spelling);
    indexes.set(spelling, index);
    return index;
  }

  return (tokens) => {
    const candidates = selectSpellings(tokens).map((spelling) =>
      createCandidate(tokens, spelling, getIndex(spelling)),
    );
    return candidates
      .filter((candidate) => isPlausible(candidate, candidates))
      .flatMap((candidate) => findMatches(tokens, candidate));
  };
}
