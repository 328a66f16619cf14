import type { LatLng } from '../geo/coordinates';
import type { Atlas } from './atlas';
import { isWithinMapLimits } from './camera';
import { getSegmentDistance, isInRing, listRingSegments, toPoints } from './planar';
import { getMetresPerPixel, projectPoint } from './projection';

const LAND_ZOOM = 9;
// A beach, a pier or a border post can lie this far outside the simplified outline of the land.
const BORDER_TOLERANCE_M = 3000;

/** Without an outline of the land, only a position outside the box around Georgia is known to be abroad. */
export function isAbroad(atlas: Atlas | null, position: LatLng): boolean {
  if (!isWithinMapLimits(position)) return true;
  if (!atlas || Object.keys(atlas.mapPack.coastTiles).length === 0) return false;

  const getToleranceAt = (zoom: number): number => BORDER_TOLERANCE_M / getMetresPerPixel(position.lat, zoom);
  const viewport = { ...position, zoom: LAND_ZOOM, width: 0, height: 0 };
  const { land } = atlas.tiles.getLayers(viewport, getToleranceAt(LAND_ZOOM));
  if (!land) return true;

  const point = projectPoint(position, land.unitZoom);
  const rings = land.batches.flat().map(({ coordinates }) => listRingSegments(toPoints(coordinates)));
  if (rings.some((ring) => isInRing(point, ring))) return false;
  const tolerance = getToleranceAt(land.unitZoom);
  return rings.flat().every((segment) => getSegmentDistance(point, segment) > tolerance);
}
