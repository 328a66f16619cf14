import type { Fix } from '@travel-safety/domain/geo/coordinates';
import { getFixAgeMs, isFreshFix } from '@travel-safety/domain/geo/fix-quality';
import { MINUTE_MS } from '@travel-safety/domain/time/units';
import { useAppStore } from './app-context';
import { createLocationStore } from './location-store';
import { useClockValue } from './use-clock-value';

const MAX_RECENT_AGE_MS = 10 * MINUTE_MS;

export function selectRecentFix(fix: Fix | null, now: Date): Fix | null {
  return fix && getFixAgeMs(fix, now) <= MAX_RECENT_AGE_MS ? fix : null;
}

/** Returns the newest fix while it is recent enough to stand for her current position, otherwise `null`. */
export function useRecentFix(): Fix | null {
  const lastFix = useAppStore(createLocationStore, (state) => state.lastFix);
  return useClockValue((now) => selectRecentFix(lastFix, now));
}

/** Returns the newest fix while it is new enough to be called "here", otherwise `null`. */
export function useFreshFix(): Fix | null {
  const lastFix = useAppStore(createLocationStore, (state) => state.lastFix);
  return useClockValue((now) => (lastFix && isFreshFix(lastFix, now) ? lastFix : null));
}
