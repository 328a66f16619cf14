interface TrieNode {
  children: Record<string, TrieNode | undefined>;
  /** The term that matches when the key ends at this node. */
  word?: string;
  /** The term that matches whatever follows this node. */
  stem?: string;
}

export interface Lexicon {
  /** Returns the terms that `key` matches as typed, or else without its repeated letters. */
  findExactTerms(key: string): string[];
  /** Returns the terms within one typing error of `key`. The first letter must be right. */
  findSimilarTerms(key: string): string[];
}

/** The longest Georgian preverb with its person marker, as in გადმოგვ-. */
const MAX_PREFIX_LENGTH = 7;
const MAX_CORRECTED_KEY_LENGTH = 24;
// Shorter terms have too many real words one edit away. A stem's length includes its asterisk.
const MIN_TRANSPOSED_WORD_LENGTH = 4;
const MIN_EDITED_WORD_LENGTH = 5;
const MIN_EDITED_STEM_LENGTH = 7;

function insertTerm(root: TrieNode, term: string): void {
  const isStem = term.endsWith('*');
  const end = isStem ? term.length - 1 : term.length;
  let node = root;
  for (let index = term.startsWith('*') ? 1 : 0; index < end; index++) {
    node = node.children[term.charAt(index)] ??= { children: {} };
  }
  if (isStem) node.stem = term;
  else node.word = term;
}

/** Adds to `terms` each term reached by following `key` from `offset`, starting at `start`. */
function collectTerms(start: TrieNode | undefined, key: string, offset: number, terms: string[]): void {
  for (let node = start, index = offset; node; node = node.children[key.charAt(index++)]) {
    if (node.stem) terms.push(node.stem);
    if (index < key.length) continue;
    if (node.word) terms.push(node.word);
    return;
  }
}

function isCorrectable(term: string, minWordLength: number): boolean {
  return term.length >= (term.endsWith('*') ? MIN_EDITED_STEM_LENGTH : minWordLength);
}

function findTermsWithinOneEdit(root: TrieNode, key: string): string[] {
  const transposed: string[] = [];
  const edited: string[] = [];
  let node = root.children[key.charAt(0)];
  for (let index = 1; node && index <= key.length; node = node.children[key.charAt(index++)]) {
    const hasLetter = index < key.length;
    if (index + 1 < key.length) {
      collectTerms(
        node.children[key.charAt(index + 1)]?.children[key.charAt(index)],
        key,
        index + 2,
        transposed,
      );
    }
    if (hasLetter) collectTerms(node, key, index + 1, edited);
    for (const letter in node.children) {
      collectTerms(node.children[letter], key, index, edited);
      if (hasLetter) collectTerms(node.children[letter], key, index + 1, edited);
    }
  }
  return [
    ...transposed.filter((term) => isCorrectable(term, MIN_TRANSPOSED_WORD_LENGTH)),
    ...edited.filter((term) => isCorrectable(term, MIN_EDITED_WORD_LENGTH)),
  ];
}

/** Indexes `terms`. A trailing asterisk allows any ending, and a leading asterisk allows a prefix. */
export function createLexicon(terms: Iterable<string>): Lexicon {
  const root: TrieNode = { children: {} };
  const prefixedRoot: TrieNode = { children: {} };
  for (const term of terms) insertTerm(term.startsWith('*') ? prefixedRoot : root, term);

  function findTerms(key: string): string[] {
    const found: string[] = [];
    collectTerms(root, key, 0, found);
    for (let offset = 0; offset <= MAX_PREFIX_LENGTH && offset < key.length; offset++) {
      collectTerms(prefixedRoot, key, offset, found);
    }
    return found;
  }

  return {
    findExactTerms(key) {
      const found = findTerms(key);
      return found.length > 0 ? found : findTerms(key.replace(/(.)\1/g, '$1'));
    },
    findSimilarTerms: (key) =>
      key.length > MAX_CORRECTED_KEY_LENGTH ? [] : findTermsWithinOneEdit(root, key),
  };
}
