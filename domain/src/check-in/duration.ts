import { MINUTE_MS } from '../time/units';

export const MIN_CHECK_IN_MINUTES = 15;
export const MAX_CHECK_IN_MINUTES = 12 * 60;
export const EXTENSION_MINUTES = 30;

/** Returns what Extend would add: 30 min, less when that would pass the 12 h total, and 0 at the limit. */
export function getExtensionMs(startedAt: Date, deadline: Date): number {
  const remainingMs = startedAt.getTime() + MAX_CHECK_IN_MINUTES * MINUTE_MS - deadline.getTime();
  return Math.min(EXTENSION_MINUTES * MINUTE_MS, remainingMs);
}
