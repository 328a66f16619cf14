import { FREE_QUESTION_COUNT, getAssistantUsageEndpoint } from '@travel-safety/domain/api/assistant';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from '../app-context';
import { defineStoredKey } from '../device-store';

export const USED_COUNT_KEY = defineStoredKey({
  name: 'guardian.freeQuestionsUsed',
  version: 1,
  schema: z.int().min(0).max(FREE_QUESTION_COUNT),
});

interface QuotaState {
  questionsLeft: number;
  /** Takes the server's count if it is lower than the device's. `null`, the count with Premium, changes nothing. */
  recordQuestionsLeft(serverCount: number | null): void;
  refreshQuota(): Promise<void>;
}

export function createQuotaStore({ api, deviceStore }: AppContext): StoreApi<QuotaState> {
  return createStore<QuotaState>()((set, get) => ({
    questionsLeft: FREE_QUESTION_COUNT - (deviceStore.read(USED_COUNT_KEY) ?? 0),
    recordQuestionsLeft(serverCount) {
      if (serverCount === null || serverCount >= get().questionsLeft) return;
      deviceStore.write(USED_COUNT_KEY, FREE_QUESTION_COUNT - serverCount);
      set({ questionsLeft: serverCount });
    },
    async refreshQuota() {
      const result = await api.request(getAssistantUsageEndpoint, {});
      if (result.ok) get().recordQuestionsLeft(result.value.questionsLeft);
    },
  }));
}
