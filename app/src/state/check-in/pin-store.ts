import {
  getPinStatusEndpoint,
  resetPinEndpoint,
  setPinEndpoint,
} from '@travel-safety/domain/api/check-in-pin';
import type { RequestInput } from '@travel-safety/domain/api/endpoint';
import { DAY_MS } from '@travel-safety/domain/time/units';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { ApiFailure } from '../../api/send-request';
import type { AppContext } from '../app-context';
import { defineStoredKey } from '../device-store';
import { createServerClockStore } from '../server-clock-store';

const CHANGE_NOTICE_MS = 7 * DAY_MS;

const HAS_PIN_KEY = defineStoredKey({ name: 'check-in.hasPin', version: 1, schema: z.boolean() });
const CHANGED_AT_KEY = defineStoredKey({ name: 'check-in.pinChangedAtMs', version: 1, schema: z.number() });

interface PinStatus {
  hasPin: boolean;
}

type PinStatusResult = { ok: true; value: PinStatus } | ApiFailure<string>;

/** The phone never stores whether a duress PIN exists. */
interface PinState extends PinStatus {
  /** The server's time when a PIN was last replaced or removed without being entered. */
  changedAtMs: number | null;
  /** Returns `changedAtMs` for CHANGE_NOTICE_MS after the change, and `null` otherwise. */
  getRecentChangeMs(): number | null;
  recordStatus(status: PinStatus): void;
  refreshStatus(): Promise<void>;
  setPin(body: RequestInput<typeof setPinEndpoint>['body']): Promise<PinStatusResult>;
  resetPin(): Promise<PinStatusResult>;
}

export function createPinStore({ api, deviceStore, getStore }: AppContext): StoreApi<PinState> {
  const { getServerNowMs } = getStore(createServerClockStore).getState();
  return createStore<PinState>()((set, get) => {
    function recordResult(result: PinStatusResult): PinStatusResult {
      if (result.ok) get().recordStatus(result.value);
      return result;
    }

    function recordUnverifiedChange(): void {
      const changedAtMs = getServerNowMs();
      deviceStore.write(CHANGED_AT_KEY, changedAtMs);
      set({ changedAtMs });
    }

    return {
      hasPin: deviceStore.read(HAS_PIN_KEY) ?? false,
      changedAtMs: deviceStore.read(CHANGED_AT_KEY) ?? null,
      getRecentChangeMs() {
        const { changedAtMs } = get();
        return changedAtMs !== null && getServerNowMs() - changedAtMs < CHANGE_NOTICE_MS ? changedAtMs : null;
      },
      recordStatus({ hasPin }) {
        deviceStore.write(HAS_PIN_KEY, hasPin);
        set({ hasPin });
      },
      async refreshStatus() {
        recordResult(await api.request(getPinStatusEndpoint, {}));
      },
      async setPin(body) {
        const isUnverifiedChange = get().hasPin && body.pin === undefined;
        const result = await api.request(setPinEndpoint, { body });
        if (result.ok && isUnverifiedChange) recordUnverifiedChange();
        return recordResult(result);
      },
      async resetPin() {
        const result = await api.request(resetPinEndpoint, { body: {} });
        if (result.ok) recordUnverifiedChange();
        return recordResult(result);
      },
    };
  });
}
