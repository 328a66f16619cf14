import type { ProductId } from '@travel-safety/domain/premium/products';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/language-context';
import { premiumMessages } from '../../i18n/premium';
import { useAppContext } from '../../state/app-context';
import { createPurchaseStore, type PurchaseOutcome } from '../../state/purchase-store';
import { useConfirm } from '../../ui/confirm-dialog';
import { showToast } from '../../ui/toast';

interface PurchaseActions {
  buyProduct(productId: ProductId): Promise<void>;
  restorePurchases(): Promise<void>;
}

/** Buy and Restore. Each tells her its outcome and offers a retry where one can help. */
export function usePurchaseActions(): PurchaseActions {
  const t = useMessages(premiumMessages);
  const common = useMessages(commonMessages);
  const confirm = useConfirm();
  const store = useAppContext().getStore(createPurchaseStore);

  async function runWithRetry(run: () => Promise<PurchaseOutcome>): Promise<PurchaseOutcome> {
    const outcome = await run();
    if (outcome !== 'unverified' && outcome !== 'store-failed') return outcome;

    // Recovery can deliver her payment while the dialog is open. It then closes, because a retry would charge again.
    const recovery = new AbortController();
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.unlockCount > previous.unlockCount) recovery.abort();
    });
    const shouldRetry = await confirm({
      ...t.failures[outcome],
      confirmLabel: common.retry,
      signal: recovery.signal,
    });
    unsubscribe();
    if (recovery.signal.aborted) return 'unlocked';
    return shouldRetry ? runWithRetry(run) : 'cancelled';
  }

  async function runAndReport(run: () => Promise<PurchaseOutcome>): Promise<void> {
    const outcome = await runWithRetry(run);
    if (outcome === 'unlocked') showToast(t.unlocked, 'success');
    else if (outcome === 'pending') showToast(t.pending, 'error');
    else if (outcome === 'nothing-to-restore') showToast(t.nothingToRestore);
    else if (outcome === 'unavailable') showToast(t.unavailable, 'error');
  }

  return {
    buyProduct: (productId) => runAndReport(() => store.getState().buyProduct(productId)),
    restorePurchases: () => runAndReport(store.getState().restorePurchases),
  };
}
