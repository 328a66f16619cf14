import type { Unsubscribe } from '../../ports';
import type { AppContext } from '../app-context';
import { createContributionStore } from '../contributions/contribution-store';
import { createEntitlementStore } from '../entitlement-store';
import { createNetworkStore } from '../network-store';
import { createAccountStore } from './account-store';

const RETRY_INTERVAL_MS = 20_000;

/** Keeps the session and her contributions in step with the server while the app is in the foreground. */
export function startAccountSync({ getStore }: AppContext): Unsubscribe {
  const accountStore = getStore(createAccountStore);
  const contributionStore = getStore(createContributionStore);
  const networkStore = getStore(createNetworkStore);

  async function syncNow(): Promise<void> {
    await accountStore.getState().refreshAccount();
    if (accountStore.getState().account) await contributionStore.getState().syncContributions();
  }

  function retryIfInterrupted(): void {
    if (networkStore.getState().isOnline && contributionStore.getState().syncStatus === 'interrupted')
      void syncNow();
  }

  const subscriptions = [
    networkStore.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline) void syncNow();
    }),
    accountStore.subscribe(({ account }, previous) => {
      if (account && !previous.account) void contributionStore.getState().syncContributions();
    }),
    getStore(createEntitlementStore).subscribe(({ status }, previous) => {
      if (status !== 'verified' || previous.status === 'verified') return;
      const { entries, retryContribution } = contributionStore.getState();
      for (const { id, failure } of entries) {
        if (failure === 'premium_required') retryContribution(id);
      }
    }),
  ];
  void syncNow();
  const timer = setInterval(retryIfInterrupted, RETRY_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
