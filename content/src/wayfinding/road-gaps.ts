import { getPointDistance, type Point } from '@travel-safety/domain/map/planar';
import { getSegmentBox } from '@travel-safety/domain/wayfinding/pack/grid';
import { createBoxSearch } from './box-search';
import { getLineEnds, type Line } from './split-at-junctions';
import type { Way } from './way-lines';

// About 450 m, in grid units.
const MAX_GAP_LENGTH = 500;

/**
 * Lists a line between each two dead ends of trunk roads that lie close together. There a piece of the road is missing
 * from the data, and the detour around it would make a fare limit several times too high.
 */
export function listGapLines(lines: Line<Way>[], snapDistance: number): Line<Way>[] {
  const ends = lines.flatMap((line) => getLineEnds(line).map((point) => ({ line, point })));
  const searchEnds = createBoxSearch(ends, ({ point }) => getSegmentBox({ start: point, end: point }, 0));
  const isDeadEnd = (point: Point): boolean =>
    searchEnds(getSegmentBox({ start: point, end: point }, snapDistance)).length === 1;
  const deadEnds = ends.filter(({ line, point }) => line.way.kind === 'trunk' && isDeadEnd(point));

  return deadEnds.flatMap(({ line, point }, index) =>
    deadEnds
      .slice(index + 1)
      .filter((other) => other.line !== line && getPointDistance(point, other.point) <= MAX_GAP_LENGTH)
      .map((other) => ({ way: line.way, points: [point, other.point] })),
  );
}
