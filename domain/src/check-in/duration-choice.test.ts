import { expect, test } from 'vitest';
import { decreaseMinutes, increaseMinutes, parseCheckInMinutes } from './duration-choice';

test.each([
  ['40', 40],
  ['22.4', 23],
  ['5', 15],
  ['9999', 720],
  ['', undefined],
  ['-5', undefined],
  ['soon', undefined],
])('the link parameter "%s" gives %s minutes', (text, expected) => {
  expect(parseCheckInMinutes(text)).toBe(expected);
});

test.each([
  [15, [15, 30]],
  [40, [30, 45]],
  [180, [165, 240]],
  [720, [660, 720]],
])('the steps from %i minutes are %j', (minutes, expected) => {
  expect([decreaseMinutes(minutes), increaseMinutes(minutes)]).toEqual(expected);
});
