import { createFakeCallStore } from '@travel-safety/app/src/state/fake-call-store';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createMemoryStorage, createTestContext } from '../support/memory-services';

function launchApp(storage = createMemoryStorage()) {
  const notifications = {
    scheduleNotification: vi.fn(async () => undefined),
    cancelNotification: vi.fn(async () => undefined),
  };
  const store = createTestContext({ notifications, storage }).getStore(createFakeCallStore);
  return { notifications, storage, store, getPhase: () => store.getState().call.phase };
}

function scheduleCall(delayS: number, callerName = 'Mum') {
  const app = launchApp();
  app.store.getState().scheduleCall({ callerName, delayS });
  return app;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a call with no delay rings at once', () => {
  expect(scheduleCall(0).getPhase()).toBe('ringing');
});

test.each([10, 30, 60])('a call rings after %d s and no sooner', (delayS) => {
  const { getPhase } = scheduleCall(delayS);
  vi.advanceTimersByTime(delayS * 1000 - 1);
  expect(getPhase()).toBe('waiting');
  vi.advanceTimersByTime(1);
  expect(getPhase()).toBe('ringing');
});

test('a 60 s delay schedules a ringing notification for a locked screen', () => {
  expect(scheduleCall(60).notifications.scheduleNotification).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ at: new Date(Date.now() + 60_000), title: 'Mum', sound: 'ringing' }),
  );
});

test('the call rings on wake-up although timers were suspended during the delay', () => {
  const { getPhase } = scheduleCall(60);
  vi.setSystemTime(Date.now() + 65_000);
  vi.advanceTimersToNextTimer();
  expect(getPhase()).toBe('ringing');
});

test.each([
  [65, 'ringing'],
  [600, 'idle'],
])('after a relaunch %d s into a 60 s delay, the call is %s', (elapsedS, expected) => {
  const { storage } = scheduleCall(60);
  vi.clearAllTimers();
  vi.advanceTimersByTime(elapsedS * 1000);
  expect(launchApp(storage).getPhase()).toBe(expected);
});

test('a cancelled call rings neither in the app nor as a notification', () => {
  const { store, notifications, getPhase } = scheduleCall(10);
  store.getState().endCall();
  vi.advanceTimersByTime(10_000);
  expect(getPhase()).toBe('idle');
  expect(notifications.cancelNotification).toHaveBeenCalledWith('fake-call');
});

test('an answered call outlasts the ring timeout', () => {
  const { store, getPhase } = scheduleCall(0);
  store.getState().answerCall();
  vi.advanceTimersByTime(600_000);
  expect(getPhase()).toBe('answered');
});

test('a blank caller name is replaced by the default', () => {
  expect(scheduleCall(0, '  ').store.getState().options.callerName).toBe('Dad');
});
