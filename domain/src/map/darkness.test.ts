import { expect, test } from 'vitest';
import { getDaytimeDarkness } from './darkness';

test.each([
  ['2027-01-08T19:00', 'alreadyDark'],
  ['2027-01-08T07:00', 'stillDark'],
  ['2027-01-08T14:00', null],
  ['2027-06-21T19:00', null],
  ['2027-01-08T22:00', null],
])('daytime darkness in Tbilisi at %s is %s', (localTime, expected) => {
  expect(getDaytimeDarkness({ lat: 41.7, lng: 44.8 }, new Date(`${localTime}+04:00`))).toBe(expected);
});
