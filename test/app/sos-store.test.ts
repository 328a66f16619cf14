import { createLocationStore } from '@travel-safety/app/src/state/location-store';
import { createSosStore } from '@travel-safety/app/src/state/sos-store';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestContext } from '../support/memory-services';
import { NINO } from '../support/sample-contacts';

const createPendingPromise = () => new Promise(() => undefined);
const createFix = (ageMinutes: number) => ({
  lat: 41.6934,
  lng: 44.8015,
  accuracyM: 10,
  timestampMs: Date.now() - ageMinutes * 60_000,
});

function setUpStores(locationOverrides = {}) {
  const composeSms = vi.fn(async () => 'unknown');
  const location = {
    getPermission: async () => 'granted',
    getCurrentFix: createPendingPromise,
    getLastKnownFix: createPendingPromise,
    ...locationOverrides,
  };
  const { getStore } = createTestContext({
    location,
    smsComposer: { composeSms },
    battery: { getPercent: async () => 80 },
    http: { baseUrl: 'https://server.test', fetch: createPendingPromise },
  });
  return {
    composeSms,
    sos: getStore(createSosStore).getState(),
    locationStore: getStore(createLocationStore),
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('the composer opens within 10 s when no location call settles', async () => {
  const { sos, composeSms } = setUpStores();
  void sos.shareLocation(NINO);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(composeSms).toHaveBeenCalledExactlyOnceWith(
    [NINO.phoneE164],
    expect.stringContaining('cannot find my location'),
  );
});

test('after the timeout the message has the last known position and its age', async () => {
  const { sos, composeSms } = setUpStores({ getLastKnownFix: async () => createFix(25) });
  void sos.shareLocation(NINO);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(composeSms.mock.calls[0][1]).toContain('25 min old');
});

test('a fresh fix opens the composer without waiting', async () => {
  const { sos, composeSms, locationStore } = setUpStores();
  locationStore.getState().recordFix(createFix(0));
  void sos.shareLocation(NINO);
  await vi.advanceTimersByTimeAsync(0);
  expect(composeSms).toHaveBeenCalledOnce();
});

test('a fix stored before the clock was set back is not taken for the current position', async () => {
  const { sos, composeSms, locationStore } = setUpStores({
    getCurrentFix: async () => ({ ...createFix(0), lat: 41.7 }),
  });
  locationStore.getState().recordFix(createFix(-60));
  await sos.shareLocation(NINO);
  expect(composeSms.mock.calls[0][1]).toContain('41.7%2C');
});

test('a second tap during the wait opens one composer', async () => {
  const { sos, composeSms } = setUpStores();
  void sos.shareLocation(NINO);
  void sos.shareLocation(NINO);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(composeSms).toHaveBeenCalledOnce();
});

test('the message has its live link although the server never responds', async () => {
  const { sos, composeSms, locationStore } = setUpStores();
  locationStore.getState().recordFix(createFix(0));
  await sos.shareLocation(NINO);
  expect(composeSms.mock.calls[0][1]).toMatch(/\nhttps:\/\/server\.test\/l\/[0-9a-f]{32}$/);
});
