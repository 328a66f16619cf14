import {
  getPinStatusEndpoint,
  resetPinEndpoint,
  setPinEndpoint,
} from '@travel-safety/domain/api/check-in-pin';
import type { RequestInput } from '@travel-safety/domain/api/endpoint';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { ApiFailure } from '../../api/send-request';
import type { AppContext } from '../app-context';
import { defineStoredKey } from '../device-store';

const HAS_PIN_KEY = defineStoredKey({ name: 'check-in.hasPin', version: 1, schema: z.boolean() });

interface PinStatus {
  hasPin: boolean;
}

type PinStatusResult = { ok: true; value: PinStatus } | ApiFailure<string>;

/** The phone never stores whether a duress PIN exists. */
interface PinState extends PinStatus {
  recordStatus(status: PinStatus): void;
  refreshStatus(): Promise<void>;
  setPin(body: RequestInput<typeof setPinEndpoint>['body']): Promise<PinStatusResult>;
  resetPin(): Promise<PinStatusResult>;
}

export function createPinStore({ api, deviceStore }: AppContext): StoreApi<PinState> {
  return createStore<PinState>()((set, get) => {
    function recordResult(result: PinStatusResult): PinStatusResult {
      if (result.ok) get().recordStatus(result.value);
      return result;
    }

    return {
      hasPin: deviceStore.read(HAS_PIN_KEY) ?? false,
      recordStatus({ hasPin }) {
        deviceStore.write(HAS_PIN_KEY, hasPin);
        set({ hasPin });
      },
      async refreshStatus() {
        recordResult(await api.request(getPinStatusEndpoint, {}));
      },
      setPin: (body) => api.request(setPinEndpoint, { body }).then(recordResult),
      resetPin: () => api.request(resetPinEndpoint, { body: {} }).then(recordResult),
    };
  });
}
