import { createHash, createHmac, randomBytes } from 'node:crypto';

export function generateToken(byteCount = 32): string {
  return randomBytes(byteCount).toString('base64url');
}

/** For random tokens, which have too much entropy to be guessed from their hash. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** For low-entropy values such as phone numbers and codes. `purpose` keeps hashes of one value unlinkable. */
export function hashWithKey(secretKey: string, purpose: string, value: string): Buffer {
  return createHmac('sha256', secretKey).update(`${purpose}\0${value}`).digest();
}
