import cors from '@fastify/cors';
import { createServer } from '@travel-safety/server/create-server';
import type { ServerDeps } from '@travel-safety/server/ports';
import type { FastifyInstance } from 'fastify';
import type { DevClock } from './dev-clock';
import { registerDevRoutes } from './dev-routes';
import { createLoggingMailSender, createLoggingSmsSender, type OutboxMessage } from './outbox';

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
  const app = await createServer({
    smsSender: createLoggingSmsSender(outbox),
    mailSender: createLoggingMailSender(outbox),
    ...deps,
  });
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    maxAge: 600,
  });
  registerDevRoutes(app, deps.clock, outbox);
  return { app, outbox };
}
