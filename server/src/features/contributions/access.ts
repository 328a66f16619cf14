import { HOUR_MS } from '@travel-safety/domain/time/units';
import type { ServerContext } from '../../context';
import type { RateLimit, RateLimitResult } from '../../db/rate-limiter';
import type { Caller } from '../../http/caller';
import { createFailure, type Failure } from '../../http/register-endpoint';

const WRITES_PER_USER: RateLimit = { name: 'contribution-writes', maxCount: 600, windowMs: HOUR_MS };

export const SIGN_IN_REQUIRED = createFailure('sign_in_required', 'This route requires a signed-in install.');
export const CONTRIBUTION_NOT_FOUND = createFailure(
  'not_found',
  'The caller has no contribution with this id.',
);

export interface ContributionContext extends ServerContext {
  findAccount(caller: Caller): Promise<{ userId: string } | null>;
  hasPremium(caller: Caller): Promise<boolean>;
}

export async function requirePremium(
  context: ContributionContext,
  caller: Caller,
): Promise<{ ok: true } | Failure<'premium_required'>> {
  if (await context.hasPremium(caller)) return { ok: true };
  return createFailure('premium_required', 'This route requires an active Premium entitlement.');
}

export function consumeWrite({ db, rateLimiter }: ServerContext, userId: string): Promise<RateLimitResult> {
  return rateLimiter.consumeQuota(db, WRITES_PER_USER, userId);
}

/** Guards every request that adds or changes content. */
export async function admitContributor(
  context: ContributionContext,
  caller: Caller,
): Promise<{ ok: true; userId: string } | Failure<'premium_required' | 'sign_in_required' | 'rate_limited'>> {
  const premium = await requirePremium(context, caller);
  if (!premium.ok) return premium;
  const account = await context.findAccount(caller);
  if (!account) return SIGN_IN_REQUIRED;
  const limit = await consumeWrite(context, account.userId);
  return limit.ok ? { ok: true, userId: account.userId } : limit;
}
