import type { Score } from '../../content/zone';
import type { TileTable } from '../../map/pack/tile-table';
import { decodeIntegers, encodeIntegers, MIN_ONE_DIGIT_VALUE } from '../../map/pack/varint';
import { type Point, toPoints } from '../../map/planar';
import { getMetresPerUnit, getPointKey } from './grid';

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
  'pavement',
] as const;

export type WayKind = (typeof WAY_KINDS)[number];

const CAR_FREE_KINDS = new Set<WayKind>(['path', 'steps', 'pedestrian', 'pavement']);

export function isDrivable({ kind }: { kind: WayKind }): boolean {
  return !CAR_FREE_KINDS.has(kind);
}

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
  tiles: TileTable;
}

const KIND_MASK = 0b1111;
const SECLUDED_BIT = 0b1_0000;
const SCORE_SHIFT = 5;

// An edge's header: these bits, then its number of interior vertices.
const NEW_START_BIT = 0b001;
const NEW_ATTRIBUTES_BIT = 0b010;
const KNOWN_END_BIT = 0b100;
const INTERIOR_COUNT_SHIFT = 3;
/** In place of a node reference: a position delta follows. */
const NEW_NODE = MIN_ONE_DIGIT_VALUE;

/** Metres per unit. Rounded, because the encoder's and the decoder's engines may differ in a cosine's last bit. */
function getRoundedScale(origin: Point): number {
  return Math.round(getMetresPerUnit(origin) * 1000) / 1000;
}

function estimateLengthM(coordinates: number[], metresPerUnit: number): number {
  let length = 0;
  for (let index = 2; index < coordinates.length; index += 2) {
    const deltaX = (coordinates[index] as number) - (coordinates[index - 2] as number);
    const deltaY = (coordinates[index + 1] as number) - (coordinates[index - 1] as number);
    length += Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  }
  return Math.round(length * metresPerUnit);
}

/**
 * For each edge: a header; the deltas of its flags, name and component, unless they are the previous edge's; its
 * start, unless that is the previous edge's end; the deltas of its other vertices; and its length as a difference
 * from the length of those vertices. An end point that the tile already has is a reference to that node, counted
 * back from the latest.
 */
export function encodeGraphTile(edges: PackedEdge[], origin: Point): string {
  const metresPerUnit = getRoundedScale(origin);
  const values: number[] = [];
  const nodeKeys: number[] = [];
  let previousAttributes = [0, 0, 0];
  let previousEnd: Point | undefined;

  function referenceOrAddNode(point: Point): number {
    const nodeIndex = nodeKeys.indexOf(getPointKey(point));
    if (nodeIndex !== -1) return NEW_NODE + nodeKeys.length - nodeIndex;
    nodeKeys.push(getPointKey(point));
    return NEW_NODE;
  }

  for (const { kind, isSecluded, nightScore, nameIndex, componentId, lengthM, coordinates } of edges) {
    const flags = WAY_KINDS.indexOf(kind) | (isSecluded ? SECLUDED_BIT : 0) | (nightScore << SCORE_SHIFT);
    const attributes = [flags, nameIndex, componentId];
    const attributeDeltas = attributes.map((value, index) => value - (previousAttributes[index] as number));
    const points = toPoints(coordinates);
    const start = points[0] as Point;
    const end = points.at(-1) as Point;
    const vertexDeltas = coordinates.slice(2).map((value, index) => value - (coordinates[index] as number));

    let header = (points.length - 2) << INTERIOR_COUNT_SHIFT;
    const fields: number[] = [];
    if (attributeDeltas.some((delta) => delta !== 0)) {
      header |= NEW_ATTRIBUTES_BIT;
      fields.push(...attributeDeltas);
    }
    if (start.x !== previousEnd?.x || start.y !== previousEnd.y) {
      header |= NEW_START_BIT;
      const startReference = referenceOrAddNode(start);
      const { x, y } = previousEnd ?? origin;
      fields.push(startReference);
      if (startReference === NEW_NODE) fields.push(start.x - x, start.y - y);
    }
    const endReference = referenceOrAddNode(end);
    if (endReference === NEW_NODE) {
      fields.push(...vertexDeltas);
    } else {
      header |= KNOWN_END_BIT;
      fields.push(...vertexDeltas.slice(0, -2), endReference);
    }
    values.push(
      MIN_ONE_DIGIT_VALUE + header,
      ...fields,
      lengthM - estimateLengthM(coordinates, metresPerUnit),
    );
    previousAttributes = attributes;
    previousEnd = end;
  }
  return encodeIntegers(values);
}

export function decodeGraphTile(text: string, origin: Point): PackedEdge[] {
  const metresPerUnit = getRoundedScale(origin);
  const values = decodeIntegers(text);
  const edges: PackedEdge[] = [];
  const nodes: Point[] = [];
  let { x, y } = origin;
  let flags = 0;
  let nameIndex = 0;
  let componentId = 0;
  let offset = 0;
  while (offset < values.length) {
    const header = (values[offset++] as number) - MIN_ONE_DIGIT_VALUE;
    if (header & NEW_ATTRIBUTES_BIT) {
      flags += values[offset++] as number;
      nameIndex += values[offset++] as number;
      componentId += values[offset++] as number;
    }
    if (header & NEW_START_BIT) {
      const reference = values[offset++] as number;
      if (reference === NEW_NODE) {
        x += values[offset++] as number;
        y += values[offset++] as number;
        nodes.push({ x, y });
      } else {
        ({ x, y } = nodes.at(NEW_NODE - reference) as Point);
      }
    }
    const coordinates = [x, y];
    const deltaCount = (header >> INTERIOR_COUNT_SHIFT) + (header & KNOWN_END_BIT ? 0 : 1);
    for (let deltaIndex = 0; deltaIndex < deltaCount; deltaIndex++) {
      x += values[offset++] as number;
      y += values[offset++] as number;
      coordinates.push(x, y);
    }
    if (header & KNOWN_END_BIT) {
      ({ x, y } = nodes.at(NEW_NODE - (values[offset++] as number)) as Point);
      coordinates.push(x, y);
    } else {
      nodes.push({ x, y });
    }
    edges.push({
      kind: WAY_KINDS[flags & KIND_MASK] as WayKind,
      isSecluded: (flags & SECLUDED_BIT) !== 0,
      nightScore: (flags >> SCORE_SHIFT) as Score,
      nameIndex,
      componentId,
      lengthM: estimateLengthM(coordinates, metresPerUnit) + (values[offset++] as number),
      coordinates,
    });
  }
  return edges;
}
