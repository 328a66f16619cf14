import { MINUTE_MS } from '@travel-safety/domain/time/units';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../../db/database';
import type { Caller } from '../../http/caller';
import { schedulePeriodicJob } from '../../periodic-job';
import { findCaller } from './queries';

/** Bounds the cache's size, and how long an install outlives a restore of the database that drops it. */
const CACHE_LIFETIME_MS = 5 * MINUTE_MS;

/** A token identifies the same install for ever, so a cached caller cannot delay a sign-out. */
export function registerCallerCache(app: FastifyInstance, db: Database): void {
  const callerByToken = new Map<string, Caller>();
  app.decorate('findCaller', async (token: string) => {
    const caller = callerByToken.get(token) ?? (await findCaller(db, token));
    if (caller) callerByToken.set(token, caller);
    return caller;
  });
  schedulePeriodicJob(app, {
    name: 'caller-cache-expiry',
    intervalMs: CACHE_LIFETIME_MS,
    run: async () => callerByToken.clear(),
  });
}
