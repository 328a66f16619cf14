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
  'Ring 55.51.23.45.6',
  'Ring 555-123-456 lari',
  'Call 911 (24/7)',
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
  'Call 112 (24/7).',
  'Call 112 24 hours a day.',
  'Between 130 and 250 lari',
  'От 130 до 250 лари',
  '130-დან 250 ლარამდე',
  'A bill of 1000–1500 GEL',
  'Expect 9.40, at most 14.10.',
  'He asked for 100 dollars for 160 kilometres.',
  'You are at 41.6934, 44.8015.',
  'As of 2027-01-08, or 08.01.2027',
  'Reports from 2019–2023',
])('accepts %j', (reply) => {
  expect(hasUnknownPhoneNumber(reply, TRUSTED_TEXT)).toBe(false);
});
