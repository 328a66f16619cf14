import type { ContactStatus } from '../api/check-ins';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units';

const RETRY_DELAYS_MS = [SECOND_MS, 3 * SECOND_MS, 9 * SECOND_MS];
const ROUND_INTERVAL_MS = 10 * MINUTE_MS;
export const ATTEMPTS_PER_ROUND = RETRY_DELAYS_MS.length + 1;
export const RETRY_PERIOD_MS = 12 * HOUR_MS;

export type DeliveryStatus = 'pending' | 'sent' | 'delivered' | 'failed' | 'cancelled';

/** The progress of one SMS to one contact. */
export interface Delivery {
  status: DeliveryStatus;
  /** The number of the latest attempt, from 1. */
  attemptCount: number;
  failureCount: number;
  lastFailedAttempt: number;
  nextAttemptAt: Date;
  /** No round starts after this time. `null` after "I'm safe", when the alert must not be retried at all. */
  retryUntil: Date | null;
}

export type DeliveryEvent = { attempt: number } & (
  | { kind: 'accepted' | 'delivered' | 'opted-out' }
  /** `rejected`: the send failed. `undelivered`: the provider accepted the message and later gave up. */
  | { kind: 'rejected' | 'undelivered'; isPermanent: boolean }
);

type FailureEvent = Extract<DeliveryEvent, { isPermanent: boolean }>;

function applyFailure(delivery: Delivery, event: FailureEvent, now: Date): Delivery {
  const failed = { ...delivery, failureCount: delivery.failureCount + 1, lastFailedAttempt: event.attempt };
  if (!delivery.retryUntil) return { ...failed, status: 'cancelled' };
  if (event.isPermanent) return { ...failed, status: 'failed' };

  // An accepted message is billed even if undelivered, so after the first round it gets one attempt a round.
  const endsRound = event.kind === 'undelivered' && failed.failureCount >= ATTEMPTS_PER_ROUND;
  const retryDelayMs = endsRound ? undefined : RETRY_DELAYS_MS[delivery.failureCount % ATTEMPTS_PER_ROUND];
  const nextAttemptAt = new Date(now.getTime() + (retryDelayMs ?? ROUND_INTERVAL_MS));
  if (retryDelayMs === undefined && nextAttemptAt > delivery.retryUntil)
    return { ...failed, status: 'failed' };
  return { ...failed, status: 'pending', nextAttemptAt };
}

/** Returns `delivery` after `event`. Events can arrive late, twice and in any order. */
export function applyDeliveryEvent(delivery: Delivery, event: DeliveryEvent, now: Date): Delivery {
  if (delivery.status === 'delivered' || event.kind === 'delivered')
    return { ...delivery, status: 'delivered' };
  const isStale = event.attempt !== delivery.attemptCount || event.attempt === delivery.lastFailedAttempt;
  if (isStale) return delivery;
  if ('isPermanent' in event) return applyFailure(delivery, event, now);
  return { ...delivery, status: event.kind === 'accepted' ? 'sent' : 'cancelled' };
}

/** Returns what the traveller is told about one contact. `alert` is `null` before the deadline. */
export function getContactStatus(
  alert: Pick<Delivery, 'status' | 'failureCount'> | null,
  isOptedOut: boolean,
): ContactStatus {
  if (alert?.status === 'sent' || alert?.status === 'delivered') return alert.status;
  if (isOptedOut) return 'opted-out';
  if (!alert) return 'waiting';
  return alert.status === 'pending' && alert.failureCount < ATTEMPTS_PER_ROUND ? 'sending' : 'not-delivered';
}
