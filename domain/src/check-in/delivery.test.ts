import { expect, test } from 'vitest';
import { applyDeliveryEvent, type Delivery, RETRY_PERIOD_MS } from './delivery';

const START = new Date(0);
const FIRST_ATTEMPT: Delivery = {
  status: 'pending',
  attemptCount: 1,
  failureCount: 0,
  lastFailedAttempt: 0,
  nextAttemptAt: START,
  retryUntil: new Date(RETRY_PERIOD_MS),
};

function listAttemptSeconds(kind: 'rejected' | 'undelivered') {
  const seconds = [];
  for (let delivery = FIRST_ATTEMPT; delivery.status === 'pending';) {
    const attempt = seconds.push(delivery.nextAttemptAt.getTime() / 1000);
    const event = { kind, attempt, isPermanent: false };
    delivery = applyDeliveryEvent({ ...delivery, attemptCount: attempt }, event, delivery.nextAttemptAt);
  }
  return seconds;
}

test('a round is one attempt and three retries, and the next starts 10 min later', () => {
  expect(listAttemptSeconds('rejected').slice(0, 8)).toEqual([0, 1, 4, 13, 613, 614, 617, 626]);
});

test('rounds end after 12 h', () => {
  expect(listAttemptSeconds('rejected').at(-1) / 3600).toBeCloseTo(11.9, 1);
});

test('billed failures get one attempt in each later round', () => {
  expect(listAttemptSeconds('undelivered').slice(0, 6)).toEqual([0, 1, 4, 13, 613, 1213]);
});

test('a late acceptance does not hide the failure reported for the same attempt', () => {
  const failed = applyDeliveryEvent(
    FIRST_ATTEMPT,
    { kind: 'undelivered', attempt: 1, isPermanent: true },
    START,
  );
  expect(applyDeliveryEvent(failed, { kind: 'accepted', attempt: 1 }, START).status).toBe('failed');
});

test('the delivery of an earlier attempt ends the retries', () => {
  const thirdAttempt = { ...FIRST_ATTEMPT, attemptCount: 3 };
  expect(applyDeliveryEvent(thirdAttempt, { kind: 'delivered', attempt: 1 }, START).status).toBe('delivered');
});
