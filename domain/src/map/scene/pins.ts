import type { PlaceCategory } from '../../content/place-category';
import type { LatLng } from '../../geo/coordinates';
import { createScreenTransform, getViewportBox, type Viewport } from '../camera';
import type { MapPlace } from '../places';
import { getPointDistance, isInBox, type Point } from '../planar';
import { projectPoint } from '../projection';
import type { PlaceGroup, PlacePoint } from './place-groups';

export const PIN_RADIUS = 13;
/** The box of the count on a cluster, relative to the centre of its pin. */
export const CLUSTER_BADGE = { x: 12, y: -11, width: 20, height: 13 };
// Half of the minimum touch target.
const PIN_TOUCH_RADIUS = 24;

export type PinSymbol = PlaceCategory | 'ownPlace';

/** A pin that is not in the atlas, such as one of her own places. It is never filtered or clustered. */
export interface ExtraPin extends LatLng {
  id: string;
  symbol: PinSymbol;
  name: string;
}

/** A pin at a screen point. */
export interface ScenePin extends Point {
  id: string;
  symbol: PinSymbol;
  position: LatLng;
  /** Most important first. Several for a cluster; none for an extra pin. */
  places: MapPlace[];
  extraPin?: ExtraPin;
}

export interface PinRequest {
  viewport: Viewport;
  /** Screen pixels to include on each side of the viewport. */
  margin: number;
  /** Shows only these categories, at every zoom. When `null`, each category appears from its own zoom. */
  categories: readonly PlaceCategory[] | null;
  extraPins?: readonly ExtraPin[];
}

interface Cluster extends PlacePoint {
  places: MapPlace[];
}

/** Returns the minimum distance between pins in world pixels at zoom 0. It changes in half zoom steps. */
function getClusterRadius(zoom: number): number {
  const radiusPx = zoom < 12 ? 46 : 36;
  return radiusPx / 2 ** (Math.floor(zoom * 2) / 2);
}

/** Groups `points` around the earliest ones, which end up at least `radius` apart. */
function clusterPoints(points: PlacePoint[], radius: number): Cluster[] {
  const clusters: Cluster[] = [];
  // Only the first point of each grid cell searches for a cluster, so the cost stays linear in `points`.
  const clusterByCell = new Map<number, Cluster>();
  const cellsPerUnit = 2 / radius;
  points.forEach((point) => {
    // Keeps 15 bits of each axis: a viewport spans far fewer cells.
    const cell = (((point.x * cellsPerUnit) & 0x7fff) << 15) | ((point.y * cellsPerUnit) & 0x7fff);
    let cluster = clusterByCell.get(cell);
    if (!cluster) {
      cluster = clusters.find(
        (other) => Math.abs(other.y - point.y) < radius && getPointDistance(other, point) < radius,
      );
      if (!cluster) {
        cluster = { ...point, places: [] };
        clusters.push(cluster);
      }
      clusterByCell.set(cell, cluster);
    }
    cluster.places.push(point.place);
  });
  return clusters;
}

/** Returns the pins, most important first. */
export function buildPins(
  groups: PlaceGroup[],
  { viewport, margin, categories, extraPins = [] }: PinRequest,
): ScenePin[] {
  const box = getViewportBox(viewport, margin, 0);
  const toScreen = createScreenTransform(viewport, 0);
  const pointsByGroup = groups
    .filter((group) => (categories ? categories.includes(group.category) : viewport.zoom >= group.minZoom))
    .map((group) => group.searchPlaces(box));
  const clusters = clusterPoints(
    ([] as PlacePoint[]).concat(...pointsByGroup),
    getClusterRadius(viewport.zoom),
  );
  return [
    ...extraPins
      .filter((pin) => isInBox(projectPoint(pin, 0), box))
      .map((pin) => ({
        ...toScreen(projectPoint(pin, 0)),
        id: pin.id,
        symbol: pin.symbol,
        position: pin,
        places: [],
        extraPin: pin,
      })),
    ...clusters.map(({ x, y, place, places }) => ({
      ...toScreen({ x, y }),
      id: place.id,
      symbol: place.category,
      position: place,
      places,
    })),
  ];
}

export function findPinAt(pins: ScenePin[], screenPoint: Point): ScenePin | undefined {
  return pins
    .filter((pin) => getPointDistance(pin, screenPoint) <= PIN_TOUCH_RADIUS)
    .sort((first, second) => getPointDistance(first, screenPoint) - getPointDistance(second, screenPoint))[0];
}
