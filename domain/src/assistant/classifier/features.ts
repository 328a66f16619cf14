import type { MessageAnalysis } from '../analyze-message';
import type { Token, TokenRange } from '../matching/tokenize';

const NGRAM_LENGTHS = [4, 5];
/** Present in every message, so its weight is the intercept. */
const BIAS_FEATURE = '@bias';
const NATIVE_LETTERS = 'აბგდევზთიკლმნოპჟრსტუფქღყშჩცძწჭხჯჰабвгдежзийклмнопрстуфхцчшщыэюя';
const LATIN_SPELLINGS = `a b g d e v z t i k l m n o p j r s t u f q g y sh ch c dz w ch x j h
  a b v g d e zh z i y k l m n o p r s t u f h c ch sh sch y e yu ya`.split(/\s+/);

/** A word then has the same features in its own script and in Latin spelling. Drops ъ and ь. */
function romanizeWord(word: string): string {
  return word.replace(/[ა-ჰа-я]/g, (letter) => LATIN_SPELLINGS[NATIVE_LETTERS.indexOf(letter)] ?? '');
}

/** Lists the words, word bigrams and character n-grams of `tokens`. `_` marks a word boundary. */
function listNgrams(tokens: Token[]): string[] {
  const ngrams: string[] = [];
  let previousWord = '^';
  for (const { text } of tokens) {
    const word = romanizeWord(text);
    const paddedWord = `_${word}_`;
    ngrams.push(paddedWord, previousWord + paddedWord);
    for (const length of NGRAM_LENGTHS) {
      for (let end = length; end <= paddedWord.length; end++)
        ngrams.push(paddedWord.slice(end - length, end));
    }
    previousWord = word;
  }
  return ngrams;
}

/**
 * Lists the distinct n-grams and vocabulary concepts in `range`. Danger signs are excluded: they are tuned
 * on the training messages, so the classifier would rely on them and learn nothing else.
 */
export function extractFeatures(
  { tokens, cues, wordClasses, topicSigns, categories }: MessageAnalysis,
  range: TokenRange = { start: 0, end: tokens.length },
): string[] {
  const isInRange = ({ start, end }: TokenRange): boolean => start >= range.start && end <= range.end;
  const concepts = [
    ...[...cues, ...wordClasses, ...categories].filter(isInRange).map(({ id }) => `@${id}`),
    ...topicSigns.filter(isInRange).map(({ id }) => `@${id.topic}:${id.strength}`),
  ];
  return [...new Set([BIAS_FEATURE, ...listNgrams(tokens.slice(range.start, range.end)), ...concepts])];
}

/** Returns the value of each feature in a vector of unit length, so that long messages do not score higher. */
export function getFeatureValue(features: string[]): number {
  return 1 / Math.sqrt(features.length);
}
