import { getEntitlementEndpoint } from '@travel-safety/domain/api/premium';
import {
  advanceCacheAge,
  type ClockReading,
  isEntitlementCurrent,
} from '@travel-safety/domain/premium/cache-age';
import { type Entitlement, entitlementSchema } from '@travel-safety/domain/premium/entitlement';
import { MINUTE_MS } from '@travel-safety/domain/time/units';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from './app-context';
import { defineStoredKey } from './device-store';
import { createNetworkStore } from './network-store';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

const CACHE_KEY = defineStoredKey({
  name: 'entitlement',
  version: 1,
  schema: z.object({
    entitlement: entitlementSchema,
    age: z.object({ ageMs: z.number().nonnegative(), wallMs: z.number(), monotonicMs: z.number() }),
  }),
});

export type PremiumStatus =
  | 'free'
  /** Active, and the server answered the latest request of this app session. */
  | 'verified'
  /** Active when last verified, less than 24 h ago. Unlocks place details only. */
  | 'cached'
  /** Active when last verified, but the cache has expired. Only the server can say whether Premium has. */
  | 'stale'
  | 'lapsed';

interface EntitlementState {
  /** The server's latest answer. For display only: access follows `status`. */
  entitlement: Entitlement | null;
  status: PremiumStatus;
  refreshEntitlement(): Promise<void>;
  /** Ages the cache, and refreshes an active entitlement that is unverified or due. */
  refreshIfDue(): Promise<void>;
  /** Takes an entitlement that the server has just returned from another endpoint. */
  setEntitlement(entitlement: Entitlement): void;
  /** Forgets the entitlement, for sign-out and account deletion. */
  clearEntitlement(): void;
}

export function createEntitlementStore(context: AppContext): StoreApi<EntitlementState> {
  const { api, clock, monotonicClock, deviceStore } = context;
  let cache = deviceStore.read(CACHE_KEY);
  let isVerified = false;
  // Orders updates by their start, so a slow refresh cannot undo a purchase or a sign-out.
  let lastStartedSequence = 0;
  let lastAppliedSequence = 0;

  function readClocks(): ClockReading {
    return { wallMs: clock.now().getTime(), monotonicMs: monotonicClock.getElapsedMs() };
  }

  function updateCacheAge(): void {
    if (!cache?.entitlement.active) return;
    cache = { ...cache, age: advanceCacheAge(cache.age, readClocks()) };
    deviceStore.write(CACHE_KEY, cache);
  }

  function getStatus(): PremiumStatus {
    if (!cache?.entitlement.productId) return 'free';
    if (!cache.entitlement.active) return 'lapsed';
    if (!isEntitlementCurrent(cache.entitlement, cache.age.ageMs)) return 'stale';
    return isVerified ? 'verified' : 'cached';
  }

  function publishState(): void {
    updateCacheAge();
    store.setState({ entitlement: cache?.entitlement ?? null, status: getStatus() });
  }

  function applyEntitlement(entitlement: Entitlement, sequence: number): void {
    lastAppliedSequence = sequence;
    isVerified = true;
    cache = { entitlement, age: { ageMs: 0, ...readClocks() } };
    deviceStore.write(CACHE_KEY, cache);
    publishState();
  }

  function markUnverified(): void {
    isVerified = false;
    publishState();
  }

  async function refreshEntitlement(): Promise<void> {
    const sequence = ++lastStartedSequence;
    const result = await api.request(getEntitlementEndpoint, {});
    if (sequence < lastAppliedSequence) return;
    if (result.ok) applyEntitlement(result.value, sequence);
    else markUnverified();
  }

  updateCacheAge();
  const networkStore = context.getStore(createNetworkStore);
  const store = createStore<EntitlementState>()(() => ({
    entitlement: cache?.entitlement ?? null,
    status: getStatus(),
    refreshEntitlement,
    async refreshIfDue() {
      publishState();
      if (!cache?.entitlement.active || !networkStore.getState().isOnline) return;
      if (getStatus() !== 'verified' || cache.age.ageMs > REFRESH_INTERVAL_MS) await refreshEntitlement();
    },
    setEntitlement: (entitlement) => applyEntitlement(entitlement, ++lastStartedSequence),
    clearEntitlement() {
      lastAppliedSequence = ++lastStartedSequence;
      cache = undefined;
      deviceStore.remove(CACHE_KEY);
      markUnverified();
    },
  }));

  networkStore.subscribe(({ isOnline }) => {
    if (!isOnline) markUnverified();
  });
  return store;
}
