import { isProductId } from '@travel-safety/domain/premium/products';
import { z } from 'zod';
import type { Verification } from '../../purchase-verifier';

const productPurchaseSchema = z.object({
  productLineItem: z.array(z.object({ productId: z.string() })),
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'CANCELLED', 'PENDING']) }),
  /** Absent until the payment completes. */
  purchaseCompletionTime: z.coerce.date().optional(),
});

const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string().transform((state) => state.replace('SUBSCRIPTION_STATE_', '')),
  /** Absent until the first payment completes. */
  startTime: z.coerce.date().optional(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

const testMarkersSchema = z.object({
  testPurchaseContext: z.object({}).nullish(),
  testPurchase: z.object({}).nullish(),
});

const STATES_WITH_ACCESS = ['ACTIVE', 'CANCELED', 'IN_GRACE_PERIOD'];

/** Whether `json`, a purchase resource of either kind, was bought by a licence tester, who pays nothing. */
export function isTestPurchase(json: unknown): boolean {
  const { testPurchaseContext, testPurchase } = testMarkersSchema.parse(json);
  return Boolean(testPurchaseContext ?? testPurchase);
}

/** Converts `json`, a ProductPurchaseV2 resource. */
export function parseProductPurchase(json: unknown, purchaseToken: string, reportedAt: Date): Verification {
  const { productLineItem, purchaseStateContext, purchaseCompletionTime } = productPurchaseSchema.parse(json);
  if (purchaseStateContext.purchaseState === 'PENDING') return { kind: 'pending' };
  const productId = productLineItem[0]?.productId;
  if (!isProductId(productId) || !purchaseCompletionTime) return { kind: 'invalid' };
  return {
    kind: 'verified',
    reports: [
      {
        transactionId: purchaseToken,
        originalTransactionId: purchaseToken,
        productId,
        purchasedAt: purchaseCompletionTime,
        periodEndsAt: null,
        graceEndsAt: null,
        willRenew: false,
        status: purchaseStateContext.purchaseState === 'PURCHASED' ? 'paid' : 'voided',
        reportedAt,
      },
    ],
  };
}

/** Converts `json`, a SubscriptionPurchaseV2 resource. A renewal keeps the token and moves `expiryTime`. */
export function parseSubscriptionPurchase(
  json: unknown,
  purchaseToken: string,
  reportedAt: Date,
): Verification {
  const { subscriptionState, startTime, linkedPurchaseToken, lineItems } =
    subscriptionPurchaseSchema.parse(json);
  if (subscriptionState === 'PENDING') return { kind: 'pending' };
  const { expiryTime, autoRenewingPlan } = lineItems.find((item) => item.productId === 'monthly') ?? {};
  if (!startTime || !expiryTime) return { kind: 'invalid' };
  const hasAccess = STATES_WITH_ACCESS.includes(subscriptionState);
  return {
    kind: 'verified',
    reports: [
      {
        transactionId: purchaseToken,
        originalTransactionId: linkedPurchaseToken ?? purchaseToken,
        productId: 'monthly',
        purchasedAt: startTime,
        periodEndsAt: hasAccess || expiryTime < reportedAt ? expiryTime : reportedAt,
        graceEndsAt: subscriptionState === 'IN_GRACE_PERIOD' ? expiryTime : null,
        willRenew: autoRenewingPlan?.autoRenewEnabled ?? false,
        status: 'paid',
        reportedAt,
      },
    ],
  };
}
