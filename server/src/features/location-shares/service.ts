import {
  LOCATION_SHARE_MINUTES,
  type stopLocationShareEndpoint,
  type updateLocationShareEndpoint,
} from '@travel-safety/domain/api/location-shares';
import { applyDeviceReport } from '@travel-safety/domain/check-in/position';
import { HOUR_MS, MINUTE_MS } from '@travel-safety/domain/time/units';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { RateLimit } from '../../db/rate-limiter';
import type { LocationShareRow } from '../../db/tables/check-ins';
import {
  createFailure,
  type EndpointRequest,
  type EndpointResult,
  type Failure,
} from '../../http/register-endpoint';
import { ENDED_SHARE, lockOrInsertShare, lockShare, updateShare } from './queries';

const SHARES_PER_INSTALL: RateLimit = { name: 'shares-per-install', maxCount: 60, windowMs: HOUR_MS };

export function hasShareEnded(share: LocationShareRow, now: Date): boolean {
  return share.is_ended || share.ends_at <= now;
}

/** Runs `change` with the caller's share locked. The first request for a token creates the share and owns it. */
function changeShare<Result>(
  { db, clock, rateLimiter }: ServerContext,
  { caller: { installId }, params: { token } }: EndpointRequest<typeof stopLocationShareEndpoint>,
  change: (transaction: Database, share: LocationShareRow) => Promise<Result>,
): Promise<Result | Failure<'not_found' | 'rate_limited'>> {
  return db.transaction().execute(async (transaction) => {
    let share = await lockShare(transaction, token);
    if (!share) {
      const limit = await rateLimiter.consumeQuota(transaction, SHARES_PER_INSTALL, installId);
      if (!limit.ok) return limit;
      const endsAt = new Date(clock.now().getTime() + LOCATION_SHARE_MINUTES * MINUTE_MS);
      share = await lockOrInsertShare(transaction, token, installId, endsAt);
    }
    if (share.install_id === installId) return change(transaction, share);
    return createFailure('not_found', 'This install has no location share with this token.');
  });
}

type UpdateResult = EndpointResult<typeof updateLocationShareEndpoint>;

export function updateLocationShare(
  context: ServerContext,
  request: EndpointRequest<typeof updateLocationShareEndpoint>,
): Promise<UpdateResult> {
  const { params, body } = request;
  return changeShare<UpdateResult>(context, request, async (transaction, share) => {
    const now = context.clock.now();
    if (hasShareEnded(share, now)) return createFailure('share_ended', 'This location share has ended.');
    await updateShare(transaction, params.token, {
      ...applyDeviceReport(share, body, now),
      traveller_name: body.travellerName ?? share.traveller_name,
      lang: body.lang,
    });
    return { ok: true, value: { endsAt: share.ends_at.toISOString(), serverNow: now.toISOString() } };
  });
}

export function stopLocationShare(
  context: ServerContext,
  request: EndpointRequest<typeof stopLocationShareEndpoint>,
): Promise<EndpointResult<typeof stopLocationShareEndpoint>> {
  return changeShare(context, request, async (transaction) => {
    await updateShare(transaction, request.params.token, ENDED_SHARE);
    return { ok: true, value: {} } as const;
  });
}
