import type { Token } from '../matching/tokenize';

const FRAGMENT_LENGTHS = [3, 4];

/** Lists the distinct words, word pairs and letter sequences of a message. An underscore marks a word boundary. */
export function listFragments(tokens: Token[]): string[] {
  const fragments = new Set<string>();
  let previousText = '^';
  for (const { text } of tokens) {
    const word = `_${text}_`;
    fragments.add(word).add(previousText + word);
    for (const length of FRAGMENT_LENGTHS) {
      for (let end = length; end <= word.length; end++) fragments.add(word.slice(end - length, end));
    }
    previousText = text;
  }
  return [...fragments];
}
