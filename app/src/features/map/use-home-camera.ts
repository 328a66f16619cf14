import type { Fix } from '@travel-safety/domain/geo/coordinates';
import { isFreshFix } from '@travel-safety/domain/geo/fix-quality';
import { type Camera, isWithinMapLimits } from '@travel-safety/domain/map/camera';
import { useCallback, useEffect, useRef } from 'react';
import { useMessages } from '../../i18n/language-context';
import { mapMessages } from '../../i18n/map';
import { type MapCamera, useMapCamera } from '../../map/use-map-camera';
import { useAppContext } from '../../state/app-context';
import { createLocationStore } from '../../state/location-store';
import { useRecentFix } from '../../state/use-recent-fix';
import { showToast } from '../../ui/toast';

const NEIGHBOURHOOD_ZOOM = 14.5;
const CENTRAL_TBILISI: Camera = { lat: 41.7025, lng: 44.799, zoom: 13.6 };

function getFixCamera(fix: Fix | null): Camera | null {
  return fix && isWithinMapLimits(fix) ? { lat: fix.lat, lng: fix.lng, zoom: NEIGHBOURHOOD_ZOOM } : null;
}

/** The Map's camera. It opens on her position, or on central Tbilisi when she is abroad or there is no fix. */
export function useHomeCamera(): { camera: MapCamera; showMyLocation(): Promise<void> } {
  const t = useMessages(mapMessages);
  const { getStore, system, clock } = useAppContext();
  const fix = useRecentFix();
  const isAwaitingFixRef = useRef(false);
  const camera = useMapCamera(() => {
    isAwaitingFixRef.current = fix === null;
    return getFixCamera(fix) ?? CENTRAL_TBILISI;
  });

  const { hasMoved, moveTo } = camera;
  useEffect(() => {
    const fixCamera = getFixCamera(fix);
    if (fixCamera && isAwaitingFixRef.current && !hasMoved) moveTo(fixCamera);
  }, [fix, hasMoved, moveTo]);

  const currentZoom = camera.viewport?.zoom ?? 0;
  const showMyLocation = useCallback(async (): Promise<void> => {
    const location = getStore(createLocationStore).getState();
    if (location.permission === 'denied') return system.openSettings();
    const currentFix = fix ?? (await location.acquireFix());
    if (!currentFix || (!fix && !isFreshFix(currentFix, clock.now()))) return showToast(t.noFix, 'error');
    const fixCamera = getFixCamera(currentFix);
    if (!fixCamera) return showToast(t.abroadTitle);
    moveTo({ ...fixCamera, zoom: Math.max(fixCamera.zoom, currentZoom) });
  }, [getStore, system, clock, fix, t, moveTo, currentZoom]);

  return { camera, showMyLocation };
}
