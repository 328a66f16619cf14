import { expect, test } from 'vitest';
import { createUrlToken } from './url-token';

const tokens = Array.from({ length: 256 }, (_, byte) => createUrlToken((bytes) => bytes.fill(byte)));

test('a token has 22 URL-safe characters and never ends in punctuation', () => {
  for (const token of tokens) expect(token).toMatch(/^[A-Za-z0-9_-]{21}[A-Za-z]$/);
});

test('a token draws on all 64 characters', () => {
  expect(new Set(tokens.map((token) => token[0])).size).toBe(64);
});
