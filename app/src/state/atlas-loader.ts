import { pack } from '@travel-safety/content/pack';
import { type Atlas, createAtlas } from '@travel-safety/domain/map/atlas';
import { EMPTY_MAP_PACK } from '@travel-safety/domain/map/empty-map-pack';
import { useDeferredValue, useEffect } from 'react';
import { type AppContext, useAppContext, useAppStore } from './app-context';
import { createAtlasStore } from './atlas-store';

/** Builds the atlas once. If the map pack cannot be loaded, it has only the editor's zones and places. */
export async function loadAtlas({ getStore }: AppContext): Promise<Atlas> {
  // The app's only import of the map pack. It is dynamic, so that no screen waits for streets.
  const { mapPack } = await import('@travel-safety/content/map-pack').catch(() => ({
    mapPack: EMPTY_MAP_PACK,
  }));
  const store = getStore(createAtlasStore);
  const atlas = store.getState().atlas ?? createAtlas(pack, mapPack);
  store.setState({ atlas });
  return atlas;
}

/** Starts loading after the first render, and returns `null` until the atlas is ready. */
export function useAtlas(): Atlas | null {
  const context = useAppContext();
  const atlas = useAppStore(createAtlasStore, (state) => state.atlas);
  useEffect(() => {
    if (!atlas) void loadAtlas(context);
  }, [atlas, context]);
  // The first scene then renders in a task of its own, so a press on SOS does not wait for both.
  return useDeferredValue(atlas);
}
