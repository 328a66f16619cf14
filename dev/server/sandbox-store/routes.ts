import { PRODUCT_IDS } from '@travel-safety/domain/premium/products';
import type { Clock } from '@travel-safety/domain/time/clock';
import { DAY_MS } from '@travel-safety/domain/time/units';
import { sendPage } from '@travel-safety/server/http/send-page';
import { generateToken } from '@travel-safety/server/secrets';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { renderAccountPage } from './account-page';
import type { PurchaseTable, SandboxPurchase } from './purchase-table';

const orderSchema = z.object({
  productId: z.enum(PRODUCT_IDS),
  state: z.enum(['pending', 'unfinished', 'finished']),
  /** Backdates the purchase. */
  ageDays: z.number().min(0).max(366).default(0),
});
const tokenSchema = z.object({ token: z.string() });
const actionSchema = tokenSchema.extend({ action: z.enum(['approve', 'cancel', 'refund']) });

interface AccountRoute<Schema = z.ZodUnknown> {
  Params: { account: string };
  Body: z.infer<Schema>;
}

/** Like StoreKit, omits refunded purchases and all but the latest finished purchase of each product. */
function selectListedPurchases(purchases: SandboxPurchase[]): SandboxPurchase[] {
  const finished = purchases.filter(({ state }) => state === 'finished');
  const latestByProduct = new Map(finished.map((purchase) => [purchase.productId, purchase]));
  return [
    ...latestByProduct.values(),
    ...purchases.filter(({ state }) => state === 'pending' || state === 'unfinished'),
  ];
}

export function registerSandboxStoreRoutes(app: FastifyInstance, table: PurchaseTable, clock: Clock): void {
  const path = '/dev/store/:account';

  app.get<AccountRoute>(`${path}/purchases`, { schema: { hide: true } }, async ({ params }) =>
    selectListedPurchases(await table.listPurchases({ account: params.account })),
  );

  app.post<AccountRoute<typeof orderSchema>>(
    `${path}/purchases`,
    { schema: { hide: true, body: orderSchema } },
    async ({ params, body: { productId, state, ageDays } }) => {
      const purchasedAtMs = clock.now().getTime() - ageDays * DAY_MS;
      const purchase = {
        token: `sandbox.${generateToken()}`,
        account: params.account,
        productId,
        state,
        purchasedAtMs,
      };
      await table.insertPurchase(purchase);
      return purchase;
    },
  );

  app.post<AccountRoute<typeof tokenSchema>>(
    `${path}/finish`,
    { schema: { hide: true, body: tokenSchema } },
    async ({ body }) => {
      await table.updatePurchases({ token: body.token, state: 'unfinished' }, { state: 'finished' });
      return {};
    },
  );

  app.get<AccountRoute>(path, { schema: { hide: true } }, async ({ params: { account } }, reply) => {
    const bodyHtml = renderAccountPage(account, await table.listPurchases({ account }));
    return sendPage(reply, { lang: 'en', title: 'Sandbox store', bodyHtml });
  });

  app.post<AccountRoute<typeof actionSchema>>(
    path,
    { schema: { hide: true, body: actionSchema } },
    async ({ url, body: { token, action } }, reply) => {
      const nowMs = clock.now().getTime();
      const changesByAction = {
        approve: { state: 'unfinished', purchasedAtMs: nowMs },
        cancel: { cancelledAtMs: nowMs },
        refund: { state: 'refunded' },
      } as const;
      await table.updatePurchases({ token }, changesByAction[action]);
      await app.inject({ method: 'POST', url: '/v1/stores/app-store/notifications', body: { token } });
      return reply.redirect(url, 303);
    },
  );
}
