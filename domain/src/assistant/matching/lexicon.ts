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
  /**
   * Returns the terms that differ from `key` in confusable letters only, or by one typing error
   * after the first letter.
   */
  findSimilarTerms(key: string): string[];
}

/** The longest Georgian preverb with its person marker, as in გადმოგვ-. */
const MAX_PREFIX_LENGTH = 7;
const MAX_CORRECTED_KEY_LENGTH = 24;
// Shorter terms have too many real words one edit away. A stem's length includes its asterisk.
const MIN_SHORT_WORD_LENGTH = 4;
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
  const transposedOrOmitted: string[] = [];
  const insertedOrReplaced: string[] = [];
  let node = root.children[key.charAt(0)];
  for (let index = 1; node && index <= key.length; node = node.children[key.charAt(index++)]) {
    const hasLetter = index < key.length;
    const transposedNode = node.children[key.charAt(index + 1)]?.children[key.charAt(index)];
    collectTerms(transposedNode, key, index + 2, transposedOrOmitted);
    if (hasLetter) collectTerms(node, key, index + 1, insertedOrReplaced);
    for (const letter in node.children) {
      collectTerms(node.children[letter], key, index, transposedOrOmitted);
      if (hasLetter) collectTerms(node.children[letter], key, index + 1, insertedOrReplaced);
    }
  }
  return [
    ...transposedOrOmitted.filter((term) => isCorrectable(term, MIN_SHORT_WORD_LENGTH)),
    ...insertedOrReplaced.filter((term) => isCorrectable(term, MIN_EDITED_WORD_LENGTH)),
  ];
}

/** Follows `key` through the trie, and accepts for each letter any other of its group in `letterGroups`. */
function findConfusableTerms(root: TrieNode, key: string, letterGroups: readonly string[]): string[] {
  const terms: string[] = [];
  function visitNode(node: TrieNode | undefined, index: number): void {
    if (!node) return;
    if (node.stem) terms.push(node.stem);
    if (index === key.length) {
      if (node.word) terms.push(node.word);
      return;
    }
    const typedLetter = key.charAt(index);
    const letters = letterGroups.find((group) => group.includes(typedLetter)) ?? typedLetter;
    for (const letter of letters) visitNode(node.children[letter], index + 1);
  }
  visitNode(root, 0);
  return terms.filter((term) => term.replace('*', '').length >= MIN_SHORT_WORD_LENGTH);
}

/** Indexes `terms`. A trailing asterisk allows any ending, and a leading asterisk allows a prefix. */
export function createLexicon(terms: Iterable<string>, confusableLetters: readonly string[] = []): Lexicon {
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
    findSimilarTerms(key) {
      if (key.length > MAX_CORRECTED_KEY_LENGTH) return [];
      const found = new Set([
        ...findConfusableTerms(root, key, confusableLetters),
        ...findTermsWithinOneEdit(root, key),
      ]);
      // A corrected word also matches the stems that it begins with, however short they are.
      return [...found].flatMap((term) => findTerms(term.replace('*', '')));
    },
  };
}
