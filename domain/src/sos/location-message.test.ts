import { expect, test } from 'vitest';
import { mapLink } from '../geo/map-link';
import { LANGUAGES } from '../language';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units';
import { buildLocationMessage } from './location-message';

const now = new Date('2027-01-08T22:00:00Z');
const fix = { lat: 41.6934, lng: 44.8015, accuracyM: 10, timestampMs: now.getTime() };

test.each(LANGUAGES)('in %s the link is alone on its line', (lang) => {
  expect(buildLocationMessage({ fix, now, lang }).split('\n')).toContain(mapLink(fix));
});

test.each(LANGUAGES)('in %s the coordinates have a decimal point', (lang) => {
  expect(buildLocationMessage({ fix, now, lang })).toContain('41.6934%2C44.8015');
});

test('a fresh, precise fix has its time and no caveat', () => {
  expect(buildLocationMessage({ fix, now, lang: 'en' })).toMatch(/\n02:00 Georgia time\.$/);
});

test('a stale fix states its age', () => {
  const staleFix = { ...fix, timestampMs: now.getTime() - 40 * MINUTE_MS };
  expect(buildLocationMessage({ fix: staleFix, now, lang: 'en' })).toContain('This position is 40 min old.');
});

test('a fix from an earlier day states its date', () => {
  const oldFix = { ...fix, timestampMs: now.getTime() - 3 * DAY_MS };
  expect(buildLocationMessage({ fix: oldFix, now, lang: 'en' })).toContain('6 Jan 2027, 02:00 Georgia time');
});

test('a fix dated in the future has an unknown age and no time', () => {
  const futureFix = { ...fix, timestampMs: now.getTime() + HOUR_MS };
  expect(buildLocationMessage({ fix: futureFix, now, lang: 'en' })).toMatch(
    /\nThe age of this position is unknown\.$/,
  );
});

test('an imprecise fix states its accuracy', () => {
  expect(buildLocationMessage({ fix: { ...fix, accuracyM: 1500 }, now, lang: 'en' })).toContain(
    'up to 1.5 km',
  );
});

test('without a fix the message says that there is no location', () => {
  expect(buildLocationMessage({ fix: null, now, lang: 'en' })).toContain('cannot find my location');
});
