import type { Position } from 'geojson';
import { NodeTable } from './node-table';
import { visitBlockElements, type ElementVisitor, type Tags, type WayMember } from './pbf-block';
import { decodeHeaderBlock, readFileBlocks } from './pbf-file';
import { createProgressLogger, type ImportContext } from './progress';
import {
  isClosedBarrier,
  isImportedNode,
  isImportedRelation,
  isImportedWay,
  isPublicRoad,
  isWalkable,
} from './tags';

export interface OsmNode {
  position: Position;
  tags: Tags;
}

export interface OsmWay {
  nodeIds: Float64Array;
  tags: Tags;
}

export interface OsmRelation {
  id: number;
  members: WayMember[];
  tags: Tags;
}

/** The elements of an extract that some layer uses. */
export interface Extract {
  /** `YYYY-MM`, or `undated`. */
  asOf: string;
  nodes: OsmNode[];
  /** Every node of these ways has a position in `nodeTable`. */
  ways: OsmWay[];
  relations: OsmRelation[];
  nodeIdsByMemberId: Map<number, Float64Array>;
  nodeTable: NodeTable;
}

/** Returns the runs of two or more consecutive nodes that pass `isUsableNode`. */
function splitWay({ nodeIds, tags }: OsmWay, isUsableNode: (id: number) => boolean): OsmWay[] {
  const parts: OsmWay[] = [];
  let startIndex = 0;
  for (let index = 0; index <= nodeIds.length; index++) {
    if (index < nodeIds.length && isUsableNode(nodeIds[index] as number)) continue;
    if (index - startIndex >= 2) parts.push({ nodeIds: nodeIds.subarray(startIndex, index), tags });
    startIndex = index + 1;
  }
  return parts;
}

/** Reads relations, then ways, then nodes, so that each pass keeps only what the previous one refers to. */
export async function readExtract(filePath: string, context: ImportContext): Promise<Extract> {
  let newestTimestampMs = 0;
  async function runPass(label: string, visitor: ElementVisitor): Promise<void> {
    const logProgress = createProgressLogger(label, context);
    for await (const { type, data, fraction } of readFileBlocks(filePath)) {
      context.signal.throwIfAborted();
      if (type === 'OSMHeader') newestTimestampMs = decodeHeaderBlock(data).timestampMs;
      if (type === 'OSMData') visitBlockElements(data, visitor);
      logProgress(fraction);
    }
  }

  const relations: OsmRelation[] = [];
  await runPass('Reading relations', {
    visitRelation(id, members, tags) {
      if (isImportedRelation(id, tags)) relations.push({ id, members, tags });
    },
  });

  const memberIds = new Set(relations.flatMap(({ members }) => members.map(({ id }) => id)));
  const nodeIdsByMemberId = new Map<number, Float64Array>();
  const ways: OsmWay[] = [];
  await runPass('Reading ways', {
    visitWay(id, nodeIds, tags) {
      if (memberIds.has(id)) nodeIdsByMemberId.set(id, new Float64Array(nodeIds));
      if (isImportedWay(tags)) ways.push({ nodeIds: new Float64Array(nodeIds), tags });
    },
  });

  const nodeTable = new NodeTable([...nodeIdsByMemberId.values(), ...ways.map(({ nodeIds }) => nodeIds)]);
  const nodes: OsmNode[] = [];
  const closedBarrierIds = new Set<number>();
  await runPass('Reading nodes', {
    visitNode(id, position, tags, timestampMs) {
      nodeTable.setPosition(id, position);
      if (tags && isImportedNode(tags)) nodes.push({ position, tags });
      if (tags && isClosedBarrier(tags)) closedBarrierIds.add(id);
      if (timestampMs > newestTimestampMs) newestTimestampMs = timestampMs;
    },
  });

  // An extract that was cut at its edge has ways with missing nodes. Joining across the gap would invent a line.
  const usableWays = ways.flatMap((way) => {
    const isLocalStreet = isWalkable(way.tags) && !isPublicRoad(way.tags);
    const isBlocked = (id: number): boolean => isLocalStreet && closedBarrierIds.has(id);
    return splitWay(way, (id) => nodeTable.getPosition(id) !== undefined && !isBlocked(id));
  });

  return {
    // Never the time of the import, which would present an old extract as fresh.
    asOf: newestTimestampMs ? new Date(newestTimestampMs).toISOString().slice(0, 7) : 'undated',
    nodes,
    ways: usableWays,
    relations,
    nodeIdsByMemberId,
    nodeTable,
  };
}
