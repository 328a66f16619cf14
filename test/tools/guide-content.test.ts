import { pack } from '@travel-safety/content/pack';
import { PHRASE_CATEGORIES, SCAM_CATEGORIES } from '@travel-safety/domain/content/guide-category';
import { checkFare, estimateFare } from '@travel-safety/domain/guides/fare';
import { selectFareRule } from '@travel-safety/domain/guides/fare-rule';
import { getTransportStatus } from '@travel-safety/domain/guides/transport-status';
import { expect, test } from 'vitest';

const DISTANCES_KM = Array.from({ length: 291 }, (_, index) => 1 + index / 10);

const findRule = (ruleId: string) => pack.fareRules.find(({ id }) => id === ruleId)!;

function computeBoltFareGel(km: number) {
  const minutes = (km / 20) * 60;
  return Math.max(4.4, 1.1 + 0.8 * km + 0.17 * minutes);
}

test.each(['day', 'night'])("Bolt's tariff at 20 km/h is never flagged from 1 to 30 km by %s", (period) => {
  const flaggedKm = DISTANCES_KM.filter(
    (km) => checkFare(findRule('tbilisi'), { km, period, quoteGel: computeBoltFareGel(km) }).isTooHigh,
  );
  expect(flaggedKm).toEqual([]);
});

test.each([1, 20, 30])("the Tbilisi rule is within 5 percent of Bolt's tariff at %d km", (km) => {
  const { expectedTetri } = estimateFare(findRule('tbilisi'), { km, period: 'day' });
  expect(expectedTetri / 100 / computeBoltFareGel(km)).toBeCloseTo(1, 1);
});

test.each(pack.fareRules)('the $id rule flags 200 GEL for 18 km', (rule) => {
  expect(checkFare(rule, { km: 18, period: 'night', quoteGel: 200 }).isTooHigh).toBe(true);
});

test('the airport rule passes the highest 2023 price', () => {
  expect(checkFare(findRule('tbilisi-airport'), { km: 18, period: 'day', quoteGel: 60 }).isTooHigh).toBe(
    false,
  );
});

test.each([
  ['Freedom Square', 'tbilisi', { lat: 41.6934, lng: 44.8015 }],
  ['Tbilisi airport', 'tbilisi-airport', { lat: 41.6694, lng: 44.9646 }],
  ['Kutaisi airport', 'kutaisi', { lat: 42.182, lng: 42.4657 }],
  ['Mestia', 'elsewhere', { lat: 43.0417, lng: 42.7204 }],
  ['an unknown position', 'tbilisi', null],
])('at %s the checker starts with the %s rule', (_name, expected, origin) => {
  expect(selectFareRule(pack.fareRules, origin).id).toBe(expected);
});

test.each([
  ['bolt', 'kutaisi', 'works'],
  ['uber', 'tbilisi', 'unavailable'],
  ['scroll', 'kutaisi', 'unknown'],
  ['bird', 'tbilisi', 'unknown'],
])('the status of %s in %s is %s', (appId, cityId, expected) => {
  const app = pack.transportApps.find(({ id }) => id === appId)!;
  expect(getTransportStatus(app, cityId)).toBe(expected);
});

test.each(SCAM_CATEGORIES)('the %s category has at least 4 scams', (category) => {
  expect(pack.scams.filter((scam) => scam.category === category).length).toBeGreaterThanOrEqual(4);
});

test.each(PHRASE_CATEGORIES)('the %s category has at least 9 phrases', (category) => {
  expect(pack.phrases.filter((phrase) => phrase.category === category).length).toBeGreaterThanOrEqual(9);
});
