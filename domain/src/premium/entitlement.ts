import { z } from 'zod';
import { DAY_MS } from '../time/units';
import type { LedgerEntry } from './ledger';
import { PASS_DAY_COUNTS, PRODUCT_IDS, type ProductId } from './products';

export const entitlementSchema = z.object({
  active: z.boolean(),
  /** The product that ends last. It stays set after expiry, as does `expiresAt`. */
  productId: z.enum(PRODUCT_IDS).nullable(),
  expiresAt: z.iso.datetime().nullable(),
  verifiedAt: z.iso.datetime(),
  /** When the store next charges for the subscription. */
  renewsAt: z.iso.datetime().nullable(),
  /** A renewal payment failed and the store is retrying it. */
  isInGrace: z.boolean(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

function comparePurchaseOrder(left: LedgerEntry, right: LedgerEntry): number {
  const differenceMs = left.purchasedAt.getTime() - right.purchasedAt.getTime();
  return differenceMs || left.transactionId.localeCompare(right.transactionId);
}

/** A pass starts at its purchase or at `previousExpiryMs`, whichever is later. A subscription follows its store. */
function getExpiryMs(entry: LedgerEntry, previousExpiryMs: number): number {
  if (entry.productId === 'monthly') {
    return Math.max(entry.periodEndsAt?.getTime() ?? 0, entry.graceEndsAt?.getTime() ?? 0);
  }
  return Math.max(entry.purchasedAt.getTime(), previousExpiryMs) + PASS_DAY_COUNTS[entry.productId] * DAY_MS;
}

export function deriveEntitlement(ledger: readonly LedgerEntry[], now: Date): Entitlement {
  const paidEntries = ledger.filter((entry) => entry.status === 'paid').sort(comparePurchaseOrder);

  let expiryMs = 0;
  let productId: ProductId | null = null;
  for (const entry of paidEntries) {
    const entryExpiryMs = getExpiryMs(entry, expiryMs);
    if (entryExpiryMs > expiryMs) {
      expiryMs = entryExpiryMs;
      productId = entry.productId;
    }
  }

  const { periodEndsAt, graceEndsAt, willRenew } =
    paidEntries.filter((entry) => entry.productId === 'monthly').at(-1) ?? {};
  const isInGrace = Boolean(graceEndsAt && graceEndsAt > now);
  const isRenewing = willRenew && !isInGrace && periodEndsAt && periodEndsAt > now;

  return {
    active: expiryMs > now.getTime(),
    productId,
    expiresAt: productId ? new Date(expiryMs).toISOString() : null,
    verifiedAt: now.toISOString(),
    renewsAt: isRenewing ? periodEndsAt.toISOString() : null,
    isInGrace,
  };
}

/** Whether the store will charge again. A pass bought now would overlap the renewal, so none is offered. */
export function hasRenewingSubscription(entitlement: Entitlement | null): boolean {
  return entitlement !== null && (entitlement.renewsAt !== null || entitlement.isInGrace);
}
