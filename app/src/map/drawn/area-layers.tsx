import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { toScreenPoint, type Viewport } from '@travel-safety/domain/map/camera';
import { OUTLINE_UNIT_ZOOM } from '@travel-safety/domain/map/scene/outline';
import type { Scene } from '@travel-safety/domain/map/scene/scene';
import { getZoneScore, hasLittleInformation, SCORES } from '@travel-safety/domain/map/score';
import type { Period } from '@travel-safety/domain/time/period';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { useMapPalette } from '../../ui/map-theme';
import { getOccupiedStyle, getZoneStyle } from '../map-style';
import { MARKER_INK, POSITION_COLOR } from '../pin-artwork';
import { buildSvgPath } from './svg-path';

interface ZoneLayerProps {
  scene: Scene;
  period: Period;
  part: 'fill' | 'outline';
}

/** One path for all zones that look alike. The lowest score comes last, so it wins a shared edge. */
export function ZoneLayer({ scene, period, part }: ZoneLayerProps): ReactElement {
  const palette = useMapPalette();
  const paths = [...SCORES].reverse().flatMap((score) =>
    [true, false].map((isUncertain) => {
      const outlines = scene.zones.filter(
        ({ area }) => getZoneScore(area, period) === score && hasLittleInformation(area) === isUncertain,
      );
      if (!outlines[0]) return null;
      const { fill, outline } = getZoneStyle(outlines[0].area, period, palette);
      const batches = outlines.map((zoneOutline) => [zoneOutline]);
      const { data, transform, scale } = buildSvgPath(batches, OUTLINE_UNIT_ZOOM, scene.viewport, true);
      const paint =
        part === 'fill' ? { fill } : { stroke: outline, strokeWidth: (isUncertain ? 0.8 : 1.3) / scale };
      return <Path key={`${score}-${isUncertain}`} d={data} transform={transform} {...paint} />;
    }),
  );
  return (
    <G testID={`zone-${part}s`} fill="none" strokeLinejoin="round">
      {paths}
    </G>
  );
}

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
