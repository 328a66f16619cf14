import type { Fix, LatLng } from '@travel-safety/domain/geo/coordinates';
import { toScreenPoint, type Viewport } from '@travel-safety/domain/map/camera';
import { getMetresPerPixel } from '@travel-safety/domain/map/projection';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FLOATING_SHADOW } from '../../ui/theme';
import { addOpacity } from '../map-style';
import { MARKER_INK, MARKER_SLATE, POSITION_COLOR, SELECTION_ARTWORK } from '../pin-artwork';

// These markers are views of their own, because any change inside the scene's SVG rasterises all of it again.

const DOT_RADIUS = 10;

export const PositionMarker = memo(function PositionMarker({
  fix,
  viewport,
}: {
  fix: Fix;
  viewport: Viewport;
}): ReactElement {
  const { x, y } = toScreenPoint(viewport, fix);
  const accuracyRadius = (fix.accuracyM ?? 0) / getMetresPerPixel(fix.lat, viewport.zoom);
  const getCircleStyle = (radius: number): ViewStyle => ({
    left: x - radius,
    top: y - radius,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
  });
  return (
    <>
      <View style={[styles.accuracy, getCircleStyle(Math.max(2 * DOT_RADIUS, accuracyRadius))]} />
      <View testID="map-position" style={[styles.dot, getCircleStyle(DOT_RADIUS)]} />
    </>
  );
});

export function SelectionMarker({
  position,
  viewport,
}: {
  position: LatLng;
  viewport: Viewport;
}): ReactElement {
  const { x, y } = toScreenPoint(viewport, position);
  const { width, height, outline, glyph } = SELECTION_ARTWORK;
  return (
    <View testID="map-selection" style={{ position: 'absolute', left: x - width / 2, top: y - height }}>
      <Svg width={width} height={height}>
        <Path d={outline} fill={MARKER_SLATE} stroke={MARKER_INK} strokeWidth={2} strokeLinejoin="round" />
        <Path d={glyph} fill={MARKER_INK} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  accuracy: { position: 'absolute', backgroundColor: addOpacity(POSITION_COLOR, 0.16) },
  dot: {
    position: 'absolute',
    borderWidth: 3,
    borderColor: MARKER_INK,
    backgroundColor: POSITION_COLOR,
    boxShadow: FLOATING_SHADOW,
  },
});
