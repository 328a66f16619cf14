import type { OccupiedArea } from '../content/occupied-area';
import type { ContentPack } from '../content/pack';
import type { Zone } from '../content/zone';
import { TiledGraph } from '../wayfinding/graph/tiled-graph';
import { decodeSearchEntries, type PackedSearchEntry } from '../wayfinding/pack/search-entry-codec';
import type { PackedSettlement } from '../wayfinding/pack/wayfinding-pack';
import type { MapPack } from './pack/map-pack';
import { decodeRows } from './pack/row-codec';
import { TEXT_SEPARATOR } from './pack/varint';
import { listMapPlaces, type MapPlace, readMapDataPlaces } from './places';
import { type AreaReader, createAreaReader } from './reading';
import { type Outline, projectOutline } from './scene/outline';
import { groupPlaces, type PlaceGroup } from './scene/place-groups';
import { TileSource } from './scene/tile-source';

/** The editor's content and the map data, merged and indexed for readings, scenes and routes. */
export interface Atlas {
  mapPack: MapPack;
  places: MapPlace[];
  readArea: AreaReader;
  zoneOutlines: Outline<Zone>[];
  occupiedOutlines: Outline<OccupiedArea>[];
  placeGroups: PlaceGroup[];
  tiles: TileSource;
  streetGraph: TiledGraph;
  roadGraph: TiledGraph;
  // Each of these decodes its part of the map pack on the first call.
  getSearchEntries(): PackedSearchEntry[];
  getSearchPostings(): string[];
  getSettlements(): PackedSettlement[];
}

/** Replaces each coarse outline by the map data's, where it has one. */
export function applyDetailedOutlines(
  areas: OccupiedArea[],
  mapPack: Pick<MapPack, 'occupiedOutlines'>,
): OccupiedArea[] {
  return areas.map((area) => ({ ...area, polygon: mapPack.occupiedOutlines[area.id] ?? area.polygon }));
}

export function createAtlas(
  content: Pick<ContentPack, 'zones' | 'places' | 'occupiedAreas'>,
  mapPack: MapPack,
): Atlas {
  const places = listMapPlaces(content.places, readMapDataPlaces(mapPack));
  const occupiedAreas = applyDetailedOutlines(content.occupiedAreas, mapPack);
  let searchEntries: PackedSearchEntry[] | undefined;
  let searchPostings: string[] | undefined;
  let settlements: PackedSettlement[] | undefined;
  return {
    mapPack,
    places,
    readArea: createAreaReader(content.zones, occupiedAreas),
    zoneOutlines: content.zones.map(projectOutline),
    occupiedOutlines: occupiedAreas.map(projectOutline),
    placeGroups: groupPlaces(places),
    tiles: new TileSource(mapPack),
    streetGraph: new TiledGraph(() => mapPack.streetGraph),
    roadGraph: new TiledGraph(() => mapPack.roadGraph),
    getSearchEntries: () => (searchEntries ??= decodeSearchEntries(mapPack.searchIndex.entries)),
    getSearchPostings: () => (searchPostings ??= mapPack.searchIndex.postings.split(TEXT_SEPARATOR)),
    getSettlements: () => (settlements ??= decodeRows<PackedSettlement>(mapPack.settlements, 4)),
  };
}
