// Encodes .osm.pbf files for tests. Field numbers are those of fileformat.proto and osmformat.proto.
import type { Position } from 'geojson';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

type Tags = Record<string, string>;
type Member = [wayId: number, role: string];
type GroupWriter = (writer: PbfWriter, getStringIndex: (text: string) => number) => void;

const ELEMENTS_PER_BLOCK = 8000;
// Above 2³², like current node ids.
const FIRST_NODE_ID = 12_000_000_000;

function encodeMessage(writeFields: (writer: PbfWriter) => void) {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function toDeltas(values: number[]) {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeFileBlock(type: string, data: Uint8Array) {
  const blob = encodeMessage((writer) => {
    writer.writeVarintField(2, data.length);
    writer.writeBytesField(3, deflateSync(data));
  });
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const lengthPrefix = Buffer.alloc(4);
  lengthPrefix.writeUInt32BE(header.length);
  return Buffer.concat([lengthPrefix, header, blob]);
}

function encodeDataBlocks<Element>(elements: Element[], createWriter: (batch: Element[]) => GroupWriter) {
  const blocks = [];
  for (let start = 0; start < elements.length; start += ELEMENTS_PER_BLOCK) {
    const indexByString = new Map([['', 0]]);
    const getStringIndex = (text: string) => {
      if (!indexByString.has(text)) indexByString.set(text, indexByString.size);
      return indexByString.get(text)!;
    };
    const writeGroup = createWriter(elements.slice(start, start + ELEMENTS_PER_BLOCK));
    const group = encodeMessage((writer) => writeGroup(writer, getStringIndex));
    const strings = encodeMessage((writer) =>
      indexByString.forEach((_, text) => writer.writeStringField(1, text)),
    );
    const block = encodeMessage((writer) => {
      writer.writeBytesField(1, strings);
      writer.writeBytesField(2, group);
    });
    blocks.push(encodeFileBlock('OSMData', block));
  }
  return blocks;
}

export class ExtractBuilder {
  headerDate: string | null = '2026-11-30';
  nodeDate: string | null = null;
  requiredFeatures = ['OsmSchema-V0.6', 'DenseNodes'];
  private readonly nodes: { id: number; position: Position; tags: Tags }[] = [];
  private readonly ways: { id: number; nodeIds: number[]; tags: Tags }[] = [];
  private readonly relations: { id: number; members: Member[]; tags: Tags }[] = [];

  addNode(position: Position, tags: Tags = {}) {
    const id = FIRST_NODE_ID + this.nodes.length;
    this.nodes.push({ id, position, tags });
    return id;
  }

  /** Each vertex is the id of a node, or the position of a new one. */
  addWay(vertices: (number | Position)[], tags: Tags = {}) {
    const nodeIds = vertices.map((vertex) => (typeof vertex === 'number' ? vertex : this.addNode(vertex)));
    const id = this.ways.length + 1;
    this.ways.push({ id, nodeIds, tags });
    return id;
  }

  addClosedWay([first, ...rest]: Position[], tags: Tags = {}) {
    const firstId = this.addNode(first!);
    return this.addWay([firstId, ...rest, firstId], tags);
  }

  addRelation(members: Member[], tags: Tags, id = this.relations.length + 1) {
    this.relations.push({ id, members, tags });
  }

  encodePbf() {
    const header = encodeMessage((writer) => {
      for (const feature of this.requiredFeatures) writer.writeStringField(4, feature);
      if (this.headerDate) writer.writeVarintField(32, Date.parse(this.headerDate) / 1000);
    });
    return Buffer.concat([
      encodeFileBlock('OSMHeader', header),
      ...encodeDataBlocks(this.nodes, (nodes) => this.createNodeWriter(nodes)),
      ...encodeDataBlocks(this.ways, (ways) => this.createElementWriter(ways)),
      ...encodeDataBlocks(this.relations, (relations) => this.createElementWriter(relations)),
    ]);
  }

  private createNodeWriter(nodes: typeof this.nodes): GroupWriter {
    const listUnits = (axis: number) => nodes.map(({ position }) => Math.round(position[axis]! * 1e7));
    const timestamps = this.nodeDate ? nodes.map(() => Date.parse(this.nodeDate!) / 1000) : [];
    const denseInfo = encodeMessage((writer) => writer.writePackedSVarint(2, toDeltas(timestamps)));
    return (groupWriter, getStringIndex) => {
      const keysAndValues = nodes.flatMap(({ tags }) => [
        ...Object.entries(tags).flat().map(getStringIndex),
        0,
      ]);
      const denseNodes = encodeMessage((writer) => {
        writer.writePackedSVarint(1, toDeltas(nodes.map(({ id }) => id)));
        writer.writeBytesField(5, denseInfo);
        writer.writePackedSVarint(8, toDeltas(listUnits(1)));
        writer.writePackedSVarint(9, toDeltas(listUnits(0)));
        writer.writePackedVarint(10, keysAndValues);
      });
      groupWriter.writeBytesField(2, denseNodes);
    };
  }

  private createElementWriter(elements: typeof this.ways | typeof this.relations): GroupWriter {
    return (groupWriter, getStringIndex) => {
      for (const element of elements) {
        const writeFields = (_: null, writer: PbfWriter) => {
          writer.writeVarintField(1, element.id);
          writer.writePackedVarint(2, Object.keys(element.tags).map(getStringIndex));
          writer.writePackedVarint(3, Object.values(element.tags).map(getStringIndex));
          if ('nodeIds' in element) return writer.writePackedSVarint(8, toDeltas(element.nodeIds));
          const roles = element.members.map(([, role]) => getStringIndex(role));
          const memberTypes = element.members.map(() => 1);
          writer.writePackedVarint(8, roles);
          writer.writePackedSVarint(9, toDeltas(element.members.map(([wayId]) => wayId)));
          writer.writePackedVarint(10, memberTypes);
        };
        groupWriter.writeMessage('nodeIds' in element ? 3 : 4, writeFields, null);
      }
    };
  }
}
