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
  isSignedIn(caller: Caller): Promise<boolean>;
  hasPremium(caller: Caller): Promise<boolean>;
}

type Access<Code extends string> = { ok: true } | Failure<Code>;

export async function requirePremium(
  context: ContributionContext,
  caller: Caller,
): Promise<Access<'premium_required'>> {
  if (await context.hasPremium(caller)) return { ok: true };
  return createFailure('premium_required', 'This route requires an active Premium entitlement.');
}

export function consumeWrite({ db, rateLimiter }: ServerContext, caller: Caller): Promise<RateLimitResult> {
  return rateLimiter.consumeQuota(db, WRITES_PER_USER, caller.userId);
}

/** Guards every request that adds or changes content. */
export async function admitContributor(
  context: ContributionContext,
  caller: Caller,
): Promise<Access<'premium_required' | 'sign_in_required' | 'rate_limited'>> {
  const premium = await requirePremium(context, caller);
  if (!premium.ok) return premium;
  if (!(await context.isSignedIn(caller))) return SIGN_IN_REQUIRED;
  return consumeWrite(context, caller);
}
