/** The index of a layer in this list is its code in a tile. */
export const LAYER_IDS = [
  'sea',
  'land',
  'park',
  'beach',
  'water',
  'river',
  'border',
  'path',
  'railway',
  'street',
  'collector',
  'mainRoad',
  'highway',
  'city',
  'town',
  'district',
  'village',
] as const;

export type LayerId = (typeof LAYER_IDS)[number];

export type TileSetName =
  | 'countryTiles'
  | 'regionTiles'
  | 'coastTiles'
  | 'districtTiles'
  | 'riverTiles'
  | 'terrainTiles'
  | 'cityTiles'
  | 'streetTiles'
  | 'pathTiles';

export interface TileSet {
  name: TileSetName;
  /** Shown when `minZoom <= zoom < maxZoom`. At any zoom, a layer is in at most one set. */
  minZoom: number;
  maxZoom: number;
  /** The zoom of the XYZ grid on which the set is cut. */
  tileZoom: number;
  /** Coordinates are whole pixels of the world at this zoom. */
  unitZoom: number;
  layerIds: LayerId[];
}

const MAJOR_LAYERS: LayerId[] = ['mainRoad', 'highway', 'city', 'town'];
const COAST_LAYERS: LayerId[] = ['sea', 'land', 'border'];
const COUNTRY_LAYERS: LayerId[] = [...MAJOR_LAYERS, ...COAST_LAYERS, 'water', 'river'];
const REGION_LAYERS: LayerId[] = [...COUNTRY_LAYERS, 'railway'];
const DISTRICT_LAYERS: LayerId[] = [
  ...MAJOR_LAYERS,
  'water',
  'river',
  'railway',
  'collector',
  'park',
  'village',
];
const TERRAIN_LAYERS: LayerId[] = ['water', 'park', 'beach', 'railway'];
const CITY_LAYERS: LayerId[] = [...MAJOR_LAYERS, 'collector', 'village', 'district'];

export const TILE_SETS: TileSet[] = [
  { name: 'countryTiles', minZoom: 0, maxZoom: 8, tileZoom: 5, unitZoom: 8, layerIds: COUNTRY_LAYERS },
  { name: 'regionTiles', minZoom: 8, maxZoom: 10.5, tileZoom: 8, unitZoom: 10, layerIds: REGION_LAYERS },
  // Sea and land fill every tile that they cover, so they stay on a coarse grid.
  {
    name: 'coastTiles',
    minZoom: 10.5,
    maxZoom: Infinity,
    tileZoom: 10,
    unitZoom: 15,
    layerIds: COAST_LAYERS,
  },
  {
    name: 'districtTiles',
    minZoom: 10.5,
    maxZoom: 12,
    tileZoom: 10,
    unitZoom: 12,
    layerIds: DISTRICT_LAYERS,
  },
  // Natural outlines need less precision than streets: 7 m for a stream, and 4 m for a shore.
  { name: 'riverTiles', minZoom: 12, maxZoom: Infinity, tileZoom: 11, unitZoom: 14, layerIds: ['river'] },
  {
    name: 'terrainTiles',
    minZoom: 12,
    maxZoom: Infinity,
    tileZoom: 13,
    unitZoom: 15,
    layerIds: TERRAIN_LAYERS,
  },
  { name: 'cityTiles', minZoom: 12, maxZoom: Infinity, tileZoom: 13, unitZoom: 16, layerIds: CITY_LAYERS },
  { name: 'streetTiles', minZoom: 13, maxZoom: Infinity, tileZoom: 14, unitZoom: 16, layerIds: ['street'] },
  { name: 'pathTiles', minZoom: 15.5, maxZoom: Infinity, tileZoom: 15, unitZoom: 17, layerIds: ['path'] },
];

export function getTileKey(column: number, row: number): string {
  return `${column}/${row}`;
}

/** Returns the side of one tile in coordinate units. */
export function getTileExtent({ tileZoom, unitZoom }: TileSet): number {
  return 256 * 2 ** (unitZoom - tileZoom);
}
