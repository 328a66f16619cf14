import { SECOND_MS } from '@travel-safety/domain/time/units';
import { useEffect } from 'react';
import { useAppContext, useAppStore } from './app-context';
import { createEntitlementStore } from './entitlement-store';
import { createNetworkStore } from './network-store';
import { createPurchaseStore } from './purchase-store';
import { useClockValue } from './use-clock-value';
import { useIsAppActive } from './use-is-app-active';

const CACHE_CHECK_INTERVAL_MS = 10 * SECOND_MS;

function getCacheCheckIndex(now: Date): number {
  return Math.floor(now.getTime() / CACHE_CHECK_INTERVAL_MS);
}

/** Keeps the entitlement current and recovers unfinished purchases: at start, on resume and on reconnect. */
export function usePremiumSync(): void {
  const { purchases } = useAppContext();
  const isActive = useIsAppActive();
  const isOnline = useAppStore(createNetworkStore, (state) => state.isOnline);
  const hasLapsed = useAppStore(createEntitlementStore, (state) => state.status === 'lapsed');
  const refreshEntitlement = useAppStore(createEntitlementStore, (state) => state.refreshEntitlement);
  const refreshIfDue = useAppStore(createEntitlementStore, (state) => state.refreshIfDue);
  const recoverPurchases = useAppStore(createPurchaseStore, (state) => state.recoverPurchases);
  const cacheCheckIndex = useClockValue(getCacheCheckIndex);

  useEffect(() => purchases.subscribe(() => void recoverPurchases()), [purchases, recoverPurchases]);

  useEffect(() => {
    if (isActive && isOnline) void refreshEntitlement();
  }, [isActive, isOnline, refreshEntitlement]);

  useEffect(() => {
    if (isActive && isOnline) void recoverPurchases();
  }, [isActive, isOnline, hasLapsed, recoverPurchases]);

  useEffect(() => {
    if (isActive) void refreshIfDue();
  }, [isActive, cacheCheckIndex, refreshIfDue]);
}
