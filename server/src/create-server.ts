import { MINUTE_MS } from '@travel-safety/domain/time/units';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import { createAccountDeps } from './create-account-deps';
import { connectClient } from './db/connect-client';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createRateLimiter } from './db/rate-limiter';
import { createCodeService } from './features/accounts/codes/service';
import { findInstallAccount } from './features/accounts/queries';
import { registerAccounts } from './features/accounts/routes';
import { registerAssistant } from './features/assistant/routes';
import { getAlertBacklog } from './features/check-ins/delivery/backlog-queries';
import { registerCheckIns } from './features/check-ins/register-check-ins';
import { registerContributions } from './features/contributions/routes';
import { registerInstallRoutes } from './features/installs/routes';
import { registerLegalPages } from './features/legal/routes';
import { registerLocationShares } from './features/location-shares/routes';
import { registerMonitoringRoutes } from './features/monitoring/routes';
import { registerPremiumRoutes } from './features/premium/routes';
import { createPremiumService } from './features/premium/service';
import { createHttpServer } from './http/create-http-server';
import { schedulePeriodicJob } from './periodic-job';
import type { ServerDeps } from './ports';

/** Migrates the database and builds the server. Background jobs start when it listens. */
export async function createServer(deps: ServerDeps): Promise<FastifyInstance> {
  const { config, clock } = deps;
  // Fails early, with a message that names the address, when PostgreSQL is unreachable.
  const probeClient = await connectClient(config.DATABASE_URL);
  await probeClient.end();

  const app = await createHttpServer(deps);
  const db = createDatabase(
    { connectionString: config.DATABASE_URL, max: config.DATABASE_POOL_SIZE, prepareStatements: true },
    (err) => app.log.warn({ err }, 'database connection lost'),
  );
  app.addHook('onClose', () => db.destroy());
  await migrateDatabase(db);

  const rateLimiter = createRateLimiter(clock, config.SECRET_KEY);
  schedulePeriodicJob(app, {
    name: 'rate-limit-cleanup',
    intervalMs: MINUTE_MS,
    run: () => rateLimiter.deleteExpired(db),
  });

  const context: ServerContext = { config, clock, db, log: app.log, rateLimiter };
  registerInstallRoutes(app, context);
  const premium = createPremiumService(context);
  registerPremiumRoutes(app, context, premium, deps.purchaseVerifiers);
  registerAssistant(app, {
    ...context,
    engine: deps.assistantEngine,
    getEntitlement: premium.getEntitlement,
  });
  registerCheckIns(app, context, deps.smsSender);
  registerLocationShares(app, context);
  registerAccounts(app, {
    ...context,
    ...createAccountDeps(context, premium),
    codes: createCodeService(context, deps),
  });
  registerContributions(app, {
    ...context,
    findAccount: ({ installId }) => findInstallAccount(db, installId),
    hasPremium: async ({ installId }) => (await premium.getEntitlement(installId)).active,
  });
  registerLegalPages(app, config);
  registerMonitoringRoutes(app, context, () => getAlertBacklog(db, clock.now()));
  return app;
}
