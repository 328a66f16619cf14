import { type Script, transliterateText } from '@travel-safety/domain/text/transliterate';
import { GENERIC_TERMS } from './generic-terms';

// "Of the street" and "named after", which the other languages leave out.
const FILLER_WORDS = ['ქუჩის', 'სახელობის', 'სახ.'];

// A name before a generic term is in the genitive. The first matching ending restores the nominative.
const GENITIVE_ENDINGS: [RegExp, string][] = [
  [/(ძ|მეფ|ციხ)ის$/u, '$1ე'],
  [/([თბ])ლის$/u, '$1ელი'],
  [/სლის$/u, 'სალი'],
  [/იის$/u, 'ია'],
  [/([აეიოუ])ს$/u, '$1'],
];

// Parts of names that would be unrecognisable if transliterated.
const SPELLING_EXCEPTIONS = [
  { pattern: /ფარმ/gu, latin: 'pharm', cyrillic: 'фарм' },
  { pattern: /წმ\. ?/gu, latin: 'St ', cyrillic: 'Св. ' },
  // Archaic letters, which occur only as typing errors for I and ქ.
  { pattern: /ჳ/gu, latin: 'I', cyrillic: 'I' },
  { pattern: /ჷ/gu, latin: 'k', cyrillic: 'к' },
  { pattern: /აპრილი/gu, latin: 'April', cyrillic: 'апреля' },
  { pattern: /მიკრორაიონი/gu, latin: 'Microdistrict', cyrillic: 'микрорайон' },
];

const ORDINAL = /^(?:მე-|[#№])?([IVX]+|\d{1,2})(?:-?ლი|-ე)?$/u;

function toNominative(words: string): string {
  const ending = GENITIVE_ENDINGS.find(([pattern]) => pattern.test(words));
  return ending ? words.replace(...ending) : words;
}

function transliterateProperName(georgian: string, script: Script): string {
  const text = SPELLING_EXCEPTIONS.reduce(
    (result, exception) => result.replace(exception.pattern, exception[script]),
    georgian,
  );
  return transliterateText(text, script).replace(/(?<![\p{L}\p{N}'])\p{Ll}/gu, (letter) =>
    letter.toUpperCase(),
  );
}

function joinWords(...parts: string[]): string {
  return parts.filter(Boolean).join(' ');
}

/** Translates the generic term of a Georgian name, and transliterates the rest. */
export function translateName(georgianName: string): { en: string; ru: string } {
  const words = georgianName
    .split(/\s+|(?<=[ა-ჰ]{3})-(?=\d$)/u)
    .filter((word) => !FILLER_WORDS.includes(word));
  // A leading number belongs to the name, as in "9 April Street".
  const isOrdinal = (word: string, index: number): boolean =>
    ORDINAL.test(word) && (index > 0 || !/^\d+$/.test(word));
  const ordinals = words.filter(isOrdinal).map((word) => word.replace(ORDINAL, '$1'));
  const paddedText = ` ${words.filter((word, index) => !isOrdinal(word, index)).join(' ')} `;

  const term = GENERIC_TERMS.find(([ka]) => paddedText.includes(` ${ka} `));
  if (!term)
    return {
      en: transliterateProperName(georgianName, 'latin'),
      ru: transliterateProperName(georgianName, 'cyrillic'),
    };

  const [ka, en, ru] = term;
  const [before = '', ...after] = paddedText.split(` ${ka} `).map((part) => part.trim());
  const properName = joinWords(toNominative(before), ...after);
  return {
    en: joinWords(transliterateProperName(properName, 'latin'), en, ...ordinals),
    ru: joinWords(ru, transliterateProperName(properName, 'cyrillic'), ...ordinals),
  };
}
