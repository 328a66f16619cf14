import type { LatLng } from '../geo/coordinates';
import type { Atlas } from '../map/atlas';
import { doBoxesOverlap } from '../map/planar';
import { MAX_APPROXIMATE_DISTANCE_M } from '../map/reading';
import { type Leg, listLegPoints } from './graph/edge-point';
import { listNearbyPlaces } from './landmarks';
import { getSegmentBox, toLatLng } from './pack/grid';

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

/** Reading the area at every vertex of a long drive takes as long as finding the drive. */
function selectLegsNearMountainZones(atlas: Atlas, legs: Leg[]): Leg[] {
  const outlines = atlas.zoneOutlines.filter(({ area }) => area.hasMountainRoad);
  return legs.filter(({ edge }) => {
    // Every vertex is within half the edge's length of an end, and a grid unit is longer than 0.5 m.
    const reach = getSegmentBox(edge, edge.way.lengthM + 2 * MAX_APPROXIMATE_DISTANCE_M);
    return outlines.some(({ box }) => doBoxesOverlap(reach, box));
  });
}

/** True when a drive passes a zone, or has an end at a sight, that the editor marked with `hasMountainRoad`. */
export function hasMountainRoad(atlas: Atlas, ends: LatLng[], legs: Leg[]): boolean {
  const nearLegs = selectLegsNearMountainZones(atlas, legs);
  const positions = [...ends, ...nearLegs.flatMap(listLegPoints).map(toLatLng)];
  return (
    ends.some((end) => isAtMountainSight(atlas, end)) ||
    positions.some((position) => isAtMountainZone(atlas, position))
  );
}
