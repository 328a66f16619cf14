import { expect, test } from 'vitest';
import { formatCountdown, getCheckInPhase } from './countdown';

test.each([
  [0, '0:00'],
  [1, '0:01'],
  [600_000, '10:00'],
  [3_599_001, '1:00:00'],
  [43_200_000, '12:00:00'],
])('%i ms is shown as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  ['active', ['waiting'], 999, 'counting'],
  ['active', ['waiting'], 1000, 'overdue'],
  ['expired', ['sending', 'not-delivered'], 1000, 'alerting'],
  ['alerted', ['sent', 'not-delivered'], 1000, 'alerted'],
  ['alerted', ['not-delivered', 'opted-out'], 1000, 'undelivered'],
])('state %s with statuses %j at %i ms is %s', (state, statuses, nowMs, expected) => {
  const checkIn = {
    state,
    deadline: new Date(1000).toISOString(),
    contacts: statuses.map((status) => ({ status })),
  };
  expect(getCheckInPhase(checkIn, nowMs)).toBe(expected);
});
