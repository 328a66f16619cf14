import { feature } from '@turf/helpers';
import type { LineString } from 'geojson';
import type { MapFeature, MapProperties } from '../map/map-data';
import type { Boundaries } from './boundaries';
import { createWaySimplifier } from './network';
import { getNames, getStructureFlags } from './properties';
import type { Extract, OsmWay } from './read-extract';
import { getHighwayKind, isPublicRoad, isWalkable } from './tags';
import type { RemotenessMeter } from './town-areas';
import { takeItemsWithinBudget, VERTEX_BUDGETS } from './vertex-budget';

const STREET_TOLERANCE_M = 2.5;

// Added to remoteness, which runs from 0 to 1. Streets with the highest sum are dropped first.
const MAIN_STREET_PENALTY = -0.5;
const UNNAMED_WAY_PENALTIES: Record<string, number> = { footway: 0.3, steps: 0.3, path: 0.5, service: 0.7 };

export type StreetsByWay = Map<OsmWay, MapFeature<LineString>>;

function getPenalty({ tags }: OsmWay, { kind = '', name, bridge }: MapProperties): number {
  if (isPublicRoad(tags)) return MAIN_STREET_PENALTY;
  return name || bridge ? 0 : (UNNAMED_WAY_PENALTIES[kind] ?? 0);
}

/** Selects the public, walkable ways of towns and zones outside the occupied territories. */
export function selectStreets(
  { ways, nodeTable }: Extract,
  { isInGeorgia, isOccupied }: Boundaries,
  getRemoteness: RemotenessMeter,
): StreetsByWay {
  const candidates = ways
    .filter(({ tags }) => isWalkable(tags))
    .flatMap((way) => {
      const positions = nodeTable.listPositions(way.nodeIds);
      const remoteness = positions.reduce(
        (least, position) => Math.min(least, getRemoteness(position)),
        Infinity,
      );
      return remoteness <= 1 && positions.some(isInGeorgia) && !positions.some(isOccupied)
        ? { way, remoteness }
        : [];
    });

  const simplifyWay = createWaySimplifier(
    candidates.map(({ way }) => way),
    nodeTable,
  );
  const rankedStreets = candidates
    .map(({ way, remoteness }) => {
      const properties = {
        kind: getHighwayKind(way.tags),
        ...getNames(way.tags),
        ...getStructureFlags(way.tags),
      };
      const street = feature(simplifyWay(way, STREET_TOLERANCE_M), properties);
      return { way, street, rank: remoteness + getPenalty(way, properties) };
    })
    .filter(({ street }) => street.geometry.coordinates.length >= 2)
    .sort((first, second) => first.rank - second.rank);

  const selected = takeItemsWithinBudget(
    rankedStreets,
    VERTEX_BUDGETS.streets,
    ({ street }) => street.geometry.coordinates.length,
  );
  return new Map(selected.map(({ way, street }) => [way, street]));
}
