import type { ProductId } from '@travel-safety/domain/premium/products';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { createHttpClient } from './http-client';

type Install = ReturnType<typeof createHttpClient>;

/** Buys `productId` in the sandbox store, `ageDays` ago, and returns the receipt without submitting it. */
export async function createSandboxReceipt(install: Install, productId: ProductId, ageDays = 0) {
  const order = { productId, state: 'finished', ageDays };
  const { body } = await install.post(`/dev/store/${randomUUID()}/purchases`, order);
  return { store: 'app-store', productId, token: body.token };
}

/** Buys and records a product for `install`. Returns the receipt. */
export async function grantPremium(install: Install, productId: ProductId = '5d', ageDays = 0) {
  const receipt = await createSandboxReceipt(install, productId, ageDays);
  expect((await install.post('/v1/purchases', receipt)).status).toBe(200);
  return receipt;
}

/** Gives `install` a pass that expired a day ago. */
export function grantLapsedPremium(install: Install) {
  return grantPremium(install, '5d', 6);
}

export async function getEntitlement(install: Install) {
  return (await install.get('/v1/entitlement')).body;
}
