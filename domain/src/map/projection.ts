import type { LatLng } from '../geo/coordinates';
import type { Point } from './planar';

// Web Mercator with the zoom levels of Google Maps: the world is 256 dp wide at zoom 0.
const WORLD_SIZE = 256;
const EQUATOR_LENGTH_M = 40_075_017;

/** Returns the pixel of `position` in the world at `zoom`. */
export function projectPoint({ lat, lng }: LatLng, zoom: number): Point {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (lng / 360 + 0.5) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

export function unprojectPoint({ x, y }: Point, zoom: number): LatLng {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  const mercatorY = (0.5 - y / worldSize) * 2 * Math.PI;
  return { lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI, lng: (x / worldSize - 0.5) * 360 };
}

export function getMetresPerPixel(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos((lat * Math.PI) / 180)) / (WORLD_SIZE * 2 ** zoom);
}
