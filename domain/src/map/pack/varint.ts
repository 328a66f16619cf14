// Zigzag, then a variable-length code in base 38. The first TERMINAL_COUNT digits end a number and the rest
// continue it; this split gives the smallest pack. Three digits fill a UTF-16 code unit below the surrogates,
// so Hermes stores 15.7 bits in 2 bytes, against 13 bits for printable ASCII.
const RADIX = 38;
const TERMINAL_COUNT = 29;
const CONTINUATION_COUNT = RADIX - TERMINAL_COUNT;
const DIGITS_PER_CHARACTER = 3;
const FIRST_CHAR_CODE = 0x100;
/** A continuation digit, so the number that the padding starts never ends and is not decoded. */
const PADDING_DIGIT = TERMINAL_COUNT;
/** Add this to a small non-negative value, so that the negative one-digit codes are used too. */
export const MIN_ONE_DIGIT_VALUE = -Math.floor(TERMINAL_COUNT / 2);

/** Never part of an encoded text, and not ASCII, so texts joined by it stay one literal in the bundle. */
export const TEXT_SEPARATOR = String.fromCharCode(FIRST_CHAR_CODE - 1);

export function encodeIntegers(values: readonly number[]): string {
  const digits: number[] = [];
  for (const value of values) {
    let remainder = ((value << 1) ^ (value >> 31)) >>> 0;
    while (remainder >= TERMINAL_COUNT) {
      remainder -= TERMINAL_COUNT;
      digits.push(TERMINAL_COUNT + (remainder % CONTINUATION_COUNT));
      remainder = Math.floor(remainder / CONTINUATION_COUNT);
    }
    digits.push(remainder);
  }
  let text = '';
  for (let index = 0; index < digits.length; index += DIGITS_PER_CHARACTER) {
    const low = digits[index] as number;
    const middle = digits[index + 1] ?? PADDING_DIGIT;
    const high = digits[index + 2] ?? PADDING_DIGIT;
    text += String.fromCharCode(FIRST_CHAR_CODE + low + RADIX * (middle + RADIX * high));
  }
  return text;
}

export function decodeIntegers(text: string): number[] {
  const values: number[] = [];
  let zigzag = 0;
  let weight = 1;
  for (let index = 0; index < text.length; index++) {
    let packedDigits = text.charCodeAt(index) - FIRST_CHAR_CODE;
    for (let digitIndex = 0; digitIndex < DIGITS_PER_CHARACTER; digitIndex++) {
      const digit = packedDigits % RADIX;
      packedDigits = (packedDigits - digit) / RADIX;
      zigzag += digit * weight;
      weight *= CONTINUATION_COUNT;
      if (digit < TERMINAL_COUNT) {
        values.push((zigzag >>> 1) ^ -(zigzag & 1));
        zigzag = 0;
        weight = 1;
      }
    }
  }
  return values;
}
