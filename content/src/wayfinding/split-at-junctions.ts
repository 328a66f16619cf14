import {
  getCrossingFraction,
  getNearestFraction,
  getSegmentDistance,
  interpolatePoint,
  type Point,
  type Segment,
} from '@travel-safety/domain/map/planar';
import {
  getPointKey,
  getSegmentBox,
  listLineSegments,
  roundPoint,
} from '@travel-safety/domain/wayfinding/pack/grid';
import { createBoxSearch } from './box-search';
import { PointSets } from './point-sets';

export interface Line<Way> {
  way: Way;
  points: Point[];
}

/**
 * `isGradeSeparated` marks a bridge or a tunnel, which meets other lines only at shared vertices and its own ends.
 * A dead end on a bridge also joins it: that is a ramp or a staircase whose shared vertex was simplified away.
 */
type LevelledWay = { isGradeSeparated: boolean; isTunnel: boolean };

interface LineSegment extends Segment {
  line: Line<LevelledWay>;
  cuts: { fraction: number; point: Point }[];
}

export function removeRepeatedPoints(points: Point[]): Point[] {
  return points.filter(({ x, y }, index) => x !== points[index - 1]?.x || y !== points[index - 1]?.y);
}

export function getLineEnds({ points }: Line<unknown>): [Point, Point] {
  return [points[0] as Point, points.at(-1) as Point];
}

function isOnGround({ line }: LineSegment): boolean {
  return !line.way.isGradeSeparated;
}

function listSharedVertexKeys(lines: Line<unknown>[]): Set<number> {
  const seenKeys = new Set<number>();
  const sharedKeys = new Set<number>();
  for (const { points } of lines) {
    for (const key of points.map(getPointKey)) (seenKeys.has(key) ? sharedKeys : seenKeys).add(key);
  }
  return sharedKeys;
}

/** Splits `lines` where they cross, share a vertex or end within `snapDistance`. Joined pieces share an end point. */
export function splitAtJunctions<Way extends LevelledWay>(
  lines: Line<Way>[],
  snapDistance: number,
): Line<Way>[] {
  const segmentsByLine = lines.map((line) =>
    listLineSegments(line.points).map(({ start, end }): LineSegment => ({ start, end, line, cuts: [] })),
  );
  const segments = segmentsByLine.flat();
  const searchSegments = createBoxSearch(segments, (segment) => getSegmentBox(segment, 0));
  const sharedVertexKeys = listSharedVertexKeys(lines);
  const junctionKeys = new Set(sharedVertexKeys);
  const junctions = new PointSets();

  function cutSegment(segment: LineSegment, fraction: number): Point {
    const point = roundPoint(interpolatePoint(segment.start, segment.end, fraction));
    segment.cuts.push({ fraction, point });
    junctionKeys.add(getPointKey(point));
    return point;
  }

  function joinCrossings(segment: LineSegment): void {
    for (const other of searchSegments(getSegmentBox(segment, 0))) {
      // The comparison skips the mirror image of most pairs.
      if (other.line === segment.line || other.start.x < segment.start.x || !isOnGround(other)) continue;
      const fraction = getCrossingFraction(segment, other);
      if (fraction === null) continue;
      const point = cutSegment(segment, fraction);
      other.cuts.push({ fraction: getNearestFraction(point, other), point });
    }
  }

  function snapEnd(line: Line<Way>, end: Point): void {
    const isDeadEnd = !sharedVertexKeys.has(getPointKey(end));
    if (line.way.isGradeSeparated && !isDeadEnd) return;
    const joinedLines = new Set<Line<LevelledWay>>([line]);
    const nearbySegments = searchSegments(getSegmentBox({ start: end, end }, snapDistance))
      .filter((segment) => isOnGround(segment) || (isDeadEnd && !segment.line.way.isTunnel))
      .filter((segment) => getSegmentDistance(end, segment) <= snapDistance)
      .sort((first, second) => getSegmentDistance(end, first) - getSegmentDistance(end, second));
    for (const segment of nearbySegments) {
      if (joinedLines.has(segment.line)) continue;
      joinedLines.add(segment.line);
      junctions.mergeSets(end, cutSegment(segment, getNearestFraction(end, segment)));
    }
  }

  function splitLine({ way, points }: Line<Way>, lineIndex: number): Line<Way>[] {
    const cutPoints = (segmentsByLine[lineIndex] as LineSegment[]).flatMap(({ cuts, end }) => [
      ...cuts.sort((first, second) => first.fraction - second.fraction).map(({ point }) => point),
      end,
    ]);
    const pieces = [[junctions.findRoot(points[0] as Point)]];
    for (const point of removeRepeatedPoints(cutPoints)) {
      const root = junctions.findRoot(point);
      pieces.at(-1)?.push(root);
      if (junctionKeys.has(getPointKey(point))) pieces.push([root]);
    }
    return pieces
      .map((piece) => ({ way, points: removeRepeatedPoints(piece) }))
      .filter((piece) => piece.points.length > 1);
  }

  segments.filter(isOnGround).forEach(joinCrossings);
  for (const line of lines) for (const end of getLineEnds(line)) snapEnd(line, end);
  return lines.flatMap(splitLine);
}
