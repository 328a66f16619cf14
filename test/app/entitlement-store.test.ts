import { createEntitlementStore } from '@travel-safety/app/src/state/entitlement-store';
import { DAY_MS, HOUR_MS } from '@travel-safety/domain/time/units';
import { expect, test, vi } from 'vitest';
import { createMemoryStorage, createTestContext } from '../support/memory-services';

const ACTIVE = {
  active: true,
  productId: '5d',
  verifiedAt: new Date(0).toISOString(),
  expiresAt: new Date(5 * DAY_MS).toISOString(),
  renewsAt: null,
  isInGrace: false,
};

/** Starts the app with an entitlement that was verified when both of the phone's clocks read 0. */
function setUpPhone() {
  const time = { wallHours: 0, monotonicHours: 0 };
  const services = {
    storage: createMemoryStorage(),
    secrets: { get: async () => 'install-token' },
    clock: { now: () => new Date(time.wallHours * HOUR_MS) },
    monotonicClock: { getElapsedMs: () => time.monotonicHours * HOUR_MS },
    network: { subscribe: vi.fn() },
    http: { baseUrl: '', fetch: vi.fn().mockRejectedValue(new TypeError('Network request failed')) },
  };
  const startApp = () => createTestContext(services).getStore(createEntitlementStore).getState;
  const getState = startApp();
  getState().setEntitlement(ACTIVE);
  return {
    ...services,
    time,
    getState,
    getStatusAfterRestart(wallHours: number, monotonicHours: number) {
      Object.assign(time, { wallHours, monotonicHours });
      return startApp()().status;
    },
  };
}

test('after a restart the entitlement is cached, not verified', () => {
  expect(setUpPhone().getStatusAfterRestart(23, 23)).toBe('cached');
});

test('going offline ends the verified status', () => {
  const { network, getState } = setUpPhone();
  const [setOnline] = network.subscribe.mock.calls[0];
  setOnline(false);
  expect(getState().status).toBe('cached');
});

test('the cache expires after 24 h while the app runs', async () => {
  const { time, getState } = setUpPhone();
  time.wallHours = 24;
  await getState().refreshIfDue();
  expect(getState().status).toBe('stale');
});

test('setting the clock back does not revive an expired cache', () => {
  const { getStatusAfterRestart } = setUpPhone();
  getStatusAfterRestart(25, 0);
  expect(getStatusAfterRestart(1, 0)).toBe('stale');
});

test('a rollback between two starts expires the cache for all later starts', () => {
  const { getStatusAfterRestart } = setUpPhone();
  const statuses = [20, 1, 2].map((wallHours) => getStatusAfterRestart(wallHours, 0));
  expect(statuses).toEqual(['cached', 'stale', 'stale']);
});

test('a date reset to the last one seen is detected by the monotonic clock', () => {
  const { getStatusAfterRestart } = setUpPhone();
  getStatusAfterRestart(2, 2);
  expect(getStatusAfterRestart(2, 9)).toBe('stale');
});

test('the server restores access after a rollback', async () => {
  const { time, http, getState } = setUpPhone();
  time.wallHours = -48;
  http.fetch.mockResolvedValue(Response.json(ACTIVE));
  await getState().refreshIfDue();
  expect(getState().status).toBe('verified');
});

test('a damaged cache gives no access', () => {
  const { storage, getStatusAfterRestart } = setUpPhone();
  storage.set('entitlement', JSON.stringify({ version: 1, value: { entitlement: ACTIVE } }));
  expect(getStatusAfterRestart(0, 0)).toBe('free');
});

test('a refresh that started before a purchase does not undo it', async () => {
  const { http, getState } = setUpPhone();
  http.fetch.mockResolvedValue(Response.json({ ...ACTIVE, active: false }));
  const refresh = getState().refreshEntitlement();
  getState().setEntitlement(ACTIVE);
  await refresh;
  expect(getState().status).toBe('verified');
});

test('a refresh that started before clearEntitlement stores nothing', async () => {
  const { http, storage, getState } = setUpPhone();
  http.fetch.mockResolvedValue(Response.json(ACTIVE));
  const refresh = getState().refreshEntitlement();
  getState().clearEntitlement();
  await refresh;
  expect(storage.values.size).toBe(0);
});
