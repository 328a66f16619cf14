import { LAYER_IDS, type LayerId } from './tile-sets';
import { decodeIntegers, encodeIntegers } from './varint';

export const NO_NAME = -1;

/** A point, a line or a ring. A hole follows its outer ring and winds the other way. */
export interface Shape {
  /** `[x0, y0, x1, y1, …]` */
  coordinates: number[];
  /** Ranks labels: a line's length in coordinate units, or the square root of a population. 0 without a name. */
  length: number;
  /** An index into the pack's names, or NO_NAME. */
  nameIndex: number;
}

export type Tile = Partial<Record<LayerId, Shape[]>>;

/**
 * For each layer: its code and shape count. For each shape: name, length if named, point count and deltas. The first point
 * of a shape is relative to the first point of the previous shape in its layer.
 */
export function encodeTile(tile: Tile): string {
  const values: number[] = [];
  for (const [layerCode, layerId] of LAYER_IDS.entries()) {
    const shapes = tile[layerId];
    if (!shapes) continue;
    values.push(layerCode, shapes.length);
    let previousCoordinates = [0, 0];
    for (const { nameIndex, length, coordinates } of shapes) {
      values.push(nameIndex);
      if (nameIndex !== NO_NAME) values.push(length);
      values.push(coordinates.length / 2);
      coordinates.forEach((value, index) =>
        values.push(value - (coordinates[index - 2] ?? (previousCoordinates[index] as number))),
      );
      previousCoordinates = coordinates;
    }
  }
  return encodeIntegers(values);
}

/** Decodes `text` and offsets its coordinates by `originX` and `originY`. */
export function decodeTile(text: string, originX: number, originY: number): Tile {
  const values = decodeIntegers(text);
  const tile: Tile = {};
  let offset = 0;
  while (offset < values.length) {
    const shapes: Shape[] = [];
    tile[LAYER_IDS[values[offset++] as number] as LayerId] = shapes;
    const shapeCount = values[offset++] as number;
    let startX = originX;
    let startY = originY;
    while (shapes.length < shapeCount) {
      const nameIndex = values[offset++] as number;
      const length = nameIndex === NO_NAME ? 0 : (values[offset++] as number);
      const coordinateCount = 2 * (values[offset++] as number);
      const coordinates = values.slice(offset, offset + coordinateCount);
      offset += coordinateCount;
      for (let index = 0, x = startX, y = startY; index < coordinateCount; index += 2) {
        x += coordinates[index] as number;
        y += coordinates[index + 1] as number;
        coordinates[index] = x;
        coordinates[index + 1] = y;
      }
      startX = coordinates[0] as number;
      startY = coordinates[1] as number;
      shapes.push({ coordinates, length, nameIndex });
    }
  }
  return tile;
}
