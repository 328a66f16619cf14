import type { Lang } from '../../language';

// Hermes stores a string with one non-ASCII character as UTF-16. To halve their size, names are packed as ASCII: the
// upper 64 codes stand for the alphabet of the language, and any other letter is escaped as `%` and four hex digits.
const ALPHABET_SIZE = 64;
const FIRST_PACKED_CODE = 0x40;
const FIRST_LETTER_CODES: Record<Lang, number> = { en: 0x40, ka: 0x10d0, ru: 0x410 };
const ESCAPE_CODE = 0x25;
const ESCAPE_DIGIT_COUNT = 4;
// Starts a name that is ASCII already, as when it exists only in English.
const VERBATIM_PREFIX = '!';

export function encodeName(name: string, lang: Lang): string {
  if (lang !== 'en' && /^[ -~]*$/.test(name)) return VERBATIM_PREFIX + name;
  // Matches all but the space, digits and punctuation of the lower 64 codes.
  return name.replace(/[^ "-$&-?]/g, (character) => {
    const charCode = character.charCodeAt(0);
    const letterIndex = charCode - FIRST_LETTER_CODES[lang];
    return letterIndex >= 0 && letterIndex < ALPHABET_SIZE
      ? String.fromCharCode(FIRST_PACKED_CODE + letterIndex)
      : String.fromCharCode(ESCAPE_CODE) + charCode.toString(16).padStart(ESCAPE_DIGIT_COUNT, '0');
  });
}

export function decodeName(text: string, lang: Lang): string {
  if (text.startsWith(VERBATIM_PREFIX)) return text.slice(1);
  const letterOffset = FIRST_LETTER_CODES[lang] - FIRST_PACKED_CODE;
  const charCodes: number[] = [];
  for (let index = 0; index < text.length; index++) {
    const charCode = text.charCodeAt(index);
    if (charCode === ESCAPE_CODE) {
      charCodes.push(parseInt(text.slice(index + 1, index + 1 + ESCAPE_DIGIT_COUNT), 16));
      index += ESCAPE_DIGIT_COUNT;
    } else {
      charCodes.push(charCode < FIRST_PACKED_CODE ? charCode : charCode + letterOffset);
    }
  }
  return String.fromCharCode(...charCodes);
}
