import { getViewportBox, type Viewport } from '../camera';
import type { MapPack } from '../pack/map-pack';
import { decodeTile, type Shape, type Tile } from '../pack/tile-codec';
import { getTileExtent, getTileKey, type LayerId, TILE_SETS, type TileSet } from '../pack/tile-sets';
import { getTileText } from '../pack/tile-table';

const MAX_CACHED_TILE_COUNT = 600;

export interface SceneLayer {
  /** Coordinates are world pixels at this zoom. */
  unitZoom: number;
  /** The shapes of each tile. An array keeps its identity while its tile is cached, so a view can memoise on it. */
  batches: Shape[][];
}

export type SceneLayers = Partial<Record<LayerId, SceneLayer>>;

/** Decodes only the tiles that a viewport needs, and keeps the most recently used. */
export class TileSource {
  private readonly cache = new Map<string, Tile>();

  constructor(private readonly mapPack: MapPack) {}

  getLayers(viewport: Viewport, margin: number): SceneLayers {
    const layers: SceneLayers = {};
    for (const tileSet of TILE_SETS) {
      if (viewport.zoom < tileSet.minZoom || viewport.zoom >= tileSet.maxZoom) continue;
      const tiles = this.listTiles(tileSet, viewport, margin);
      for (const layerId of tileSet.layerIds) {
        const batches = tiles.map((tile) => tile[layerId]).filter((shapes) => shapes !== undefined);
        if (batches.length > 0) layers[layerId] = { unitZoom: tileSet.unitZoom, batches };
      }
    }
    return layers;
  }

  private listTiles(tileSet: TileSet, viewport: Viewport, margin: number): Tile[] {
    const box = getViewportBox(viewport, margin, tileSet.unitZoom);
    const extent = getTileExtent(tileSet);
    const tiles: Tile[] = [];
    for (let row = Math.floor(box.minY / extent); row * extent < box.maxY; row++) {
      for (let column = Math.floor(box.minX / extent); column * extent < box.maxX; column++) {
        const tile = this.getTile(tileSet, column, row);
        if (tile) tiles.push(tile);
      }
    }
    return tiles;
  }

  private getTile(tileSet: TileSet, column: number, row: number): Tile | undefined {
    const cacheKey = `${tileSet.name}/${getTileKey(column, row)}`;
    const tile = this.cache.get(cacheKey) ?? this.readTile(tileSet, column, row);
    if (!tile) return undefined;
    // A Map iterates in insertion order, so after this the first key is the least recently used.
    this.cache.delete(cacheKey);
    this.cache.set(cacheKey, tile);
    if (this.cache.size > MAX_CACHED_TILE_COUNT) this.cache.delete(this.cache.keys().next().value as string);
    return tile;
  }

  private readTile(tileSet: TileSet, column: number, row: number): Tile | undefined {
    const text = getTileText(this.mapPack[tileSet.name], column, row);
    const extent = getTileExtent(tileSet);
    return text === '' ? undefined : decodeTile(text, column * extent, row * extent);
  }
}
