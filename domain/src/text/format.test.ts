import { expect, test } from 'vitest';
import { MINUTE_MS } from '../time/units';
import { formatDate, formatDistance, formatDuration, formatGeorgiaDateTime } from './format';

test.each([
  [12.4, 'en', '12 m'],
  [997, 'en', '1 km'],
  [1500, 'ru', '1,5 км'],
  [23_400, 'ka', '23 კმ'],
])('%d metres in %s is %s', (distanceM, lang, expected) => {
  expect(formatDistance(distanceM, lang)).toBe(expected);
});

test.each([
  [40, 'en', '40 min'],
  [120, 'ka', '2 სთ'],
  [135, 'ru', '2 ч 15 мин'],
  [7200, 'ru', '5 дней'],
])('%d minutes in %s is %s', (minutes, lang, expected) => {
  expect(formatDuration(minutes * MINUTE_MS, lang)).toBe(expected);
});

test.each([
  ['2023', '2023'],
  ['2026-05', 'май 2026'],
  ['2026-05-09', '9 мая 2026'],
  ['undated', 'без даты'],
])('the date %s keeps its precision', (isoDate, expected) => {
  expect(formatDate(isoDate, 'ru')).toBe(expected);
});

test('the date changes at midnight in Georgia', () => {
  expect(formatGeorgiaDateTime(new Date('2027-01-08T20:30:00Z'), 'en')).toBe(
    '9 Jan 2027, 00:30 Georgia time',
  );
});
