import { LAYER_IDS, type LayerId } from './tile-sets';
import { decodeIntegers, encodeIntegers, MIN_ONE_DIGIT_VALUE } from './varint';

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
 * For each layer: its code and shape count. For each shape: its point count, with a low bit that marks a name; the
 * name and the length, if named; and deltas. Its name and first point are relative to the previous ones in its layer.
 */
export function encodeTile(tile: Tile): string {
  const values: number[] = [];
  for (const [layerCode, layerId] of LAYER_IDS.entries()) {
    const shapes = tile[layerId];
    if (!shapes) continue;
    values.push(layerCode, shapes.length);
    let previousCoordinates = [0, 0];
    let previousNameIndex = 0;
    for (const { nameIndex, length, coordinates } of shapes) {
      const isNamed = nameIndex !== NO_NAME;
      const pointCount = coordinates.length / 2;
      values.push(MIN_ONE_DIGIT_VALUE + ((pointCount << 1) | Number(isNamed)));
      if (isNamed) {
        values.push(nameIndex - previousNameIndex, length);
        previousNameIndex = nameIndex;
      }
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
    let previousNameIndex = 0;
    while (shapes.length < shapeCount) {
      const header = (values[offset++] as number) - MIN_ONE_DIGIT_VALUE;
      const isNamed = (header & 1) === 1;
      const nameIndex = isNamed ? previousNameIndex + (values[offset++] as number) : NO_NAME;
      const length = isNamed ? (values[offset++] as number) : 0;
      if (isNamed) previousNameIndex = nameIndex;
      const coordinateCount = 2 * (header >> 1);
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
