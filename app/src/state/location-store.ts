import type { Fix } from '@travel-safety/domain/geo/coordinates';
import { isFreshFix } from '@travel-safety/domain/geo/fix-quality';
import { latLngSchema } from '@travel-safety/domain/input/schemas';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Permission } from '../ports';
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
   * Returns a fresh `lastFix` at once. Otherwise asks the device, prompting for permission if it is undetermined,
   * and returns `lastFix` when the device answers, after FIX_TIMEOUT_MS, or when `signal` aborts.
   */
  acquireFix(signal?: AbortSignal): Promise<Fix | null>;
}

export function createLocationStore({ location, clock, deviceStore }: AppContext): StoreApi<LocationState> {
  return createStore<LocationState>()((set, get) => {
    async function queryDeviceFixes(): Promise<void> {
      await get().refreshPermission();
      if (get().permission === 'undetermined') await get().requestPermission();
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
        const { lastFix } = get();
        if (lastFix && isFreshFix(lastFix, clock.now())) return lastFix;

        let timer: ReturnType<typeof setTimeout> | undefined;
        await new Promise<unknown>((resolve) => {
          timer = setTimeout(resolve, FIX_TIMEOUT_MS);
          signal?.addEventListener('abort', resolve);
          queryDeviceFixes().then(resolve, resolve);
        });
        clearTimeout(timer);
        return get().lastFix;
      },
    };
  });
}
