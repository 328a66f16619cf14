import type { Clock } from '@travel-safety/domain/time/clock';
import { MINUTE_MS } from '@travel-safety/domain/time/units';

/** Runs at real speed from an adjustable offset. */
export interface DevClock extends Clock {
  advanceMinutes(minutes: number): void;
}

export function createDevClock(startTime = new Date()): DevClock {
  let offsetMs = startTime.getTime() - Date.now();
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceMinutes(minutes) {
      offsetMs += minutes * MINUTE_MS;
    },
  };
}
