import type { Receipt } from '@travel-safety/domain/api/premium';
import type { LedgerEntry } from '@travel-safety/domain/premium/ledger';
import type { StoreName } from '@travel-safety/domain/premium/products';

export type Verification =
  /** `reports` is empty when the store's answer concerns none of our products. */
  | { kind: 'verified'; reports: LedgerEntry[] }
  | { kind: 'pending' }
  | { kind: 'invalid' }
  /** The store gave no verdict, so a retry can succeed. `cause` is safe to log. */
  | { kind: 'unavailable'; cause: string };

export interface StoreNotification {
  body: unknown;
  authorization: string | undefined;
}

/** Neither method rejects. */
export interface PurchaseVerifier {
  verifyReceipt(receipt: Receipt): Promise<Verification>;
  verifyNotification(notification: StoreNotification): Promise<Verification>;
}

export type PurchaseVerifiers = Partial<Record<StoreName, PurchaseVerifier>>;
