import type { PhotoLibrary } from '@travel-safety/app/src/photo-library';
import { random } from './random';

const KEY_PREFIX = 'app.photo.';
// Smaller than on a phone, because all copies share the 5 MB of local storage.
const MAX_SIDE = 800;
const JPEG_QUALITY = 0.7;

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: isMultiple,
  });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function convertToDataUrl(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_SIDE / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(maxCount) {
    const files = await chooseFiles(maxCount > 1);
    const dataUrls = await Promise.all(files.slice(0, maxCount).map(convertToDataUrl));
    return dataUrls.map((dataUrl) => {
      const photoId = random.createUuid();
      localStorage.setItem(KEY_PREFIX + photoId, dataUrl);
      return photoId;
    });
  },
  findUri: (photoId) => localStorage.getItem(KEY_PREFIX + photoId) ?? undefined,
  readBase64: async (photoId) => photoLibrary.findUri(photoId)?.split(',')[1] ?? '',
  deleteCopiesExcept(photoIds) {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(KEY_PREFIX) && !photoIds.includes(key.slice(KEY_PREFIX.length)))
        localStorage.removeItem(key);
    }
  },
};
