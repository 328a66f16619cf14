import type { Clock } from '@travel-safety/domain/time/clock';
import type { FastifyBaseLogger } from 'fastify';
import type { Config } from './config';
import type { Database } from './db/database';
import type { RateLimiter } from './db/rate-limiter';

/** What every feature receives from `createServer`. */
export interface ServerContext {
  config: Config;
  clock: Clock;
  db: Database;
  log: FastifyBaseLogger;
  rateLimiter: RateLimiter;
}
