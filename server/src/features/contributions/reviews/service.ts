import type {
  blockAuthorEndpoint,
  listReviewsEndpoint,
  reportReviewEndpoint,
} from '@travel-safety/domain/api/reviews';
import { getInstallUserId } from '../../../db/install-user';
import type { Caller } from '../../../http/caller';
import {
  createFailure,
  type EndpointRequest,
  type EndpointResult,
  type Failure,
} from '../../../http/register-endpoint';
import { consumeWrite, type ContributionContext, requirePremium } from '../access';
import { findContribution } from '../queries';
import { insertBlock, insertReport } from './moderation-queries';
import { listPublicReviews, summarizeReviews } from './review-queries';

const PAGE_SIZE = 10;

export async function listReviews(
  context: ContributionContext,
  { caller, params, query }: EndpointRequest<typeof listReviewsEndpoint>,
): Promise<EndpointResult<typeof listReviewsEndpoint>> {
  const premium = await requirePremium(context, caller);
  if (!premium.ok) return premium;
  const filter = { poiId: params.poiId, readerId: await getInstallUserId(context.db, caller.installId) };
  const [summary, reviews] = await Promise.all([
    summarizeReviews(context.db, filter),
    listPublicReviews(context.db, filter, { afterId: query.afterId, limit: PAGE_SIZE + 1 }),
  ]);
  return {
    ok: true,
    value: { ...summary, reviews: reviews.slice(0, PAGE_SIZE), hasMore: reviews.length > PAGE_SIZE },
  };
}

/** Whoever can read another user's review can report it and block its author, without signing in. */
async function admitReviewAction(
  context: ContributionContext,
  caller: Caller,
  reviewId: string,
): Promise<
  | { ok: true; readerId: string; authorId: string }
  | Failure<'premium_required' | 'rate_limited' | 'not_found'>
> {
  const premium = await requirePremium(context, caller);
  if (!premium.ok) return premium;
  const readerId = await getInstallUserId(context.db, caller.installId);
  const limit = await consumeWrite(context, readerId);
  if (!limit.ok) return limit;
  const review = await findContribution(context.db, reviewId);
  if (review?.content?.kind !== 'review' || review.owner_id === readerId) {
    return createFailure('not_found', 'No review by another user has this id.');
  }
  return { ok: true, readerId, authorId: review.owner_id };
}

export async function reportReview(
  context: ContributionContext,
  { caller, params, body }: EndpointRequest<typeof reportReviewEndpoint>,
): Promise<EndpointResult<typeof reportReviewEndpoint>> {
  const admission = await admitReviewAction(context, caller, params.id);
  if (!admission.ok) return admission;
  await insertReport(context.db, {
    reporter_id: admission.readerId,
    review_id: params.id,
    reason: body.reason,
    created_at: context.clock.now(),
  });
  return { ok: true, value: {} };
}

export async function blockAuthor(
  context: ContributionContext,
  { caller, params }: EndpointRequest<typeof blockAuthorEndpoint>,
): Promise<EndpointResult<typeof blockAuthorEndpoint>> {
  const admission = await admitReviewAction(context, caller, params.id);
  if (!admission.ok) return admission;
  await insertBlock(context.db, {
    blocker_id: admission.readerId,
    author_id: admission.authorId,
    review_id: params.id,
    created_at: context.clock.now(),
  });
  return { ok: true, value: {} };
}
