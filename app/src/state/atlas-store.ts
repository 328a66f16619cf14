import { pack } from '@travel-safety/content/pack';
import { type Atlas, createAtlas } from '@travel-safety/domain/map/atlas';
import { EMPTY_MAP_PACK } from '@travel-safety/domain/map/empty-map-pack';
import { useDeferredValue, useEffect } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useAppStore } from './app-context';

interface AtlasState {
  atlas: Atlas | null;
  /** Loads once. If the map pack cannot be loaded, the atlas has only the editor's zones and places. */
  loadAtlas(): Promise<Atlas>;
}

export function createAtlasStore(): StoreApi<AtlasState> {
  let pendingAtlas: Promise<Atlas> | undefined;
  return createStore<AtlasState>()((set) => {
    async function importAtlas(): Promise<Atlas> {
      // The app's only import of the map pack. It is dynamic, so that SOS never waits for streets.
      const { mapPack } = await import('@travel-safety/content/map-pack').catch(() => ({
        mapPack: EMPTY_MAP_PACK,
      }));
      const atlas = createAtlas(pack, mapPack);
      set({ atlas });
      return atlas;
    }
    return { atlas: null, loadAtlas: () => (pendingAtlas ??= importAtlas()) };
  });
}

/** Starts loading after the first render, and returns `null` until the atlas is ready. */
export function useAtlas(): Atlas | null {
  const { atlas, loadAtlas } = useAppStore(createAtlasStore, (state) => state);
  useEffect(() => void loadAtlas(), [loadAtlas]);
  // The first scene then renders in a task of its own, so a press on SOS does not wait for both.
  return useDeferredValue(atlas);
}
