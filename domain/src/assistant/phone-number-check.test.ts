import { expect, test } from 'vitest';
import { hasUnknownPhoneNumber } from './phone-number-check';

const TRUSTED_TEXT = '112\nMain line: +995 32 227 77 24\nHelpline: 116 006';

test.each([
  'Call 911.',
  'Позвоните 102',
  'დარეკეთ 113-ზე',
  'Ring +995 555 12 34 56',
  'Ring 555\u200b123\u200b456',
  'Ring 555 123 456 m',
  'Ring +995 32 227 77 25',
])('finds the unknown number in %j', (reply) => {
  expect(hasUnknownPhoneNumber(reply, TRUSTED_TEXT)).toBe(true);
});

test.each([
  'Call 112.',
  'Call 116006',
  'Call 322277724',
  'It is 450 m away and costs 120 ₾',
  'Open 09:00–21:00 since 2023',
  'Call 112. 3 pharmacies are close.',
])('accepts %j', (reply) => {
  expect(hasUnknownPhoneNumber(reply, TRUSTED_TEXT)).toBe(false);
});
