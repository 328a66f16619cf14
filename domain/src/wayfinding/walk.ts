import { getDistance } from 'geolib';
import { MIN_CHECK_IN_MINUTES } from '../check-in/duration';
import type { LatLng } from '../geo/coordinates';
import { isAbroad } from '../map/abroad';
import type { Atlas } from '../map/atlas';
import { isAcrossBarrier } from './barriers';
import { type Bearing, getSafeBearing } from './bearing';
import { findCheapestPath } from './graph/cheapest-path';
import { type Leg, listLegPoints, sumLegLengthsM } from './graph/edge-point';
import { selectPathEnds } from './graph/snap';
import { createWaterTest } from './graph/water-barrier';
import { toGridPoint, toLatLng } from './pack/grid';
import { isClearOfOccupiedAreas, isInOccupiedArea } from './pack/occupied-areas';
import { listRouteSteps, type RouteStep } from './route-steps';
import { WALKING_COST_FACTORS, type WalkingProfile } from './walking-costs';
import { SNAP_RADIUS_M, snapWalkEnd } from './walking-snap';

/** In a straight line. No route is computed to a destination that is further. */
export const MAX_WALK_DISTANCE_M = 10_000;
// 4.5 km/h. The map data has no heights, so hills are not counted.
const WALKING_METRES_PER_MINUTE = 75;

const CHECK_IN_TIME_FACTOR = 1.5;
const CHECK_IN_STEP_MINUTES = 5;

export interface WalkingRoute {
  kind: 'route';
  /** From the origin to the destination. */
  line: LatLng[];
  distanceM: number;
  minutes: number;
  /** The part on paths and steps, or in parks and tunnels. */
  secludedM: number;
  /** The straight line from the origin to the first street. */
  approachM: number;
  steps: RouteStep[];
}

export type Guidance = WalkingRoute | ({ kind: 'straight' } & Bearing);

export type WalkRefusal = 'abroad' | 'insideOccupied' | 'towardsOccupied' | 'acrossBarrier';

export type Walk = Guidance | { kind: 'refused'; reason: WalkRefusal };

/** Returns why no guidance can be given from `origin`. From inside an occupied area, any way out crosses the line. */
export function getOriginRefusal(atlas: Atlas, origin: LatLng): WalkRefusal | null {
  if (isAbroad(atlas, origin)) return 'abroad';
  return isInOccupiedArea(atlas.occupiedOutlines, toGridPoint(origin)) ? 'insideOccupied' : null;
}

export function getWalkingMinutes(distanceM: number): number {
  return Math.max(1, Math.ceil(distanceM / WALKING_METRES_PER_MINUTE));
}

function isSecludedLeg({ edge: { way } }: Leg): boolean {
  return way.isSecluded || way.kind === 'path' || way.kind === 'steps';
}

/** Returns a route that uses no street, or `null` when it would cross water or an occupied area. */
function findOffStreetRoute(atlas: Atlas, origin: LatLng, destination: LatLng): WalkingRoute | null {
  const distanceM = getDistance(origin, destination);
  const segment = { start: toGridPoint(origin), end: toGridPoint(destination) };
  const isAcrossWater = createWaterTest(atlas.tiles, segment.start, SNAP_RADIUS_M);
  if (isAcrossWater(segment.end) || !isClearOfOccupiedAreas(atlas.occupiedOutlines, segment)) return null;
  return {
    kind: 'route',
    line: [origin, destination],
    distanceM,
    minutes: getWalkingMinutes(distanceM),
    secludedM: 0,
    approachM: 0,
    steps: [],
  };
}

export type StraightWalk =
  ({ kind: 'straight' } & Bearing) | { kind: 'refused'; reason: 'towardsOccupied' | 'acrossBarrier' };

/** Returns the direction to `destination`, or why it would be unsafe to follow. */
export function planStraightWalk(atlas: Atlas, origin: LatLng, destination: LatLng): StraightWalk {
  const bearing = getSafeBearing(atlas, origin, destination);
  if (!bearing) return { kind: 'refused', reason: 'towardsOccupied' };
  if (isAcrossBarrier(atlas.tiles, origin, destination)) return { kind: 'refused', reason: 'acrossBarrier' };
  return { kind: 'straight', ...bearing };
}

export type WalkPlanner = (destination: LatLng, profile: WalkingProfile) => Walk;

/** Returns a function that plans a walk from `origin`: along streets where they connect, otherwise as a bearing. */
export function createWalkPlanner(atlas: Atlas, origin: LatLng): WalkPlanner {
  const reason = getOriginRefusal(atlas, origin);
  if (reason) return () => ({ kind: 'refused', reason });
  const originSnaps = snapWalkEnd(atlas, origin);

  function findRoute(destination: LatLng, profile: WalkingProfile): WalkingRoute | null {
    const straightM = getDistance(origin, destination);
    if (originSnaps.length === 0 || straightM > MAX_WALK_DISTANCE_M) return null;
    const ends = selectPathEnds(originSnaps, snapWalkEnd(atlas, destination));
    if (!ends) return null;
    const legs = findCheapestPath(
      atlas.streetGraph,
      ends.origin,
      ends.destination,
      WALKING_COST_FACTORS[profile],
    );
    const streetM = sumLegLengthsM(legs);
    // In a courtyard both ends join the same piece of street, so the route would go out to it and back.
    const isStreetDetour =
      Math.max(straightM, streetM) < Math.max(ends.origin.distanceM, ends.destination.distanceM);
    const offStreetRoute = isStreetDetour && findOffStreetRoute(atlas, origin, destination);
    if (offStreetRoute) return offStreetRoute;
    const points = [ends.origin.point, ...legs.flatMap((leg) => listLegPoints(leg).slice(1))];
    const distanceM = streetM + ends.accessM;
    return {
      kind: 'route',
      line: [origin, ...points.map(toLatLng), destination],
      distanceM,
      minutes: getWalkingMinutes(distanceM),
      secludedM: sumLegLengthsM(legs.filter(isSecludedLeg)),
      approachM: ends.origin.distanceM,
      steps: listRouteSteps(legs, atlas.mapPack),
    };
  }

  return (destination, profile) =>
    findRoute(destination, profile) ?? planStraightWalk(atlas, origin, destination);
}

/** Allows for hills and a wrong turn, so that an ordinary delay does not alert her contacts. */
export function getWalkCheckInMinutes(walkMinutes: number): number {
  const stepCount = Math.ceil((walkMinutes * CHECK_IN_TIME_FACTOR) / CHECK_IN_STEP_MINUTES) + 1;
  return Math.max(MIN_CHECK_IN_MINUTES, stepCount * CHECK_IN_STEP_MINUTES);
}
