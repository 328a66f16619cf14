import { isProductId, PRODUCT_IDS, type ProductId } from '@travel-safety/domain/premium/products';
import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type RequestPurchaseProps,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { Offer, PurchaseResult, PurchaseService, StorePurchase } from '../purchase-service';

// Every operation starts with `initConnection`: it is idempotent, and Google Play drops idle connections.

function toStorePurchase(purchase: Purchase, productId: ProductId, isFinished: boolean): StorePurchase {
  const paidState = isFinished ? 'finished' : 'unfinished';
  const isPlayPass = Platform.OS === 'android' && productId !== 'monthly';
  return {
    productId,
    token: purchase.purchaseToken ?? '',
    state: purchase.purchaseState === 'pending' ? 'pending' : paidState,
    isRenewal: 'transactionReasonIOS' in purchase && purchase.transactionReasonIOS === 'RENEWAL',
    // On Google Play this acknowledges the purchase and leaves it restorable.
    finish: () => finishTransaction({ purchase, isConsumable: false }),
    consume: isPlayPass ? () => finishTransaction({ purchase, isConsumable: true }) : undefined,
  };
}

async function listUnfinishedPurchases(ownedPurchases: Purchase[]): Promise<Purchase[]> {
  if (Platform.OS === 'ios') return getPendingTransactionsIOS();
  return ownedPurchases.filter(
    (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
  );
}

async function listPurchases(): Promise<StorePurchase[]> {
  await initConnection();
  const owned = await getAvailablePurchases();
  const unfinished = await listUnfinishedPurchases(owned);
  // StoreKit lists only the latest transaction of a product as owned, so an unfinished one can be absent there.
  const purchaseById = new Map([...unfinished, ...owned].map((purchase) => [purchase.id, purchase]));
  return [...purchaseById.values()].flatMap((purchase) => {
    if (!isProductId(purchase.productId) || !purchase.purchaseToken) return [];
    const isFinished = !unfinished.some(({ id }) => id === purchase.id);
    return toStorePurchase(purchase, purchase.productId, isFinished);
  });
}

async function getOffers(): Promise<Offer[]> {
  await initConnection();
  const products = await fetchProducts({ skus: [...PRODUCT_IDS], type: 'all' });
  return PRODUCT_IDS.flatMap((productId) => {
    const displayPrice = products?.find(({ id }) => id === productId)?.displayPrice;
    return displayPrice ? { productId, displayPrice } : [];
  });
}

async function buildPurchaseRequest(sku: ProductId): Promise<RequestPurchaseProps> {
  if (sku !== 'monthly') return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
  if (Platform.OS === 'ios') return { type: 'subs', request: { apple: { sku } } };

  // Google Play requires an offer token. The base plan is the offer that has no introductory pricing phase.
  const [product] = (await fetchProducts({ skus: [sku], type: 'subs' })) ?? [];
  const offerToken = product?.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  )?.offerTokenAndroid;
  if (!offerToken) throw new Error(`Google Play returned no base plan for product ${sku}.`);
  return { type: 'subs', request: { google: { skus: [sku], subscriptionOffers: [{ sku, offerToken }] } } };
}

/** expo-iap reports the outcome through its listeners. `requestPurchase` can also reject with the same error. */
function waitForPurchase(productId: ProductId, request: RequestPurchaseProps): Promise<Purchase> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    const handleUpdate = (purchase: Purchase): void => {
      if (purchase.productId === productId) resolve(purchase);
    };
    // StoreKit answers a repeat subscription with the existing transaction, which deduplication would drop.
    subscriptions.push(purchaseUpdatedListener(handleUpdate, { dedupeTransactionIOS: false }));
    subscriptions.push(purchaseErrorListener(reject));
    requestPurchase(request).catch(reject);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

async function purchaseProduct(productId: ProductId): Promise<PurchaseResult> {
  await initConnection();
  try {
    const purchase = await waitForPurchase(productId, await buildPurchaseRequest(productId));
    if (purchase.purchaseState === 'pending') return { kind: 'pending' };
    return { kind: 'paid', purchase: toStorePurchase(purchase, productId, false) };
  } catch (error) {
    const { code } = error as { code?: ErrorCode };
    if (code === ErrorCode.UserCancelled) return { kind: 'cancelled' };
    if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return { kind: 'pending' };
    throw error;
  }
}

export const purchases: PurchaseService = {
  store: Platform.OS === 'ios' ? 'app-store' : 'play-store',
  getOffers,
  purchaseProduct,
  listPurchases,
  async restorePurchases() {
    await initConnection();
    await restorePurchases();
    return listPurchases();
  },
  subscribe(listener) {
    const subscription = purchaseUpdatedListener(listener);
    return () => subscription.remove();
  },
  async openSubscriptionSettings() {
    await initConnection();
    await deepLinkToSubscriptions({
      skuAndroid: 'monthly',
      packageNameAndroid: Constants.expoConfig?.android?.package,
    });
  },
};
