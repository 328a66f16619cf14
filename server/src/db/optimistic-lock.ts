import type { RateLimitFailure } from './rate-limiter';

/** Each conflict means that another write succeeded, so this many concurrent writes to one row all succeed. */
const MAX_ATTEMPT_COUNT = 10;

export const CONFLICT = Symbol('conflict');

export interface RowVersion {
  /** PostgreSQL's system column, which changes with every write to the row. */
  xmin: string;
}

/**
 * Repeats `attemptWrite` while it returns CONFLICT. It must read a row, and write only if the row's `xmin` is
 * unchanged. This takes half the round trips of a transaction, and holds no lock between them.
 */
export async function retryOnConflict<Result>(
  attemptWrite: () => Promise<Result | typeof CONFLICT>,
): Promise<Result | RateLimitFailure> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const result = await attemptWrite();
    if (result !== CONFLICT) return result;
  }
  const message = `More than ${MAX_ATTEMPT_COUNT} concurrent requests change this record.`;
  return { ok: false, code: 'rate_limited', message, retryAfterSeconds: 1 };
}
