import type { OccupiedArea } from '@travel-safety/domain/content/occupied-area';
import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { OutlineIndex } from '@travel-safety/domain/map/outline-index';
import { polygon } from '@turf/helpers';
import { areaPathsD, differenceD, FillRule, intersectD, unionD } from 'clipper2-ts';
import type { Position } from 'geojson';
import { describeCoordinateError } from '../check/coordinates';
import { toGeoJsonPolygon } from '../geojson';
import { joinLines } from '../map/join-lines';
import type { MapData } from '../map/map-data';
import { MIN_RING_LENGTH, simplifyLine, sortLargestFirst, toMetres, toRoundedPosition } from './geometry';
import { assemblePolygons } from './polygons';
import type { Extract } from './read-extract';
import { GEORGIA_RELATION_ID, isCoastline, RELATION_ID_BY_OCCUPIED_AREA_ID } from './tags';

const BOUNDARY_TOLERANCE_M = 10;

// Georgia's coast runs from Sarpi to the Psou river, and its territorial waters end east of this longitude.
const COAST = { southLat: 41.53, northLat: 43.37, openSeaLng: 38 };

// Intersection over union with the coarse outline. Correct boundaries score about 0.93.
const MIN_OCCUPIED_OVERLAP = 0.85;

const MIN_SHARE_IN_REGION_BOUNDS = 0.2;

type PositionTest = (position: Position) => boolean;

export interface Boundaries extends Pick<MapData, 'land' | 'occupied'> {
  /** True in the occupied territories too. */
  isInGeorgia: PositionTest;
  isOccupied: PositionTest;
  warnings: string[];
}

function toLatLng([lng = NaN, lat = NaN]: Position): LatLng {
  return { lat, lng };
}

function createContainmentTest(rings: Position[][]): PositionTest {
  const index = new OutlineIndex(
    rings.map((ring) => ({ polygon: ring.slice(1).map(([lng, lat]) => [lat, lng] as [number, number]) })),
  );
  return (position) => index.findContaining(toLatLng(position)) !== undefined;
}

function isInRegionBounds(position: Position): boolean {
  return describeCoordinateError(toLatLng(position)) === undefined;
}

/** Returns the largest complete outer ring of a relation. */
function findBoundaryRing(extract: Extract, relationId: number | undefined): Position[] | undefined {
  const relation = extract.relations.find(({ id }) => id === relationId);
  const [largest] = relation ? assemblePolygons(relation, extract) : [];
  const ring = simplifyLine(largest?.outer ?? [], BOUNDARY_TOLERANCE_M);
  return ring.length >= MIN_RING_LENGTH ? ring : undefined;
}

function getOverlapRatio(first: Position[], second: Position[]): number {
  const [subject, clip] = [[first.map(toMetres)], [second.map(toMetres)]];
  return (
    areaPathsD(intersectD(subject, clip, FillRule.EvenOdd)) /
    areaPathsD(unionD(subject, clip, FillRule.EvenOdd))
  );
}

/** Closes the coastline across the open sea. Returns undefined unless it is unbroken from border to border. */
function findSeaRing({ ways, nodeTable }: Extract): Position[] | undefined {
  const coastlineWays = ways.filter(({ tags }) => isCoastline(tags));
  for (const line of joinLines(coastlineWays.map(({ nodeIds }) => nodeTable.listPositions(nodeIds)))) {
    const endLats = [line.at(-1), line[0]].map((end) => toLatLng(end ?? []).lat);
    if (Math.min(...endLats) <= COAST.southLat && Math.max(...endLats) >= COAST.northLat) {
      return [...simplifyLine(line, BOUNDARY_TOLERANCE_M), ...endLats.map((lat) => [COAST.openSeaLng, lat])];
    }
  }
  return undefined;
}

/** The country's boundary includes its territorial waters, so the sea is cut out of it. */
function buildLand(countryRing: Position[], seaRing: Position[]): MapData['land'] {
  const paths = differenceD([countryRing.map(toMetres)], [seaRing.map(toMetres)], FillRule.EvenOdd);
  const [mainland] = sortLargestFirst(
    paths.map((path) => [...path, ...path.slice(0, 1)].map(toRoundedPosition)),
  );
  return mainland ? [polygon([mainland], {})] : [];
}

/** Detects a neighbouring country's extract, whose border towns lie within the bounding boxes of Georgia's regions. */
export function isForeignExtract(extract: Extract): boolean {
  const insideCount = extract.nodes.filter(({ position }) => isInRegionBounds(position)).length;
  return (
    insideCount < extract.nodes.length * MIN_SHARE_IN_REGION_BOUNDS &&
    !findBoundaryRing(extract, GEORGIA_RELATION_ID)
  );
}

export function buildBoundaries(extract: Extract, occupiedAreas: OccupiedArea[]): Boundaries {
  const warnings: string[] = [];

  const countryRing = findBoundaryRing(extract, GEORGIA_RELATION_ID);
  const seaRing = findSeaRing(extract);
  if (!countryRing) {
    warnings.push(
      "Georgia's boundary is missing or incomplete. The map will show no border or sea, and may include places across the border.",
    );
  } else if (!seaRing) {
    warnings.push('The coastline is missing or incomplete. The map will show no border or sea.');
  }

  const occupied: MapData['occupied'] = [];
  const occupiedRings: Position[][] = [];
  for (const area of occupiedAreas) {
    const coarseRing = toGeoJsonPolygon(area.polygon).coordinates.flat();
    const ring = findBoundaryRing(extract, RELATION_ID_BY_OCCUPIED_AREA_ID.get(area.id));
    // The app replaces its coarse outline with this one, so a damaged boundary would remove warnings.
    if (ring && getOverlapRatio(ring, coarseRing) >= MIN_OCCUPIED_OVERLAP) {
      occupied.push(polygon([ring], { name_en: area.name.en }));
      occupiedRings.push(ring);
    } else {
      const defect = ring ? 'differs too much from its coarse outline' : 'is missing or incomplete';
      warnings.push(
        `The boundary of ${area.name.en} ${defect}. The app keeps the outline in occupied-areas.json.`,
      );
      occupiedRings.push(coarseRing);
    }
  }

  const isInCountry = countryRing ? createContainmentTest([countryRing]) : isInRegionBounds;
  const isOccupied = createContainmentTest(occupiedRings);
  return {
    land: countryRing && seaRing ? buildLand(countryRing, seaRing) : [],
    occupied,
    isInGeorgia: (position) => isInCountry(position) || isOccupied(position),
    isOccupied,
    warnings,
  };
}
