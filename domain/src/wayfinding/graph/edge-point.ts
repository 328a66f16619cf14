import {
  getNearestFraction,
  getPointDistance,
  interpolatePoint,
  type Point,
  toPoints,
} from '../../map/planar';
import type { PackedEdge } from '../pack/graph-codec';
import { getLineLength, getMetresPerUnit, listLineSegments } from '../pack/grid';
import type { GraphEdge, TiledGraph } from './tiled-graph';

/** The point of an edge that is nearest to a query point. */
export interface EdgePoint {
  edge: GraphEdge;
  point: Point;
  /** 0 at the start of the edge, 1 at its end. */
  fraction: number;
  /** From the query point. */
  distanceM: number;
}

/** The part of an edge between two fractions of its length, in the direction of travel. */
export interface Leg {
  edge: GraphEdge;
  fromFraction: number;
  toFraction: number;
}

function locateOnEdge(edge: GraphEdge, target: Point, metresPerUnit: number): EdgePoint {
  let nearest = { point: target, distance: Infinity, offset: 0 };
  let length = 0;
  for (const segment of listLineSegments(toPoints(edge.way.coordinates))) {
    const fraction = getNearestFraction(target, segment);
    const point = interpolatePoint(segment.start, segment.end, fraction);
    const distance = getPointDistance(target, point);
    const segmentLength = getPointDistance(segment.start, segment.end);
    if (distance < nearest.distance) nearest = { point, distance, offset: length + fraction * segmentLength };
    length += segmentLength;
  }
  return {
    edge,
    point: nearest.point,
    fraction: nearest.offset / length,
    distanceM: nearest.distance * metresPerUnit,
  };
}

/** Lists the nearest point of each accepted edge within `radiusM` of `target`, nearest first. */
export function listEdgePoints(
  graph: TiledGraph,
  target: Point,
  radiusM: number,
  isAccepted: (way: PackedEdge) => boolean,
): EdgePoint[] {
  const metresPerUnit = getMetresPerUnit(target);
  return graph
    .listCandidateEdges(target, radiusM)
    .filter(({ way }) => isAccepted(way))
    .map((edge) => locateOnEdge(edge, target, metresPerUnit))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
}

export function getLegLengthM({ edge, fromFraction, toFraction }: Leg): number {
  return edge.way.lengthM * Math.abs(toFraction - fromFraction);
}

export function sumLegLengthsM(legs: Leg[]): number {
  return legs.reduce((lengthM, leg) => lengthM + getLegLengthM(leg), 0);
}

export function listLegPoints({ edge, fromFraction, toFraction }: Leg): Point[] {
  const edgePoints = toPoints(edge.way.coordinates);
  const edgeLength = getLineLength(edgePoints);
  const minOffset = Math.min(fromFraction, toFraction) * edgeLength;
  const maxOffset = Math.max(fromFraction, toFraction) * edgeLength;

  const points: Point[] = [];
  let offset = 0;
  for (const { start, end } of listLineSegments(edgePoints)) {
    const length = getPointDistance(start, end);
    if (offset + length >= minOffset && offset <= maxOffset) {
      if (points.length === 0) points.push(interpolatePoint(start, end, (minOffset - offset) / length));
      points.push(interpolatePoint(start, end, Math.min(1, (maxOffset - offset) / length)));
    }
    offset += length;
  }
  return fromFraction <= toFraction ? points : points.reverse();
}
