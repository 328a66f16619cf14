import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { toScreenPoint, type Viewport } from '@travel-safety/domain/map/camera';
import { OUTLINE_UNIT_ZOOM } from '@travel-safety/domain/map/scene/outline';
import type { Scene } from '@travel-safety/domain/map/scene/scene';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { useMapPalette } from '../../ui/map-theme';
import { getOccupiedStyle } from '../map-style';
import { MARKER_INK, POSITION_COLOR } from '../pin-artwork';
import { buildSvgPath } from './svg-path';

export function OccupiedLayer({ scene }: { scene: Scene }): ReactElement | null {
  const { fill, outline, width } = getOccupiedStyle(scene.viewport.zoom, useMapPalette());
  if (scene.occupiedAreas.length === 0) return null;
  const batches = scene.occupiedAreas.map((areaOutline) => [areaOutline]);
  const { data, transform, scale } = buildSvgPath(batches, OUTLINE_UNIT_ZOOM, scene.viewport, true);
  return (
    <Path
      d={data}
      transform={transform}
      fill={fill}
      stroke={outline}
      strokeWidth={width / scale}
      strokeLinejoin="round"
    />
  );
}

export function RouteLayer({
  route,
  viewport,
}: {
  route: readonly LatLng[];
  viewport: Viewport;
}): ReactElement {
  const data = route
    .map((position) => toScreenPoint(viewport, position))
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
  return (
    <G testID="map-route" fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={data} stroke={MARKER_INK} strokeWidth={9} />
      <Path d={data} stroke={POSITION_COLOR} strokeWidth={5.5} />
    </G>
  );
}
