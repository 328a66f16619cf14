export type Script = 'latin' | 'cyrillic';

const GEORGIAN_ALPHABET = 'აბგდევზთიკლმნოპჟრსტუფქღყშჩცძწჭხჯჰ';

// Latin follows Georgia's national romanisation of 2002. Each list is in the order of GEORGIAN_ALPHABET.
const LETTERS: Record<Script, string[]> = {
  latin: 'a b g d e v z t i k l m n o p zh r s t u p k gh q sh ch ts dz ts ch kh j h'.split(' '),
  cyrillic: 'а б г д е в з т и к л м н о п ж р с т у п к г к ш ч ц дз ц ч х дж х'.split(' '),
};

const GEORGIAN_WORD = /[ა-ჰ\u1C90-\u1CB0]+/gu;
const EJECTIVE = /[კპტყწჭ]/gu;

function transliterateLetters(word: string, script: Script): string {
  const result = [...word]
    .map((letter) => LETTERS[script][GEORGIAN_ALPHABET.indexOf(letter)] ?? letter)
    .join('');
  // A Russian reader pronounces "е" as "ye" at the start of a word and after a vowel.
  return script === 'cyrillic' ? result.replace(/(^|[аеоу])е/gu, '$1э') : result;
}

/** Spells the Georgian words of `text` as road signs do, in lower case. Other characters are unchanged. */
export function transliterateText(text: string, script: Script): string {
  // Signs write the letter ყ as "k": Kazbegi, Kvareli.
  return text.replace(GEORGIAN_WORD, (word) =>
    transliterateLetters(word.toLowerCase().replaceAll('ყ', 'კ'), script),
  );
}

/** Like `transliterateText`, but marks each ejective consonant with an apostrophe, as a pronunciation guide needs. */
export function transliterateForPronunciation(text: string, script: Script): string {
  return text.replace(GEORGIAN_WORD, (word) =>
    transliterateLetters(word.toLowerCase().replace(EJECTIVE, '$&’'), script),
  );
}
