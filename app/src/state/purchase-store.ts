import { listStoresEndpoint } from '@travel-safety/domain/api/premium';
import type { Entitlement } from '@travel-safety/domain/premium/entitlement';
import type { ProductId } from '@travel-safety/domain/premium/products';
import { createStore, type StoreApi } from 'zustand';
import type { Offer, StorePurchase } from '../purchase-service';
import type { AppContext } from './app-context';
import { deliverPurchase, type Delivery } from './deliver-purchase';
import { createEntitlementStore } from './entitlement-store';

export type PurchaseOutcome =
  | 'unlocked'
  | 'cancelled'
  | 'pending'
  | 'nothing-to-restore'
  /** The server did not confirm. A payment, if one was made, stays unfinished in the store. */
  | 'unverified'
  /** The server has no settings for this store. */
  | 'unavailable'
  | 'store-failed';

type Operation = 'buy' | 'restore';

interface PurchaseState {
  /** Null while loading. Empty when the store gave no prices. */
  offers: Offer[] | null;
  runningOperation: Operation | null;
  /** Rises whenever a purchase unlocks or extends Premium, also through recovery. */
  unlockCount: number;
  loadOffers(): Promise<void>;
  buyProduct(productId: ProductId): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<PurchaseOutcome>;
  /** Delivers, without any prompt, what a crash, a lost connection or a late payment left behind. */
  recoverPurchases(): Promise<void>;
}

/** Recovery must not take a chain from another phone of the same store account. Only Buy and Restore do that. */
function needsRecovery(purchase: StorePurchase, entitlement: Entitlement | null): boolean {
  const ownsChain = Boolean(entitlement?.productId);
  if (purchase.state === 'unfinished') return ownsChain || !purchase.isRenewal;
  // After a lapse, a listed subscription means a missed renewal notification, and a Play pass is due for consumption.
  const hasLapsed = ownsChain && !entitlement?.active;
  return hasLapsed && blocksRepeatPurchase(purchase);
}

function blocksRepeatPurchase(purchase: StorePurchase): boolean {
  return purchase.productId === 'monthly' || purchase.consume !== undefined || purchase.state === 'pending';
}

export function createPurchaseStore(context: AppContext): StoreApi<PurchaseState> {
  const { api, purchases } = context;
  let queueTail: Promise<unknown> = Promise.resolve();

  /** Runs store operations one at a time, so recovery cannot finish a purchase that `buyAndDeliverProduct` is delivering. */
  function enqueueOperation(run: () => Promise<PurchaseOutcome>): Promise<PurchaseOutcome> {
    const pendingOutcome = queueTail.then(async () => {
      const outcome = await run().catch((): PurchaseOutcome => 'store-failed');
      if (outcome === 'unlocked') store.setState(({ unlockCount }) => ({ unlockCount: unlockCount + 1 }));
      return outcome;
    });
    queueTail = pendingOutcome;
    return pendingOutcome;
  }

  async function runUserOperation(
    operation: Operation,
    run: () => Promise<PurchaseOutcome>,
  ): Promise<PurchaseOutcome> {
    const { runningOperation, unlockCount } = store.getState();
    if (runningOperation) return 'cancelled';
    store.setState({ runningOperation: operation });
    const outcome = await enqueueOperation(async () => {
      // A recovery ahead in the queue delivered her earlier payment, so she must not pay again.
      if (store.getState().unlockCount > unlockCount) return 'unlocked';
      // She is never asked to pay while the server could not verify the purchase.
      const result = await api.request(listStoresEndpoint, {});
      if (!result.ok) return 'unverified';
      return result.value.stores.includes(purchases.store) ? run() : 'unavailable';
    });
    store.setState({ runningOperation: null });
    return outcome;
  }

  async function buyAndDeliverProduct(productId: ProductId): Promise<PurchaseOutcome> {
    for (const owned of await purchases.listPurchases()) {
      const isUnfinished = owned.state === 'unfinished';
      const isBlocking = owned.productId === productId && blocksRepeatPurchase(owned);
      if (!isUnfinished && !isBlocking) continue;
      const delivery = await deliverPurchase(context, owned);
      if (delivery === 'unverified' || delivery === 'pending') return delivery;
      if (delivery !== 'active') continue;
      if (isUnfinished || productId === 'monthly') return 'unlocked';
      // The old pass is now in her chain on the server, so the new pass will restore both.
      await owned.consume?.();
    }

    const result = await purchases.purchaseProduct(productId);
    if (result.kind !== 'paid') return result.kind;
    const delivery = await deliverPurchase(context, result.purchase);
    if (delivery === 'active') return 'unlocked';
    return delivery === 'pending' ? 'pending' : 'unverified';
  }

  async function deliverAll(ownedPurchases: StorePurchase[]): Promise<PurchaseOutcome> {
    const deliveries: Delivery[] = [];
    for (const purchase of ownedPurchases) deliveries.push(await deliverPurchase(context, purchase));
    if (deliveries.includes('active')) return 'unlocked';
    if (deliveries.includes('unverified')) return 'unverified';
    return deliveries.includes('pending') ? 'pending' : 'nothing-to-restore';
  }

  const store = createStore<PurchaseState>()((set, get) => ({
    offers: null,
    runningOperation: null,
    unlockCount: 0,
    async loadOffers() {
      if (get().offers?.length === 0) set({ offers: null });
      set({ offers: await purchases.getOffers().catch(() => []) });
    },
    buyProduct: (productId) => runUserOperation('buy', () => buyAndDeliverProduct(productId)),
    restorePurchases: () =>
      runUserOperation('restore', async () => deliverAll(await purchases.restorePurchases())),
    async recoverPurchases() {
      await enqueueOperation(async () => {
        const owned = await purchases.listPurchases();
        const { entitlement } = context.getStore(createEntitlementStore).getState();
        return deliverAll(owned.filter((purchase) => needsRecovery(purchase, entitlement)));
      });
    },
  }));
  return store;
}
