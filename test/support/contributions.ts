import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import { createSignedInInstall, type Install } from './accounts';
import { grantPremium } from './premium';
import type { TestServer } from './test-server';

export const PASS_MINUTES = 5 * 24 * 60;

export const PLACE = {
  kind: 'place',
  name: 'Blue gate guesthouse',
  category: 'stay',
  position: { lat: 41.6951, lng: 44.8042 },
  text: 'Door code 7341',
  rating: 5,
  photoIds: [],
};

export const REVIEW = {
  kind: 'review',
  poiId: 'narikala-fortress',
  text: 'Go before dusk.',
  rating: 4,
  photoIds: [],
};

export function createImage(width = 640, height = 480) {
  return sharp({ create: { width, height, channels: 3, background: '#4a7c59' } });
}

/** Creates a signed-in install with a 5-day pass. */
export async function createContributor(server: TestServer, address?: string) {
  const install = await createSignedInInstall(server, address);
  await grantPremium(install);
  return install;
}

export async function saveContribution(install: Install, content: object, id = randomUUID(), revision = 1) {
  const path = `/v1/contributions/${id}`;
  return { ...(await install.put(path, { content, revision })), id, path };
}

/** Saves `content` with one photo id, whose image is not uploaded yet. */
export async function saveWithPhotoId(install: Install, content: object) {
  const photoId = randomUUID();
  const saved = await saveContribution(install, { ...content, photoIds: [photoId] });
  const photoPath = `${saved.path}/photos/${photoId}`;
  return {
    ...saved,
    photoId,
    photoPath,
    uploadPhoto: (image: Buffer) => install.put(photoPath, { base64: image.toString('base64') }),
  };
}

export async function saveWithPhoto(install: Install, content: object) {
  const saved = await saveWithPhotoId(install, content);
  expect((await saved.uploadPhoto(await createImage().jpeg().toBuffer())).status).toBe(200);
  return saved;
}

export async function listContents(install: Install) {
  return (await install.get('/v1/contributions')).body.contributions.map(({ content }) => content);
}

export async function getReviews(install: Install, query = '') {
  return (await install.get(`/v1/pois/${REVIEW.poiId}/reviews${query}`)).body;
}
