import { expect, test } from 'vitest';
import { mapLink } from '../geo/map-link';
import { LANGUAGES } from '../language';
import { buildAlertMessage, buildAllClearMessage } from './alert-message';

const fix = { lat: 41.6934, lng: 44.8015, accuracyM: 10, timestampMs: Date.parse('2027-01-08T19:50:00Z') };
const input = {
  travellerName: 'Anna',
  fix,
  pageUrl: 'https://safety.test/a/1f',
  now: new Date(fix.timestampMs),
  lang: 'en',
} as const;

test.each(LANGUAGES)('in %s, the name is unchanged and nothing touches either link', (lang) => {
  for (const isDuress of [false, true]) {
    const words = buildAlertMessage({ ...input, lang, isDuress }).split(/\s/);
    expect(words).toEqual(expect.arrayContaining(['Anna', mapLink(fix), input.pageUrl]));
  }
});

test('a fix from before midnight in Georgia has its date', () => {
  const message = buildAlertMessage({ ...input, now: new Date('2027-01-08T20:05:00Z') });
  expect(message).toContain('at 8 Jan 2027, 23:50 Georgia time');
});

test('the English messages need no UCS-2 encoding', () => {
  const messages = [
    buildAlertMessage(input),
    buildAlertMessage({ ...input, fix: null, isDuress: true }),
    buildAllClearMessage('Anna', 'en'),
  ];
  expect(messages.join()).toMatch(/^[\n -Za-z]+$/);
});
