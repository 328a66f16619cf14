import { feature } from '@turf/helpers';
import type { LineString } from 'geojson';
import type { MapFeature, MapProperties } from '../map/map-data';
import type { Boundaries } from './boundaries';
import { createWaySimplifier } from './network';
import type { Tags } from './pbf-block';
import { getName, getStructureFlags } from './properties';
import type { Extract, OsmWay } from './read-extract';
import type { StreetsByWay } from './streets';
import { getHighwayKind, getRailwayKind, isPublicRoad, isRiver } from './tags';
import { simplifyToBudget, VERTEX_BUDGETS } from './vertex-budget';

// The map compiler recognises a road as the copy of a street only while the two lines stay close.
const MAX_TOWN_ROAD_TOLERANCE_M = 5;

type Lines = MapFeature<LineString>[];

interface LineLayer {
  budget: number;
  matchesTags: (tags: Tags) => unknown;
  getProperties: (tags: Tags) => MapProperties;
  getMaxToleranceM?: (way: OsmWay) => number;
}

function buildLines({ ways, nodeTable }: Extract, { isInGeorgia }: Boundaries, layer: LineLayer): Lines {
  const { budget, matchesTags, getProperties, getMaxToleranceM = () => Infinity } = layer;
  const layerWays = ways.filter(
    ({ tags, nodeIds }) => matchesTags(tags) && nodeTable.listPositions(nodeIds).some(isInGeorgia),
  );
  const simplifyWay = createWaySimplifier(layerWays, nodeTable);
  return simplifyToBudget(budget, (toleranceM) =>
    layerWays.map((way) =>
      feature(simplifyWay(way, Math.min(toleranceM, getMaxToleranceM(way))), getProperties(way.tags)),
    ),
  );
}

export function buildRoads(extract: Extract, boundaries: Boundaries, streets: StreetsByWay): Lines {
  return buildLines(extract, boundaries, {
    budget: VERTEX_BUDGETS.roads,
    matchesTags: isPublicRoad,
    getProperties: (tags) => ({
      kind: getHighwayKind(tags),
      name: getName(tags),
      ...getStructureFlags(tags),
    }),
    getMaxToleranceM: (way) => (streets.has(way) ? MAX_TOWN_ROAD_TOLERANCE_M : Infinity),
  });
}

export function buildRailways(extract: Extract, boundaries: Boundaries): Lines {
  return buildLines(extract, boundaries, {
    budget: VERTEX_BUDGETS.railways,
    matchesTags: getRailwayKind,
    getProperties: (tags) => ({ kind: getRailwayKind(tags) }),
  });
}

export function buildRivers(extract: Extract, boundaries: Boundaries): Lines {
  return buildLines(extract, boundaries, {
    budget: VERTEX_BUDGETS.rivers,
    matchesTags: isRiver,
    getProperties: (tags) => ({ name: getName(tags) }),
  });
}
