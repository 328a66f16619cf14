import { correctClockOffset } from '@travel-safety/domain/time/clock-offset';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from './app-context';
import { defineStoredKey } from './device-store';

// Smaller differences are noise from reading two clocks.
const MIN_STEP_MS = 1000;

const OFFSET_KEY = defineStoredKey({ name: 'server-clock-offset', version: 1, schema: z.number() });

interface ServerClockState {
  /** How far the server's clock is ahead of the phone's. */
  offsetMs: number;
  getServerNowMs(): number;
  /** Call as soon as a response arrives. `sentAtMs` is the phone's time when the request was sent. */
  recordServerTime(serverNow: string, sentAtMs: number): void;
  /**
   * Call periodically. A step forward cannot be told from sleep, so only the server can correct
   * one; until then a countdown shows too little time, which is the safe error.
   */
  compensateBackwardStep(): void;
}

export function createServerClockStore({
  clock,
  monotonicClock,
  deviceStore,
}: AppContext): StoreApi<ServerClockState> {
  return createStore<ServerClockState>()((set, get) => {
    /** Returns a value that is constant unless the phone sleeps or its clock is changed. */
    function readClockOriginMs(): number {
      return clock.now().getTime() - monotonicClock.getElapsedMs();
    }

    let clockOriginMs = readClockOriginMs();

    function storeOffset(offsetMs: number): void {
      if (offsetMs === get().offsetMs) return;
      deviceStore.write(OFFSET_KEY, offsetMs);
      set({ offsetMs });
    }

    return {
      offsetMs: deviceStore.read(OFFSET_KEY) ?? 0,
      getServerNowMs: () => clock.now().getTime() + get().offsetMs,

      recordServerTime(serverNow, sentAtMs) {
        clockOriginMs = readClockOriginMs();
        const roundTrip = {
          sentAtMs,
          receivedAtMs: clock.now().getTime(),
          serverNowMs: Date.parse(serverNow),
        };
        storeOffset(correctClockOffset(get().offsetMs, roundTrip));
      },

      compensateBackwardStep() {
        const previousOriginMs = clockOriginMs;
        clockOriginMs = readClockOriginMs();
        const stepMs = Math.round(previousOriginMs - clockOriginMs);
        if (stepMs >= MIN_STEP_MS) storeOffset(get().offsetMs + stepMs);
      },
    };
  });
}
