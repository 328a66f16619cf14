import { encodeTile, type Shape, type Tile } from '@travel-safety/domain/map/pack/tile-codec';
import { getTileExtent, type TileSet } from '@travel-safety/domain/map/pack/tile-sets';
import { createTileTable, type TileTable } from '@travel-safety/domain/map/pack/tile-table';
import { getMetresPerPixel } from '@travel-safety/domain/map/projection';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import type { LayerFeature, LayerProperties } from './layer-features';

const MIDDLE_LATITUDE = 42;
// In coordinate units. Streets must meet at junctions, so they are simplified less.
const MIN_STREET_UNIT_ZOOM = 16;
const STREET_TOLERANCE = 1.2;
const DEFAULT_TOLERANCE = 1.7;

/** Returns no shape for a line that rounding has reduced to one point. */
function toLineShapes(points: [number, number][], nameIndex: number): Shape[] {
  const coordinates: number[] = [];
  let length = 0;
  for (const [index, [x, y]] of points.entries()) {
    const [previousX, previousY] = points[index - 1] ?? [x, y];
    const step = Math.hypot(x - previousX, y - previousY);
    if (index === 0 || step > 0) coordinates.push(x, y);
    length += step;
  }
  return length > 0 ? [{ coordinates, length: Math.round(length), nameIndex }] : [];
}

function getStartY(feature: LegacyFeature): number {
  return (feature.type === 1 ? feature.geometry[0] : feature.geometry[0]?.[0])?.[1] ?? 0;
}

function toTile(features: LegacyFeature[]): Tile {
  const tile: Tile = {};
  // From north to south, which keeps the deltas between shapes small.
  for (const feature of features.toSorted((first, second) => getStartY(first) - getStartY(second))) {
    const { layerId, nameIndex, population = 0 } = feature.tags as unknown as LayerProperties;
    const shapes =
      feature.type === 1
        ? feature.geometry.map((coordinates) => ({
            coordinates,
            length: Math.round(Math.sqrt(population)),
            nameIndex,
          }))
        : feature.geometry.flatMap((points) => toLineShapes(points, nameIndex));
    if (shapes.length > 0) (tile[layerId] ??= []).push(...shapes);
  }
  return tile;
}

/** Simplifies, clips and encodes the features that belong in `tileSet`. Empty tiles are left out. */
export function cutTiles(tileSet: TileSet, allFeatures: LayerFeature[]): TileTable {
  const metresPerUnit = getMetresPerPixel(MIDDLE_LATITUDE, tileSet.unitZoom);
  const features = allFeatures.filter(
    ({ properties: { layerId, prominenceM = Infinity } }) =>
      tileSet.layerIds.includes(layerId) && prominenceM >= metresPerUnit,
  );
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    {
      // geojson-vt does not simplify at `maxZoom` itself.
      maxZoom: tileSet.tileZoom + 1,
      indexMaxZoom: tileSet.tileZoom,
      indexMaxPoints: 0,
      extent: getTileExtent(tileSet),
      tolerance: tileSet.unitZoom >= MIN_STREET_UNIT_ZOOM ? STREET_TOLERANCE : DEFAULT_TOLERANCE,
      buffer: 1,
    },
  );
  const tiles = index.tileCoords
    .filter(({ z }) => z === tileSet.tileZoom)
    .map(({ z, x, y }) => ({
      column: x,
      row: y,
      text: encodeTile(toTile(index.getTile(z, x, y)?.features ?? [])),
    }));
  return createTileTable(tiles.filter(({ text }) => text !== ''));
}
