import { DAY_MS, MINUTE_MS } from '../time/units';
import type { Entitlement } from './entitlement';

const MAX_CACHE_AGE_MS = DAY_MS;
// Network time corrections are smaller than this.
const ROLLBACK_TOLERANCE_MS = MINUTE_MS;

export interface ClockReading {
  /** The phone's date and time, which the user can change. */
  wallMs: number;
  /** A counter that the user cannot change. It may pause during sleep and restart from zero. */
  monotonicMs: number;
}

/** The time since the server verified an entitlement, as of one clock reading. */
export interface CacheAge extends ClockReading {
  ageMs: number;
}

/** Adds the larger advance of the two clocks, so the age never falls. A detected rollback expires the cache. */
export function advanceCacheAge(previous: CacheAge, reading: ClockReading): CacheAge {
  const hasCounterRestarted = reading.monotonicMs < previous.monotonicMs;
  const monotonicDeltaMs = reading.monotonicMs - (hasCounterRestarted ? 0 : previous.monotonicMs);
  const wallDeltaMs = reading.wallMs - previous.wallMs;
  const isRolledBack = wallDeltaMs < monotonicDeltaMs - ROLLBACK_TOLERANCE_MS;
  const elapsedMs = isRolledBack ? MAX_CACHE_AGE_MS : Math.max(wallDeltaMs, monotonicDeltaMs);
  return { ...reading, ageMs: previous.ageMs + elapsedMs };
}

/** Compares the expiry with the server's time plus `ageMs`, never with the phone's date. */
export function isEntitlementCurrent({ active, expiresAt, verifiedAt }: Entitlement, ageMs: number): boolean {
  if (!active || expiresAt === null) return false;
  return ageMs < Math.min(MAX_CACHE_AGE_MS, Date.parse(expiresAt) - Date.parse(verifiedAt));
}
