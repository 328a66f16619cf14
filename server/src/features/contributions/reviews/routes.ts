import {
  blockAuthorEndpoint,
  deleteBlockEndpoint,
  listBlocksEndpoint,
  listReviewsEndpoint,
  reportReviewEndpoint,
} from '@travel-safety/domain/api/reviews';
import type { FastifyInstance } from 'fastify';
import { getInstallUserId } from '../../../db/install-user';
import { registerEndpoint } from '../../../http/register-endpoint';
import type { ContributionContext } from '../access';
import { deleteBlock, listBlocks } from './moderation-queries';
import { blockAuthor, listReviews, reportReview } from './service';

export function registerReviewRoutes(app: FastifyInstance, context: ContributionContext): void {
  registerEndpoint(app, listReviewsEndpoint, (request) => listReviews(context, request));
  registerEndpoint(app, reportReviewEndpoint, (request) => reportReview(context, request));
  registerEndpoint(app, blockAuthorEndpoint, (request) => blockAuthor(context, request));

  registerEndpoint(app, listBlocksEndpoint, async ({ caller }) => ({
    ok: true,
    value: { blocks: await listBlocks(context.db, await getInstallUserId(context.db, caller.installId)) },
  }));

  registerEndpoint(app, deleteBlockEndpoint, async ({ caller, params }) => {
    await deleteBlock(context.db, await getInstallUserId(context.db, caller.installId), params.id);
    return { ok: true, value: {} };
  });
}
