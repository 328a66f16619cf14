import { expect, test } from 'vitest';
import { parsePersonName } from './person-name';

test.each(['ნინო', 'Мама', "Anne-Marie O'Neil", 'J.R. Smith', 'St. John', 'Flat 12'])(
  '%s is accepted',
  (name) => {
    expect(parsePersonName(name)).toEqual({ ok: true, value: name });
  },
);

test('line breaks and bidirectional controls are removed', () => {
  expect(parsePersonName('\u202E Anna\nLee ')).toEqual({ ok: true, value: 'Anna Lee' });
});

test.each([
  [' ', 'empty'],
  ['a'.repeat(61), 'too-long'],
  ['https://example', 'contains-link'],
  ['win at example.com', 'contains-link'],
  ['пример.рф', 'contains-link'],
  ['call 555 123 456', 'contains-link'],
  ['call 555/123/456', 'contains-link'],
  ['open 1.2.3.4', 'contains-link'],
])('%s is rejected with %s', (text, reason) => {
  expect(parsePersonName(text)).toEqual({ ok: false, reason });
});
