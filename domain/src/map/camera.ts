import type { LatLng } from '../geo/coordinates';
import { type Box, getBoundingBox, type Point } from './planar';
import { projectPoint, unprojectPoint } from './projection';

export interface Camera extends LatLng {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Viewport extends Camera, Size {}

/** The heights of the controls that cover the top and the bottom of the map. */
export interface Insets {
  top: number;
  bottom: number;
}

export const MIN_ZOOM = 5.8;
export const MAX_ZOOM = 18;
const DEFAULT_MAX_FIT_ZOOM = 17;
const MAX_COUNTRY_ZOOM = 7;
const FIT_PADDING = 24;

/** The corners of the box around Georgia. The centre of the camera stays inside it. */
export const NORTH_WEST_LIMIT: LatLng = { lat: 43.59, lng: 40 };
export const SOUTH_EAST_LIMIT: LatLng = { lat: 41.05, lng: 46.74 };

export function clampCamera({ lat, lng, zoom }: Camera): Camera {
  return {
    lat: Math.min(NORTH_WEST_LIMIT.lat, Math.max(SOUTH_EAST_LIMIT.lat, lat)),
    lng: Math.min(SOUTH_EAST_LIMIT.lng, Math.max(NORTH_WEST_LIMIT.lng, lng)),
    zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom)),
  };
}

export function isWithinMapLimits({ lat, lng }: LatLng): boolean {
  const clamped = clampCamera({ lat, lng, zoom: MIN_ZOOM });
  return clamped.lat === lat && clamped.lng === lng;
}

/** Returns the world pixel at the top left corner of `viewport`. Screen points are relative to it. */
export function getViewportOrigin(viewport: Viewport): Point {
  const centre = projectPoint(viewport, viewport.zoom);
  return { x: centre.x - viewport.width / 2, y: centre.y - viewport.height / 2 };
}

/** Returns `viewport` plus `margin` screen pixels on each side, in world pixels at `unitZoom`. */
export function getViewportBox(viewport: Viewport, margin: number, unitZoom: number): Box {
  const { x, y } = projectPoint(viewport, unitZoom);
  const unitsPerPixel = 2 ** (unitZoom - viewport.zoom);
  const halfWidth = (viewport.width / 2 + margin) * unitsPerPixel;
  const halfHeight = (viewport.height / 2 + margin) * unitsPerPixel;
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}

/** Returns a function from world pixels at `unitZoom` to screen points. */
export function createScreenTransform(viewport: Viewport, unitZoom: number): (point: Point) => Point {
  const origin = getViewportOrigin(viewport);
  const scale = 2 ** (viewport.zoom - unitZoom);
  return ({ x, y }) => ({ x: x * scale - origin.x, y: y * scale - origin.y });
}

export function toScreenPoint(viewport: Viewport, position: LatLng): Point {
  return createScreenTransform(viewport, 0)(projectPoint(position, 0));
}

export function toPosition(viewport: Viewport, screenPoint: Point): LatLng {
  const origin = getViewportOrigin(viewport);
  return unprojectPoint({ x: origin.x + screenPoint.x, y: origin.y + screenPoint.y }, viewport.zoom);
}

/** Returns the camera at `zoom` that shows `position` at `screenPoint`. */
function alignCamera(position: LatLng, screenPoint: Point, zoom: number, size: Size): Camera {
  const { x, y } = projectPoint(position, zoom);
  const centre = { x: x + size.width / 2 - screenPoint.x, y: y + size.height / 2 - screenPoint.y };
  return clampCamera({ ...unprojectPoint(centre, zoom), zoom });
}

/** Changes the zoom by `zoomDelta` and keeps the position under `screenPoint` in place. */
export function zoomCameraAt(viewport: Viewport, screenPoint: Point, zoomDelta: number): Camera {
  const { zoom } = clampCamera({ ...viewport, zoom: viewport.zoom + zoomDelta });
  return alignCamera(toPosition(viewport, screenPoint), screenPoint, zoom, viewport);
}

/** Returns the camera that shows `position` in the middle of the area between `insets`. */
export function centreCamera(position: LatLng, zoom: number, size: Size, insets: Insets): Camera {
  return alignCamera(
    position,
    { x: size.width / 2, y: (size.height + insets.top - insets.bottom) / 2 },
    zoom,
    size,
  );
}

/** Returns the closest camera that shows all of `positions` between `insets`. */
export function fitCamera(
  positions: LatLng[],
  size: Size,
  insets: Insets,
  maxZoom = DEFAULT_MAX_FIT_ZOOM,
): Camera {
  const box = getBoundingBox(positions.map((position) => projectPoint(position, 0)));
  const freeWidth = size.width - 2 * FIT_PADDING;
  const freeHeight = Math.max(size.height / 4, size.height - insets.top - insets.bottom - 2 * FIT_PADDING);
  const scale = Math.min(freeWidth / (box.maxX - box.minX), freeHeight / (box.maxY - box.minY));
  const zoom = Math.max(MIN_ZOOM, Math.min(maxZoom, Math.log2(scale)));
  const centre = unprojectPoint({ x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 }, 0);
  return centreCamera(centre, zoom, size, insets);
}

/** Returns the camera after a zoom button. The last step out shows the whole country. */
export function stepZoom(viewport: Viewport, zoomDelta: number): Camera {
  const zoom = viewport.zoom + zoomDelta;
  if (zoomDelta > 0 || zoom >= MAX_COUNTRY_ZOOM) return clampCamera({ ...viewport, zoom });
  return fitCamera([NORTH_WEST_LIMIT, SOUTH_EAST_LIMIT], viewport, { top: 0, bottom: 0 }, viewport.zoom);
}
