import type { ProductId, StoreName } from '@travel-safety/domain/premium/products';

export interface Offer {
  productId: ProductId;
  /** Formatted by the store, in the currency of her store account. */
  displayPrice: string;
}

export interface StorePurchase {
  productId: ProductId;
  /** What the server verifies with the store. */
  token: string;
  /** `pending`: not yet paid. `unfinished`: paid, and listed by the store until `finish` succeeds. */
  state: 'pending' | 'unfinished' | 'finished';
  /** The store charged for it without any action on this phone. */
  isRenewal: boolean;
  /** Tells the store that the purchase was delivered. Call it only after the server has recorded the purchase. */
  finish(): Promise<void>;
  /** Set for a Google Play pass, which can be bought again only after this call, and restored only before it. */
  consume?(): Promise<void>;
}

export type PurchaseResult = { kind: 'paid'; purchase: StorePurchase } | { kind: 'pending' | 'cancelled' };

/** The phone's app store. Every asynchronous method rejects when the store fails. */
export interface PurchaseService {
  store: StoreName;
  getOffers(): Promise<Offer[]>;
  purchaseProduct(productId: ProductId): Promise<PurchaseResult>;
  /** Lists the store account's purchases without any prompt. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Synchronises with the store, which may ask for her password, and then lists the purchases. */
  restorePurchases(): Promise<StorePurchase[]>;
  /** Calls `listener` when a purchase changes, as when a pending payment completes. Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}
