// The number coding of Google's polyline format: zigzag, then 5 bits to a printable ASCII character.
const FIRST_CHAR_CODE = 63;
const CONTINUATION_BIT = 32;

export function encodeIntegers(values: readonly number[]): string {
  let text = '';
  for (const value of values) {
    let bits = ((value << 1) ^ (value >> 31)) >>> 0;
    for (; bits >= CONTINUATION_BIT; bits >>>= 5) {
      text += String.fromCharCode(FIRST_CHAR_CODE + CONTINUATION_BIT + (bits & 31));
    }
    text += String.fromCharCode(FIRST_CHAR_CODE + bits);
  }
  return text;
}

export function decodeIntegers(text: string): number[] {
  const values: number[] = [];
  let bits = 0;
  let shift = 0;
  for (let index = 0; index < text.length; index++) {
    const chunk = text.charCodeAt(index) - FIRST_CHAR_CODE;
    bits |= (chunk & 31) << shift;
    shift += 5;
    if (chunk < CONTINUATION_BIT) {
      values.push((bits >>> 1) ^ -(bits & 1));
      bits = 0;
      shift = 0;
    }
  }
  return values;
}
