import { createInstallEndpoint } from '@travel-safety/domain/api/installs';
import { HOUR_MS } from '@travel-safety/domain/time/units';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import type { RateLimit } from '../../db/rate-limiter';
import { registerEndpoint } from '../../http/register-endpoint';
import { generateToken } from '../../secrets';
import { registerCallerCache } from './caller-cache';
import { insertInstall } from './queries';

export function registerInstallRoutes(
  app: FastifyInstance,
  { db, clock, config, rateLimiter }: ServerContext,
): void {
  const installLimit: RateLimit = {
    name: 'installs-per-address',
    maxCount: config.MAX_INSTALLS_PER_ADDRESS_PER_HOUR,
    windowMs: HOUR_MS,
  };
  registerCallerCache(app, db);

  registerEndpoint(app, createInstallEndpoint, async ({ clientAddress }) => {
    const limit = await rateLimiter.consumeQuota(db, installLimit, clientAddress);
    if (!limit.ok) return limit;
    const token = generateToken();
    await insertInstall(db, token, clock.now());
    return { ok: true, value: { token } };
  });
}
