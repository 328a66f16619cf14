import type { Point } from '@travel-safety/domain/map/planar';
import { area } from '@turf/area';
import type { Position } from 'geojson';
import simplify from 'simplify-js';
import { METRES_PER_DEGREE_AT_42_NORTH as SCALE } from '../check/overlaps';

// 5 decimals, about 1 m.
const UNITS_PER_DEGREE = 1e5;

/** A closed ring repeats its first position. */
export const MIN_RING_LENGTH = 4;

export function toMetres(position: Position): Point {
  return { x: (position[0] as number) * SCALE.lng, y: (position[1] as number) * SCALE.lat };
}

export function toRoundedPosition({ x, y }: Point): Position {
  return [x / SCALE.lng, y / SCALE.lat].map(
    (degrees) => Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
  );
}

export function isSamePosition(first?: Position, second?: Position): boolean {
  return first?.[0] === second?.[0] && first?.[1] === second?.[1];
}

/** Simplifies and rounds `line`, keeping both ends. */
export function simplifyLine(line: Position[], toleranceM: number): Position[] {
  return simplify(line.map(toMetres), toleranceM, true)
    .map(toRoundedPosition)
    .filter((position, index, positions) => !isSamePosition(position, positions[index + 1]));
}

export function getRingAreaM2(ring: Position[]): number {
  return area({ type: 'Polygon', coordinates: [ring] });
}

export function sortLargestFirst(rings: Position[][]): Position[][] {
  return rings.toSorted((first, second) => getRingAreaM2(second) - getRingAreaM2(first));
}
