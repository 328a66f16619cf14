import {
  getPointDistance,
  getSegmentDistance,
  interpolatePoint,
  type Point,
  type Segment,
} from '@travel-safety/domain/map/planar';
import { isDrivable } from '@travel-safety/domain/wayfinding/pack/graph-codec';
import { getLineLength, getSegmentBox, listLineSegments } from '@travel-safety/domain/wayfinding/pack/grid';
import { createBoxSearch } from './box-search';
import type { Line } from './split-at-junctions';
import type { SurroundingsReader } from './surroundings';
import { isMainStreet, type Way } from './way-lines';

// From the street's centre line, in grid units of about 0.9 m.
const MAX_OFFSET = { mainStreet: 22, sideStreet: 12 };
const MAX_SAMPLE_LENGTH = 10;
const MAX_ANGLE_RADIANS = Math.PI / 6;
// Below 1, because a pavement curves away from its street at a corner.
const MIN_PAVEMENT_LENGTH_RATIO = 0.8;

interface StreetSegment extends Segment {
  maxOffset: number;
}

function listStreetSegments({ way, points }: Line<Way>): StreetSegment[] {
  if (way.isGradeSeparated || !isDrivable(way)) return [];
  const maxOffset = isMainStreet(way) ? MAX_OFFSET.mainStreet : MAX_OFFSET.sideStreet;
  return listLineSegments(points).map(({ start, end }) => ({ start, end, maxOffset }));
}

function getAngleRadians({ start, end }: Segment): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

function areParallel(first: Segment, second: Segment): boolean {
  return Math.abs(Math.sin(getAngleRadians(first) - getAngleRadians(second))) <= Math.sin(MAX_ANGLE_RADIANS);
}

/** Returns `edges`, with the kind `pavement` for each path that runs beside a street, on the ground and outside parks. */
export function markPavements(edges: Line<Way>[], readSurroundings: SurroundingsReader): Line<Way>[] {
  const searchStreets = createBoxSearch(edges.flatMap(listStreetSegments), (street) =>
    getSegmentBox(street, street.maxOffset),
  );

  function isPavementPoint(point: Point, segment: Segment): boolean {
    const isBesideStreet = searchStreets(getSegmentBox({ start: point, end: point }, 0)).some(
      (street) => getSegmentDistance(point, street) <= street.maxOffset && areParallel(segment, street),
    );
    return isBesideStreet && !readSurroundings(point).isInPark;
  }

  function measurePavementLength(segment: Segment): number {
    const length = getPointDistance(segment.start, segment.end);
    const sampleCount = Math.ceil(length / MAX_SAMPLE_LENGTH);
    const samples = Array.from({ length: sampleCount }, (_, index) =>
      interpolatePoint(segment.start, segment.end, (index + 0.5) / sampleCount),
    );
    return (length * samples.filter((point) => isPavementPoint(point, segment)).length) / sampleCount;
  }

  function isPavement({ way, points }: Line<Way>): boolean {
    if (way.kind !== 'path' || way.isGradeSeparated) return false;
    const pavementLength = listLineSegments(points).reduce(
      (sum, segment) => sum + measurePavementLength(segment),
      0,
    );
    return pavementLength >= MIN_PAVEMENT_LENGTH_RATIO * getLineLength(points);
  }

  return edges.map((edge) => (isPavement(edge) ? { ...edge, way: { ...edge.way, kind: 'pavement' } } : edge));
}
