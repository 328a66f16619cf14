import { getDistance } from 'geolib';
import type { LatLng } from '../geo/coordinates';
import { isAbroad } from '../map/abroad';
import type { Atlas } from '../map/atlas';
import { hasMountainRoad } from './mountain-road';
import { findCheapestPath } from './graph/cheapest-path';
import { type Leg, sumLegLengthsM } from './graph/edge-point';
import { selectPathEnds, type SnapOptions, snapToGraph } from './graph/snap';
import { isDrivable, type WayKind } from './pack/graph-codec';
import { toGridPoint } from './pack/grid';
import { isInOccupiedArea } from './pack/occupied-areas';

// A longer trip is measured on the national roads alone.
const MAX_STREET_TRIP_M = 5000;
const STREET_SNAP_RADIUS_M = 400;
const ROAD_SNAP_RADIUS_M = 2500;

// Finite, because a street that the data joins only by a footpath must still be reachable.
const CAR_FREE_FACTOR = 20;
// Relative driving time. A driver takes the quickest way, which is often not the shortest.
const DRIVING_FACTORS: Record<WayKind, number> = {
  motorway: 1,
  trunk: 1.1,
  primary: 1.3,
  secondary: 1.7,
  tertiary: 2.2,
  street: 3,
  pedestrian: CAR_FREE_FACTOR,
  pavement: CAR_FREE_FACTOR,
  path: CAR_FREE_FACTOR,
  steps: CAR_FREE_FACTOR,
};

// The unmapped ends of a trip count double. Past both limits, too much of it is a straight line to judge a fare by.
const ACCESS_DETOUR_FACTOR = 2;
const MAX_ACCESS = { distanceM: 400, ratio: 0.15 };

// A longer way round is more likely a gap in the data than the way a driver goes.
const MAX_DETOUR = { ratio: 3, extraM: 3000 };

// The data has no one-way streets, turn bans or flyovers. They add most to the part of a trip that is in a town.
const TOWN_ALLOWANCE = { baseM: 500, ratio: 0.2, maxM: 2000 };
const OVERALL_ALLOWANCE_RATIO = 0.05;

interface Drive {
  legs: Leg[];
  lengthM: number;
}

export type TripDistance =
  /** `km` is rounded up and has allowances, so that an honest fare is not flagged. */
  | { kind: 'road'; km: number; hasMountainRoad: boolean }
  /** A fare must not be judged by it. */
  | { kind: 'straight'; distanceM: number }
  | { kind: 'occupied' };

/** True when `distance` can accept a quote but must not flag one, because the fare rules are city tariffs. */
export function isMountainTrip(distance: TripDistance | null): boolean {
  return distance?.kind === 'road' && distance.hasMountainRoad;
}

function findDrive(atlas: Atlas, origin: LatLng, destination: LatLng, options: SnapOptions): Drive | null {
  const ends = selectPathEnds(snapToGraph(atlas, origin, options), snapToGraph(atlas, destination, options));
  if (!ends) return null;
  const legs = findCheapestPath(
    options.graph,
    ends.origin,
    ends.destination,
    ({ kind }) => DRIVING_FACTORS[kind],
  );
  const roadM = sumLegLengthsM(legs);
  if (ends.accessM > Math.max(MAX_ACCESS.distanceM, roadM * MAX_ACCESS.ratio)) return null;
  return { legs, lengthM: roadM + ends.accessM * ACCESS_DETOUR_FACTOR };
}

function toFareKilometres(driveM: number): number {
  const townAllowanceM = Math.min(TOWN_ALLOWANCE.maxM, TOWN_ALLOWANCE.baseM + driveM * TOWN_ALLOWANCE.ratio);
  const km = (driveM * (1 + OVERALL_ALLOWANCE_RATIO) + townAllowanceM) / 1000;
  return km < 10 ? Math.ceil(km * 2) / 2 : Math.ceil(km);
}

export function estimateTripDistance(atlas: Atlas, origin: LatLng, destination: LatLng): TripDistance {
  const ends = [origin, destination];
  if (ends.some((end) => isInOccupiedArea(atlas.occupiedOutlines, toGridPoint(end))))
    return { kind: 'occupied' };
  const distanceM = getDistance(origin, destination);
  if (ends.some((end) => isAbroad(atlas, end))) return { kind: 'straight', distanceM };

  const streetOptions = { graph: atlas.streetGraph, radiusM: STREET_SNAP_RADIUS_M, isAccepted: isDrivable };
  const drive =
    (distanceM <= MAX_STREET_TRIP_M ? findDrive(atlas, origin, destination, streetOptions) : null) ??
    findDrive(atlas, origin, destination, { graph: atlas.roadGraph, radiusM: ROAD_SNAP_RADIUS_M });
  if (!drive || drive.lengthM > distanceM * MAX_DETOUR.ratio + MAX_DETOUR.extraM)
    return { kind: 'straight', distanceM };
  return {
    kind: 'road',
    km: toFareKilometres(drive.lengthM),
    hasMountainRoad: hasMountainRoad(atlas, ends, drive.legs),
  };
}
