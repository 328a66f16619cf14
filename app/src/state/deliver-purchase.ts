import { recordPurchaseEndpoint } from '@travel-safety/domain/api/premium';
import type { StorePurchase } from '../purchase-service';
import { createAccountStore } from './account/account-store';
import type { AppContext } from './app-context';
import { createEntitlementStore } from './entitlement-store';

// The server makes several calls to the store for one receipt.
const VERIFICATION_TIMEOUT_MS = 30_000;

/** `active` and `inactive` describe the entitlement after the server has recorded the purchase. */
export type Delivery = 'active' | 'inactive' | 'pending' | 'unverified';

function getAccountUserId({ getStore }: AppContext): string | undefined {
  return getStore(createAccountStore).getState().account?.userId;
}

/** Has the server record `purchase`, and only then finishes it. Until then the store keeps it for another attempt. */
export async function deliverPurchase(context: AppContext, purchase: StorePurchase): Promise<Delivery> {
  if (purchase.state === 'pending') return 'pending';
  const userIdAtRequest = getAccountUserId(context);
  const result = await context.api.request(
    recordPurchaseEndpoint,
    { body: { store: context.purchases.store, productId: purchase.productId, token: purchase.token } },
    { timeoutMs: VERIFICATION_TIMEOUT_MS },
  );
  if (!result.ok) return result.code === 'purchase_pending' ? 'pending' : 'unverified';

  const entitlement = result.value;
  const { setEntitlement, refreshEntitlement } = context.getStore(createEntitlementStore).getState();
  // After a sign-in or a sign-out during the request, `entitlement` belongs to the previous user.
  if (getAccountUserId(context) === userIdAtRequest) setEntitlement(entitlement);
  else await refreshEntitlement();
  try {
    if (purchase.state === 'unfinished') await purchase.finish();
    if (!entitlement.active) await purchase.consume?.();
  } catch {
    // The purchase is recorded. The store still lists it, so the next recovery repeats these calls.
  }
  return entitlement.active ? 'active' : 'inactive';
}
