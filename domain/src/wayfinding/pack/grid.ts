import type { LatLng } from '../../geo/coordinates';
import { type Box, getPointDistance, type Point, type Segment } from '../../map/planar';
import { getMetresPerPixel, projectPoint, unprojectPoint } from '../../map/projection';
import { OUTLINE_UNIT_ZOOM } from '../../map/scene/outline';

/** Wayfinding uses the coordinates of the atlas's outlines: whole world pixels, each about 0.9 m in Georgia. */
export const GRID_ZOOM = OUTLINE_UNIT_ZOOM;
const GRID_SIZE = 256 * 2 ** GRID_ZOOM;

export function roundPoint({ x, y }: Point): Point {
  return { x: Math.round(x), y: Math.round(y) };
}

export function toGridPoint(position: LatLng): Point {
  return roundPoint(projectPoint(position, GRID_ZOOM));
}

export function toLatLng(point: Point): LatLng {
  return unprojectPoint(point, GRID_ZOOM);
}

export function getPointKey({ x, y }: Point): number {
  return x * GRID_SIZE + y;
}

export function getMetresPerUnit(point: Point): number {
  return getMetresPerPixel(toLatLng(point).lat, GRID_ZOOM);
}

export function getSegmentBox({ start, end }: Segment, margin: number): Box {
  return {
    minX: Math.min(start.x, end.x) - margin,
    minY: Math.min(start.y, end.y) - margin,
    maxX: Math.max(start.x, end.x) + margin,
    maxY: Math.max(start.y, end.y) + margin,
  };
}

/** Tests the bounding box of the segment without allocating it. */
export function isSegmentNearBox({ start, end }: Segment, box: Box): boolean {
  return (
    (start.x >= box.minX || end.x >= box.minX) &&
    (start.x <= box.maxX || end.x <= box.maxX) &&
    (start.y >= box.minY || end.y >= box.minY) &&
    (start.y <= box.maxY || end.y <= box.maxY)
  );
}

export function listLineSegments(points: Point[]): Segment[] {
  return points.slice(1).map((end, index) => ({ start: points[index] as Point, end }));
}

export function getLineLength(points: Point[]): number {
  return listLineSegments(points).reduce(
    (length, { start, end }) => length + getPointDistance(start, end),
    0,
  );
}
