import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from '../app-context';
import { defineStoredKey } from '../device-store';

const CONSENT_KEY = defineStoredKey({ name: 'guardian.hasConsent', version: 1, schema: z.boolean() });

interface ConsentState {
  /** Whether her questions and position may go to the AI service. */
  hasConsent: boolean;
  setConsent(hasConsent: boolean): void;
}

export function createConsentStore({ deviceStore }: AppContext): StoreApi<ConsentState> {
  return createStore<ConsentState>()((set) => ({
    hasConsent: deviceStore.read(CONSENT_KEY) ?? false,
    setConsent(hasConsent) {
      deviceStore.write(CONSENT_KEY, hasConsent);
      set({ hasConsent });
    },
  }));
}
