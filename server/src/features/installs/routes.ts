import { createInstallEndpoint } from '@travel-safety/domain/api/installs';
import { HOUR_MS } from '@travel-safety/domain/time/units';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import type { RateLimit } from '../../db/rate-limiter';
import { registerEndpoint } from '../../http/register-endpoint';
import { generateToken } from '../../secrets';
import { findCaller, insertInstall } from './queries';

// High enough for an airport's Wi-Fi or a carrier's NAT, where many travellers share one address.
const INSTALLS_PER_ADDRESS: RateLimit = { name: 'installs-per-address', maxCount: 300, windowMs: HOUR_MS };

export function registerInstallRoutes(app: FastifyInstance, { db, clock, rateLimiter }: ServerContext): void {
  app.decorate('findCaller', (token: string) => findCaller(db, token));

  registerEndpoint(app, createInstallEndpoint, async ({ clientAddress }) => {
    const limit = await rateLimiter.consume(db, INSTALLS_PER_ADDRESS, clientAddress);
    if (!limit.ok) return limit;
    const token = generateToken();
    await insertInstall(db, token, clock.now());
    return { ok: true, value: { token } };
  });
}
