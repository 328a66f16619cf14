import type { LatLng } from '../geo/coordinates';
import type { Atlas } from '../map/atlas';
import { type Leg, listLegPoints } from './graph/edge-point';
import { listNearbyPlaces } from './landmarks';
import { toLatLng } from './pack/grid';

// Covers the village of the same name, which search also offers as a destination.
const SIGHT_RADIUS_M = 1000;

function isAtMountainSight(atlas: Atlas, position: LatLng): boolean {
  return listNearbyPlaces(atlas, position, ['landmark'], SIGHT_RADIUS_M).some(
    ({ place }) => place.sight?.hasMountainRoad,
  );
}

function isAtMountainZone(atlas: Atlas, position: LatLng): boolean {
  const reading = atlas.readArea(position, 'day');
  return reading.kind !== 'unrated' && reading.zone.hasMountainRoad === true;
}

/** True when a drive passes a zone, or has an end at a sight, that the editor marked with `hasMountainRoad`. */
export function hasMountainRoad(atlas: Atlas, ends: LatLng[], legs: Leg[]): boolean {
  const positions = [...ends, ...legs.flatMap(listLegPoints).map(toLatLng)];
  return (
    ends.some((end) => isAtMountainSight(atlas, end)) ||
    positions.some((position) => isAtMountainZone(atlas, position))
  );
}
