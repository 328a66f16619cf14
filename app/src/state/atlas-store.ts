import type { Atlas } from '@travel-safety/domain/map/atlas';
import { createStore, type StoreApi } from 'zustand';

interface AtlasState {
  atlas: Atlas | null;
}

/** `loadAtlas` fills this store. It is a separate module, so SOS reads the store without importing the packs. */
export function createAtlasStore(): StoreApi<AtlasState> {
  return createStore<AtlasState>()(() => ({ atlas: null }));
}
