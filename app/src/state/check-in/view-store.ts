import { type CheckIn, checkInSchema } from '@travel-safety/domain/api/check-ins';
import { isRunningState } from '@travel-safety/domain/check-in/state';
import { createStore, type StoreApi } from 'zustand';
import type { ApiFailure } from '../../api/send-request';
import { type AppContext, useAppStore } from '../app-context';
import { defineStoredKey } from '../device-store';
import { createServerClockStore } from '../server-clock-store';
import { createPinStore } from './pin-store';
import { restoreProfile } from './restore-profile';

const CHECK_IN_KEY = defineStoredKey({ name: 'check-in', version: 1, schema: checkInSchema });

export type ViewResult = { ok: true; value: CheckIn | null } | ApiFailure<string>;

interface CheckInViewState {
  /** The server's latest view. An ended check-in stays until `dismissEnded` or a restart. */
  checkIn: CheckIn | null;
  /** True when the latest read failed, so `checkIn` may be out of date. */
  isStale: boolean;
  /** Stores the view that `request` returns, unless a newer one arrived meanwhile. */
  trackRead(request: Promise<ViewResult>): Promise<ViewResult>;
  /** Stores the view that `request` returns, and discards the reads still in flight. */
  trackWrite<Result extends ViewResult>(request: Promise<Result>): Promise<Result>;
  dismissEnded(): void;
}

function selectRunning({ checkIn }: Pick<CheckInViewState, 'checkIn'>): CheckIn | null {
  return checkIn && isRunningState(checkIn.state) ? checkIn : null;
}

/** Holds what the server has said about the check-in. Nothing else writes to it. */
export function createCheckInViewStore(context: AppContext): StoreApi<CheckInViewState> {
  const { clock, deviceStore, getStore } = context;
  return createStore<CheckInViewState>()((set, get) => {
    let lastSequence = 0;
    let appliedSequence = 0;

    function applyView(view: CheckIn | null, sequence: number, sentAtMs: number): void {
      const running = selectRunning(get());
      const isEndedAlready = !running && view?.id === get().checkIn?.id;
      if (sequence < appliedSequence || isEndedAlready || (!view && !running)) return;
      appliedSequence = sequence;
      if (view) {
        getStore(createServerClockStore).getState().recordServerTime(view.serverNow, sentAtMs);
        getStore(createPinStore).getState().recordStatus(view);
      }
      if (view && isRunningState(view.state)) {
        deviceStore.write(CHECK_IN_KEY, view);
        restoreProfile(context, view);
      } else deviceStore.remove(CHECK_IN_KEY);
      set({ checkIn: view, isStale: false });
    }

    return {
      checkIn: deviceStore.read(CHECK_IN_KEY) ?? null,
      isStale: false,

      async trackRead(request) {
        const sequence = ++lastSequence;
        const sentAtMs = clock.now().getTime();
        const result = await request;
        if (result.ok) applyView(result.value, sequence, sentAtMs);
        else if (sequence > appliedSequence) set({ isStale: true });
        return result;
      },

      async trackWrite(request) {
        const sentAtMs = clock.now().getTime();
        const result = await request;
        if (result.ok) applyView(result.value, ++lastSequence, sentAtMs);
        return result;
      },

      dismissEnded: () => set({ checkIn: selectRunning(get()) }),
    };
  });
}

/** Returns the check-in that still waits for "I'm safe", before or after its alert. */
export function getRunningCheckIn({ getStore }: AppContext): CheckIn | null {
  return selectRunning(getStore(createCheckInViewStore).getState());
}

export function useRunningCheckIn(): CheckIn | null {
  return useAppStore(createCheckInViewStore, selectRunning);
}
