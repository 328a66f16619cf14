import { latLngSchema } from '@travel-safety/domain/input/schemas';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from './app-context';
import { defineStoredKey } from './device-store';

/** `label` is her own text for the driver, such as a house number. It may be empty. */
const staySchema = latLngSchema.extend({ label: z.string() });
export type Stay = z.infer<typeof staySchema>;

const STAY_KEY = defineStoredKey({ name: 'stay', version: 1, schema: staySchema });

interface StayState {
  /** Never sent to the server. */
  stay: Stay | null;
  saveStay(stay: Stay): void;
  deleteStay(): void;
}

export function createStayStore({ deviceStore }: AppContext): StoreApi<StayState> {
  return createStore<StayState>()((set) => ({
    stay: deviceStore.read(STAY_KEY) ?? null,
    saveStay(stay) {
      deviceStore.write(STAY_KEY, stay);
      set({ stay });
    },
    deleteStay() {
      deviceStore.remove(STAY_KEY);
      set({ stay: null });
    },
  }));
}
