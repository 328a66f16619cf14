import type { Clock } from '@travel-safety/domain/time/clock';
import { MINUTE_MS } from '@travel-safety/domain/time/units';
import { getApiUrl, simulatedDevice } from '../simulated-device';

const SYNC_INTERVAL_MS = 1000;
// Smaller differences are request latency; applying them would make the clock jitter.
const MIN_CORRECTION_MS = 2000;

export function getServerTime(): Date {
  return new Date(Date.now() + simulatedDevice.getState().serverClockOffsetMs);
}

export const clock: Clock = {
  now: () => new Date(getServerTime().getTime() + simulatedDevice.getState().clockSkewMinutes * MINUTE_MS),
};

async function syncClock(request?: RequestInit): Promise<void> {
  try {
    const startedAtMs = Date.now();
    const response = await fetch(`${getApiUrl()}/dev/clock`, request);
    const { now } = (await response.json()) as { now: string };
    const serverClockOffsetMs = Date.parse(now) - Date.now();
    const correctionMs = Math.abs(serverClockOffsetMs - simulatedDevice.getState().serverClockOffsetMs);
    const latencyMs = Date.now() - startedAtMs;
    if (correctionMs > MIN_CORRECTION_MS + latencyMs) simulatedDevice.setState({ serverClockOffsetMs });
  } catch {
    // The dev server is unreachable; the clock keeps its last offset.
  }
}

/** Follows the dev server's clock, also while the simulated phone is offline. */
export function startClockSync(): void {
  void syncClock();
  setInterval(() => void syncClock(), SYNC_INTERVAL_MS);
}

export function advanceClock(advanceMinutes: number): Promise<void> {
  return syncClock({
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ advanceMinutes }),
  });
}
