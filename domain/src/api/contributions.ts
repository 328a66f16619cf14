import { z } from 'zod';
import { contributionSchema, MAX_PHOTO_BYTES, uuidSchema } from '../contributions/contribution';
import { defineEndpoint } from './endpoint';

export const MAX_PHOTO_BASE64_LENGTH = (MAX_PHOTO_BYTES / 3) * 4;

const SIGN_IN_ERRORS = { sign_in_required: 403 } as const;
export const PREMIUM_ERRORS = { premium_required: 402 } as const;

export const listContributionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/contributions',
  summary: "List the caller's places and reviews, oldest first. Needs no Premium",
  auth: 'install',
  response: z.object({ contributions: z.array(contributionSchema) }),
  errors: SIGN_IN_ERRORS,
});

const contributionResource = {
  path: '/v1/contributions/:id',
  auth: 'install',
  params: z.object({ id: uuidSchema }),
} as const;

export const saveContributionEndpoint = defineEndpoint({
  ...contributionResource,
  method: 'PUT',
  summary: 'Create or replace a place or a review. The response lists the photos still to upload',
  body: contributionSchema.pick({ content: true, revision: true }),
  response: z.object({ missingPhotoIds: z.array(z.guid()) }),
  errors: { ...PREMIUM_ERRORS, ...SIGN_IN_ERRORS, author_banned: 403, limit_reached: 409, deleted: 410 },
});

export const deleteContributionEndpoint = defineEndpoint({
  ...contributionResource,
  method: 'DELETE',
  summary: 'Delete a place or a review with its photos. Its id cannot be saved again. Needs no Premium',
  response: z.object({}),
  errors: SIGN_IN_ERRORS,
});

// Photos travel as JSON and not as image URLs, which the phone's image cache would keep after sign-out.
const photoResource = {
  path: '/v1/contributions/:id/photos/:photoId',
  auth: 'install',
  params: z.object({ id: uuidSchema, photoId: uuidSchema }),
} as const;

export const uploadPhotoEndpoint = defineEndpoint({
  ...photoResource,
  method: 'PUT',
  summary: "Upload a JPEG, PNG or WebP image that is listed in the contribution's photoIds",
  body: z.object({ base64: z.string().min(1).max(MAX_PHOTO_BASE64_LENGTH) }),
  response: z.object({}),
  errors: { ...PREMIUM_ERRORS, ...SIGN_IN_ERRORS, invalid_photo: 422 },
});

const photoSizeSchema = z.enum(['thumbnail', 'full']);

export type PhotoSize = z.infer<typeof photoSizeSchema>;

export const getPhotoEndpoint = defineEndpoint({
  ...photoResource,
  method: 'GET',
  summary: "Get a JPEG: one of the caller's own or, with Premium, one of a review",
  query: z.object({ size: photoSizeSchema }),
  response: z.object({ base64: z.string() }),
  errors: PREMIUM_ERRORS,
});
