// The container of an .osm.pbf file. Field numbers are those of fileformat.proto and osmformat.proto in
// https://github.com/openstreetmap/OSM-binary.
import { open } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';

const BLOB_HEADER_FIELD = { type: 1, dataSize: 3 };
const BLOB_FIELD = { raw: 1, zlibData: 3 };
const HEADER_BLOCK_FIELD = { requiredFeature: 4, replicationTimestamp: 32 };

const LENGTH_PREFIX_BYTES = 4;
// Limits set by the format.
const MAX_BLOB_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;

const SIGNATURE_BYTES = 32;
const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

interface FileBlock {
  type: string;
  data: Uint8Array;
  /** The part of the file read so far, from 0 to 1. */
  fraction: number;
}

function checkSignature(firstBytes: Buffer): void {
  if (firstBytes.includes('OSMHeader')) return;
  if (firstBytes.length === 0) throw new Error('the file is empty');
  const isMarkup = firstBytes.toString().trimStart().startsWith('<');
  throw new Error(
    isMarkup ? 'it is an HTML or XML page, not an .osm.pbf file' : 'it is not an .osm.pbf file',
  );
}

function decodeBlobHeader(bytes: Uint8Array): { type: string; dataSize: number } {
  return new PbfReader(bytes).readFields(
    (field, header, reader) => {
      if (field === BLOB_HEADER_FIELD.type) header.type = reader.readString();
      if (field === BLOB_HEADER_FIELD.dataSize) header.dataSize = reader.readVarint();
    },
    { type: '', dataSize: 0 },
  );
}

function decodeBlob(bytes: Uint8Array): Uint8Array {
  const reader = new PbfReader(bytes);
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field === BLOB_FIELD.raw) return reader.readBytes();
    if (field !== BLOB_FIELD.zlibData) continue;
    try {
      return inflateSync(reader.readBytes(), { maxOutputLength: MAX_BLOB_BYTES });
    } catch (error) {
      throw new Error(`the file is corrupt (${(error as Error).message})`);
    }
  }
  throw new Error('a block uses a compression other than zlib');
}

/** Yields the decompressed blocks of the file, holding one in memory at a time. */
export async function* readFileBlocks(filePath: string): AsyncGenerator<FileBlock> {
  const file = await open(filePath);
  try {
    const { size } = await file.stat();
    const signature = await file.read({ buffer: Buffer.alloc(SIGNATURE_BYTES), position: 0 });
    checkSignature(signature.buffer.subarray(0, signature.bytesRead));

    let position = 0;
    const readBytes = async (length: number, maxLength = length): Promise<Buffer> => {
      if (length === 0 || length > maxLength) throw new Error(`the file is corrupt at byte ${position}`);
      const { buffer, bytesRead } = await file.read({ buffer: Buffer.alloc(length), position });
      if (bytesRead < length) throw new Error(`the file is truncated at byte ${size}`);
      position += length;
      return buffer;
    };
    while (position < size) {
      const headerLength = (await readBytes(LENGTH_PREFIX_BYTES)).readUInt32BE();
      const { type, dataSize } = decodeBlobHeader(await readBytes(headerLength, MAX_BLOB_HEADER_BYTES));
      const data = decodeBlob(await readBytes(dataSize, MAX_BLOB_BYTES));
      yield { type, data, fraction: position / size };
    }
  } finally {
    await file.close();
  }
}

/** `timestampMs` is 0 when the header has none. Throws if the file requires an unsupported feature. */
export function decodeHeaderBlock(data: Uint8Array): { timestampMs: number } {
  return new PbfReader(data).readFields(
    (field, header, reader) => {
      if (field === HEADER_BLOCK_FIELD.replicationTimestamp) header.timestampMs = reader.readVarint() * 1000;
      if (field !== HEADER_BLOCK_FIELD.requiredFeature) return;
      const feature = reader.readString();
      if (!SUPPORTED_FEATURES.includes(feature)) {
        throw new Error(`the file requires the unsupported feature ${JSON.stringify(feature)}`);
      }
    },
    { timestampMs: 0 },
  );
}
