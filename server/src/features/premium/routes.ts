import {
  getEntitlementEndpoint,
  listStoresEndpoint,
  recordPurchaseEndpoint,
} from '@travel-safety/domain/api/premium';
import { STORE_NAMES } from '@travel-safety/domain/premium/products';
import { HOUR_MS } from '@travel-safety/domain/time/units';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import type { RateLimit } from '../../db/rate-limiter';
import { sendError } from '../../http/errors';
import { createFailure, type Failure, registerEndpoint } from '../../http/register-endpoint';
import type { PurchaseVerifiers } from '../../purchase-verifier';
import type { PremiumService } from './service';

// Each receipt costs a call to the store's API, which has a quota.
const RECEIPTS_PER_INSTALL: RateLimit = { name: 'receipts-per-install', maxCount: 60, windowMs: HOUR_MS };
const RECEIPTS_PER_ADDRESS: RateLimit = { name: 'receipts-per-address', maxCount: 600, windowMs: HOUR_MS };

export function registerPremiumRoutes(
  app: FastifyInstance,
  { db, log, rateLimiter }: ServerContext,
  premium: PremiumService,
  verifiers: PurchaseVerifiers = {},
): void {
  function reportUnavailable(store: string, cause: string): Failure<'unavailable'> {
    log.warn({ store, cause }, 'store verification unavailable');
    return createFailure('unavailable', `Verification with ${store} is unavailable.`);
  }

  registerEndpoint(app, getEntitlementEndpoint, async ({ caller }) => ({
    ok: true,
    value: await premium.getEntitlement(caller.installId),
  }));

  registerEndpoint(app, listStoresEndpoint, async () => ({
    ok: true,
    value: { stores: STORE_NAMES.filter((store) => verifiers[store]) },
  }));

  registerEndpoint(app, recordPurchaseEndpoint, async ({ caller, clientAddress, body: receipt }) => {
    const { store } = receipt;
    const verifier = verifiers[store];
    if (!verifier) return reportUnavailable(store, 'not_configured');
    const installLimit = await rateLimiter.consumeQuota(db, RECEIPTS_PER_INSTALL, caller.installId);
    if (!installLimit.ok) return installLimit;
    const addressLimit = await rateLimiter.consumeQuota(db, RECEIPTS_PER_ADDRESS, clientAddress);
    if (!addressLimit.ok) return addressLimit;

    const verification = await verifier.verifyReceipt(receipt);
    switch (verification.kind) {
      case 'unavailable':
        return reportUnavailable(store, verification.cause);
      case 'invalid':
        return createFailure('invalid_receipt', `body/token is not a valid ${store} purchase of this app.`);
      case 'pending':
        return createFailure('purchase_pending', `The payment is still pending at ${store}.`);
      case 'verified':
        await premium.recordReports(store, verification.reports, caller.installId);
        return { ok: true, value: await premium.getEntitlement(caller.installId) };
    }
  });

  for (const store of STORE_NAMES) {
    const schema = { summary: `Receive a server notification from ${store}` };
    // Both stores redeliver a notification that is not answered with a 2xx status.
    app.post(`/v1/stores/${store}/notifications`, { schema }, async ({ body, headers }, reply) => {
      const verifier = verifiers[store];
      if (!verifier) return sendError(reply, 503, reportUnavailable(store, 'not_configured'));

      const verification = await verifier.verifyNotification({ body, authorization: headers.authorization });
      if (verification.kind === 'unavailable') {
        return sendError(reply, 503, reportUnavailable(store, verification.cause));
      }
      if (verification.kind === 'invalid') {
        const message = `The request is not a notification that ${store} signed for this app.`;
        return sendError(reply, 400, { code: 'invalid_request', message });
      }
      if (verification.kind === 'verified') await premium.recordReports(store, verification.reports);
      return {};
    });
  }
}
