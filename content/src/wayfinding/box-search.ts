import type { Box } from '@travel-safety/domain/map/planar';
import Flatbush from 'flatbush';

/** Indexes `items`, and returns a function that lists those whose box overlaps a given one. */
export function createBoxSearch<Item>(items: Item[], getBox: (item: Item) => Box): (box: Box) => Item[] {
  // Flatbush refuses an empty index.
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const { minX, minY, maxX, maxY } of items.map(getBox)) index.add(minX, minY, maxX, maxY);
  index.finish();
  return ({ minX, minY, maxX, maxY }) =>
    index.search(minX, minY, maxX, maxY).map((itemIndex) => items[itemIndex] as Item);
}
