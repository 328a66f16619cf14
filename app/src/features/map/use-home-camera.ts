import type { Fix } from '@travel-safety/domain/geo/coordinates';
import { isFreshFix } from '@travel-safety/domain/geo/fix-quality';
import { isAbroad } from '@travel-safety/domain/map/abroad';
import type { Atlas } from '@travel-safety/domain/map/atlas';
import type { Camera } from '@travel-safety/domain/map/camera';
import { useEffect } from 'react';
import { useMessages } from '../../i18n/language-context';
import { mapMessages } from '../../i18n/map';
import { type MapCamera, useMapCamera } from '../../map/use-map-camera';
import { useAppContext } from '../../state/app-context';
import { useAtlas } from '../../state/atlas-loader';
import { createLocationStore } from '../../state/location-store';
import { useRecentFix } from '../../state/use-recent-fix';
import { showToast } from '../../ui/toast';
import { useStableCallback } from '../../ui/use-stable-callback';

// Outside the zones, a map at street zoom is almost blank.
const FIX_ZOOMS = { rated: 14.5, unrated: 12 };
export const CENTRAL_TBILISI: Camera = { lat: 41.7025, lng: 44.799, zoom: 13.6 };

function getFixCamera(atlas: Atlas | null, fix: Fix | null): Camera | null {
  if (!fix || isAbroad(atlas, fix)) return null;
  const isUnrated = atlas?.readArea(fix, 'day').kind === 'unrated';
  return { lat: fix.lat, lng: fix.lng, zoom: FIX_ZOOMS[isUnrated ? 'unrated' : 'rated'] };
}

/** The Map's camera. It opens on her position, or on central Tbilisi when she is abroad or there is no fix. */
export function useHomeCamera(): { camera: MapCamera; showMyLocation(): Promise<void> } {
  const t = useMessages(mapMessages);
  const { getStore, system, clock } = useAppContext();
  const fix = useRecentFix();
  const atlas = useAtlas();
  const camera = useMapCamera(() => getFixCamera(atlas, fix) ?? CENTRAL_TBILISI);

  // The first fix or the atlas can arrive after the map has opened. Each kind of home camera has its own zoom.
  const { hasMoved, getViewport, moveTo } = camera;
  const zoom = camera.viewport?.zoom;
  useEffect(() => {
    if (hasMoved || !fix || !atlas || zoom === undefined) return;
    const homeCamera = getFixCamera(atlas, fix) ?? CENTRAL_TBILISI;
    if (homeCamera.zoom !== zoom) moveTo(homeCamera);
  }, [atlas, fix, hasMoved, moveTo, zoom]);

  const showMyLocation = useStableCallback(async (): Promise<void> => {
    const location = getStore(createLocationStore).getState();
    if (location.permission === 'denied') return system.openSettings();
    const currentFix = fix ?? (await location.acquireFix());
    if (!currentFix || (!fix && !isFreshFix(currentFix, clock.now()))) return showToast(t.noFix, 'error');
    const fixCamera = getFixCamera(atlas, currentFix);
    if (!fixCamera) return showToast(t.abroadTitle);
    moveTo({ ...fixCamera, zoom: Math.max(fixCamera.zoom, getViewport()?.zoom ?? 0) });
  });

  return { camera, showMyLocation };
}
