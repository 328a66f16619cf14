import { encodeIntegers, TEXT_SEPARATOR } from './varint';

export interface EncodedTile {
  column: number;
  row: number;
  text: string;
}

/**
 * By row, the concatenated tiles of that row, each after a separator and its column. A property for each tile
 * would take five times as many bytes of Hermes bytecode.
 */
export type TileTable = Record<number, string>;

function encodeTileHeader(column: number): string {
  return TEXT_SEPARATOR + encodeIntegers([column]);
}

export function createTileTable(tiles: EncodedTile[]): TileTable {
  const table: TileTable = {};
  for (const { column, row, text } of tiles)
    table[row] = (table[row] ?? '') + encodeTileHeader(column) + text;
  return table;
}

/** Returns an empty string where `table` has no tile. */
export function getTileText(table: TileTable, column: number, row: number): string {
  const rowText = table[row] ?? '';
  const header = encodeTileHeader(column);
  const headerOffset = rowText.indexOf(header);
  if (headerOffset === -1) return '';
  const startOffset = headerOffset + header.length;
  const endOffset = rowText.indexOf(TEXT_SEPARATOR, startOffset);
  return rowText.slice(startOffset, endOffset === -1 ? undefined : endOffset);
}
