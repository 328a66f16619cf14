import { parsePhoneNumberWithError, validatePhoneNumberLength } from 'libphonenumber-js/min';
import type { Result } from '../result';
import { cleanPastedText } from '../text/normalize';

export type PhoneError =
  | 'empty'
  | 'invalid-characters'
  | 'missing-country-code'
  | 'unknown-country-code'
  | 'georgian-number-needs-9-digits'
  | 'invalid-length';

/** Parses a typed or pasted international number into E.164. */
export function parsePhone(text: string): Result<string, PhoneError> {
  const compact = cleanPastedText(text)
    .replace(/^tel:/i, '')
    .replace('(0)', '')
    .replace(/[\s()./\p{Pd}\u2212]/gu, '')
    .replace(/^00/, '+');
  if (compact === '') return { ok: false, reason: 'empty' };
  if (!/^\+?\d*$/.test(compact)) return { ok: false, reason: 'invalid-characters' };
  if (!compact.startsWith('+')) return { ok: false, reason: 'missing-country-code' };
  if (compact.startsWith('+995') && !/^\+9950?[1-9]\d{8}$/.test(compact)) {
    return { ok: false, reason: 'georgian-number-needs-9-digits' };
  }

  // Checks the length only: a range allocated after this release must still be accepted.
  const lengthError = validatePhoneNumberLength(compact);
  if (lengthError === 'INVALID_COUNTRY') return { ok: false, reason: 'unknown-country-code' };
  if (lengthError) return { ok: false, reason: 'invalid-length' };
  const { number } = parsePhoneNumberWithError(compact);
  return /^\+\d{7,15}$/.test(number) ? { ok: true, value: number } : { ok: false, reason: 'invalid-length' };
}
