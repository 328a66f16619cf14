import type { LatLng } from '../../geo/coordinates';
import type { Atlas } from '../../map/atlas';
import { isClearOfOccupiedAreas } from '../pack/occupied-areas';
import { NO_COMPONENT, type PackedEdge } from '../pack/graph-codec';
import { toGridPoint } from '../pack/grid';
import { type EdgePoint, listEdgePoints } from './edge-point';
import type { TiledGraph } from './tiled-graph';
import { createWaterTest } from './water-barrier';

export interface SnapOptions {
  graph: TiledGraph;
  radiusM: number;
  isAccepted?(way: PackedEdge): boolean;
}

export interface PathEnds {
  origin: EdgePoint;
  destination: EdgePoint;
  /** The two straight lines between the graph and the positions, together. */
  accessM: number;
}

/** Returns the nearest point of each component that `position` can reach without crossing water or an occupied area. */
export function snapToGraph(
  atlas: Atlas,
  position: LatLng,
  { graph, radiusM, isAccepted }: SnapOptions,
): EdgePoint[] {
  const start = toGridPoint(position);
  const candidates = listEdgePoints(
    graph,
    start,
    radiusM,
    (way) => way.componentId !== NO_COMPONENT && (isAccepted?.(way) ?? true),
  );
  if (candidates.length === 0) return [];

  const isAcrossWater = createWaterTest(atlas.tiles, start, radiusM);
  const snapByComponent = new Map<number, EdgePoint>();
  for (const candidate of candidates) {
    const { componentId } = candidate.edge.way;
    if (snapByComponent.has(componentId) || isAcrossWater(candidate.point)) continue;
    if (isClearOfOccupiedAreas(atlas.occupiedOutlines, { start, end: candidate.point })) {
      snapByComponent.set(componentId, candidate);
    }
  }
  return [...snapByComponent.values()];
}

/** Returns the connected pair with the least distance off the graph, or `undefined` when no pair is connected. */
export function selectPathEnds(origins: EdgePoint[], destinations: EdgePoint[]): PathEnds | undefined {
  return origins
    .flatMap((origin) =>
      destinations
        .filter(({ edge }) => edge.way.componentId === origin.edge.way.componentId)
        .map((destination) => ({ origin, destination, accessM: origin.distanceM + destination.distanceM })),
    )
    .sort((first, second) => first.accessM - second.accessM)[0];
}
