import type { getPhotoEndpoint, uploadPhotoEndpoint } from '@travel-safety/domain/api/contributions';
import pLimit from 'p-limit';
import { getInstallUserId } from '../../../db/install-user';
import { createFailure, type EndpointRequest, type EndpointResult } from '../../../http/register-endpoint';
import { type ContributionContext, requirePremium } from '../access';
import { findContribution } from '../queries';
import { convertPhoto } from './convert-photo';
import { findPhotoJpeg, insertListedPhoto } from './queries';

const MAX_WAITING_CONVERSIONS = 16;
const BUSY_RETRY_SECONDS = 5;

const PHOTO_NOT_FOUND = createFailure('not_found', 'The caller has access to no photo with these ids.');

// sharp shares libuv's four threads with the DNS look-ups of alerts and with PIN hashes, so it may take only one.
const limitConversions = pLimit(1);

/** The route has admitted the caller as a contributor. */
export async function uploadPhoto(
  { db }: ContributionContext,
  { caller, params, body }: EndpointRequest<typeof uploadPhotoEndpoint>,
): Promise<EndpointResult<typeof uploadPhotoEndpoint>> {
  const userId = await getInstallUserId(db, caller.installId);
  const contribution = await findContribution(db, params.id);
  if (contribution?.owner_id !== userId) return PHOTO_NOT_FOUND;
  if (!contribution.content?.photoIds.includes(params.photoId)) return PHOTO_NOT_FOUND;
  if (limitConversions.pendingCount >= MAX_WAITING_CONVERSIONS) {
    const message = `This node already has ${MAX_WAITING_CONVERSIONS} photos waiting for conversion.`;
    return { ...createFailure('rate_limited', message), retryAfterSeconds: BUSY_RETRY_SECONDS };
  }

  const conversion = await limitConversions(() => convertPhoto(Buffer.from(body.base64, 'base64')));
  if (!conversion.ok) return conversion;
  await insertListedPhoto(db, params, conversion);
  return { ok: true, value: {} };
}

export async function getPhoto(
  context: ContributionContext,
  { caller, params, query }: EndpointRequest<typeof getPhotoEndpoint>,
): Promise<EndpointResult<typeof getPhotoEndpoint>> {
  const userId = await getInstallUserId(context.db, caller.installId);
  const contribution = await findContribution(context.db, params.id);
  if (contribution?.owner_id !== userId) {
    if (contribution?.content?.kind !== 'review') return PHOTO_NOT_FOUND;
    const premium = await requirePremium(context, caller);
    if (!premium.ok) return premium;
  }
  const jpeg = await findPhotoJpeg(context.db, params, query.size);
  return jpeg ? { ok: true, value: { base64: jpeg.toString('base64') } } : PHOTO_NOT_FOUND;
}
