import { NO_NAME } from '@travel-safety/domain/map/pack/tile-codec';
import type { LayerId } from '@travel-safety/domain/map/pack/tile-sets';
import { area } from '@turf/area';
import { length } from '@turf/length';
import type { Feature, Geometry, LineString, Position } from 'geojson';
import { BLACK_SEA } from './black-sea';
import { joinLines } from './join-lines';
import type { MapData, MapFeature } from './map-data';
import type { NameTable } from './name-table';

export interface LayerProperties {
  layerId: LayerId;
  nameIndex: number;
  /** The feature is left out of a tile set in which this length is under one coordinate unit. */
  prominenceM?: number;
  population?: number;
}

export type LayerFeature = Feature<Geometry, LayerProperties>;

const LAYER_BY_KIND: Record<string, LayerId> = {
  motorway: 'highway',
  trunk: 'highway',
  primary: 'mainRoad',
  secondary: 'mainRoad',
  tertiary: 'collector',
  path: 'path',
  footway: 'path',
  steps: 'path',
  cycleway: 'path',
  track: 'path',
  city: 'city',
  town: 'town',
  suburb: 'district',
  quarter: 'district',
  neighbourhood: 'district',
  village: 'village',
  hamlet: 'village',
};

// A river is shown once it is this many coordinate units long, and an area once it is this many wide.
const MIN_RIVER_LENGTH_UNITS = 200;
const MIN_AREA_WIDTH_UNITS = 4;

// About 20 m.
const COVERAGE_CELL_DEGREES = 0.0002;

export function getLayerId({ properties }: MapFeature): LayerId | undefined {
  return LAYER_BY_KIND[properties.kind ?? ''];
}

function createFeature(
  geometry: Geometry,
  layerId: LayerId,
  properties?: Partial<LayerProperties>,
): LayerFeature {
  return { type: 'Feature', geometry, properties: { layerId, nameIndex: NO_NAME, ...properties } };
}

function createAreaFeature(feature: MapFeature, layerId: LayerId): LayerFeature {
  return createFeature(feature.geometry, layerId, {
    prominenceM: Math.sqrt(area(feature)) / MIN_AREA_WIDTH_UNITS,
  });
}

/** Joins the lines of `features` that have the same layer and name. */
function joinFeatures(features: LayerFeature[]): LayerFeature[] {
  const groups = new Map<string, { properties: LayerProperties; lines: Position[][] }>();
  for (const { properties, geometry } of features) {
    const key = `${properties.layerId}/${properties.nameIndex}`;
    const group = groups.get(key) ?? { properties, lines: [] };
    group.lines.push((geometry as LineString).coordinates);
    groups.set(key, group);
  }
  return [...groups.values()].flatMap(({ properties, lines }) =>
    joinLines(lines).map((coordinates) =>
      createFeature({ type: 'LineString', coordinates }, properties.layerId, properties),
    ),
  );
}

function listCoverageCells({ coordinates }: LineString): number[] {
  const points = coordinates.map(
    (position) => position.map((degrees) => degrees / COVERAGE_CELL_DEGREES) as [number, number],
  );
  return points.flatMap(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x, y];
    const sampleCount = Math.floor(Math.hypot(nextX - x, nextY - y)) + 1;
    return Array.from(
      { length: sampleCount },
      (_, sample) =>
        Math.round(x + ((nextX - x) * sample) / sampleCount) * 1e6 +
        Math.round(y + ((nextY - y) * sample) / sampleCount),
    );
  });
}

/** Inside towns, the national roads repeat the main streets with slightly different geometry. */
function removeRepeatedRoads({ roads, streets }: MapData): MapFeature<LineString>[] {
  const mainStreets = streets.filter((street) => ![undefined, 'path'].includes(getLayerId(street)));
  const coveredCells = new Set(mainStreets.flatMap(({ geometry }) => listCoverageCells(geometry)));
  const isCovered = (cell: number): boolean =>
    [0, 1, -1, 1e6, -1e6].some((offset) => coveredCells.has(cell + offset));
  return roads.filter(({ geometry }) => !listCoverageCells(geometry).every(isCovered));
}

function listRiverFeatures(rivers: MapFeature<LineString>[], names: NameTable): LayerFeature[] {
  const lengthByName = new Map<string | undefined, number>();
  for (const river of rivers.filter(({ properties }) => properties.name)) {
    const { name } = river.properties;
    lengthByName.set(name, (lengthByName.get(name) ?? 0) + length(river, { units: 'meters' }));
  }
  return rivers.map((river) =>
    createFeature(river.geometry, 'river', {
      nameIndex: names.getNameIndex(river),
      // An unnamed river counts as 2 km long.
      prominenceM: Math.max(2000, lengthByName.get(river.properties.name) ?? 0) / MIN_RIVER_LENGTH_UNITS,
    }),
  );
}

interface LayerFeatures {
  /** For zooms that show no street names: national roads only, joined across changes of name. */
  overview: LayerFeature[];
  detailed: LayerFeature[];
}

export function listLayerFeatures(data: MapData, names: NameTable): LayerFeatures {
  const surfaceRailways = data.railways.filter(({ properties }) => properties.kind !== 'subway');
  const commonFeatures = [
    ...(data.land.length > 0 ? [createFeature(BLACK_SEA, 'sea')] : []),
    ...data.land.map(({ geometry }) => createFeature(geometry, 'land')),
    ...data.water.map((feature) => createAreaFeature(feature, 'water')),
    ...data.parks.map((feature) =>
      createAreaFeature(feature, feature.properties.kind === 'beach' ? 'beach' : 'park'),
    ),
    ...data.land.map(({ geometry }) => {
      const coordinates = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
      return createFeature({ type: 'MultiLineString', coordinates }, 'border');
    }),
    ...joinFeatures(listRiverFeatures(data.rivers, names)),
    ...joinFeatures(surfaceRailways.map(({ geometry }) => createFeature(geometry, 'railway'))),
    ...data.settlements.flatMap((settlement) => {
      const layerId = getLayerId(settlement);
      const nameIndex = layerId ? names.getNameIndex(settlement) : NO_NAME;
      if (!layerId || nameIndex === NO_NAME) return [];
      return createFeature(settlement.geometry, layerId, {
        nameIndex,
        population: settlement.properties.population,
      });
    }),
  ];
  const createRoadFeature = (road: MapFeature, nameIndex: number): LayerFeature =>
    createFeature(road.geometry, getLayerId(road) ?? 'street', { nameIndex });
  const allRoads = [...data.streets, ...removeRepeatedRoads(data)];
  return {
    overview: [
      ...commonFeatures,
      ...joinFeatures(data.roads.map((road) => createRoadFeature(road, NO_NAME))),
    ],
    detailed: [
      ...commonFeatures,
      ...joinFeatures(allRoads.map((road) => createRoadFeature(road, names.getNameIndex(road)))),
    ],
  };
}
