import type { MapPack } from './pack/map-pack';

const EMPTY_GRAPH = { tileSize: 4096, tiles: {} };

export const EMPTY_MAP_PACK: MapPack = {
  manifest: null,
  countryTiles: {},
  regionTiles: {},
  coastTiles: {},
  districtTiles: {},
  riverTiles: {},
  terrainTiles: {},
  cityTiles: {},
  streetTiles: {},
  pathTiles: {},
  enNames: [],
  kaNames: [],
  ruNames: [],
  places: { rows: '', attributeSets: [] },
  placeNames: [],
  occupiedOutlines: {},
  streetGraph: EMPTY_GRAPH,
  roadGraph: EMPTY_GRAPH,
  settlements: '',
  searchIndex: { entries: '', keys: [], postings: '' },
};
