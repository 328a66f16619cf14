import type { Polygon } from '../../content/geography';
import {
  type Box,
  getBoundingBox,
  getInteriorPoint,
  listRingSegments,
  type Point,
  type Segment,
} from '../planar';
import { projectPoint } from '../projection';

export const OUTLINE_UNIT_ZOOM = 17;

/** The outline of a zone or an occupied area, in whole world pixels at OUTLINE_UNIT_ZOOM. */
export interface Outline<Area> {
  area: Area;
  /** `[x0, y0, x1, y1, …]` */
  coordinates: number[];
  segments: Segment[];
  box: Box;
  /** A point inside the outline. */
  anchor: Point;
}

export function projectOutline<Area extends { polygon: Polygon }>(area: Area): Outline<Area> {
  const ring = area.polygon.map(([lat, lng]) => {
    const { x, y } = projectPoint({ lat, lng }, OUTLINE_UNIT_ZOOM);
    return { x: Math.round(x), y: Math.round(y) };
  });
  const segments = listRingSegments(ring);
  const coordinates = ring.flatMap(({ x, y }) => [x, y]);
  return { area, coordinates, segments, box: getBoundingBox(ring), anchor: getInteriorPoint(segments) };
}
