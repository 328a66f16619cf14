import { tokenizeText } from '../matching/tokenize';

const STEM_LENGTH = 5;

/** Truncates each word, which approximates its stem in all three languages. */
export function listStems(text: string): string[] {
  const words = tokenizeText(text).filter((token) => token.text !== '?');
  return [...new Set(words.map((word) => word.text.slice(0, STEM_LENGTH)))];
}

/** Returns a function that sums the lengths of the keywords that begin a word of `text`: a longer one is more specific. */
export function createKeywordScorer(text: string): (keywords: string[]) => number {
  const words = tokenizeText(text)
    .map((token) => ` ${token.text}`)
    .join('');
  return (keywords) =>
    keywords.filter((keyword) => words.includes(` ${keyword.replace('-', ' ').replace("'", '')}`)).join('')
      .length;
}

/** Returns the first item with the highest positive score. */
export function findBestMatch<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? items[scores.indexOf(bestScore)] : undefined;
}
