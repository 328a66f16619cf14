import { MINUTE_MS } from '../time/units';
import type { Fix } from './coordinates';

const MAX_FRESH_AGE_MS = MINUTE_MS;
const MAX_PRECISE_ACCURACY_M = 100;

export function getFixAgeMs(fix: Fix, now: Date): number {
  return Math.max(0, now.getTime() - fix.timestampMs);
}

export function isFreshFix(fix: Fix, now: Date): boolean {
  return getFixAgeMs(fix, now) <= MAX_FRESH_AGE_MS;
}

export function isImpreciseFix(fix: Fix): fix is Fix & { accuracyM: number } {
  return fix.accuracyM !== null && fix.accuracyM > MAX_PRECISE_ACCURACY_M;
}
