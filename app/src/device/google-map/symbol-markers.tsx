import { toPosition, type Viewport } from '@travel-safety/domain/map/camera';
import type { SceneLabel } from '@travel-safety/domain/map/scene/label-layout';
import { LABEL_FONTS, LINE_HEIGHT_RATIO } from '@travel-safety/domain/map/scene/label-text';
import { CLUSTER_BADGE, type ScenePin } from '@travel-safety/domain/map/scene/pins';
import { SCORE_BADGE_SIZE } from '@travel-safety/domain/map/scene/area-labels';
import type { Period } from '@travel-safety/domain/time/period';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { getClusterText, getLabelColor, getZoneStyle } from '../../map/map-style';
import { MARKER_INK, MARKER_SLATE } from '../../map/pin-artwork';
import { useMapPalette } from '../../ui/map-theme';
import { radii, spacing, typography } from '../../ui/theme';
import { MARKER_IMAGES } from './marker-images';
import { type OverlayPlan, toCoordinate } from './overlay-plan';

// A marker with text is rasterised once, because `tracksViewChanges` is off. Its key therefore includes its content.
// No marker is tappable: iOS ignores `moveOnMarkerPress` and would centre the map on it. The map's `onPress` finds the pin.

export const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const BOTTOM_LEFT_ANCHOR = { x: 0, y: 1 };

function PinMarker({ pin }: { pin: ScenePin }): ReactElement {
  const coordinate = toCoordinate(pin.position);
  const clusterText = getClusterText(pin);
  return (
    <>
      <Marker
        identifier={pin.id}
        coordinate={coordinate}
        image={MARKER_IMAGES[pin.symbol]}
        anchor={CENTRE_ANCHOR}
        zIndex={2}
        tappable={false}
        tracksViewChanges={false}
      />
      {clusterText !== null && (
        <Marker
          key={clusterText}
          identifier={pin.id}
          coordinate={coordinate}
          anchor={BOTTOM_LEFT_ANCHOR}
          zIndex={3}
          tappable={false}
          tracksViewChanges={false}
        >
          <View collapsable={false} style={styles.clusterOffset}>
            <Text allowFontScaling={false} style={styles.clusterBadge}>
              {clusterText}
            </Text>
          </View>
        </Marker>
      )}
    </>
  );
}

function LabelMarker({
  label,
  viewport,
  period,
}: {
  label: SceneLabel;
  viewport: Viewport;
  period: Period;
}): ReactElement {
  const palette = useMapPalette();
  const { fontSize, isStrong } = LABEL_FONTS[label.kind];
  const badge = label.zone && getZoneStyle(label.zone, period, palette).badge;
  const text = label.lines.join('\n');
  const color = getLabelColor(label.kind, palette);
  const textStyle = {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_RATIO,
    color,
    textShadowColor: palette.halo,
  };
  return (
    <Marker
      key={[text, badge?.text, color].join()}
      coordinate={toCoordinate(toPosition(viewport, label))}
      anchor={CENTRE_ANCHOR}
      rotation={label.angle}
      zIndex={1}
      tappable={false}
      tracksViewChanges={false}
    >
      <View collapsable={false} style={styles.label}>
        {badge && (
          <Text
            allowFontScaling={false}
            style={[
              styles.scoreBadge,
              { color: badge.ink, backgroundColor: badge.fill, borderColor: badge.outline },
            ]}
          >
            {badge.text}
          </Text>
        )}
        {text !== '' && (
          <Text
            allowFontScaling={false}
            style={[isStrong ? typography.label : typography.caption, styles.labelText, textStyle]}
          >
            {text}
          </Text>
        )}
      </View>
    </Marker>
  );
}

interface SymbolMarkersProps {
  plan: OverlayPlan;
  viewport: Viewport;
  period: Period;
}

export const SymbolMarkers = memo(function SymbolMarkers({
  plan,
  viewport,
  period,
}: SymbolMarkersProps): ReactElement {
  return (
    <>
      {plan.labels.map((label) => (
        <LabelMarker key={label.key} label={label} viewport={viewport} period={period} />
      ))}
      {plan.pins.map((pin) => (
        <PinMarker key={pin.id} pin={pin} />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  label: { alignItems: 'center' },
  labelText: {
    padding: 2,
    textAlign: 'center',
    textShadowRadius: 3,
    textShadowOffset: { width: 0, height: 0 },
  },
  scoreBadge: {
    ...typography.label,
    width: SCORE_BADGE_SIZE,
    lineHeight: SCORE_BADGE_SIZE - 3,
    textAlign: 'center',
    borderWidth: 1.5,
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  clusterOffset: { paddingLeft: spacing.xs, paddingBottom: spacing.xs },
  clusterBadge: {
    ...typography.label,
    fontSize: 10,
    lineHeight: CLUSTER_BADGE.height,
    paddingHorizontal: 3,
    color: MARKER_SLATE,
    backgroundColor: MARKER_INK,
    borderRadius: CLUSTER_BADGE.height / 2,
    overflow: 'hidden',
  },
});
