import { getPhotoEndpoint, type PhotoSize } from '@travel-safety/domain/api/contributions';
import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from '../app-context';

const DOWNLOAD_TIMEOUT_MS = 45_000;
const MAX_CACHED_THUMBNAILS = 200;

interface PhotoState {
  /** Resolves to the phone's own copy or to a data URI, or to `null` when the photo cannot be fetched. */
  loadPhotoUri(contributionId: string, photoId: string, size: PhotoSize): Promise<string | null>;
  clearPhotos(): void;
}

/** Downloaded photos stay in memory only. */
export function createPhotoStore({ api, photoLibrary }: AppContext): StoreApi<PhotoState> {
  const thumbnailUris = new Map<string, string>();
  return createStore<PhotoState>()(() => ({
    async loadPhotoUri(id, photoId, size) {
      const cacheKey = `${id} ${photoId} ${size}`;
      const knownUri = photoLibrary.findUri(photoId) ?? thumbnailUris.get(cacheKey);
      if (knownUri) return knownUri;

      const input = { params: { id, photoId }, query: { size } };
      const result = await api.request(getPhotoEndpoint, input, { timeoutMs: DOWNLOAD_TIMEOUT_MS });
      if (!result.ok) return null;
      const uri = `data:image/jpeg;base64,${result.value.base64}`;
      if (thumbnailUris.size >= MAX_CACHED_THUMBNAILS) thumbnailUris.clear();
      if (size === 'thumbnail') thumbnailUris.set(cacheKey, uri);
      return uri;
    },
    clearPhotos: () => thumbnailUris.clear(),
  }));
}
