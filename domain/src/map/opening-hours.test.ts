import { expect, test } from 'vitest';
import { formatOpeningHours } from './opening-hours';

test.each([
  ['24/7', 'Круглосуточно'],
  ['Mo-Fr,PH 10:00-18:00; Su off', 'пн–пт, праздники 10:00–18:00; вс закрыто'],
])('translates "%s"', (hours, expected) => {
  expect(formatOpeningHours(hours, 'ru')).toBe(expected);
});
