import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { toScreenPoint, type Viewport } from '@travel-safety/domain/map/camera';
import { OUTLINE_UNIT_ZOOM } from '@travel-safety/domain/map/scene/outline';
import type { Scene } from '@travel-safety/domain/map/scene/scene';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { useMapPalette } from '../../ui/map-theme';
import { getOccupiedStyle } from '../map-style';
import { MARKER_INK, POSITION_COLOR } from '../pin-artwork';
import { type DrawingFrame, toDrawingPoint } from './drawing-frame';
import { ScenePath } from './scene-path';
import { buildSvgPath } from './svg-path';

export function OccupiedLayer({ scene, frame }: { scene: Scene; frame: DrawingFrame }): ReactElement | null {
  const { fill, outline, width } = getOccupiedStyle(frame.zoom, useMapPalette());
  if (scene.occupiedAreas.length === 0) return null;
  const batches = scene.occupiedAreas.map((areaOutline) => [areaOutline]);
  const path = buildSvgPath(batches, OUTLINE_UNIT_ZOOM, frame, true);
  return <ScenePath {...path} fill={fill} stroke={outline} strokeWidth={width} strokeLinejoin="round" />;
}

export function RouteLayer({
  route,
  viewport,
  frame,
}: {
  route: readonly LatLng[];
  viewport: Viewport;
  frame: DrawingFrame;
}): ReactElement {
  const data = route
    .map((position) => toDrawingPoint(frame, toScreenPoint(viewport, position)))
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
  return (
    <G testID="map-route" fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={data} stroke={MARKER_INK} strokeWidth={9} />
      <Path d={data} stroke={POSITION_COLOR} strokeWidth={5.5} />
    </G>
  );
}
