import { MAX_PHOTO_SIDE } from '@travel-safety/domain/contributions/contribution';
import sharp from 'sharp';
import { createFailure, type Failure } from '../../../http/register-endpoint';

const MAX_PIXEL_COUNT = 25_000_000;
const THUMBNAIL_SIDE = 320;
const JPEG_QUALITY = 80;
const TIMEOUT_SECONDS = 10;

// One thread for each image leaves the other cores to alerts and requests.
sharp.concurrency(1);
sharp.cache(false);
// Only these decoders ever see an upload. The others, such as SVG and TIFF, are attack surface.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

type Conversion = { ok: true; fullJpeg: Buffer; thumbnailJpeg: Buffer } | Failure<'invalid_photo'>;

/** Re-encodes the pixels of `upload`, upright and resized. sharp copies no metadata to its output. */
export async function convertPhoto(upload: Buffer): Promise<Conversion> {
  try {
    // Reads only the header. The limit is checked here so that the error can name it.
    const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
    if (width * height > MAX_PIXEL_COUNT) {
      return createFailure('invalid_photo', `body/base64 has more than ${MAX_PIXEL_COUNT} pixels.`);
    }
    // Some phones write JPEGs that decode with warnings, which the default `failOn` refuses.
    const fullJpeg = await sharp(upload, { autoOrient: true, failOn: 'error' })
      .timeout({ seconds: TIMEOUT_SECONDS })
      .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
    const thumbnailJpeg = await sharp(fullJpeg)
      .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { withoutEnlargement: true })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
    return { ok: true, fullJpeg, thumbnailJpeg };
  } catch {
    return createFailure('invalid_photo', 'body/base64 is not a complete JPEG, PNG or WebP image.');
  }
}
