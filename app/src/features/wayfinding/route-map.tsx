import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { fitCamera } from '@travel-safety/domain/map/camera';
import type { ExtraPin } from '@travel-safety/domain/map/scene/pins';
import { selectWalkingProfile } from '@travel-safety/domain/wayfinding/walking-costs';
import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { walkMessages } from '../../i18n/walk';
import { MapCanvas } from '../../map/map-canvas';
import { MapFootnote } from '../../map/map-footnote';
import { useMapCamera } from '../../map/use-map-camera';
import { useClockValue } from '../../state/use-clock-value';
import { IconButton } from '../../ui/icon-button';
import { createStyleHook, FLOATING_SHADOW, radii, spacing } from '../../ui/theme';

const NO_CATEGORIES = [] as const;
// Room for a marker above its point, and for the scale bar.
const INSETS = { top: spacing.lg, bottom: spacing.md };

interface RouteMapProps {
  /** Kept in view until she touches the map. Like `route` and `pins`, keep its identity stable. */
  positions: [LatLng, ...LatLng[]];
  route?: LatLng[];
  pins?: ExtraPin[];
  markedPosition?: LatLng | null;
  maxZoom?: number;
  onPress?(position: LatLng, pinId: string | undefined): void;
}

export function RouteMap({
  positions,
  route,
  pins,
  markedPosition,
  maxZoom,
  onPress,
}: RouteMapProps): ReactElement {
  const t = useMessages(walkMessages);
  const styles = useStyles();
  const isDark = useClockValue((now) => selectWalkingProfile(positions[0], now) === 'night');
  const camera = useMapCamera((size) => fitCamera(positions, size, INSETS, maxZoom));
  const [isFollowing, setFollowing] = useState(true);
  const { viewport } = camera;

  const fitPositions = useEffectEvent((targets: LatLng[]) => {
    if (viewport) camera.moveTo(fitCamera(targets, viewport, INSETS, maxZoom));
  });
  useEffect(() => {
    if (isFollowing) fitPositions(positions);
  }, [isFollowing, positions, viewport?.height]);

  return (
    <View style={styles.map}>
      <View style={styles.fill} onTouchStart={() => setFollowing(false)}>
        <MapCanvas
          camera={camera}
          period={isDark ? 'night' : 'day'}
          categories={NO_CATEGORIES}
          route={route}
          extraPins={pins}
          selectedPoint={markedPosition}
          onPress={(position, pin) => onPress?.(position, pin?.id)}
        />
      </View>
      <View style={styles.footnote}>{viewport && <MapFootnote viewport={viewport} />}</View>
      {!isFollowing && route && (
        <IconButton
          icon={Route}
          label={t.showWholeRoute}
          color="primary"
          onPress={() => setFollowing(true)}
          style={styles.followButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  map: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  footnote: { position: 'absolute', left: spacing.sm, bottom: spacing.xs, pointerEvents: 'none' },
  followButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
