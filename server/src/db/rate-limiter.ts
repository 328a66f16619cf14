import type { Clock } from '@travel-safety/domain/time/clock';
import { SECOND_MS } from '@travel-safety/domain/time/units';
import { sql } from 'kysely';
import { hashWithKey } from '../secrets';
import type { Database } from './database';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

export interface RateLimitFailure {
  ok: false;
  code: 'rate_limited';
  message: string;
  retryAfterSeconds: number;
}

export type RateLimitResult = { ok: true } | RateLimitFailure;

export interface RateLimiter {
  /** Counts `cost` against `limit` for `subject`. Pass a transaction as `db` to undo the count on rollback. */
  consumeQuota(db: Database, limit: RateLimit, subject: string, cost?: number): Promise<RateLimitResult>;
  deleteExpired(db: Database): Promise<void>;
}

/** Fixed windows shared by all nodes. Not rate-limiter-flexible: it reads the system clock and joins no transaction. */
export function createRateLimiter(clock: Clock, secretKey: string): RateLimiter {
  return {
    async consumeQuota(db, limit, subject, cost = 1) {
      const now = clock.now();
      const window = await db
        .insertInto('rate_limits')
        .values({
          key_hash: hashWithKey(secretKey, limit.name, subject),
          used_count: cost,
          resets_at: new Date(now.getTime() + limit.windowMs),
        })
        .onConflict((conflict) =>
          conflict.column('key_hash').doUpdateSet({
            used_count: sql`excluded.used_count + CASE WHEN rate_limits.resets_at > ${now} THEN rate_limits.used_count ELSE 0 END`,
            resets_at: sql`CASE WHEN rate_limits.resets_at > ${now} THEN rate_limits.resets_at ELSE excluded.resets_at END`,
          }),
        )
        .returning(['used_count', 'resets_at'])
        .executeTakeFirstOrThrow();
      if (window.used_count <= limit.maxCount) return { ok: true };
      return {
        ok: false,
        code: 'rate_limited',
        message: `Limit ${limit.name} exceeded: ${limit.maxCount} in ${limit.windowMs / SECOND_MS} s.`,
        retryAfterSeconds: Math.ceil((window.resets_at.getTime() - now.getTime()) / SECOND_MS),
      };
    },

    async deleteExpired(db) {
      await db.deleteFrom('rate_limits').where('resets_at', '<=', clock.now()).execute();
    },
  };
}
