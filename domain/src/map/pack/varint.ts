// A dense code in printable ASCII. Each integer ends with one base-76 digit that is centred on zero, so the small
// deltas that make up most of a map take one character. A larger integer starts with its quotient, zigzagged, in base 16.
const FINAL_BASE = 76;
const PREFIX_BASE = 16;
const ZERO_CHAR_CODE = 73;
const FIRST_PREFIX_CHAR_CODE = ZERO_CHAR_CODE + FINAL_BASE / 2;

export function encodeIntegers(values: readonly number[]): string {
  let text = '';
  for (const value of values) {
    const quotient = Math.round(value / FINAL_BASE);
    let prefix = '';
    for (let rest = (quotient << 1) ^ (quotient >> 31); rest > 0; rest = Math.floor(rest / PREFIX_BASE)) {
      prefix = String.fromCharCode(FIRST_PREFIX_CHAR_CODE + (rest % PREFIX_BASE)) + prefix;
    }
    text += prefix + String.fromCharCode(ZERO_CHAR_CODE + value - quotient * FINAL_BASE);
  }
  return text;
}

export function decodeIntegers(text: string): number[] {
  const charCount = text.length;
  // Allocated once, because growing it would cost as much as the decoding.
  const values = new Array<number>(charCount);
  let valueCount = 0;
  let prefix = 0;
  for (let index = 0; index < charCount; index++) {
    const charCode = text.charCodeAt(index);
    if (charCode >= FIRST_PREFIX_CHAR_CODE) {
      prefix = prefix * PREFIX_BASE + charCode - FIRST_PREFIX_CHAR_CODE;
    } else if (prefix === 0) {
      values[valueCount++] = charCode - ZERO_CHAR_CODE;
    } else {
      values[valueCount++] = ((prefix >> 1) ^ -(prefix & 1)) * FINAL_BASE + charCode - ZERO_CHAR_CODE;
      prefix = 0;
    }
  }
  values.length = valueCount;
  return values;
}
