// The elements of one OSMData block. Field numbers are those of osmformat.proto.
import type { Position } from 'geojson';
import { PbfReader } from 'pbf';

const BLOCK_FIELD = {
  strings: 1,
  group: 2,
  granularity: 17,
  dateGranularity: 18,
  latOffset: 19,
  lngOffset: 20,
};
const GROUP_FIELD = { node: 1, denseNodes: 2, way: 3, relation: 4 };
const ELEMENT_FIELD = { id: 1, keys: 2, values: 3 };
const NODE_FIELD = { denseInfo: 5, lat: 8, lng: 9, keysAndValues: 10 };
const WAY_FIELD = { nodeIds: 8 };
const RELATION_FIELD = { roles: 8, memberIds: 9, memberTypes: 10 };
const DENSE_INFO_FIELD = { timestamps: 2 };
const WAY_MEMBER_TYPE = 1;
const NANODEGREES_PER_DEGREE = 1e9;

export type Tags = Partial<Record<string, string>>;

export interface WayMember {
  id: number;
  role: string;
}

/** Element types with no callback are skipped without decoding. */
export interface ElementVisitor {
  /** `tags` is undefined for an untagged node, and `timestampMs` is 0 when unknown. */
  visitNode?: (id: number, position: Position, tags: Tags | undefined, timestampMs: number) => void;
  visitWay?: (id: number, nodeIds: number[], tags: Tags) => void;
  visitRelation?: (id: number, members: WayMember[], tags: Tags) => void;
}

interface Block {
  strings: string[];
  groups: Uint8Array[];
  granularity: number;
  dateGranularity: number;
  latOffset: number;
  lngOffset: number;
}

function readBlockField(field: number, block: Block, reader: PbfReader): void {
  if (field === BLOCK_FIELD.strings) reader.readMessage(() => block.strings.push(reader.readString()), null);
  if (field === BLOCK_FIELD.group) block.groups.push(reader.readBytes());
  if (field === BLOCK_FIELD.granularity) block.granularity = reader.readVarint();
  if (field === BLOCK_FIELD.dateGranularity) block.dateGranularity = reader.readVarint();
  if (field === BLOCK_FIELD.latOffset) block.latOffset = reader.readVarint(true);
  if (field === BLOCK_FIELD.lngOffset) block.lngOffset = reader.readVarint(true);
}

function readDeltaCoded(reader: PbfReader): number[] {
  let sum = 0;
  return reader.readPackedSVarint().map((delta) => (sum += delta));
}

function getString({ strings }: Block, index = -1): string {
  const text = strings[index];
  if (text === undefined) throw new Error(`the file is corrupt (string index ${index} is out of range)`);
  return text;
}

function toPosition({ granularity, lngOffset, latOffset }: Block, lng = NaN, lat = NaN): Position {
  return [
    (lngOffset + granularity * lng) / NANODEGREES_PER_DEGREE,
    (latOffset + granularity * lat) / NANODEGREES_PER_DEGREE,
  ];
}

/** Reads a node, way or relation message and returns its tags. Its other fields go to `readField`. */
function readElement(reader: PbfReader, block: Block, readField: (field: number) => void): Tags {
  const keys: number[] = [];
  const values: number[] = [];
  reader.readMessage((field) => {
    if (field === ELEMENT_FIELD.keys) reader.readPackedVarint(keys);
    else if (field === ELEMENT_FIELD.values) reader.readPackedVarint(values);
    else readField(field);
  }, null);
  const tags: Tags = {};
  keys.forEach((key, index) => (tags[getString(block, key)] = getString(block, values[index])));
  return tags;
}

function readNode(reader: PbfReader, block: Block, { visitNode }: ElementVisitor): void {
  if (!visitNode) return;
  const node = { id: 0, lat: NaN, lng: NaN };
  const tags = readElement(reader, block, (field) => {
    if (field === ELEMENT_FIELD.id) node.id = reader.readSVarint();
    if (field === NODE_FIELD.lat) node.lat = reader.readSVarint();
    if (field === NODE_FIELD.lng) node.lng = reader.readSVarint();
  });
  visitNode(node.id, toPosition(block, node.lng, node.lat), tags, 0);
}

