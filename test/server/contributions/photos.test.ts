import { MAX_PHOTO_BYTES } from '@travel-safety/domain/contributions/contribution';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  createContributor,
  createImage,
  PLACE,
  saveContribution,
  saveWithPhotoId,
} from '../../support/contributions';
import { startTestServer } from '../../support/test-server';

const JPEG = await createImage().jpeg().toBuffer();

async function setUpPlace() {
  const server = await startTestServer();
  const anna = await createContributor(server);
  const place = await saveWithPhotoId(anna, PLACE);
  return {
    ...place,
    anna,
    listStoredPhotos: () => server.queryRows('SELECT id FROM photos'),
    async getMetadata(size = 'full') {
      const { body } = await anna.get(`${place.photoPath}?size=${size}`);
      return sharp(Buffer.from(body.base64, 'base64')).metadata();
    },
  };
}

test('GPS and other metadata are removed', async () => {
  const { uploadPhoto, getMetadata } = await setUpPlace();
  const tagged = await createImage()
    .withExif({ IFD0: { Artist: 'Anna' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 41/1 36/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Anna</x:xmpmeta>')
    .jpeg()
    .toBuffer();
  const listTagKinds = (metadata) => ['exif', 'xmp'].filter((kind) => kind in metadata);
  expect(listTagKinds(await sharp(tagged).metadata())).toEqual(['exif', 'xmp']);
  await uploadPhoto(tagged);
  expect(listTagKinds(await getMetadata())).toEqual([]);
});

test('a large sideways photo is stored upright and resized', async () => {
  const { uploadPhoto, getMetadata } = await setUpPlace();
  await uploadPhoto(await createImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer());
  expect(await getMetadata()).toMatchObject({ width: 1200, height: 1600 });
  expect(await getMetadata('thumbnail')).toMatchObject({ width: 320, height: 320 });
});

test.each(['png', 'webp'])('a %s image is stored as JPEG', async (format) => {
  const { uploadPhoto, getMetadata } = await setUpPlace();
  await uploadPhoto(await createImage().toFormat(format).toBuffer());
  expect((await getMetadata()).format).toBe('jpeg');
});

test.each([
  ['text', Buffer.from('not an image')],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', JPEG.subarray(0, JPEG.length / 2)],
])('%s is refused', async (_name, upload) => {
  const { uploadPhoto } = await setUpPlace();
  expect((await uploadPhoto(upload)).body.code).toBe('invalid_photo');
});

test('a small file with too many pixels is refused', async () => {
  const { uploadPhoto } = await setUpPlace();
  const { body } = await uploadPhoto(await createImage(5100, 5000).jpeg().toBuffer());
  expect(body.message).toContain('25000000 pixels');
});

test('a file over the byte limit is refused', async () => {
  const { uploadPhoto } = await setUpPlace();
  expect((await uploadPhoto(Buffer.alloc(MAX_PHOTO_BYTES + 1))).body.message).toMatch(/base64 Too big/);
});

test('a save lists a photo as missing until it is uploaded', async () => {
  const { anna, id, photoId, body, uploadPhoto } = await setUpPlace();
  expect(body.missingPhotoIds).toEqual([photoId]);
  await uploadPhoto(JPEG);
  const retry = await saveContribution(anna, { ...PLACE, photoIds: [photoId] }, id);
  expect(retry.body.missingPhotoIds).toEqual([]);
});

test('an edit that removes a photo erases it', async () => {
  const { anna, id, uploadPhoto, listStoredPhotos } = await setUpPlace();
  await uploadPhoto(JPEG);
  await saveContribution(anna, PLACE, id, 2);
  expect(await listStoredPhotos()).toEqual([]);
});

test('a deletion during an upload leaves no photo', async () => {
  const { anna, path, uploadPhoto, listStoredPhotos } = await setUpPlace();
  await Promise.all([uploadPhoto(JPEG), anna.delete(path)]);
  expect(await listStoredPhotos()).toEqual([]);
});

test('concurrent uploads take one thread of the pool that alerts share', async ({ onTestFinished }) => {
  const { uploadPhoto } = await setUpPlace();
  const image = await createImage(2000, 1500).png().toBuffer();
  const taskCounts = [];
  const timer = setInterval(() => {
    const { queue, process } = sharp.counters();
    // Not their sum: a task can move from one counter to the other between sharp's two reads.
    taskCounts.push(queue, process);
  }, 1);
  onTestFinished(() => clearInterval(timer));
  await Promise.all(Array.from({ length: 6 }, () => uploadPhoto(image)));
  expect(Math.max(...taskCounts)).toBe(1);
});
