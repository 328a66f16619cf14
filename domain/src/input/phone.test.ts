import { expect, test } from 'vitest';
import { parsePhone } from './phone';

test.each([
  ['+995 555 12-34-56', '+995555123456'],
  ['00995555123456', '+995555123456'],
  ['\u202D+995 555 12-34-56\u202C', '+995555123456'],
  ['\u202D00995555123456\u202C', '+995555123456'],
  ['(+995)\u00A0555\u201112\u201334.56', '+995555123456'],
  ['+995 0555 123456', '+995555123456'],
  ['＋９９５５５５１２３４５６', '+995555123456'],
  ['+44 (0)7700 900123', '+447700900123'],
  ['+7 (916) 123-45-67', '+79161234567'],
  ['+39 06 6982 1234', '+390669821234'],
])('%s parses to %s', (text, expected) => {
  expect(parsePhone(text)).toEqual({ ok: true, value: expected });
});

test.each([
  ['+99555512345', 'georgian-number-needs-9-digits'],
  ['+9955551234567', 'georgian-number-needs-9-digits'],
  ['0555123456', 'missing-country-code'],
  ['+999123456789', 'unknown-country-code'],
  ['+44 77', 'invalid-length'],
  ['+', 'invalid-length'],
  ['call me', 'invalid-characters'],
  [' ', 'empty'],
])('%s is rejected with %s', (text, reason) => {
  expect(parsePhone(text)).toEqual({ ok: false, reason });
});
