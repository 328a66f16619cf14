import { z } from 'zod';
import { entitlementSchema } from '../premium/entitlement';
import { PRODUCT_IDS, STORE_NAMES } from '../premium/products';
import { defineEndpoint } from './endpoint';

// An App Store transaction with its three certificates has about 6,000 characters.
const MAX_TOKEN_LENGTH = 16_000;

const receiptSchema = z.object({
  store: z.enum(STORE_NAMES),
  /** Selects the store API to ask. The product that is granted comes from the store's answer. */
  productId: z.enum(PRODUCT_IDS),
  /** The signed transaction (App Store) or the purchase token (Google Play). */
  token: z
    .string()
    .max(MAX_TOKEN_LENGTH)
    .regex(/^[A-Za-z0-9_-][!-~]*$/, 'must be a signed transaction or a purchase token'),
});

export type Receipt = z.infer<typeof receiptSchema>;

export const getEntitlementEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/entitlement',
  summary: "Get the caller's Premium entitlement",
  auth: 'install',
  response: entitlementSchema,
});

export const listStoresEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/stores',
  summary: 'List the stores whose purchases this server can verify',
  auth: 'install',
  response: z.object({ stores: z.array(z.enum(STORE_NAMES)) }),
});

export const recordPurchaseEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/purchases',
  summary: 'Verify a new or restored purchase and move its chain of purchases to the caller',
  auth: 'install',
  body: receiptSchema,
  response: entitlementSchema,
  errors: { purchase_pending: 409, invalid_receipt: 422, unavailable: 503 },
});
