import { expect, test } from 'vitest';
import { checkFare, estimateFare, formatTetri, parseKilometres } from './fare';

const RULE = { baseGel: 2, perKmGel: 0.7, nightMultiplier: 1.2 };

test.each([
  ['day', 900],
  ['night', 1080],
])('10 km by %s is expected to cost %d tetri', (period, expected) => {
  expect(estimateFare(RULE, { km: 10, period }).expectedTetri).toBe(expected);
});

// In floating point, (2 + 0.7 * 3) * 1.5 is 6.1499999999999995.
test.each([
  [6.15, false],
  [6.16, true],
])('against a limit of 6.15, a quote of %d has isTooHigh %s', (quoteGel, expected) => {
  expect(checkFare(RULE, { km: 3, period: 'day', quoteGel }).isTooHigh).toBe(expected);
});

test.each([
  [2800, 'en', '28\u00A0₾'],
  [2850, 'en', '28.50\u00A0₾'],
  [2805, 'ru', '28,05\u00A0₾'],
])('%d tetri in %s is formatted as %s', (tetri, lang, expected) => {
  expect(formatTetri(tetri, lang)).toBe(expected);
});

test.each(['12,5', '12.5 KM', '12,5 км.', '12,5კმ'])('%s parses to 12.5 km', (text) => {
  expect(parseKilometres(text)).toEqual({ ok: true, value: 12.5 });
});

test('a distance over 1000 km is rejected', () => {
  expect(parseKilometres('1001')).toEqual({ ok: false, reason: 'too-large' });
});
