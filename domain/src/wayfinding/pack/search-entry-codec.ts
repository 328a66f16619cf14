import { decodeIntegers, encodeIntegers } from '../../map/pack/varint';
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

const FIELD_COUNT = 6;

/** Each field is a delta from the same field of the previous entry. */
export function encodeSearchEntries(entries: PackedSearchEntry[]): string {
  const values = entries.flatMap(({ x, y, kind, recordIndex, townEntryIndex, wordCount }) => [
    x,
    y,
    LOCATION_KINDS.indexOf(kind),
    recordIndex,
    townEntryIndex,
    wordCount,
  ]);
  return encodeIntegers(values.map((value, index) => value - (values[index - FIELD_COUNT] ?? 0)));
}

export function decodeSearchEntries(text: string): PackedSearchEntry[] {
  const values = decodeIntegers(text);
  for (let index = FIELD_COUNT; index < values.length; index++) {
    values[index] = (values[index] as number) + (values[index - FIELD_COUNT] as number);
  }
  const entries: PackedSearchEntry[] = [];
  for (let offset = 0; offset < values.length; offset += FIELD_COUNT) {
    entries.push({
      x: values[offset] as number,
      y: values[offset + 1] as number,
      kind: LOCATION_KINDS[values[offset + 2] as number] as LocationKind,
      recordIndex: values[offset + 3] as number,
      townEntryIndex: values[offset + 4] as number,
      wordCount: values[offset + 5] as number,
    });
  }
  return entries;
}
