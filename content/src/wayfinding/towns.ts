import { NO_NAME } from '@travel-safety/domain/map/pack/tile-codec';
import { getPointDistance, type Point } from '@travel-safety/domain/map/planar';
import { getMetresPerUnit, getSegmentBox } from '@travel-safety/domain/wayfinding/pack/grid';
import { LOCATION_KINDS, type LocationKind } from '@travel-safety/domain/wayfinding/pack/wayfinding-pack';
import { getLayerId } from '../map/layer-features';
import type { MapData, MapFeature } from '../map/map-data';
import { createBoxSearch } from './box-search';
import { projectPosition } from './way-lines';

// The data has only the centre of a settlement, so its extent is estimated from its kind and its population.
const MIN_RADIUS_M: Partial<Record<LocationKind, number>> = { city: 8000, town: 4000, village: 1000 };
const RADIUS_M_PER_ROOT_POPULATION = 20;

export interface Settlement extends Point {
  kind: LocationKind;
  nameIndex: number;
  /** In grid units; 0 for a district of a city. */
  radius: number;
}

/** Lists the named settlements, sorted by x. */
export function listSettlements(
  features: MapData['settlements'],
  getNameIndex: (feature: MapFeature) => number,
): Settlement[] {
  return features
    .flatMap((feature) => {
      const kind = LOCATION_KINDS.find((candidate) => candidate === getLayerId(feature));
      const nameIndex = getNameIndex(feature);
      if (!kind || nameIndex === NO_NAME) return [];
      const point = projectPosition(feature.geometry.coordinates);
      const minRadiusM = MIN_RADIUS_M[kind];
      const populationRadiusM = RADIUS_M_PER_ROOT_POPULATION * Math.sqrt(feature.properties.population ?? 0);
      const radiusM = minRadiusM === undefined ? 0 : Math.max(minRadiusM, populationRadiusM);
      return { ...point, kind, nameIndex, radius: radiusM / getMetresPerUnit(point) };
    })
    .sort((first, second) => first.x - second.x);
}

/** Returns a function that finds the settlement that a point is in: the one whose centre is the fewest radii away. */
export function createTownFinder(settlements: Settlement[]): (point: Point) => Settlement | undefined {
  const searchTowns = createBoxSearch(
    settlements.filter(({ radius }) => radius > 0),
    (town) => getSegmentBox({ start: town, end: town }, town.radius),
  );
  return (point) => {
    const countRadii = (town: Settlement): number => getPointDistance(town, point) / town.radius;
    return searchTowns(getSegmentBox({ start: point, end: point }, 0))
      .filter((town) => countRadii(town) <= 1)
      .sort((first, second) => countRadii(first) - countRadii(second))[0];
  };
}
