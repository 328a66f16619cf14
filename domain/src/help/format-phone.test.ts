import { expect, test } from 'vitest';
import { formatPhone } from './format-phone';

test.each([
  ['112', '112'],
  ['116006', '116 006'],
  ['0800800909', '0800 80 09 09'],
  ['+995322277000', '+995 32 227 70 00'],
])('%s is formatted as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
