import type { CheckIn } from '../api/check-ins';
import { MINUTE_MS, SECOND_MS } from '../time/units';

/** Minutes before the deadline at which the phone notifies her. */
export const REMINDER_LEAD_MINUTES = [10, 2, 0];

/** `overdue`: the deadline has passed, and the phone has not yet learnt what the server did. */
export type CheckInPhase = 'counting' | 'overdue' | 'alerting' | 'alerted' | 'undelivered';

export function getRemainingMs({ deadline }: Pick<CheckIn, 'deadline'>, serverNowMs: number): number {
  return Math.max(0, Date.parse(deadline) - serverNowMs);
}

/** `checkIn` must be running. */
export function getCheckInPhase(checkIn: CheckIn, serverNowMs: number): CheckInPhase {
  if (checkIn.state === 'active') return getRemainingMs(checkIn, serverNowMs) > 0 ? 'counting' : 'overdue';
  const statuses = checkIn.contacts.map((contact) => contact.status);
  if (statuses.includes('sent') || statuses.includes('delivered')) return 'alerted';
  return statuses.includes('sending') ? 'alerting' : 'undelivered';
}

/** Returns `M:SS`, or `H:MM:SS` from one hour up. Rounds up, so that `0:00` means the deadline has passed. */
export function formatCountdown(remainingMs: number): string {
  const roundedMs = Math.ceil(remainingMs / SECOND_MS) * SECOND_MS;
  return new Date(roundedMs)
    .toISOString()
    .slice(11, 19)
    .replace(/^(00:)?0?/, '');
}

export function roundUpToMinute(durationMs: number): number {
  return Math.ceil(durationMs / MINUTE_MS) * MINUTE_MS;
}
