import { z } from 'zod';
import { poiIdSchema, uuidSchema } from '../contributions/contribution';
import { PREMIUM_ERRORS } from './contributions';
import { defineEndpoint } from './endpoint';

export const REPORT_REASONS = ['abusive', 'private', 'false', 'spam'] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

/** Has no author and no exact date, either of which would help a reader to trace a traveller. */
const publicReviewSchema = z.object({
  id: z.guid(),
  rating: z.int(),
  text: z.string(),
  /** `YYYY-MM`. */
  month: z.string(),
  photoIds: z.array(z.guid()),
});

export type PublicReview = z.infer<typeof publicReviewSchema>;

export const listReviewsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/pois/:poiId/reviews',
  summary: "List other users' reviews, newest first. The count and the average include the caller's own",
  auth: 'install',
  params: z.object({ poiId: poiIdSchema }),
  query: z.object({ afterId: uuidSchema.optional() }),
  response: z.object({
    reviews: z.array(publicReviewSchema),
    hasMore: z.boolean(),
    reviewCount: z.int(),
    averageRating: z.number().nullable(),
  }),
  errors: PREMIUM_ERRORS,
});

const reviewAction = {
  method: 'POST',
  auth: 'install',
  params: z.object({ id: uuidSchema }),
  response: z.object({}),
  errors: PREMIUM_ERRORS,
} as const;

export const reportReviewEndpoint = defineEndpoint({
  ...reviewAction,
  path: '/v1/reviews/:id/report',
  summary: 'Report a review to the operator and hide it from the caller',
  body: z.object({ reason: z.enum(REPORT_REASONS) }),
});

export const blockAuthorEndpoint = defineEndpoint({
  ...reviewAction,
  path: '/v1/reviews/:id/block-author',
  summary: "Hide every review by this review's author from the caller",
  body: z.object({}),
});

/** `reviewText` is `null` once the review that caused the block has been deleted. */
const blockSchema = z.object({
  id: z.guid(),
  createdAt: z.iso.datetime(),
  reviewText: z.string().nullable(),
});

export type Block = z.infer<typeof blockSchema>;

export const listBlocksEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/blocks',
  summary: "List the caller's blocks, newest first",
  auth: 'install',
  response: z.object({ blocks: z.array(blockSchema) }),
});

export const deleteBlockEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/blocks/:id',
  summary: "Remove a block. An id that is not the caller's changes nothing",
  auth: 'install',
  params: z.object({ id: uuidSchema }),
  response: z.object({}),
});
