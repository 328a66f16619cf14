import type { SceneLayers } from '@travel-safety/domain/map/scene/tile-source';
import { memo, type ReactElement, useId } from 'react';
import { Circle, Defs, G, Pattern } from 'react-native-svg';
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
import type { DrawingFrame } from './drawing-frame';
import { ScenePath } from './scene-path';
import { buildSvgPath, type SvgPath } from './svg-path';

// Below this zoom a road is a single line in its casing colour.
const MIN_ROAD_FILL_ZOOM = 11.5;
const MAX_CASING_WIDTH = 1.5;
const MIN_STIPPLE_ZOOM = 13;
const STIPPLE_SPACING = 8;

const DASH_PATTERNS: Partial<Record<LineLayerId, number[]>> = { path: [3, 3] };

interface LayersProps {
  layers: SceneLayers;
  frame: DrawingFrame;
}

interface StyledLine extends LineStyle {
  layerId: LineLayerId;
  path: SvgPath | undefined;
}

function renderArea(
  layerId: AreaLayerId,
  { layers, frame }: LayersProps,
  palette: MapPalette,
): ReactElement | null {
  const layer = layers[layerId];
  if (!layer) return null;
  const path = buildSvgPath(layer.batches, layer.unitZoom, frame, true);
  return <ScenePath key={layerId} {...path} fill={palette[AREA_COLORS[layerId]]} />;
}

function buildLinePath(layerId: LineLayerId, { layers, frame }: LayersProps): SvgPath | undefined {
  const layer = layers[layerId];
  return layer && buildSvgPath(layer.batches, layer.unitZoom, frame, false);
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
    <ScenePath
      key={layerId}
      {...path}
      stroke={color}
      strokeWidth={width}
      dashPattern={DASH_PATTERNS[layerId]}
      strokeLinecap={isWide ? 'round' : 'butt'}
      strokeLinejoin={isWide ? 'round' : 'bevel'}
    />
  );
}

/** `scale` is that of the path that the pattern fills. */
const StipplePattern = memo(function StipplePattern({
  id,
  scale,
}: {
  id: string;
  scale: number;
}): ReactElement {
  const { parkStipple } = useMapPalette();
  return (
    <Defs>
      {/* iOS always draws a pattern in screen units. Elsewhere `patternTransform` has that effect. */}
      <Pattern
        id={id}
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
  );
});

/** Parks are dotted instead of green, because on this map green is a score. */
function ParkStipple({ layers: { park }, frame }: LayersProps): ReactElement | null {
  const patternId = useId();
  if (!park || frame.zoom < MIN_STIPPLE_ZOOM) return null;
  const path = buildSvgPath(park.batches, park.unitZoom, frame, true);
  return (
    <>
      <StipplePattern id={patternId} scale={path.scale} />
      <ScenePath {...path} fill={`url(#${patternId})`} />
    </>
  );
}

/** The layers below the zones' tint. */
export const GroundLayers = memo(function GroundLayers(props: LayersProps): ReactElement {
  const palette = useMapPalette();
  return (
    <>{(['sea', 'land', 'park', 'beach'] as const).map((layerId) => renderArea(layerId, props, palette))}</>
  );
});

/** Water and roads are drawn above the tint, which would otherwise muddy them. */
export const NetworkLayers = memo(function NetworkLayers(props: LayersProps): ReactElement {
  const palette = useMapPalette();
  const { zoom } = props.frame;
  const buildLine = (layerId: LineLayerId): StyledLine => ({
    layerId,
    path: buildLinePath(layerId, props),
    ...getLineStyle(layerId, zoom, palette),
  });
  const lines = MINOR_LINE_LAYER_IDS.map(buildLine);
  const roads = ROAD_LAYER_IDS.map(buildLine);
  const hasRoadFill = zoom >= MIN_ROAD_FILL_ZOOM;
  return (
    <G fill="none">
      <ParkStipple {...props} />
      {renderArea('water', props, palette)}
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
