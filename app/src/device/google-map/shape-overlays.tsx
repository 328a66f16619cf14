import type { Polygon as Ring } from '@travel-safety/domain/content/geography';
import type { Scene } from '@travel-safety/domain/map/scene/scene';
import type { Period } from '@travel-safety/domain/time/period';
import { memo, type ReactElement } from 'react';
import { Polygon, Polyline } from 'react-native-maps';
import {
  AREA_COLORS,
  getBackgroundColor,
  getLineStyle,
  getOccupiedStyle,
  getZoneEdgeScale,
  getZoneStyle,
  MINOR_LINE_LAYER_IDS,
  ROAD_LAYER_IDS,
} from '../../map/map-style';
import { useMapPalette } from '../../ui/map-theme';
import { AREA_LAYER_IDS, type OverlayPlan, toCoordinate } from './overlay-plan';

const LINE_LAYER_IDS = [...MINOR_LINE_LAYER_IDS, ...ROAD_LAYER_IDS] as const;
const STACKING_ORDER = [
  'background',
  'sea',
  'land',
  'park',
  'zone',
  'water',
  ...LINE_LAYER_IDS,
  'occupied',
] as const;

/** Above every overlay of `ShapeOverlays`. */
export const TOP_Z_INDEX = STACKING_ORDER.length;

// Covers the grid that Google draws when it has no base map.
const BACKGROUND_RING: Ring = [
  [20, 20],
  [60, 20],
  [60, 66],
  [20, 66],
];

interface RingOverlayProps {
  ring: Ring;
  layer: (typeof STACKING_ORDER)[number];
  fill: string;
  outline?: string;
  width?: number;
}

const RingOverlay = memo(function RingOverlay({
  ring,
  layer,
  fill,
  outline = fill,
  width = 0,
}: RingOverlayProps): ReactElement {
  const coordinates = ring.map(([lat, lng]) => toCoordinate({ lat, lng }));
  return (
    <Polygon
      testID={layer}
      coordinates={coordinates}
      fillColor={fill}
      strokeColor={outline}
      strokeWidth={width}
      zIndex={STACKING_ORDER.indexOf(layer)}
      tappable={false}
    />
  );
});

const AreaOverlay = memo(Polygon);
const LineOverlay = memo(Polyline);

interface ShapeOverlaysProps {
  scene: Scene;
  plan: OverlayPlan;
  period: Period;
}

/** No overlay is tappable, so every tap reaches the map's own `onPress` with the point that was touched. */
export const ShapeOverlays = memo(function ShapeOverlays({
  scene,
  plan,
  period,
}: ShapeOverlaysProps): ReactElement {
  const palette = useMapPalette();
  // Whole zoom steps, so that a small pinch does not restyle every line.
  const zoom = Math.round(scene.viewport.zoom);
  return (
    <>
      <RingOverlay layer="background" ring={BACKGROUND_RING} fill={getBackgroundColor(scene, palette)} />
      {AREA_LAYER_IDS.map((layerId) => {
        const color = palette[AREA_COLORS[layerId]];
        return plan.baseOverlays[layerId]?.map(({ key, coordinates, holes }) => (
          <AreaOverlay
            key={key}
            coordinates={coordinates}
            holes={holes}
            fillColor={color}
            strokeColor={color}
            strokeWidth={0}
            zIndex={STACKING_ORDER.indexOf(layerId)}
            tappable={false}
          />
        ));
      })}
      {LINE_LAYER_IDS.map((layerId) => {
        const { casingColor, width } = getLineStyle(layerId, zoom, palette);
        return plan.baseOverlays[layerId]?.map(({ key, coordinates }) => (
          <LineOverlay
            key={key}
            coordinates={coordinates}
            strokeColor={casingColor}
            strokeWidth={width}
            zIndex={STACKING_ORDER.indexOf(layerId)}
            tappable={false}
          />
        ));
      })}
      {plan.zones.map(({ area: zone }) => {
        const { fill, edge, edgeWidth } = getZoneStyle(zone, period, palette);
        return (
          <RingOverlay
            key={zone.id}
            layer="zone"
            ring={zone.polygon}
            fill={fill}
            outline={edge}
            width={2 * edgeWidth * getZoneEdgeScale(zoom)}
          />
        );
      })}
      {scene.occupiedAreas.map(({ area }) => (
        <RingOverlay
          key={area.id}
          layer="occupied"
          ring={area.polygon}
          {...getOccupiedStyle(zoom, palette)}
        />
      ))}
    </>
  );
});
