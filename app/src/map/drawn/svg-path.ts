import type { Point } from '@travel-safety/domain/map/planar';
import type { DrawingFrame } from './drawing-frame';

/** Lines or rings, each as `[x0, y0, x1, y1, …]`. */
type Batch = readonly { coordinates: number[] }[];

/** `x` and `y` are the point of the drawing frame that `data` is relative to. */
export interface SvgPath extends Point {
  data: string;
  /** Screen pixels for each unit of `data`. */
  scale: number;
}

const relativePathByFirstShape = new WeakMap<object, string>();

function getStart(batch: Batch | undefined): [x: number, y: number] {
  const [x = 0, y = 0] = batch?.[0]?.coordinates ?? [];
  return [x, y];
}

/** Returns path commands that are relative to the first point of `batch`, so they hold for any camera. */
function buildRelativePath(batch: Batch, isClosed: boolean): string {
  let [x, y] = getStart(batch);
  const commands = batch.map(({ coordinates }) => {
    const deltas: number[] = [];
    for (let index = 0; index < coordinates.length; index += 2) {
      deltas.push((coordinates[index] as number) - x, (coordinates[index + 1] as number) - y);
      x = coordinates[index] as number;
      y = coordinates[index + 1] as number;
    }
    if (isClosed) [x = 0, y = 0] = coordinates;
    // Pairs after the first are implicit relative line commands.
    return `m${deltas.join(' ')}${isClosed ? 'z' : ''}`;
  });
  return commands.join('');
}

function getRelativePath(batch: Batch, isClosed: boolean): string {
  const key = batch[0] ?? batch;
  const path = relativePathByFirstShape.get(key) ?? buildRelativePath(batch, isClosed);
  relativePathByFirstShape.set(key, path);
  return path;
}

/**
 * Joins `batches` into one path. Its numbers are relative to its first point: native renderers use 32-bit floats, and
 * the data stays the same while only the camera changes.
 */
export function buildSvgPath(
  batches: readonly Batch[],
  unitZoom: number,
  { zoom, origin }: DrawingFrame,
  isClosed: boolean,
): SvgPath {
  const [startX, startY] = getStart(batches[0]);
  const parts = batches.map((batch) => {
    const [x, y] = getStart(batch);
    return `M${x - startX} ${y - startY}${getRelativePath(batch, isClosed)}`;
  });
  const scale = 2 ** (zoom - unitZoom);
  return { data: parts.join(''), x: startX * scale - origin.x, y: startY * scale - origin.y, scale };
}
