import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from './app-context';
import { defineStoredKey } from './device-store';

const PREFERS_GOOGLE_KEY = defineStoredKey({ name: 'map.prefersGoogle', version: 1, schema: z.boolean() });
const HAS_GOOGLE_LOADED_KEY = defineStoredKey({
  name: 'map.hasGoogleLoaded',
  version: 1,
  schema: z.boolean(),
});

interface MapViewState {
  prefersGoogle: boolean;
  /** Whether Google's view has ever reported itself loaded on this phone. */
  hasGoogleLoaded: boolean;
  setPrefersGoogle(prefersGoogle: boolean): void;
  recordGoogleLoaded(): void;
}

export function createMapViewStore({ deviceStore }: AppContext): StoreApi<MapViewState> {
  return createStore<MapViewState>()((set) => ({
    prefersGoogle: deviceStore.read(PREFERS_GOOGLE_KEY) ?? true,
    hasGoogleLoaded: deviceStore.read(HAS_GOOGLE_LOADED_KEY) ?? false,
    setPrefersGoogle(prefersGoogle) {
      deviceStore.write(PREFERS_GOOGLE_KEY, prefersGoogle);
      set({ prefersGoogle });
    },
    recordGoogleLoaded() {
      deviceStore.write(HAS_GOOGLE_LOADED_KEY, true);
      set({ hasGoogleLoaded: true });
    },
  }));
}
