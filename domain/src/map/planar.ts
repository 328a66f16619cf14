export interface Point {
  x: number;
  y: number;
}

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface Segment {
  start: Point;
  end: Point;
}

export function getBoundingBox(points: Point[]): Box {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return { minX: Math.min(...xs), minY: Math.min(...ys), maxX: Math.max(...xs), maxY: Math.max(...ys) };
}

export function isInBox({ x, y }: Point, box: Box): boolean {
  return x >= box.minX && x <= box.maxX && y >= box.minY && y <= box.maxY;
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.minX <= second.maxX &&
    first.maxX >= second.minX &&
    first.minY <= second.maxY &&
    first.maxY >= second.minY
  );
}

/** Converts `[x0, y0, x1, y1, …]` to points. */
export function toPoints(coordinates: number[]): Point[] {
  const points: Point[] = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    points.push({ x: coordinates[index] as number, y: coordinates[index + 1] as number });
  }
  return points;
}

export function listRingSegments(ring: Point[]): Segment[] {
  return ring.map((start, index) => ({ start, end: ring[(index + 1) % ring.length] as Point }));
}

/** Lists the x of each point at which `segments` cross the horizontal line at `y`. */
function listCrossings(segments: Segment[], y: number): number[] {
  return segments
    .filter(({ start, end }) => start.y > y !== end.y > y)
    .map(({ start, end }) => start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y));
}

/** Tests `point` against a ring. `segments` need only include those that span `point.y`. */
export function isInRing({ x, y }: Point, segments: Segment[]): boolean {
  return listCrossings(segments, y).filter((crossingX) => x < crossingX).length % 2 === 1;
}

/** Positive when the ring winds clockwise on a screen, where y grows downwards. */
export function getSignedArea(segments: Segment[]): number {
  return segments.reduce((area, { start, end }) => area + ((start.x - end.x) * (start.y + end.y)) / 2, 0);
}

function getCentroid(segments: Segment[]): Point {
  const sum = { x: 0, y: 0, weight: 0 };
  for (const { start, end } of segments) {
    const weight = start.x * end.y - end.x * start.y;
    sum.x += (start.x + end.x) * weight;
    sum.y += (start.y + end.y) * weight;
    sum.weight += 3 * weight;
  }
  return { x: sum.x / sum.weight, y: sum.y / sum.weight };
}

/** Returns the centroid of a ring, or a point level with it when the ring is so concave that it lies outside. */
export function getInteriorPoint(segments: Segment[]): Point {
  const centroid = getCentroid(segments);
  if (isInRing(centroid, segments)) return centroid;
  const [entryX = 0, exitX = 0] = listCrossings(segments, centroid.y).sort((first, second) => first - second);
  return { x: (entryX + exitX) / 2, y: centroid.y };
}

export function getPointDistance(first: Point, second: Point): number {
  // Math.hypot is slower, and a route search calls this for every node.
  return Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns how far along the segment, from 0 to 1, the point nearest to `point` lies. */
export function getNearestFraction(point: Point, { start, end }: Segment): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return 0;
  const fraction = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return Math.max(0, Math.min(1, fraction));
}

export function getSegmentDistance(point: Point, segment: Segment): number {
  return getPointDistance(
    point,
    interpolatePoint(segment.start, segment.end, getNearestFraction(point, segment)),
  );
}

/** Returns how far along `first`, from 0 to 1, it meets `second`, or `null` when they are apart or parallel. */
export function getCrossingFraction(first: Segment, second: Segment): number | null {
  const firstX = first.end.x - first.start.x;
  const firstY = first.end.y - first.start.y;
  const secondX = second.end.x - second.start.x;
  const secondY = second.end.y - second.start.y;
  const determinant = firstX * secondY - firstY * secondX;
  if (determinant === 0) return null;
  const offsetX = second.start.x - first.start.x;
  const offsetY = second.start.y - first.start.y;
  const firstFraction = (offsetX * secondY - offsetY * secondX) / determinant;
  const secondFraction = (offsetX * firstY - offsetY * firstX) / determinant;
  const isOnBoth = firstFraction >= 0 && firstFraction <= 1 && secondFraction >= 0 && secondFraction <= 1;
  return isOnBoth ? firstFraction : null;
}
