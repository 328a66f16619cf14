import { NO_NAME } from '@travel-safety/domain/map/pack/tile-codec';
import type { Point } from '@travel-safety/domain/map/planar';
import { getLineLength, roundPoint } from '@travel-safety/domain/wayfinding/pack/grid';
import type { Line } from './split-at-junctions';
import { createTownFinder, type Settlement } from './towns';
import { getMiddlePoint, isMainStreet, type Way } from './way-lines';

export interface NamedStreet extends Point {
  kind: 'mainStreet' | 'street';
  nameIndex: number;
}

/** Lists each street name once for each town, at the middle of its longest line. */
export function listNamedStreets(lines: Line<Way>[], settlements: Settlement[]): NamedStreet[] {
  const findTown = createTownFinder(settlements);
  const longestByKey = new Map<string, { street: NamedStreet; length: number }>();
  for (const { way, points } of lines.filter((line) => line.way.nameIndex !== NO_NAME)) {
    const point = roundPoint(getMiddlePoint(points));
    const key = `${way.nameIndex}/${findTown(point)?.nameIndex}`;
    const length = getLineLength(points);
    if (length <= (longestByKey.get(key)?.length ?? 0)) continue;
    const kind = isMainStreet(way) ? 'mainStreet' : 'street';
    longestByKey.set(key, { street: { ...point, kind, nameIndex: way.nameIndex }, length });
  }
  return [...longestByKey.values()].map(({ street }) => street);
}
