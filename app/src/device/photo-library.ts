import { MAX_PHOTO_SIDE } from '@travel-safety/domain/contributions/contribution';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { type ImageLibraryOptions, launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibrary } from '../photo-library';

const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE,
  maxHeight: MAX_PHOTO_SIDE,
  // The server cannot decode HEIC. A quality below 1 converts it to JPEG on iOS, and `compatible` on Android.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

// The picker writes to the cache, which the system may purge before an upload. It never purges documents.
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

// Paths are derived on each use, because iOS moves the app's directory on an update. Without an extension,
// React Native on iOS appends `.png` to the path. The decoders detect the real format from the content.
function getPhotoFile(photoId: string): File {
  return new File(getPhotoDirectory(), `${photoId}.jpg`);
}

function storePhotoCopy(pickedUri: string): string {
  const photoId = randomUUID();
  getPhotoDirectory().create({ idempotent: true });
  // Synchronous, so that `deleteCopiesExcept` cannot run before the caller has the ids.
  new File(pickedUri).moveSync(getPhotoFile(photoId));
  return photoId;
}

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(maxCount) {
    const { assets = [], errorCode } = await launchImageLibrary({
      ...PICKER_OPTIONS,
      selectionLimit: maxCount,
    });
    if (errorCode) throw new Error(`launchImageLibrary failed with errorCode ${errorCode}.`);
    // Android's older picker ignores `selectionLimit`.
    return assets.slice(0, maxCount).flatMap(({ uri }) => (uri ? [storePhotoCopy(uri)] : []));
  },

  findUri(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file.uri : undefined;
  },

  readBase64: (photoId) => getPhotoFile(photoId).base64(),

  deleteCopiesExcept(photoIds) {
    const directory = getPhotoDirectory();
    if (!directory.exists) return;
    const keptIds = new Set(photoIds);
    for (const file of directory.list()) {
      if (!keptIds.has(file.name.replace(/\.jpg$/, ''))) file.delete();
    }
  },
};
