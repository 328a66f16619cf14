import { findOptOutsEndpoint } from '@travel-safety/domain/api/check-ins';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from '../app-context';
import { defineStoredKey } from '../device-store';

const OPT_OUTS_KEY = defineStoredKey({ name: 'opted-out-phones', version: 1, schema: z.string().array() });

interface OptOutState {
  /** The numbers of the contacts who had stopped our messages at the last lookup. */
  optedOutPhones: string[];
  refreshOptOuts(phones: string[]): Promise<void>;
}

export function createOptOutStore({ api, deviceStore }: AppContext): StoreApi<OptOutState> {
  return createStore<OptOutState>()((set) => ({
    optedOutPhones: deviceStore.read(OPT_OUTS_KEY) ?? [],
    async refreshOptOuts(phones) {
      const result = await api.request(findOptOutsEndpoint, { body: { phones } });
      if (!result.ok) return;
      deviceStore.write(OPT_OUTS_KEY, result.value.optedOutPhones);
      set(result.value);
    },
  }));
}
