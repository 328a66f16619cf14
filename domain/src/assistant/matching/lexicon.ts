interface TrieNode {
  depth: number;
  /** The terms that continue below this node. */
  longerTerms: string[];
  /** Built from `longerTerms` on first use, since messages visit only a small part of the trie. */
  children?: Record<string, TrieNode | undefined>;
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

function buildChildren(node: TrieNode): Record<string, TrieNode | undefined> {
  const children: Record<string, TrieNode | undefined> = {};
  for (const term of node.longerTerms) {
    const index = term[0] === '*' ? node.depth + 1 : node.depth;
    const child = (children[term.charAt(index)] ??= { depth: node.depth + 1, longerTerms: [] });
    if (index === term.length - 1) child.word = term;
    else if (term[index + 1] === '*') child.stem = term;
    else child.longerTerms.push(term);
  }
  return children;
}

function getChildren(node: TrieNode): Record<string, TrieNode | undefined> {
  return (node.children ??= buildChildren(node));
}

/** Adds to `terms` each term reached by following `key` from `offset`, starting at `start`. */
function collectTerms(start: TrieNode | undefined, key: string, offset: number, terms: string[]): void {
  for (let node = start, index = offset; node; node = getChildren(node)[key.charAt(index++)]) {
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
  let node = getChildren(root)[key.charAt(0)];
  for (let index = 1; node && index <= key.length; node = getChildren(node)[key.charAt(index++)]) {
    const hasLetter = index < key.length;
    const children = getChildren(node);
    const swappedNode = children[key.charAt(index + 1)];
    collectTerms(
      swappedNode && getChildren(swappedNode)[key.charAt(index)],
      key,
      index + 2,
      transposedOrOmitted,
    );
    if (hasLetter) collectTerms(node, key, index + 1, insertedOrReplaced);
    for (const letter in children) {
      collectTerms(children[letter], key, index, transposedOrOmitted);
      if (hasLetter) collectTerms(children[letter], key, index + 1, insertedOrReplaced);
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
    for (const letter of letters) visitNode(getChildren(node)[letter], index + 1);
  }
  visitNode(root, 0);
  return terms.filter((term) => term.replace('*', '').length >= MIN_SHORT_WORD_LENGTH);
}

/** Indexes `terms`. A trailing asterisk allows any ending, and a leading asterisk allows a prefix. */
export function createLexicon(terms: Iterable<string>, confusableLetters: readonly string[] = []): Lexicon {
  const root: TrieNode = { depth: 0, longerTerms: [] };
  const prefixedRoot: TrieNode = { depth: 0, longerTerms: [] };
  for (const term of terms) (term.startsWith('*') ? prefixedRoot : root).longerTerms.push(term);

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
