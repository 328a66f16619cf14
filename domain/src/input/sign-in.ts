import { z } from 'zod';
import type { Result } from '../result';
import { cleanPastedText } from '../text/normalize';
import { parsePhone, type PhoneError } from './phone';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;

export type CodeChannel = 'email' | 'sms';

export function getCodeChannel(address: string): CodeChannel {
  return address.includes('@') ? 'email' : 'sms';
}

/** Parses a typed or pasted e-mail address into lower case. */
export function parseEmail(text: string): Result<string, 'invalid-email'> {
  const email = cleanPastedText(text)
    .toLowerCase()
    .replace(/^mailto:/, '');
  const isValid = email.length <= MAX_EMAIL_LENGTH && z.regexes.email.test(email);
  return isValid ? { ok: true, value: email } : { ok: false, reason: 'invalid-email' };
}

/** Parses an e-mail address or a phone number. */
export function parseSignInAddress(text: string): Result<string, 'invalid-email' | PhoneError> {
  return getCodeChannel(text) === 'email' ? parseEmail(text) : parsePhone(text);
}

export function parseCode(text: string): Result<string, 'invalid-code'> {
  const code = cleanPastedText(text).replace(/[\s.-]/g, '');
  const isValid = code.length === CODE_LENGTH && /^\d+$/.test(code);
  return isValid ? { ok: true, value: code } : { ok: false, reason: 'invalid-code' };
}
