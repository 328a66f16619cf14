import { getViewportOrigin, type Viewport } from '@travel-safety/domain/map/camera';
import type { Point } from '@travel-safety/domain/map/planar';

// In screen pixels. Few pans cross a cell this large, and its coordinates still fit a 32-bit float.
const GRID_CELL_SIZE = 8192;
const STEPS_PER_PIXEL = 16;

/**
 * The coordinate system of the drawing. Its origin is fixed to the ground instead of the screen, so after a pan
 * each element that stays in view has the same props, and is neither rendered nor laid out again.
 */
export interface DrawingFrame {
  zoom: number;
  /** In world pixels at `zoom`. */
  origin: Point;
  /** The screen point of `origin`. */
  offset: Point;
}

export function getDrawingFrame(viewport: Viewport): DrawingFrame {
  const { x, y } = getViewportOrigin(viewport);
  const snapToGrid = (value: number): number => Math.round(value / GRID_CELL_SIZE) * GRID_CELL_SIZE;
  const origin = { x: snapToGrid(x), y: snapToGrid(y) };
  return { zoom: viewport.zoom, origin, offset: { x: origin.x - x, y: origin.y - y } };
}

/** The result is rounded, because its floating-point error differs from one viewport to the next. */
export function toDrawingPoint({ offset }: DrawingFrame, screenPoint: Point): Point {
  return {
    x: Math.round((screenPoint.x - offset.x) * STEPS_PER_PIXEL) / STEPS_PER_PIXEL,
    y: Math.round((screenPoint.y - offset.y) * STEPS_PER_PIXEL) / STEPS_PER_PIXEL,
  };
}
