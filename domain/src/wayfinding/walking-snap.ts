import type { LatLng } from '../geo/coordinates';
import type { Atlas } from '../map/atlas';
import type { EdgePoint } from './graph/edge-point';
import { snapToGraph } from './graph/snap';
import { isDrivable } from './pack/graph-codec';

export const SNAP_RADIUS_M = 200;
// How much further than a pavement a street may be, and still replace it.
const MAX_EXTRA_ACCESS_M = 20;

/**
 * Returns the points at which a walk from or to `position` can join the street graph. A pavement is replaced by its
 * street: the two meet only at junctions, so the route would go back to one, or past the destination to the next.
 */
export function snapWalkEnd(atlas: Atlas, position: LatLng): EdgePoint[] {
  const graph = atlas.streetGraph;
  return snapToGraph(atlas, position, { graph, radiusM: SNAP_RADIUS_M }).map((snap) => {
    const { kind, componentId } = snap.edge.way;
    if (kind !== 'pavement') return snap;
    const [streetSnap] = snapToGraph(atlas, position, {
      graph,
      radiusM: snap.distanceM + MAX_EXTRA_ACCESS_M,
      isAccepted: (way) => way.componentId === componentId && isDrivable(way),
    });
    return streetSnap ?? snap;
  });
}
