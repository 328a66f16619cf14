import { MINUTE_MS } from '../time/units';
import type { Fix } from './coordinates';

const MAX_FRESH_AGE_MS = MINUTE_MS;
const MAX_PRECISE_ACCURACY_M = 100;

export function getFixAgeMs(fix: Fix, now: Date): number {
  return Math.max(0, now.getTime() - fix.timestampMs);
}

/** A fix dated well after `now` predates a change of the clock, so it can be of any age. */
export function isFreshFix(fix: Fix, now: Date): boolean {
  return Math.abs(now.getTime() - fix.timestampMs) <= MAX_FRESH_AGE_MS;
}

export function isImpreciseFix(fix: Fix): fix is Fix & { accuracyM: number } {
  return fix.accuracyM !== null && fix.accuracyM > MAX_PRECISE_ACCURACY_M;
}
