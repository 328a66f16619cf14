import { expect, test } from 'vitest';
import { formatAdvisory, listAdvisories } from './advisories';

const NOW = new Date('2027-01-08');
const SOURCES = Object.entries({
  recent: '2026-07',
  'also-recent': '2025-01-09',
  old: '2025-01-07',
  undated: 'undated',
}).map(([id, date]) => ({ id, date, publisher: id, ref: id }));

function listTitles(value: object, nativeReviews = {}) {
  const records = [{ file: 'tips.json', record: 'example', value }];
  return listAdvisories({ records, sources: SOURCES, nativeReviews, now: NOW })
    .filter((advisory) => advisory.records.length > 0)
    .map(({ title }) => title);
}

test.each([
  [['recent', 'also-recent'], []],
  [['old', 'recent'], []],
  [['also-recent'], ['Rests on one source']],
  [['old', 'undated'], ['Over two years old']],
  [['undated'], ['Rests on one source', 'Undated']],
])('a record citing %j gets the advisories %j', (sourceIds, expected) => {
  expect(listTitles({ sourceIds })).toEqual(expected);
});

test('a recent record does not mask an old phone line inside it', () => {
  const value = { sourceIds: ['recent', 'also-recent'], lines: [{ sourceIds: ['old'] }] };
  expect(listTitles(value)).toContain('Over two years old');
});

test('a translated record awaits a native speaker', () => {
  expect(listTitles({ title: { ka: 'ტაქსი' } })).toEqual(['Awaits a native speaker']);
});

test('a recorded review clears the advisory', () => {
  expect(listTitles({ title: { ka: 'ტაქსი' } }, { 'tips.json': ['example'] })).toEqual([]);
});

test('an advisory is printed with its record ids grouped by file', () => {
  const records = ['b', 'a'].map((record) => ({ file: 'tips.json', record, value: {} }));
  expect(formatAdvisory({ title: 'Undated', records })).toBe('Undated (2)\n  tips.json: a, b');
});
