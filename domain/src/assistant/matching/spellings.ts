import type { Lang } from '../../language';
import type { Script } from './tokenize';

/** One language in one script. Vocabulary and typed words meet in a common form, the key. */
export interface Spelling {
  lang: Lang;
  script: Script;
  /** Converts every word of `phrases` to its key and leaves the phrase syntax unchanged. */
  foldPhrases(phrases: string): string;
  /** Returns one key for each way to read the typed `word`. */
  getKeys(word: string): string[];
  /** Groups of letters that are typed for one another, because they sound alike or share a keyboard key. */
  confusableLetters?: readonly string[];
}

const GEORGIAN_ALPHABET = 'აბგდევზთიკლმნოპჟრსტუფქღყშჩცძწჭხჯჰ';
// Letters that any chat convention writes alike share a key: წ is ts, c or w; ჭ is ch or W; შ is sh or S.
const GEORGIAN_LATIN_KEYS = 'abgdevztiklmnopjrstupkgkscczccxjx';
// prettier-ignore
const GEORGIAN_CHAT_KEYS: Record<string, string> = {
  tch: 'c', ch: 'c', ts: 'c', tz: 'c', w: 'c', sh: 's', zh: 'j', dj: 'j', dz: 'z',
  kh: 'x', h: 'x', gh: 'g', ph: 'p', f: 'p', q: 'k', y: 'k',
};
// prettier-ignore
const RUSSIAN_ROMANIZATION: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', ж: 'zh', з: 'z', и: 'i', й: 'i', к: 'k',
  л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f', х: 'x',
  ц: 'c', ч: '4', ш: '6', щ: '6', ъ: '', ы: 'i', ь: '', э: 'e', ю: 'iu', я: 'ia',
};
// prettier-ignore
const RUSSIAN_CHAT_KEYS: Record<string, string> = {
  shch: '6', sch: '6', shh: '6', sh: '6', s4: '6', ch: '4', zh: 'j', kh: 'x', h: 'x',
  ts: 'c', tz: 'c', j: 'i', y: 'i', w: 'v', q: 'ia',
};

function removeRepeatedLetters(text: string): string {
  return text.replace(/([a-zа-яა-ჰ])\1+/g, '$1');
}

function foldCyrillic(text: string): string {
  return removeRepeatedLetters(text.replace(/[ьъ]/g, '').replaceAll('щ', 'ш'));
}

/** The negation не is often typed as ни, and is too short for typo correction. */
function getCyrillicKeys(word: string): string[] {
  return word === 'ни' ? ['ни', 'не'] : [foldCyrillic(word)];
}

function romanizeGeorgian(text: string): string {
  return text.replace(/[ა-ჰ]/g, (letter) => GEORGIAN_LATIN_KEYS.charAt(GEORGIAN_ALPHABET.indexOf(letter)));
}

function foldLatinGeorgian(text: string): string {
  return removeRepeatedLetters(
    text.replace(/tch|[cszkgp]h|t[sz]|d[jz]|[whfqy]/g, (letters) => GEORGIAN_CHAT_KEYS[letters] ?? letters),
  );
}

function romanizeRussian(text: string): string {
  return text.replace(/[а-я]/g, (letter) => RUSSIAN_ROMANIZATION[letter] ?? letter);
}

function foldLatinRussian(text: string): string {
  const keys = text.replace(
    /shch|s[ch]h|s4|[sczk]h|t[sz]|[hjywq]/g,
    (letters) => RUSSIAN_CHAT_KEYS[letters] ?? letters,
  );
  // е and ё are written e, ye, je, yo or jo.
  return removeRepeatedLetters(removeRepeatedLetters(keys).replace(/i[eo]/g, 'e'));
}

/** In Latin-spelled Russian, j stands for й or ж, and w for в or ш. */
function getLatinRussianKeys(word: string): string[] {
  if (!/[jw]/.test(word)) return [foldLatinRussian(word)];
  return [word, word.replace('j', 'zh').replaceAll('w', 'sh')].map(foldLatinRussian);
}

export const SPELLINGS: readonly Spelling[] = [
  { lang: 'en', script: 'latin', foldPhrases: (phrases) => phrases, getKeys: (word) => [word] },
  {
    lang: 'ka',
    script: 'georgian',
    foldPhrases: removeRepeatedLetters,
    getKeys: (word) => [removeRepeatedLetters(word)],
    confusableLetters: ['თტ', 'კქყ', 'პფ', 'ცჩწჭ', 'სშ', 'ზძ', 'რღ', 'ჯჟ'],
  },
  {
    lang: 'ka',
    script: 'latin',
    foldPhrases: (phrases) => foldLatinGeorgian(romanizeGeorgian(phrases)),
    getKeys: (word) => [foldLatinGeorgian(word)],
  },
  {
    lang: 'ru',
    script: 'cyrillic',
    foldPhrases: foldCyrillic,
    getKeys: getCyrillicKeys,
    confusableLetters: ['ао', 'еиыэй', 'зс', 'дт', 'жш'],
  },
  {
    lang: 'ru',
    script: 'latin',
    foldPhrases: (phrases) => foldLatinRussian(romanizeRussian(phrases)),
    getKeys: getLatinRussianKeys,
    confusableLetters: ['ao', 'ei'],
  },
];
