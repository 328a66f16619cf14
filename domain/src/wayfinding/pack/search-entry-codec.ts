import { decodeRows, encodeRows } from '../../map/pack/row-codec';
import type { Point } from '../../map/planar';
import { LOCATION_KINDS, type LocationKind } from './wayfinding-pack';

export const NO_TOWN = -1;

export interface PackedSearchEntry extends Point {
  kind: LocationKind;
  /** By kind, an index into the atlas's zones, occupied areas or places, or into the map pack's names. */
  recordIndex: number;
  /** The index of the entry of the town that it is in or near, or NO_TOWN. */
  townEntryIndex: number;
  wordCount: number;
}

type EntryRow = [
  x: number,
  y: number,
  kindCode: number,
  recordIndex: number,
  townEntryIndex: number,
  wordCount: number,
];

export function encodeSearchEntries(entries: PackedSearchEntry[]): string {
  return encodeRows(
    entries.map(({ x, y, kind, recordIndex, townEntryIndex, wordCount }): EntryRow => [
      x,
      y,
      LOCATION_KINDS.indexOf(kind),
      recordIndex,
      townEntryIndex,
      wordCount,
    ]),
  );
}

export function decodeSearchEntries(text: string): PackedSearchEntry[] {
  // Indexed, because array destructuring runs the iterator protocol, which is slow without a JIT.
  return decodeRows<EntryRow>(text, 6).map((row) => ({
    x: row[0],
    y: row[1],
    kind: LOCATION_KINDS[row[2]] as LocationKind,
    recordIndex: row[3],
    townEntryIndex: row[4],
    wordCount: row[5],
  }));
}
