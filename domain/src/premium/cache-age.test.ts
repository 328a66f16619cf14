import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../time/units';
import { advanceCacheAge, isEntitlementCurrent } from './cache-age';

const createEntitlement = (remainingMs: number) => ({
  active: true,
  verifiedAt: new Date(0).toISOString(),
  expiresAt: new Date(remainingMs).toISOString(),
});

/** Each reading is `[wallHours, monotonicHours]`. Verification happened at `[0, 100]`. */
function isCurrentAfter(readings: number[][]) {
  let age = { ageMs: 0, wallMs: 0, monotonicMs: 100 * HOUR_MS };
  for (const [wallHours, monotonicHours] of readings) {
    age = advanceCacheAge(age, { wallMs: wallHours * HOUR_MS, monotonicMs: monotonicHours * HOUR_MS });
  }
  return isEntitlementCurrent(createEntitlement(10 * DAY_MS), age.ageMs);
}

test('the cache is current for just under 24 h', () => {
  expect(isCurrentAfter([[23.99, 123.99]])).toBe(true);
  expect(isCurrentAfter([[24, 124]])).toBe(false);
});

test('sleep counts although the monotonic clock pauses', () => {
  expect(isCurrentAfter([[25, 101]])).toBe(false);
});

test('a reboot keeps the cache', () => {
  expect(isCurrentAfter([[5, 1]])).toBe(true);
});

test('a small time correction keeps the cache', () => {
  expect(isCurrentAfter([[(-5 * SECOND_MS) / HOUR_MS, 100]])).toBe(true);
});

test('a rollback expires the cache even when the date stays after the last reading', () => {
  expect(isCurrentAfter([[1, 105]])).toBe(false);
});

test('a rollback is detected after a reboot', () => {
  expect(isCurrentAfter([[1, 3]])).toBe(false);
});

test('the cache ends with the pass', () => {
  expect(isEntitlementCurrent(createEntitlement(2 * HOUR_MS), 2 * HOUR_MS)).toBe(false);
});

test('no sequence of phone dates keeps the cache through 24 h of running time', () => {
  const wallHoursArbitrary = fc.array(fc.integer({ min: -48, max: 48 }), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(wallHoursArbitrary, (wallHours) => {
      const readings = wallHours.map((hours, index) => [hours, 100 + 4 * (index + 1)]);
      expect(isCurrentAfter(readings)).toBe(false);
    }),
    { seed: 20270108, numRuns: 500 },
  );
});
