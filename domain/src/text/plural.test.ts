import { expect, test } from 'vitest';
import { pluralizeEn, pluralizeRu } from './plural';

test.each(['1 минута', '2 минуты', '5 минут', '11 минут', '21 минута', '0 минут'])(
  'Russian: %s',
  (expected) => {
    expect(pluralizeRu(parseInt(expected), 'минута', 'минуты', 'минут')).toBe(expected);
  },
);

test.each(['1 minute', '0 minutes', '21 minutes'])('English: %s', (expected) => {
  expect(pluralizeEn(parseInt(expected), 'minute', 'minutes')).toBe(expected);
});
