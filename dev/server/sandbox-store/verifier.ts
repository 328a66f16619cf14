import type { LedgerEntry } from '@travel-safety/domain/premium/ledger';
import type { Clock } from '@travel-safety/domain/time/clock';
import { DAY_MS } from '@travel-safety/domain/time/units';
import type { PurchaseVerifier, Verification } from '@travel-safety/server/purchase-verifier';
import { z } from 'zod';
import type { PurchaseTable, SandboxPurchase } from './purchase-table';

const PERIOD_MS = 30 * DAY_MS;

const notificationSchema = z.object({ token: z.string() });

/** A subscription renews every 30 days of the dev clock until it is cancelled. */
function getPeriodEnd({ purchasedAtMs, cancelledAtMs }: SandboxPurchase, now: Date): Date {
  const elapsedMs = Math.max(0, (cancelledAtMs ?? now.getTime()) - purchasedAtMs);
  return new Date(purchasedAtMs + (Math.floor(elapsedMs / PERIOD_MS) + 1) * PERIOD_MS);
}

function toReport(purchase: SandboxPurchase, now: Date): LedgerEntry {
  const isSubscription = purchase.productId === 'monthly';
  return {
    transactionId: purchase.token,
    originalTransactionId: purchase.token,
    productId: purchase.productId,
    purchasedAt: new Date(purchase.purchasedAtMs),
    periodEndsAt: isSubscription ? getPeriodEnd(purchase, now) : null,
    graceEndsAt: null,
    willRenew: isSubscription && purchase.cancelledAtMs === undefined,
    status: purchase.state === 'refunded' ? 'voided' : 'paid',
    reportedAt: now,
  };
}

/** Accepts only tokens that the sandbox store issued. */
export function createSandboxVerifier(table: PurchaseTable, clock: Clock): PurchaseVerifier {
  async function verifyToken({ token }: { token: string }): Promise<Verification> {
    const [purchase] = await table.listPurchases({ token });
    if (!purchase) return { kind: 'invalid' };
    if (purchase.state === 'pending') return { kind: 'pending' };
    return { kind: 'verified', reports: [toReport(purchase, clock.now())] };
  }

  return {
    verifyReceipt: verifyToken,
    async verifyNotification({ body }) {
      const { data: notification } = notificationSchema.safeParse(body);
      return notification ? verifyToken(notification) : { kind: 'invalid' };
    },
  };
}
