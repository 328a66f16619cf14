import cors from '@fastify/cors';
import { createServer } from '@travel-safety/server/create-server';
import type { ServerDeps } from '@travel-safety/server/ports';
import type { FastifyInstance } from 'fastify';
import type { DevClock } from './dev-clock';
import { registerDevRoutes } from './dev-routes';
import { localAssistantEngine } from './local-assistant-engine';
import { createLoggingMailSender, createLoggingSmsSender, type OutboxMessage } from './outbox';
import { createPurchaseTable } from './sandbox-store/purchase-table';
import { registerSandboxStoreRoutes } from './sandbox-store/routes';
import { createSandboxVerifier } from './sandbox-store/verifier';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export interface DevServer {
  app: FastifyInstance;
  outbox: OutboxMessage[];
}

/** Builds the real server with a stand-in for every provider that `deps` omits, plus the `/dev` routes. */
export async function createDevServer(
  deps: Partial<ServerDeps> & Pick<ServerDeps, 'config'> & { clock: DevClock },
): Promise<DevServer> {
  const outbox: OutboxMessage[] = [];
  const sandboxPurchases = createPurchaseTable(deps.config.DATABASE_URL);
  const app = await createServer({
    smsSender: createLoggingSmsSender(outbox),
    mailSender: createLoggingMailSender(outbox),
    assistantEngine: localAssistantEngine,
    purchaseVerifiers: { 'app-store': createSandboxVerifier(sandboxPurchases, deps.clock) },
    ...deps,
  });
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    maxAge: 600,
  });
  registerDevRoutes(app, deps.clock, outbox);
  registerSandboxStoreRoutes(app, sandboxPurchases, deps.clock);
  return { app, outbox };
}
