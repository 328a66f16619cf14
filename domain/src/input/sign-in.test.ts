import { expect, test } from 'vitest';
import { parseCode, parseSignInAddress } from './sign-in';

test.each([
  [' Anna@Example.COM ', 'anna@example.com'],
  ['mailto:anna+trip@example.com', 'anna+trip@example.com'],
  ['\u202Danna@example.com\u202C', 'anna@example.com'],
  ['00995 555 12-34-56', '+995555123456'],
])('the address %j is %s', (text, value) => {
  expect(parseSignInAddress(text)).toEqual({ ok: true, value });
});

test.each(['anna@', 'anna@example', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'the address %j is refused',
  (text) => {
    expect(parseSignInAddress(text)).toEqual({ ok: false, reason: 'invalid-email' });
  },
);

test.each(['012345', ' 012 345 ', '012-345', '012345.'])('the code %j is 012345', (text) => {
  expect(parseCode(text)).toEqual({ ok: true, value: '012345' });
});

test.each(['', '12345', '1234567', '12345a'])('the code %j is refused', (text) => {
  expect(parseCode(text).ok).toBe(false);
});
