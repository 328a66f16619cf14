import type { LocalizedText } from '../../language';
import { createLexicon, type Lexicon } from './lexicon';
import { parsePhrases, type Phrase } from './phrase';
import type { Spelling } from './spellings';

export interface Concept<Id> {
  id: Id;
  /** Comma-separated phrases in lower case, with е for ё. docs/recognition.md describes the syntax. */
  phrases: LocalizedText;
}

export interface Vocabulary<Id> {
  concepts: Concept<Id>[];
  /** Space-separated words under an upper-case name, which a phrase can use in place of a word. */
  wordClasses?: Record<string, LocalizedText>;
  /** Space-separated words that are never corrected as typos and that identify the language of Latin text. */
  knownWords?: LocalizedText;
}

export interface PhraseIndex<Id> {
  lexicon: Lexicon;
  classNamesByTerm: Map<string, string[]>;
  phrasesByFirstTerm: Map<string, { id: Id; phrase: Phrase }[]>;
}

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

export function buildPhraseIndex<Id>(vocabulary: Vocabulary<Id>, spelling: Spelling): PhraseIndex<Id> {
  const { concepts, wordClasses = {}, knownWords } = vocabulary;
  const splitWords = (words: LocalizedText): string[] =>
    spelling.foldPhrases(words[spelling.lang]).match(/\S+/g) ?? [];
  const terms = new Set(knownWords && splitWords(knownWords));

  const classNamesByTerm = new Map<string, string[]>();
  for (const [className, words] of Object.entries(wordClasses)) {
    for (const term of splitWords(words)) {
      terms.add(term);
      appendValue(classNamesByTerm, term, className);
    }
  }

  const phrasesByFirstTerm: PhraseIndex<Id>['phrasesByFirstTerm'] = new Map();
  for (const { id, phrases } of concepts) {
    for (const phrase of parsePhrases(spelling.foldPhrases(phrases[spelling.lang]))) {
      const entry = { id, phrase };
      phrase[0]?.slots[0]?.terms.forEach((term) => appendValue(phrasesByFirstTerm, term, entry));
      phrase.forEach(({ slots }) => slots.forEach((slot) => slot.terms.forEach((term) => terms.add(term))));
    }
  }
  return { lexicon: createLexicon(terms, spelling.confusableLetters), classNamesByTerm, phrasesByFirstTerm };
}
