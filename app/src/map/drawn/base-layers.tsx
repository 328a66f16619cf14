import type { Scene } from '@travel-safety/domain/map/scene/scene';
import { memo, type ReactElement, useId } from 'react';
import { Circle, Defs, G, Path, Pattern } from 'react-native-svg';
import { type MapPalette, useMapPalette } from '../../ui/map-theme';
import {
  AREA_COLORS,
  type AreaLayerId,
  getLineStyle,
  type LineLayerId,
  type LineStyle,
  MINOR_LINE_LAYER_IDS,
  ROAD_LAYER_IDS,
} from '../map-style';
import { buildSvgPath, type SvgPath } from './svg-path';

// Below this zoom a road is a single line in its casing colour.
const MIN_ROAD_FILL_ZOOM = 11.5;
const MAX_CASING_WIDTH = 1.5;
const MIN_STIPPLE_ZOOM = 13;
const STIPPLE_SPACING = 8;

const DASH_PATTERNS: Partial<Record<LineLayerId, number[]>> = { path: [3, 3] };

interface StyledLine extends LineStyle {
  layerId: LineLayerId;
  path: SvgPath | undefined;
}

function renderArea(
  layerId: AreaLayerId,
  { layers, viewport }: Scene,
  palette: MapPalette,
): ReactElement | null {
  const layer = layers[layerId];
  if (!layer) return null;
  const { data, transform } = buildSvgPath(layer.batches, layer.unitZoom, viewport, true);
  return <Path key={layerId} d={data} transform={transform} fill={palette[AREA_COLORS[layerId]]} />;
}

function buildLinePath(layerId: LineLayerId, { layers, viewport }: Scene): SvgPath | undefined {
  const layer = layers[layerId];
  return layer && buildSvgPath(layer.batches, layer.unitZoom, viewport, false);
}

function renderLine(
  layerId: LineLayerId,
  path: SvgPath | undefined,
  color: string,
  width: number,
): ReactElement | null {
  if (!path) return null;
  // Round ends cost more to rasterise, and show only on a wide line.
  const isWide = width > 4;
  return (
    <Path
      key={layerId}
      d={path.data}
      transform={path.transform}
      stroke={color}
      strokeWidth={width / path.scale}
      strokeDasharray={DASH_PATTERNS[layerId]?.map((length) => length / path.scale)}
      strokeLinecap={isWide ? 'round' : 'butt'}
      strokeLinejoin={isWide ? 'round' : 'bevel'}
    />
  );
}

/** Parks are dotted instead of green, because on this map green is a score. */
function ParkStipple({ scene: { layers, viewport } }: { scene: Scene }): ReactElement | null {
  const patternId = useId();
  const { parkStipple } = useMapPalette();
  if (!layers.park || viewport.zoom < MIN_STIPPLE_ZOOM) return null;
  const { data, transform, scale } = buildSvgPath(layers.park.batches, layers.park.unitZoom, viewport, true);
  return (
    <>
      <Defs>
        {/* iOS always draws a pattern in screen units. Elsewhere `patternTransform` has that effect. */}
        <Pattern
          id={patternId}
          patternUnits="userSpaceOnUse"
          width={STIPPLE_SPACING}
          height={STIPPLE_SPACING}
          patternTransform={`scale(${1 / scale})`}
        >
          {[0.25 * STIPPLE_SPACING, 0.75 * STIPPLE_SPACING].map((offset) => (
            <Circle key={offset} cx={offset} cy={offset} r={0.8} fill={parkStipple} />
          ))}
        </Pattern>
      </Defs>
      <Path d={data} transform={transform} fill={`url(#${patternId})`} />
    </>
  );
}

/** The layers below the zones' tint. */
export const GroundLayers = memo(function GroundLayers({ scene }: { scene: Scene }): ReactElement {
  const palette = useMapPalette();
  return (
    <G>{(['sea', 'land', 'park', 'beach'] as const).map((layerId) => renderArea(layerId, scene, palette))}</G>
  );
});

/** Water and roads are drawn above the tint, which would otherwise muddy them. */
export const NetworkLayers = memo(function NetworkLayers({ scene }: { scene: Scene }): ReactElement {
  const palette = useMapPalette();
  const { zoom } = scene.viewport;
  const buildLine = (layerId: LineLayerId): StyledLine => ({
    layerId,
    path: buildLinePath(layerId, scene),
    ...getLineStyle(layerId, zoom, palette),
  });
  const lines = MINOR_LINE_LAYER_IDS.map(buildLine);
  const roads = ROAD_LAYER_IDS.map(buildLine);
  const hasRoadFill = zoom >= MIN_ROAD_FILL_ZOOM;
  return (
    <G fill="none">
      <ParkStipple scene={scene} />
      {renderArea('water', scene, palette)}
      {lines.map(({ layerId, path, color, width }) => renderLine(layerId, path, color, width))}
      {(!hasRoadFill || palette.hasRoadCasing) &&
        roads.map(({ layerId, path, casingColor, width }) =>
          renderLine(
            layerId,
            path,
            casingColor,
            hasRoadFill ? width + Math.min(width, MAX_CASING_WIDTH) : width,
          ),
        )}
      {hasRoadFill && roads.map(({ layerId, path, color, width }) => renderLine(layerId, path, color, width))}
    </G>
  );
});
