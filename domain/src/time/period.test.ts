import { expect, test } from 'vitest';
import { getPeriodKey, periodAt } from './period';

test.each([
  ['2027-01-08T20:59:59+04:00', 'day'],
  ['2027-01-08T21:00:00+04:00', 'night'],
  ['2027-01-09T05:59:59+04:00', 'night'],
  ['2027-01-09T06:00:00+04:00', 'day'],
  ['2027-01-08T17:30:00Z', 'night'],
])('%s is %s', (instant, expected) => {
  expect(periodAt(new Date(instant))).toBe(expected);
});

test.each([
  ['2027-01-08T21:00:00+04:00', '2027-01-08 night'],
  ['2027-01-09T05:59:59+04:00', '2027-01-08 night'],
  ['2027-01-09T06:00:00+04:00', '2027-01-09 day'],
])('the period key at %s is %s', (instant, expected) => {
  expect(getPeriodKey(new Date(instant))).toBe(expected);
});
