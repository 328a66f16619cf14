// 64 divides 256, so every character is equally likely.
const BASE64URL_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
// Messengers drop a trailing '-' or '_' from a link, so the last character is one of the first 32 letters.
const LAST_CHARACTER_RADIX = 32;
const TOKEN_LENGTH = 22;

/** Returns 22 base64url characters with 131 bits of entropy. `fillRandom` must be cryptographically secure. */
export function createUrlToken(fillRandom: (bytes: Uint8Array<ArrayBuffer>) => void): string {
  const bytes = new Uint8Array(TOKEN_LENGTH);
  fillRandom(bytes);
  return Array.from(bytes, (byte, index) => {
    const radix = index === TOKEN_LENGTH - 1 ? LAST_CHARACTER_RADIX : BASE64URL_ALPHABET.length;
    return BASE64URL_ALPHABET[byte % radix];
  }).join('');
}
