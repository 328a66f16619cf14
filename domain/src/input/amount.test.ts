import { expect, test } from 'vitest';
import { parseAmount } from './amount';

test.each([
  ['12,5', 12.5],
  ['12.50 ₾', 12.5],
  [' 12.5 GEL ', 12.5],
  ['₾12', 12],
  ['30 лари', 30],
  ['30 ლარი', 30],
  ['1\u00A0200', 1200],
  ['1,200.50', 1200.5],
  ['1.200,50', 1200.5],
])('%s parses to %d', (text, expected) => {
  expect(parseAmount(text)).toEqual({ ok: true, value: expected });
});

test.each([
  ['abc', 'not-a-number'],
  ['$20', 'not-a-number'],
  ['1e3', 'not-a-number'],
  ['12 5', 'not-a-number'],
  ['-5', 'negative'],
  ['', 'empty'],
  ['0', 'zero'],
  ['1,200', 'ambiguous-separator'],
  ['9'.repeat(400), 'too-large'],
])('%s is rejected with %s', (text, reason) => {
  expect(parseAmount(text)).toEqual({ ok: false, reason });
});
