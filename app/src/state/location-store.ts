import type { Fix } from '@travel-safety/domain/geo/coordinates';
import { isFreshFix } from '@travel-safety/domain/geo/fix-quality';
import { latLngSchema } from '@travel-safety/domain/input/schemas';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Permission, Unsubscribe } from '../ports';
import type { AppContext } from './app-context';
import { defineStoredKey } from './device-store';

// Below 10 s, so the SMS composer is open within 10 s of the tap.
const FIX_TIMEOUT_MS = 9500;

const LAST_FIX_KEY = defineStoredKey({
  name: 'last-fix',
  version: 1,
  schema: latLngSchema.extend({ accuracyM: z.number().nullable(), timestampMs: z.number() }),
});

interface LocationState {
  permission: Permission;
  /** The newest fix, of any age. Use `useRecentFix` for where she is now. */
  lastFix: Fix | null;
  recordFix(fix: Fix): void;
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<Permission>;
  /**
   * Returns a fresh `lastFix` at once. Otherwise asks the device and returns `lastFix` as soon as it is fresh, the
   * device answers, FIX_TIMEOUT_MS passes or `signal` aborts. Prompts for permission at most once per launch.
   */
  acquireFix(signal?: AbortSignal): Promise<Fix | null>;
}

export function createLocationStore({ location, clock, deviceStore }: AppContext): StoreApi<LocationState> {
  return createStore<LocationState>()((set, get, store) => {
    // Android's prompt pauses the app. A caller that runs on each return to the foreground would reopen it.
    let hasPrompted = false;

    function isFresh(fix: Fix | null): boolean {
      return fix !== null && isFreshFix(fix, clock.now());
    }

    async function queryDeviceFixes(): Promise<void> {
      await get().refreshPermission();
      if (get().permission === 'undetermined' && !hasPrompted) {
        hasPrompted = true;
        await get().requestPermission();
      }
      if (get().permission !== 'granted') return;
      const lastKnownQuery = location.getLastKnownFix().then(
        (fix) => fix && get().recordFix(fix),
        () => undefined,
      );
      await location.getCurrentFix().then(get().recordFix, () => lastKnownQuery);
    }

    return {
      permission: 'undetermined',
      lastFix: deviceStore.read(LAST_FIX_KEY) ?? null,

      recordFix(fix) {
        const storedTimestampMs = get().lastFix?.timestampMs ?? 0;
        // A stored timestamp in the future means the clock was set back; it must not block newer fixes.
        if (fix.timestampMs < storedTimestampMs && storedTimestampMs <= clock.now().getTime()) return;
        set({ lastFix: fix });
        deviceStore.write(LAST_FIX_KEY, fix);
      },

      async refreshPermission() {
        set({ permission: await location.getPermission() });
      },

      async requestPermission() {
        const permission = await location.requestPermission();
        set({ permission });
        return permission;
      },

      async acquireFix(signal) {
        if (isFresh(get().lastFix)) return get().lastFix;

        let timer: ReturnType<typeof setTimeout> | undefined;
        let unsubscribe: Unsubscribe | undefined;
        await new Promise<unknown>((resolve) => {
          timer = setTimeout(resolve, FIX_TIMEOUT_MS);
          signal?.addEventListener('abort', resolve);
          // A single position request can take 10 s on iOS, long after the watch has delivered a fix.
          unsubscribe = store.subscribe(({ lastFix }) => {
            if (isFresh(lastFix)) resolve(lastFix);
          });
          queryDeviceFixes().then(resolve, resolve);
        });
        clearTimeout(timer);
        unsubscribe?.();
        return get().lastFix;
      },
    };
  });
}
