import { getCrossingFraction, getPointDistance, type Point, type Segment } from '../../map/planar';
import type { SceneLayer, TileSource } from '../../map/scene/tile-source';
import { getMetresPerUnit, getSegmentBox, GRID_ZOOM, isSegmentNearBox, toLatLng } from '../pack/grid';

// The lowest zoom at which the map has its most detailed water.
const WATER_ZOOM = 12;
// A fix on an embankment or a bridge can fall this far into the water.
const MAX_SHORE_ERROR_M = 30;

function listNearbySegments(layer: SceneLayer | undefined, centre: Point, radius: number): Segment[] {
  if (!layer) return [];
  const box = getSegmentBox({ start: centre, end: centre }, radius);
  const scale = 2 ** (GRID_ZOOM - layer.unitZoom);
  const segments: Segment[] = [];
  for (const { coordinates } of layer.batches.flat()) {
    let start: Point | undefined;
    for (let index = 0; index < coordinates.length; index += 2) {
      const end = {
        x: (coordinates[index] as number) * scale,
        y: (coordinates[index + 1] as number) * scale,
      };
      if (start && isSegmentNearBox({ start, end }, box)) segments.push({ start, end });
      start = end;
    }
  }
  return segments;
}

/** Returns a test of whether water lies between `centre` and a point within `radiusM` of it. */
export function createWaterTest(
  tiles: TileSource,
  centre: Point,
  radiusM: number,
): (point: Point) => boolean {
  const metresPerUnit = getMetresPerUnit(centre);
  const radius = radiusM / metresPerUnit;
  const viewport = { ...toLatLng(centre), zoom: WATER_ZOOM, width: 1, height: 1 };
  const layers = tiles.getLayers(viewport, radius / 2 ** (GRID_ZOOM - WATER_ZOOM));
  const rivers = listNearbySegments(layers.river, centre, radius);
  const shores = listNearbySegments(layers.water, centre, radius);

  return (point) => {
    const line = { start: centre, end: point };
    const isCrossed = (segment: Segment): boolean => getCrossingFraction(line, segment) !== null;
    const allowedShoreCount = getPointDistance(centre, point) * metresPerUnit <= MAX_SHORE_ERROR_M ? 1 : 0;
    return rivers.some(isCrossed) || shores.filter(isCrossed).length > allowedShoreCount;
  };
}
