import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { centreCamera, fitCamera, toScreenPoint } from '@travel-safety/domain/map/camera';
import type { ExtraPin, ScenePin } from '@travel-safety/domain/map/scene/pins';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useMessages } from '../../i18n/language-context';
import { mapMessages } from '../../i18n/map';
import { DOUBLE_TAP_INTERVAL_MS } from '../../map/map-view-props';
import type { MapCamera } from '../../map/use-map-camera';
import { useAtlas } from '../../state/atlas-loader';
import { spacing } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useStableCallback } from '../../ui/use-stable-callback';
import type { MapSelection } from './map-selection';
import { type MapLinkParams, resolveMapLink } from './resolve-map-link';

// From this zoom, a cluster lists its places instead of zooming in.
const CLUSTER_LIST_ZOOM = 16.5;

const MAX_LINK_ZOOM = { rated: 16, unrated: 12 };
// The share of the map that a sheet is expected to cover, before it has been measured.
const EXPECTED_SHEET_RATIO = 0.42;

interface MapSelectionControls {
  selection: MapSelection | null;
  setSelection(selection: MapSelection | null): void;
  handleMapPress(position: LatLng, pin: ScenePin | undefined): void;
  recordSheetTop(y: number): void;
}

/** Selects by tap or by the route's parameters, and keeps the selected point in view above the sheet. */
export function useMapSelection(
  { viewport, moveTo }: MapCamera,
  topInset: number,
  onExtraPinPress?: (pin: ExtraPin) => void,
): MapSelectionControls {
  const t = useMessages(mapMessages);
  const atlas = useAtlas();
  const navigation = useNavigation<{ setParams(params: MapLinkParams): void }>();
  const { placeId, zoneId, lat, lng } = useLocalSearchParams<MapLinkParams>();
  const [selection, setSelection] = useState<MapSelection | null>(null);
  const sheetTopRef = useRef(Infinity);

  const openLink = useEffectEvent((params: MapLinkParams) => {
    if (!atlas || !viewport) return;
    // Cleared, so that the same link works a second time.
    navigation.setParams({ placeId: undefined, zoneId: undefined, lat: undefined, lng: undefined });
    const target = resolveMapLink(atlas, params);
    if (!target) return showToast(t.notOnMap, 'error');
    const isRated = target.positions.some((position) => atlas.readArea(position, 'day').kind !== 'unrated');
    const insets = { top: topInset, bottom: viewport.height * EXPECTED_SHEET_RATIO };
    moveTo(fitCamera(target.positions, viewport, insets, MAX_LINK_ZOOM[isRated ? 'rated' : 'unrated']));
    setSelection(target.selection);
  });
  const isReady = atlas !== null && viewport !== null;
  useEffect(() => {
    if (isReady && (placeId || zoneId || lat || lng)) openLink({ placeId, zoneId, lat, lng });
  }, [isReady, placeId, zoneId, lat, lng]);

  const revealPosition = useEffectEvent((position: LatLng) => {
    const sheetTop = sheetTopRef.current;
    if (!viewport || toScreenPoint(viewport, position).y < sheetTop - spacing.md) return;
    moveTo(
      centreCamera(position, viewport.zoom, viewport, {
        top: topInset + spacing.xxl,
        bottom: viewport.height - sheetTop,
      }),
    );
  });
  const position = selection?.position;
  useEffect(() => {
    if (!position) return;
    // Delayed, so that the map does not move under the second tap of a double tap.
    const timer = setTimeout(() => revealPosition(position), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [position]);

  const handleMapPress = useStableCallback((pressedPosition: LatLng, pin: ScenePin | undefined): void => {
    if (pin?.extraPin) return onExtraPinPress?.(pin.extraPin);
    const [place, ...otherPlaces] = pin?.places ?? [];
    if (!place) return setSelection({ kind: 'point', position: pressedPosition });
    if (!viewport || otherPlaces.length === 0 || viewport.zoom >= CLUSTER_LIST_ZOOM) {
      return setSelection({ kind: 'place', position: place, otherPlaces });
    }
    const insets = { top: topInset, bottom: topInset };
    moveTo(fitCamera([place, ...otherPlaces], viewport, insets, CLUSTER_LIST_ZOOM));
    setSelection(null);
  });

  const recordSheetTop = useCallback((y: number) => void (sheetTopRef.current = y), []);

  return { selection, setSelection, handleMapPress, recordSheetTop };
}