function readDenseNodes(reader: PbfReader, block: Block, { visitNode }: ElementVisitor): void {
  if (!visitNode) return;
  let ids: number[] = [];
  let lats: number[] = [];
  let lngs: number[] = [];
  let timestamps: number[] = [];
  const keysAndValues: number[] = [];
  const readInfoField = (field: number): void => {
    if (field === DENSE_INFO_FIELD.timestamps) timestamps = readDeltaCoded(reader);
  };
  reader.readMessage((field) => {
    if (field === ELEMENT_FIELD.id) ids = readDeltaCoded(reader);
    if (field === NODE_FIELD.denseInfo) reader.readMessage(readInfoField, null);
    if (field === NODE_FIELD.lat) lats = readDeltaCoded(reader);
    if (field === NODE_FIELD.lng) lngs = readDeltaCoded(reader);
    if (field === NODE_FIELD.keysAndValues) reader.readPackedVarint(keysAndValues);
  }, null);

  // `keysAndValues` holds each node's pairs of string indexes, followed by 0.
  let tagOffset = 0;
  ids.forEach((id, index) => {
    let tags: Tags | undefined;
    for (; keysAndValues[tagOffset]; tagOffset += 2) {
      tags ??= {};
      tags[getString(block, keysAndValues[tagOffset])] = getString(block, keysAndValues[tagOffset + 1]);
    }
    tagOffset += 1;
    const timestampMs = (timestamps[index] ?? 0) * block.dateGranularity;
    visitNode(id, toPosition(block, lngs[index], lats[index]), tags, timestampMs);
  });
}

function readWay(reader: PbfReader, block: Block, { visitWay }: ElementVisitor): void {
  if (!visitWay) return;
  let id = 0;
  let nodeIds: number[] = [];
  const tags = readElement(reader, block, (field) => {
    if (field === ELEMENT_FIELD.id) id = reader.readVarint(true);
    if (field === WAY_FIELD.nodeIds) nodeIds = readDeltaCoded(reader);
  });
  visitWay(id, nodeIds, tags);
}

function readRelation(reader: PbfReader, block: Block, { visitRelation }: ElementVisitor): void {
  if (!visitRelation) return;
  let id = 0;
  let memberIds: number[] = [];
  const roles: number[] = [];
  const memberTypes: number[] = [];
  const tags = readElement(reader, block, (field) => {
    if (field === ELEMENT_FIELD.id) id = reader.readVarint(true);
    if (field === RELATION_FIELD.roles) reader.readPackedVarint(roles);
    if (field === RELATION_FIELD.memberIds) memberIds = readDeltaCoded(reader);
    if (field === RELATION_FIELD.memberTypes) reader.readPackedVarint(memberTypes);
  });
  const members = memberIds
    .map((memberId, index) => ({ id: memberId, role: getString(block, roles[index]) }))
    .filter((_, index) => memberTypes[index] === WAY_MEMBER_TYPE);
  visitRelation(id, members, tags);
}

export function visitBlockElements(data: Uint8Array, visitor: ElementVisitor): void {
  const block = new PbfReader(data).readFields<Block>(readBlockField, {
    strings: [],
    groups: [],
    granularity: 100,
    dateGranularity: 1000,
    latOffset: 0,
    lngOffset: 0,
  });
  for (const group of block.groups) {
    new PbfReader(group).readFields((field, _, reader) => {
      if (field === GROUP_FIELD.node) readNode(reader, block, visitor);
      if (field === GROUP_FIELD.denseNodes) readDenseNodes(reader, block, visitor);
      if (field === GROUP_FIELD.way) readWay(reader, block, visitor);
      if (field === GROUP_FIELD.relation) readRelation(reader, block, visitor);
    }, null);
  }
}
