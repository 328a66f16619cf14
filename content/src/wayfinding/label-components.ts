import { NO_COMPONENT } from '@travel-safety/domain/wayfinding/pack/graph-codec';
import { getLineLength, getPointKey } from '@travel-safety/domain/wayfinding/pack/grid';
import { PointSets } from './point-sets';
import { getLineEnds, type Line } from './split-at-junctions';

// About 500 m, in grid units. A smaller component is a courtyard or a stray path.
const MIN_COMPONENT_LENGTH = 560;

/** Returns the id of the connected component of each of `edges`, or NO_COMPONENT. */
export function labelComponents(edges: Line<unknown>[]): number[] {
  const components = new PointSets();
  const edgeEnds = edges.map(getLineEnds);
  for (const [start, end] of edgeEnds) components.mergeSets(end, start);
  const rootKeys = edgeEnds.map(([start]) => getPointKey(components.findRoot(start)));

  const lengthByRootKey = new Map<number, number>();
  edges.forEach(({ points }, index) => {
    const rootKey = rootKeys[index] as number;
    lengthByRootKey.set(rootKey, (lengthByRootKey.get(rootKey) ?? 0) + getLineLength(points));
  });
  const largeComponents = [...lengthByRootKey].filter(([, length]) => length >= MIN_COMPONENT_LENGTH);
  const idByRootKey = new Map(largeComponents.map(([rootKey], id) => [rootKey, id]));
  return rootKeys.map((rootKey) => idByRootKey.get(rootKey) ?? NO_COMPONENT);
}
