import type { MapPack } from './pack/map-pack';

export const EMPTY_MAP_PACK: MapPack = {
  manifest: null,
  countryTiles: {},
  regionTiles: {},
  coastTiles: {},
  districtTiles: {},
  cityTiles: {},
  streetTiles: {},
  pathTiles: {},
  enNames: [],
  kaNames: [],
  ruNames: [],
  places: [],
  placeNames: [],
  occupiedOutlines: {},
};
