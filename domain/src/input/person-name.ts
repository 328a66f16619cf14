import type { Result } from '../result';

export const MAX_NAME_LENGTH = 60;

export type NameError = 'empty' | 'too-long' | 'contains-link';

// Messengers turn `example.com`, `a@b`, `1.1.1.1` and phone numbers into links.
// `J.R.` and `St. John` do not match.
const LINK_PATTERN = /:\/\/|@|[\p{L}\d][.。]\p{L}{2}|\d\.\d|(\d\D*){6}/u;

/** Parses a name that will appear in an SMS sent by the server, so it must not carry a link. */
export function parsePersonName(text: string): Result<string, NameError> {
  const name = text
    .normalize('NFC')
    // Keeps the joiners U+200C and U+200D, which Persian names and emoji need.
    .replace(/(?![\u200C\u200D])[\p{Cf}\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  const visibleName = name.normalize('NFKC').replace(/\p{Cf}/gu, '');
  if (visibleName === '') return { ok: false, reason: 'empty' };
  if (name.length > MAX_NAME_LENGTH) return { ok: false, reason: 'too-long' };
  if (LINK_PATTERN.test(visibleName)) return { ok: false, reason: 'contains-link' };
  return { ok: true, value: name };
}
