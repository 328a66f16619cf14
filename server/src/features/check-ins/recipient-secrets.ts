import { hashWithKey } from '../../secrets';

const PAGE_TOKEN_BYTES = 16;

/** Derived, so that every retry sends the same link while the database stores only its hash. */
export function derivePageToken(secretKey: string, recipientId: string): string {
  return hashWithKey(secretKey, 'alert-page', recipientId).toString('hex', 0, PAGE_TOKEN_BYTES);
}

export function hashPhone(secretKey: string, phoneE164: string): Buffer {
  return hashWithKey(secretKey, 'opt-out', phoneE164);
}
