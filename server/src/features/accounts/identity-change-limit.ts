import { HOUR_MS } from '@travel-safety/domain/time/units';
import type { ServerContext } from '../../context';
import type { RateLimit, RateLimitResult } from '../../db/rate-limiter';

const IDENTITY_CHANGES_PER_INSTALL: RateLimit = { name: 'identity-changes', maxCount: 30, windowMs: HOUR_MS };

/** Bounds how often one install can take the lock that all changes of identity share. */
export function consumeIdentityChange(
  { db, rateLimiter }: ServerContext,
  installId: string,
): Promise<RateLimitResult> {
  return rateLimiter.consumeQuota(db, IDENTITY_CHANGES_PER_INSTALL, installId);
}
