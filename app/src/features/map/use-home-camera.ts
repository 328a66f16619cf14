import type { Fix } from '@travel-safety/domain/geo/coordinates';
import { isFreshFix } from '@travel-safety/domain/geo/fix-quality';
import { isAbroad } from '@travel-safety/domain/map/abroad';
import type { Atlas } from '@travel-safety/domain/map/atlas';
import type { Camera } from '@travel-safety/domain/map/camera';
import { useEffect, useRef } from 'react';
import { useMessages } from '../../i18n/language-context';
import { mapMessages } from '../../i18n/map';
import { type MapCamera, useMapCamera } from '../../map/use-map-camera';
import { useAppContext } from '../../state/app-context';
import { useAtlas } from '../../state/atlas-loader';
import { createLocationStore } from '../../state/location-store';
import { useRecentFix } from '../../state/use-recent-fix';
import { showToast } from '../../ui/toast';
import { useStableCallback } from '../../ui/use-stable-callback';

const NEIGHBOURHOOD_ZOOM = 14.5;
export const CENTRAL_TBILISI: Camera = { lat: 41.7025, lng: 44.799, zoom: 13.6 };

function getFixCamera(atlas: Atlas | null, fix: Fix | null): Camera | null {
  return fix && !isAbroad(atlas, fix) ? { lat: fix.lat, lng: fix.lng, zoom: NEIGHBOURHOOD_ZOOM } : null;
}

/** The Map's camera. It opens on her position, or on central Tbilisi when she is abroad or there is no fix. */
export function useHomeCamera(): { camera: MapCamera; showMyLocation(): Promise<void> } {
  const t = useMessages(mapMessages);
  const { getStore, system, clock } = useAppContext();
  const fix = useRecentFix();
  const atlas = useAtlas();
  const hasOpenedOnFixRef = useRef<boolean | null>(null);
  const camera = useMapCamera(() => {
    const fixCamera = getFixCamera(atlas, fix);
    hasOpenedOnFixRef.current = fixCamera !== null;
    return fixCamera ?? CENTRAL_TBILISI;
  });

  // The first fix, or the atlas that places it abroad, can arrive after the map has opened.
  const { hasMoved, getViewport, moveTo } = camera;
  useEffect(() => {
    if (hasMoved || !fix || !atlas || hasOpenedOnFixRef.current === null) return;
    const fixCamera = getFixCamera(atlas, fix);
    if (hasOpenedOnFixRef.current !== (fixCamera !== null)) moveTo(fixCamera ?? CENTRAL_TBILISI);
  }, [atlas, fix, hasMoved, moveTo]);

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
