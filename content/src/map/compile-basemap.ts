import type { MapPack } from '@travel-safety/domain/map/pack/map-pack';
import { encodeName } from '@travel-safety/domain/map/pack/name-codec';
import { TILE_SETS, type TileSetName } from '@travel-safety/domain/map/pack/tile-sets';
import type { WayfindingPack } from '@travel-safety/domain/wayfinding/pack/wayfinding-pack';
import { cutTiles } from './cut-tiles';
import { listLayerFeatures } from './layer-features';
import type { MapData } from './map-data';
import { NameTable } from './name-table';

const MIN_DETAILED_ZOOM = 12;

/** The parts of the map pack that do not depend on the editor's content. */
type Basemap = Omit<MapPack, 'places' | 'placeNames' | 'occupiedOutlines' | keyof WayfindingPack>;

export function createNameTable({ rivers, roads, streets, settlements }: MapData): NameTable {
  return new NameTable([...rivers, ...roads, ...streets, ...settlements]);
}

export function compileBasemap(data: MapData): Basemap {
  const nameTable = createNameTable(data);
  const { overview, detailed } = listLayerFeatures(data, nameTable);
  const tileSets = TILE_SETS.map((tileSet) => [
    tileSet.name,
    cutTiles(tileSet, tileSet.minZoom < MIN_DETAILED_ZOOM ? overview : detailed),
  ]);
  return {
    manifest: data.manifest,
    ...(Object.fromEntries(tileSets) as Pick<MapPack, TileSetName>),
    enNames: nameTable.names.map(({ en }) => encodeName(en, 'en')),
    kaNames: nameTable.names.map(({ ka }) => encodeName(ka, 'ka')),
    ruNames: nameTable.names.map(({ ru }) => encodeName(ru, 'ru')),
  };
}
