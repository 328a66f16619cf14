import { polygon } from '@turf/helpers';
import type { Polygon } from 'geojson';
import type { MapFeature, MapProperties } from '../map/map-data';
import type { Boundaries } from './boundaries';
import { getRingAreaM2, MIN_RING_LENGTH, simplifyLine } from './geometry';
import type { Tags } from './pbf-block';
import { listAreas } from './polygons';
import { getName } from './properties';
import type { Extract } from './read-extract';
import { getParkKind, isWater } from './tags';
import { takeItemsWithinBudget, VERTEX_BUDGETS } from './vertex-budget';

type Polygons = MapFeature<Polygon>[];

interface AreaLayer {
  budget: number;
  toleranceM: number;
  matchesTags: (tags: Tags) => unknown;
  getProperties: (tags: Tags) => MapProperties;
}

/** Gives each outer ring a feature of its own. Over the budget, the smallest are dropped. */
function buildPolygons(extract: Extract, { isInGeorgia }: Boundaries, layer: AreaLayer): Polygons {
  const measuredFeatures = listAreas(extract, layer.matchesTags).flatMap(({ tags, polygons }) =>
    polygons.flatMap((rings) => {
      const outer = simplifyLine(rings.outer, layer.toleranceM);
      if (outer.length < MIN_RING_LENGTH || !outer.some(isInGeorgia)) return [];
      const holes = rings.holes
        .map((hole) => simplifyLine(hole, layer.toleranceM))
        .filter((hole) => hole.length >= MIN_RING_LENGTH);
      return { feature: polygon([outer, ...holes], layer.getProperties(tags)), areaM2: getRingAreaM2(outer) };
    }),
  );
  const largestFirst = measuredFeatures
    .sort((first, second) => second.areaM2 - first.areaM2)
    .map(({ feature }) => feature);
  return takeItemsWithinBudget(
    largestFirst,
    layer.budget,
    ({ geometry }) => geometry.coordinates.flat().length,
  );
}

export function buildWater(extract: Extract, boundaries: Boundaries): Polygons {
  return buildPolygons(extract, boundaries, {
    budget: VERTEX_BUDGETS.water,
    toleranceM: 8,
    matchesTags: isWater,
    getProperties: () => ({}),
  });
}

export function buildParks(extract: Extract, boundaries: Boundaries): Polygons {
  return buildPolygons(extract, boundaries, {
    budget: VERTEX_BUDGETS.parks,
    toleranceM: 4,
    matchesTags: getParkKind,
    getProperties: (tags) => ({ kind: getParkKind(tags), name: getName(tags) }),
  });
}
