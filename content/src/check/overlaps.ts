import type { Polygon } from '@travel-safety/domain/content/geography';
import { formatCoordinates } from '@travel-safety/domain/geo/coordinates';
import { areaPathsD, FillRule, getBoundsD, intersectD, type PathD, type RectD } from 'clipper2-ts';
import type { LocatedRecord } from './data-reader';
import type { Problem } from './problem';

export const METRES_PER_DEGREE_AT_42_NORTH = { lat: 111_100, lng: 82_800 };

// A vertex placed on a neighbour's edge and rounded to 5 decimals leaves a sliver of about this area.
const OVERLAP_TOLERANCE_M2 = 100;

function projectToMetres(polygon: Polygon): PathD {
  const scale = METRES_PER_DEGREE_AT_42_NORTH;
  return polygon.map(([lat, lng]) => ({ x: lng * scale.lng, y: lat * scale.lat }));
}

function doBoundsIntersect(first: RectD, second: RectD): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

// Clipper, because the arbitrary-precision arithmetic of @turf/intersect adds a second to every build.
function describeOverlap(first: PathD, second: PathD): string | undefined {
  const overlap = intersectD([first], [second], FillRule.EvenOdd);
  const areaM2 = Math.round(areaPathsD(overlap));
  const vertex = overlap[0]?.[0];
  if (!vertex || areaM2 <= OVERLAP_TOLERANCE_M2) return undefined;
  const scale = METRES_PER_DEGREE_AT_42_NORTH;
  return `by ${areaM2} m² at ${formatCoordinates({ lat: vertex.y / scale.lat, lng: vertex.x / scale.lng })}`;
}

export function checkOverlaps(records: LocatedRecord<{ polygon: Polygon }>[]): Problem[] {
  const outlines = records.map(({ file, record, value }) => {
    const path = projectToMetres(value.polygon);
    return { file, record, path, bounds: getBoundsD(path) };
  });
  const problems: Problem[] = [];
  for (const [index, { file, record, path, bounds }] of outlines.entries()) {
    for (const other of outlines.slice(0, index)) {
      const overlap = doBoundsIntersect(bounds, other.bounds) && describeOverlap(path, other.path);
      if (!overlap) continue;
      const cause = `polygon: the outline overlaps ${other.record} (${other.file}) ${overlap}`;
      problems.push({ file, record, cause });
    }
  }
  return problems;
}
