import {
  deleteContributionEndpoint,
  MAX_PHOTO_BASE64_LENGTH,
  saveContributionEndpoint,
  uploadPhotoEndpoint,
} from '@travel-safety/domain/api/contributions';
import type { ApiFailure } from '../../api/send-request';
import type { AppContext } from '../app-context';
import type { Entry } from './entries';

const UPLOAD_TIMEOUT_MS = 110_000;

export type PushResult = { ok: true } | ApiFailure<string>;

async function uploadPhoto(
  { api, photoLibrary }: AppContext,
  id: string,
  photoId: string,
): Promise<PushResult> {
  const base64 = await photoLibrary.readBase64(photoId).catch(() => '');
  if (base64 === '' || base64.length > MAX_PHOTO_BASE64_LENGTH) return { ok: false, code: 'invalid_photo' };
  return api.request(
    uploadPhotoEndpoint,
    { params: { id, photoId }, body: { base64 } },
    { timeoutMs: UPLOAD_TIMEOUT_MS },
  );
}

/** Sends one entry and the photos that the server lacks. Repeating it after any failure is safe. */
export async function pushEntry(
  context: AppContext,
  { id, content, revision, isDeleted }: Entry,
): Promise<PushResult> {
  const { api, photoLibrary } = context;
  if (isDeleted) return api.request(deleteContributionEndpoint, { params: { id } });

  const saved = await api.request(saveContributionEndpoint, { params: { id }, body: { content, revision } });
  if (!saved.ok) return saved;
  for (const photoId of saved.value.missingPhotoIds) {
    // A photo without a copy here was added on her other phone, which uploads it.
    if (photoLibrary.findUri(photoId) === undefined) continue;
    const upload = await uploadPhoto(context, id, photoId);
    if (!upload.ok) return upload;
  }
  return { ok: true };
}
