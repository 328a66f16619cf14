import FlatQueue from 'flatqueue';
import { getPointDistance } from '../../map/planar';
import type { PackedEdge } from '../pack/graph-codec';
import { getMetresPerUnit } from '../pack/grid';
import { type EdgePoint, getLegLengthM, type Leg } from './edge-point';
import type { GraphEdge, GraphNode, TiledGraph } from './tiled-graph';

/** Returns the cost of one metre of `way`. It must be at least 1, or the A* heuristic overestimates. */
export type CostFactor = (way: PackedEdge) => number;

interface Visit extends Leg {
  /** `null` when the leg ends at the destination. */
  node: GraphNode | null;
  cost: number;
  previous: Visit | null;
}

let lastSearchId = 0;

function listLegs(lastVisit: Visit): Leg[] {
  const legs: Leg[] = [];
  for (let visit: Visit | null = lastVisit; visit; visit = visit.previous) legs.push(visit);
  return legs.reverse().filter((leg) => getLegLengthM(leg) > 0);
}

/** A* search. `origin` and `destination` must be in the same component. */
export function findCheapestPath(
  graph: TiledGraph,
  origin: EdgePoint,
  destination: EdgePoint,
  getCostFactor: CostFactor,
): Leg[] {
  const metresPerUnit = getMetresPerUnit(destination.point);
  const queue = new FlatQueue<Visit>();
  const searchId = ++lastSearchId;

  function enqueueLeg(
    previous: Visit | null,
    edge: GraphEdge,
    fromFraction: number,
    toFraction: number,
    node: GraphNode | null,
  ): void {
    const lengthM = edge.way.lengthM * Math.abs(toFraction - fromFraction);
    const cost = (previous?.cost ?? 0) + lengthM * getCostFactor(edge.way);
    if (node) {
      if (node.searchId === searchId && cost >= node.searchCost) return;
      node.searchId = searchId;
      node.searchCost = cost;
    }
    const remainingM = node ? getPointDistance(node, destination.point) * metresPerUnit : 0;
    queue.push({ edge, fromFraction, toFraction, node, cost, previous }, cost + remainingM);
  }

  enqueueLeg(null, origin.edge, origin.fraction, 0, origin.edge.start);
  enqueueLeg(null, origin.edge, origin.fraction, 1, origin.edge.end);
  if (origin.edge === destination.edge)
    enqueueLeg(null, origin.edge, origin.fraction, destination.fraction, null);

  for (let visit = queue.pop(); visit; visit = queue.pop()) {
    const { node } = visit;
    if (!node) return listLegs(visit);
    if (visit.cost !== node.searchCost) continue;
    if (node === destination.edge.start) enqueueLeg(visit, destination.edge, 0, destination.fraction, null);
    if (node === destination.edge.end) enqueueLeg(visit, destination.edge, 1, destination.fraction, null);
    for (const edge of graph.listNodeEdges(node)) {
      if (edge === visit.edge) continue;
      if (edge.start === node) enqueueLeg(visit, edge, 0, 1, edge.end);
      else enqueueLeg(visit, edge, 1, 0, edge.start);
    }
  }
  throw new Error(
    `No path from component ${origin.edge.way.componentId} to component ${destination.edge.way.componentId}.`,
  );
}
