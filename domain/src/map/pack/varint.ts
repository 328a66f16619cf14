// Zigzag, then a variable-length code in the 92 ASCII characters from "#" to "~". The first TERMINAL_COUNT of them
// end a number and the rest continue it. The uneven split lets most coordinate deltas fit one character.
const FIRST_CHAR_CODE = 35;
const TERMINAL_COUNT = 72;
const CONTINUATION_COUNT = 20;

export function encodeIntegers(values: readonly number[]): string {
  let text = '';
  for (const value of values) {
    let remainder = ((value << 1) ^ (value >> 31)) >>> 0;
    while (remainder >= TERMINAL_COUNT) {
      remainder -= TERMINAL_COUNT;
      text += String.fromCharCode(FIRST_CHAR_CODE + TERMINAL_COUNT + (remainder % CONTINUATION_COUNT));
      remainder = Math.floor(remainder / CONTINUATION_COUNT);
    }
    text += String.fromCharCode(FIRST_CHAR_CODE + remainder);
  }
  return text;
}

export function decodeIntegers(text: string): number[] {
  const values: number[] = [];
  let zigzag = 0;
  let weight = 1;
  for (let index = 0; index < text.length; index++) {
    const digit = text.charCodeAt(index) - FIRST_CHAR_CODE;
    zigzag += digit * weight;
    weight *= CONTINUATION_COUNT;
    if (digit < TERMINAL_COUNT) {
      values.push((zigzag >>> 1) ^ -(zigzag & 1));
      zigzag = 0;
      weight = 1;
    }
  }
  return values;
}
