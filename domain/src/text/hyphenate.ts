const SOFT_HYPHEN = '\u00AD';
const MIN_FRAGMENT_LENGTH = 3;
const LONG_WORD_PATTERN = /[ა-ჰа-яё]{9,}/gi;
// In English, street names such as Tsinamdzghvrishvili can be wider than a line.
const LONG_LATIN_SURNAME_PATTERN = /([a-z]{7})(shvili)/g;

const VOWEL = '[აეიოუаеёиоуыэюя]';
const CONSONANT = '[^აეიოუаеёиоуыэюяйьъ]';
// A single consonant starts the next syllable. Of several, the first ends this one. й, ь and ъ never start one.
const SYLLABLE_END_PATTERN = new RegExp(
  `${VOWEL}(?:й|${CONSONANT}+[ьъ]|${CONSONANT}(?=${CONSONANT}))?(?=${CONSONANT}*${VOWEL})`,
  'gi',
);

function hyphenateWord(word: string): string {
  return word.replace(SYLLABLE_END_PATTERN, (ending: string, offset: number) => {
    const breakIndex = offset + ending.length;
    const shorterLength = Math.min(breakIndex, word.length - breakIndex);
    return shorterLength >= MIN_FRAGMENT_LENGTH ? ending + SOFT_HYPHEN : ending;
  });
}

/** Inserts soft hyphens between the syllables of long Georgian and Russian words, and of long surnames. */
export function hyphenateText(text: string): string {
  return text
    .replace(LONG_WORD_PATTERN, hyphenateWord)
    .replace(LONG_LATIN_SURNAME_PATTERN, `$1${SOFT_HYPHEN}$2`);
}
