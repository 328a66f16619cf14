import type { OccupiedArea } from '../../content/occupied-area';
import {
  doBoxesOverlap,
  getCrossingFraction,
  getSegmentDistance,
  isInBox,
  isInRing,
  type Point,
  type Segment,
} from '../../map/planar';
import type { Outline } from '../../map/scene/outline';
import { getMetresPerUnit, getSegmentBox, isSegmentNearBox, listLineSegments } from './grid';

// The boundary is largely unmarked and people are detained near it, so a line that grazes it is refused too.
const CLEARANCE_M = 500;
// From inside the clearance, a line may come this much closer, which allows walking parallel to the boundary.
const MIN_REMAINING_RATIO = 0.9;

type OccupiedOutlines = Outline<OccupiedArea>[];

function listBoundarySegments(outlines: OccupiedOutlines, line: Segment, margin: number): Segment[] {
  const box = getSegmentBox(line, margin);
  return outlines
    .filter((outline) => doBoxesOverlap(outline.box, box))
    .flatMap(({ segments }) => segments.filter((segment) => isSegmentNearBox(segment, box)));
}

export function isInOccupiedArea(outlines: OccupiedOutlines, point: Point): boolean {
  return outlines.some(({ box, segments }) => isInBox(point, box) && isInRing(point, segments));
}

export function entersOccupiedArea(outlines: OccupiedOutlines, points: Point[]): boolean {
  return (
    isInOccupiedArea(outlines, points[0] as Point) ||
    listLineSegments(points).some((line) =>
      listBoundarySegments(outlines, line, 0).some((segment) => getCrossingFraction(line, segment) !== null),
    )
  );
}

function getSegmentGap(first: Segment, second: Segment): number {
  if (getCrossingFraction(first, second) !== null) return 0;
  return Math.min(
    getSegmentDistance(first.start, second),
    getSegmentDistance(first.end, second),
    getSegmentDistance(second.start, first),
    getSegmentDistance(second.end, first),
  );
}

/** True when following `line` leads neither into, through nor up to an occupied area. */
export function isClearOfOccupiedAreas(outlines: OccupiedOutlines, line: Segment): boolean {
  if (isInOccupiedArea(outlines, line.end)) return false;
  const clearance = CLEARANCE_M / getMetresPerUnit(line.start);
  const boundary = listBoundarySegments(outlines, line, clearance);
  const minGap = Math.min(
    clearance,
    ...boundary.map((segment) => getSegmentDistance(line.start, segment) * MIN_REMAINING_RATIO),
  );
  return boundary.every((segment) => getSegmentGap(line, segment) > minGap);
}
