import { createLocationStore } from '@travel-safety/app/src/state/location-store';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestContext } from '../support/memory-services';

function buildFix(ageMs: number) {
  return { lat: 41.6934, lng: 44.8015, accuracyM: 12, timestampMs: Date.now() - ageMs };
}

function createStoreWithLocation(overrides = {}) {
  const location = {
    getPermission: async () => 'granted',
    getCurrentFix: () => new Promise(() => undefined),
    getLastKnownFix: async () => null,
    ...overrides,
  };
  return createTestContext({ location }).getStore(createLocationStore).getState();
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a fresh last known fix ends the wait for the GPS', async () => {
  const fix = buildFix(5000);
  const onAcquired = vi.fn();
  void createStoreWithLocation({ getLastKnownFix: async () => fix })
    .acquireFix()
    .then(onAcquired);
  await vi.advanceTimersByTimeAsync(0);
  expect(onAcquired).toHaveBeenCalledWith(fix);
});

test('a stale last known fix does not end the wait', async () => {
  const onAcquired = vi.fn();
  void createStoreWithLocation({ getLastKnownFix: async () => buildFix(600_000) })
    .acquireFix()
    .then(onAcquired);
  await vi.advanceTimersByTimeAsync(9000);
  expect(onAcquired).not.toHaveBeenCalled();
});

test('a fresh fix from the running watch ends the wait', async () => {
  const store = createStoreWithLocation();
  const onAcquired = vi.fn();
  void store.acquireFix().then(onAcquired);
  const fix = buildFix(0);
  store.recordFix(fix);
  await vi.advanceTimersByTimeAsync(0);
  expect(onAcquired).toHaveBeenCalledWith(fix);
});

test('acquireFix prompts only once while the system keeps allowing another prompt', async () => {
  const requestPermission = vi.fn(async () => 'denied');
  const store = createStoreWithLocation({ getPermission: async () => 'undetermined', requestPermission });
  await store.acquireFix();
  await store.acquireFix();
  expect(requestPermission).toHaveBeenCalledTimes(1);
});
