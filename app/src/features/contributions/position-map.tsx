import type { PlaceCategory } from '@travel-safety/domain/content/place-category';
import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { fitCamera, NORTH_WEST_LIMIT, SOUTH_EAST_LIMIT } from '@travel-safety/domain/map/camera';
import { periodAt } from '@travel-safety/domain/time/period';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { MapCanvas } from '../../map/map-canvas';
import { MapFootnote } from '../../map/map-footnote';
import { useMapCamera } from '../../map/use-map-camera';
import { useClockValue } from '../../state/use-clock-value';
import { createStyleHook, radii, spacing } from '../../ui/theme';

const STREET_ZOOM = 16;
// Each tap on a distant view moves closer, so that three taps lead from the country to a street.
const ZOOM_STEP = 4;
const NO_CATEGORIES: PlaceCategory[] = [];

interface PositionMapProps {
  position: LatLng | undefined;
  /** Without it, the map ignores touches. */
  onChange?(position: LatLng): void;
}

/** A small map centred on `position`, or on the whole country while there is none. */
export function PositionMap({ position, onChange }: PositionMapProps): ReactElement {
  const styles = useStyles();
  const period = useClockValue(periodAt);
  const camera = useMapCamera((size) =>
    position
      ? { lat: position.lat, lng: position.lng, zoom: STREET_ZOOM }
      : fitCamera([NORTH_WEST_LIMIT, SOUTH_EAST_LIMIT], size, { top: 0, bottom: 0 }),
  );

  const centreOn = useEffectEvent((centre: LatLng) => {
    if (!camera.viewport) return;
    const { zoom } = camera.viewport;
    camera.moveTo({ ...centre, zoom: Math.max(zoom, Math.min(zoom + ZOOM_STEP, STREET_ZOOM)) });
  });
  const { lat, lng } = position ?? {};
  useEffect(() => {
    if (lat !== undefined && lng !== undefined) centreOn({ lat, lng });
  }, [lat, lng]);

  return (
    <View style={[styles.frame, !onChange && styles.readOnly]}>
      <MapCanvas
        camera={camera}
        period={period}
        categories={NO_CATEGORIES}
        selectedPoint={position}
        onPress={onChange}
      />
      <View style={styles.footnote}>{camera.viewport && <MapFootnote viewport={camera.viewport} />}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    height: 180,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radii.md,
  },
  footnote: { position: 'absolute', left: spacing.xs, bottom: spacing.xs, pointerEvents: 'none' },
  readOnly: { pointerEvents: 'none' },
}));
