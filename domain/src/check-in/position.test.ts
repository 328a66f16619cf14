import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { applyDeviceReport, EMPTY_DEVICE_STATUS } from './position';

const NOW = new Date('2027-01-08T10:00:00Z');
const NOW_MS = NOW.getTime();
const POINT = { lat: 41.7, lng: 44.8 };
const STORED = applyDeviceReport(EMPTY_DEVICE_STATUS, { location: POINT, batteryPercent: 40 }, NOW);

test.each([-HOUR_MS, HOUR_MS])(
  'a phone clock that is %i ms out does not change the age of the fix',
  (offsetMs) => {
    const deviceNowMs = NOW_MS + offsetMs;
    const report = { deviceNowMs, location: { ...POINT, timestampMs: deviceNowMs - MINUTE_MS } };
    expect(applyDeviceReport(EMPTY_DEVICE_STATUS, report, NOW).position.timestampMs).toBe(NOW_MS - MINUTE_MS);
  },
);

test('a fix is never dated in the future', () => {
  const report = { location: { ...POINT, timestampMs: NOW_MS + HOUR_MS } };
  expect(applyDeviceReport(EMPTY_DEVICE_STATUS, report, NOW).position.timestampMs).toBe(NOW_MS);
});

test('an empty report erases nothing', () => {
  expect(applyDeviceReport(STORED, { location: null, batteryPercent: null }, NOW)).toEqual(STORED);
});

test('an older fix does not replace a newer one', () => {
  const report = { location: { lat: 42, lng: 43, timestampMs: NOW_MS - 1 } };
  expect(applyDeviceReport(STORED, report, NOW)).toEqual(STORED);
});

test('a description sent later is added to the same point and dropped at the next', () => {
  const description = { en: 'Vake', ka: 'ვაკე', ru: 'Ваке' };
  const described = applyDeviceReport(
    STORED,
    { location: { ...POINT, timestampMs: NOW_MS - 1, description } },
    NOW,
  );
  expect(described.position.description).toEqual(description);
  expect(
    applyDeviceReport(described, { location: { lat: 42, lng: 43 } }, NOW).position.description,
  ).toBeUndefined();
});
