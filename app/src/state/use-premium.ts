import { router } from 'expo-router';
import { useAppStore } from './app-context';
import { createEntitlementStore } from './entitlement-store';

/** Whether the server confirms Premium now. The offline cache never counts, so the assistant uses this. */
export function useIsPremiumVerified(): boolean {
  return useAppStore(createEntitlementStore, ({ status }) => status === 'verified');
}

/** Whether Premium is verified now or was within the last 24 h. */
export function useCanSeePlaceDetails(): boolean {
  return useAppStore(createEntitlementStore, ({ status }) => status === 'verified' || status === 'cached');
}

/** After unlocking, the paywall continues to `nextRoute`, or without it returns to the current screen. */
export function openPaywall(nextRoute?: string): void {
  // Expo Router decodes a parameter once more than it encodes it, which would break a query nested in `nextRoute`.
  router.push({ pathname: '/paywall', params: nextRoute ? { next: encodeURIComponent(nextRoute) } : {} });
}
