import { langSchema, latLngSchema } from '@travel-safety/domain/input/schemas';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from './app-context';
import { defineStoredKey } from './device-store';

const staySchema = latLngSchema.extend({
  /** Her own text for the driver, such as a house number. It may be empty. */
  label: z.string(),
  /** The street or area that she searched for, and its town. Set while the position is only its midpoint. */
  searchedNames: z.record(langSchema, z.string()).array().optional(),
});
export type Stay = z.infer<typeof staySchema>;

const STAY_KEY = defineStoredKey({ name: 'stay', version: 1, schema: staySchema });

interface StayState {
  /** Never sent to the server. */
  stay: Stay | null;
  /** The new address with which the editor opens. */
  draft: Stay | null;
  setDraft(draft: Stay | null): void;
  saveStay(stay: Stay): void;
  deleteStay(): void;
}

export function createStayStore({ deviceStore }: AppContext): StoreApi<StayState> {
  return createStore<StayState>()((set) => ({
    stay: deviceStore.read(STAY_KEY) ?? null,
    draft: null,
    setDraft: (draft) => set({ draft }),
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
