import type { LatLng } from '../geo/coordinates';
import { listLineSegments } from '../wayfinding/pack/grid';
import type { Atlas } from './atlas';
import { getSegmentDistance, toPoints } from './planar';
import { getMetresPerPixel, projectPoint } from './projection';

/** The record in the content's sources that advises against the strip along the border. */
export const RUSSIAN_BORDER_SOURCE_ID = 'ca-border';

const WARNING_DISTANCE_M = 5000;
// The zoom of `isAbroad`, whose tiles are already decoded. Its outline is exact to about 100 m.
const BORDER_ZOOM = 9;
// North-east of this point, Georgia's outline borders only Russia. Further west, occupied Abkhazia has its own warning.
const SOUTH_WEST_LIMIT: LatLng = { lat: 41.89, lng: 42 };
// More than WARNING_DISTANCE_M.
const LIMIT_MARGIN_DEGREES = 0.1;

/** Always false without map data, which supplies the outline. */
export function isNearRussianBorder({ tiles }: Atlas, position: LatLng): boolean {
  if (
    position.lat < SOUTH_WEST_LIMIT.lat - LIMIT_MARGIN_DEGREES ||
    position.lng < SOUTH_WEST_LIMIT.lng - LIMIT_MARGIN_DEGREES
  )
    return false;

  const getRadiusAt = (zoom: number): number => WARNING_DISTANCE_M / getMetresPerPixel(position.lat, zoom);
  const viewport = { lat: position.lat, lng: position.lng, zoom: BORDER_ZOOM, width: 0, height: 0 };
  const { border } = tiles.getLayers(viewport, getRadiusAt(BORDER_ZOOM));
  if (!border) return false;

  const point = projectPoint(position, border.unitZoom);
  const limit = projectPoint(SOUTH_WEST_LIMIT, border.unitZoom);
  const radius = getRadiusAt(border.unitZoom);
  return border.batches
    .flat()
    .flatMap(({ coordinates }) => listLineSegments(toPoints(coordinates)))
    .filter(({ start }) => start.x >= limit.x && start.y <= limit.y)
    .some((segment) => getSegmentDistance(point, segment) <= radius);
}
