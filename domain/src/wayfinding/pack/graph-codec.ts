import type { Score } from '../../content/zone';
import { decodeIntegers, encodeIntegers } from '../../map/pack/varint';
import type { Point } from '../../map/planar';

/** The index of a kind in this list is its code in a tile. */
export const WAY_KINDS = [
  'street',
  'path',
  'steps',
  'pedestrian',
  'tertiary',
  'secondary',
  'primary',
  'trunk',
  'motorway',
] as const;

export type WayKind = (typeof WAY_KINDS)[number];

/** The component of an edge that names a street, but is joined to too little to route on. */
export const NO_COMPONENT = -1;

export interface PackedEdge {
  kind: WayKind;
  /** True in a park or a tunnel. */
  isSecluded: boolean;
  nightScore: Score;
  /** An index into the map pack's names, or NO_NAME. */
  nameIndex: number;
  /** A path exists between any two edges with the same id. */
  componentId: number;
  lengthM: number;
  /** `[x0, y0, x1, y1, …]` on the grid. Edges that share an end point are joined. */
  coordinates: number[];
}

/** Edges are cut at tile borders, so each lies in exactly one tile. */
export interface PackedGraph {
  /** In grid units. */
  tileSize: number;
  tiles: Record<string, string>;
}

const KIND_MASK = 0b1111;
const SECLUDED_BIT = 0b1_0000;
const SCORE_SHIFT = 5;

/**
 * For each edge: its vertex count after the start, its length, a header, then the deltas of those vertices. The
 * header is the change of flags, name, component and position since the previous edge. Most edges continue the
 * previous one; they omit the header, and mark that by a negative vertex count.
 */
export function encodeGraphTile(edges: PackedEdge[], origin: Point): string {
  const values: number[] = [];
  let previousHeader = [0, 0, 0, origin.x, origin.y];
  for (const { kind, isSecluded, nightScore, nameIndex, componentId, lengthM, coordinates } of edges) {
    const flags = WAY_KINDS.indexOf(kind) | (isSecluded ? SECLUDED_BIT : 0) | (nightScore << SCORE_SHIFT);
    const headerDeltas = [flags, nameIndex, componentId, ...coordinates.slice(0, 2)].map(
      (value, index) => value - (previousHeader[index] as number),
    );
    const vertexCount = coordinates.length / 2 - 1;
    if (headerDeltas.every((delta) => delta === 0)) values.push(-vertexCount, lengthM);
    else values.push(vertexCount, lengthM, ...headerDeltas);
    values.push(...coordinates.slice(2).map((value, index) => value - (coordinates[index] as number)));
    previousHeader = [flags, nameIndex, componentId, ...coordinates.slice(-2)];
  }
  return encodeIntegers(values);
}

export function decodeGraphTile(text: string, origin: Point): PackedEdge[] {
  const values = decodeIntegers(text);
  const edges: PackedEdge[] = [];
  let { x, y } = origin;
  let flags = 0;
  let nameIndex = 0;
  let componentId = 0;
  let offset = 0;
  while (offset < values.length) {
    const signedVertexCount = values[offset++] as number;
    const lengthM = values[offset++] as number;
    if (signedVertexCount > 0) {
      flags += values[offset++] as number;
      nameIndex += values[offset++] as number;
      componentId += values[offset++] as number;
      x += values[offset++] as number;
      y += values[offset++] as number;
    }
    const coordinates = [x, y];
    for (let remainingCount = Math.abs(signedVertexCount); remainingCount > 0; remainingCount--) {
      x += values[offset++] as number;
      y += values[offset++] as number;
      coordinates.push(x, y);
    }
    edges.push({
      kind: WAY_KINDS[flags & KIND_MASK] as WayKind,
      isSecluded: (flags & SECLUDED_BIT) !== 0,
      nightScore: (flags >> SCORE_SHIFT) as Score,
      nameIndex,
      componentId,
      lengthM,
      coordinates,
    });
  }
  return edges;
}
