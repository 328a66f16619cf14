import type { PackedGraph } from './graph-codec';

/** The index of a kind in this list is its code in the pack. */
export const LOCATION_KINDS = [
  'city',
  'town',
  'village',
  'district',
  'mainStreet',
  'street',
  'zone',
  'sight',
  'editorPlace',
  'mapPlace',
  'occupiedArea',
] as const;

export type LocationKind = (typeof LOCATION_KINDS)[number];

export type PackedSettlement = [x: number, y: number, kindCode: number, nameIndex: number];

export interface PackedSearchIndex {
  /** See `encodeSearchEntries`. */
  entries: string;
  /** The search key of every word, sorted. */
  keys: string[];
  /** For each key, the indexes of its entries as encoded deltas. Joined by TEXT_SEPARATOR. */
  postings: string;
}

export interface WayfindingPack {
  /** The streets and paths of the towns, without motorways. */
  streetGraph: PackedGraph;
  /** The national roads, with true lengths and coarse geometry. */
  roadGraph: PackedGraph;
  /** PackedSettlement rows, sorted by x. See `encodeRows`. */
  settlements: string;
  searchIndex: PackedSearchIndex;
}
