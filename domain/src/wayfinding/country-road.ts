import type { LatLng } from '../geo/coordinates';
import type { Atlas } from '../map/atlas';
import { getLegLengthM, type Leg, listLegPoints } from './graph/edge-point';
import { listNearbyPlaces } from './landmarks';
import type { WayKind } from './pack/graph-codec';
import { toLatLng } from './pack/grid';

const HIGHWAY_KINDS: WayKind[] = ['motorway', 'trunk'];
// A shorter stretch is a slip road or a gap between two zones of one town.
const MIN_COUNTRY_ROAD_M = 3000;
const ISOLATED_SIGHT_RADIUS_M = 300;

/** The road up to such a sight can be short and lie inside a zone, as at Gergeti. */
function isAtIsolatedSight(atlas: Atlas, position: LatLng): boolean {
  return listNearbyPlaces(atlas, position, ['landmark'], ISOLATED_SIGHT_RADIUS_M).some(
    ({ place: { sight } }) => sight?.isDaylightOnly,
  );
}

/** True when a drive leaves both the highways and the rated zones, or has an end at an isolated sight. */
export function hasCountryRoad(atlas: Atlas, ends: LatLng[], legs: Leg[]): boolean {
  let countryRoadM = 0;
  for (const leg of legs.filter(({ edge }) => !HIGHWAY_KINDS.includes(edge.way.kind))) {
    const points = listLegPoints(leg);
    const unratedPoints = points.filter((point) => atlas.readArea(toLatLng(point), 'day').kind === 'unrated');
    if (unratedPoints.length > 0) countryRoadM += (getLegLengthM(leg) * unratedPoints.length) / points.length;
    if (countryRoadM >= MIN_COUNTRY_ROAD_M) return true;
  }
  return ends.some((end) => isAtIsolatedSight(atlas, end));
}
