import type { MapPack } from '@travel-safety/domain/map/pack/map-pack';
import { TILE_SETS, type TileSetName } from '@travel-safety/domain/map/pack/tile-sets';
import { cutTiles } from './cut-tiles';
import { listLayerFeatures } from './layer-features';
import type { MapData } from './map-data';
import { NameTable } from './name-table';

const MIN_DETAILED_ZOOM = 12;

/** The parts of the map pack that do not depend on the editor's content. */
export type Basemap = Omit<MapPack, 'places' | 'placeNames' | 'occupiedOutlines'>;

export function compileBasemap(data: MapData): Basemap {
  const nameTable = new NameTable([...data.rivers, ...data.roads, ...data.streets, ...data.settlements]);
  const { overview, detailed } = listLayerFeatures(data, nameTable);
  const tileSets = TILE_SETS.map((tileSet) => [
    tileSet.name,
    cutTiles(tileSet, tileSet.minZoom < MIN_DETAILED_ZOOM ? overview : detailed),
  ]);
  return {
    manifest: data.manifest,
    ...(Object.fromEntries(tileSets) as Pick<MapPack, TileSetName>),
    enNames: nameTable.names.map(({ en }) => en),
    kaNames: nameTable.names.map(({ ka }) => ka),
    ruNames: nameTable.names.map(({ ru }) => ru),
  };
}
