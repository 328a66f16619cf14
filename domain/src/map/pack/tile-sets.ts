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
  'countryTiles' | 'regionTiles' | 'coastTiles' | 'districtTiles' | 'cityTiles' | 'streetTiles' | 'pathTiles';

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

const OVERVIEW_LAYERS: LayerId[] = ['water', 'river', 'border', 'mainRoad', 'highway', 'city', 'town'];
const COUNTRY_LAYERS: LayerId[] = [...OVERVIEW_LAYERS, 'sea', 'land'];
const REGION_LAYERS: LayerId[] = [...COUNTRY_LAYERS, 'railway'];
const DISTRICT_LAYERS: LayerId[] = [...OVERVIEW_LAYERS, 'railway', 'collector', 'park', 'village'];
const CITY_LAYERS: LayerId[] = [...DISTRICT_LAYERS, 'beach', 'district'];

export const TILE_SETS: TileSet[] = [
  { name: 'countryTiles', minZoom: 0, maxZoom: 8, tileZoom: 5, unitZoom: 8, layerIds: COUNTRY_LAYERS },
  { name: 'regionTiles', minZoom: 8, maxZoom: 10, tileZoom: 8, unitZoom: 10, layerIds: REGION_LAYERS },
  // Sea and land fill every tile that they cover, so they stay on a coarse grid.
  {
    name: 'coastTiles',
    minZoom: 10,
    maxZoom: Infinity,
    tileZoom: 10,
    unitZoom: 16,
    layerIds: ['sea', 'land'],
  },
  { name: 'districtTiles', minZoom: 10, maxZoom: 12, tileZoom: 10, unitZoom: 12, layerIds: DISTRICT_LAYERS },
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
