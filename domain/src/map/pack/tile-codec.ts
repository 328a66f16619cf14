import { LAYER_IDS, type LayerId } from './tile-sets';
import { decodeIntegers, encodeIntegers } from './varint';

export const NO_NAME = -1;

/** A point, a line or a ring. A hole follows its outer ring and winds the other way. */
export interface Shape {
  /** `[x0, y0, x1, y1, …]` */
  coordinates: number[];
  /** The length of a line in coordinate units. For a settlement, the square root of its population. */
  length: number;
  /** An index into the pack's names, or NO_NAME. */
  nameIndex: number;
}

export type Tile = Partial<Record<LayerId, Shape[]>>;

/** For each layer: its code and shape count. For each shape: name, length, coordinate count and deltas. */
export function encodeTile(tile: Tile): string {
  const values: number[] = [];
  for (const [layerCode, layerId] of LAYER_IDS.entries()) {
    const shapes = tile[layerId];
    if (!shapes) continue;
    values.push(layerCode, shapes.length);
    for (const { nameIndex, length, coordinates } of shapes) {
      values.push(nameIndex, length, coordinates.length);
      coordinates.forEach((value, index) => values.push(value - (coordinates[index - 2] ?? 0)));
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
    while (shapes.length < shapeCount) {
      const nameIndex = values[offset++] as number;
      const length = values[offset++] as number;
      const coordinateCount = values[offset++] as number;
      const coordinates = values.slice(offset, offset + coordinateCount);
      offset += coordinateCount;
      for (let index = 0, x = originX, y = originY; index < coordinateCount; index += 2) {
        x += coordinates[index] as number;
        y += coordinates[index + 1] as number;
        coordinates[index] = x;
        coordinates[index + 1] = y;
      }
      shapes.push({ coordinates, length, nameIndex });
    }
  }
  return tile;
}
