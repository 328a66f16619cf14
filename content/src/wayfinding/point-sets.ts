import type { Point } from '@travel-safety/domain/map/planar';
import { getPointKey } from '@travel-safety/domain/wayfinding/pack/grid';

/** Disjoint sets (union-find) of grid points. A point that was never merged is its own set. */
export class PointSets {
  private readonly parentByKey = new Map<number, Point>();

  findRoot(point: Point): Point {
    const visitedKeys: number[] = [];
    let root = point;
    for (let parent; (parent = this.parentByKey.get(getPointKey(root))); root = parent) {
      visitedKeys.push(getPointKey(root));
    }
    for (const key of visitedKeys) this.parentByKey.set(key, root);
    return root;
  }

  /** The root of `target` becomes the root of both sets. */
  mergeSets(source: Point, target: Point): void {
    const sourceKey = getPointKey(this.findRoot(source));
    const targetRoot = this.findRoot(target);
    if (sourceKey !== getPointKey(targetRoot)) this.parentByKey.set(sourceKey, targetRoot);
  }
}
