import type { LatLng } from '../geo/coordinates';
import {
  getCrossingFraction,
  getPointDistance,
  interpolatePoint,
  isInRing,
  listRingSegments,
  type Point,
  type Segment,
  toPoints,
} from '../map/planar';
import { getMetresPerPixel, projectPoint, unprojectPoint } from '../map/projection';
import type { SceneLayer, TileSource } from '../map/scene/tile-source';
import { listLineSegments } from './pack/grid';

// The lowest whole zoom that has the detailed border.
const BARRIER_ZOOM = 11;
// A beach, a pier or a border post can lie this far outside the outline of the land.
const MAX_OUTLINE_ERROR_M = 100;
// Narrower water is a river or a pond, of which every straight-line direction warns.
const MIN_OPEN_WATER_M = 500;

function listCrossingFractions(line: Segment, segments: Segment[]): number[] {
  return segments
    .map((segment) => getCrossingFraction(line, segment))
    .filter((fraction) => fraction !== null)
    .sort((first, second) => first - second);
}

/** Returns the longest continuous part of `line` inside `ring`, as a fraction of the line's length. */
function getMaxInsideFraction(line: Segment, ring: Segment[]): number {
  const bounds = [0, ...listCrossingFractions(line, ring), 1];
  const insideParity = isInRing(line.start, ring) ? 0 : 1;
  const spans = bounds.slice(1).map((end, index) => end - (bounds[index] as number));
  return Math.max(0, ...spans.filter((_, index) => index % 2 === insideParity));
}

/** True when the straight line crosses the state border, the coast or a lake. Always false without map data. */
export function isAcrossBarrier(tiles: TileSource, origin: LatLng, destination: LatLng): boolean {
  const projectLine = (zoom: number): Segment => ({
    start: projectPoint(origin, zoom),
    end: projectPoint(destination, zoom),
  });
  const { start, end } = projectLine(BARRIER_ZOOM);
  const lengthM = getPointDistance(start, end) * getMetresPerPixel(origin.lat, BARRIER_ZOOM);
  const viewport = {
    ...unprojectPoint(interpolatePoint(start, end, 0.5), BARRIER_ZOOM),
    zoom: BARRIER_ZOOM,
    width: Math.abs(end.x - start.x),
    height: Math.abs(end.y - start.y),
  };
  const { border, water } = tiles.getLayers(viewport, 1);

  function hasShape(
    layer: SceneLayer | undefined,
    isMatch: (line: Segment, points: Point[]) => boolean,
  ): boolean {
    if (!layer) return false;
    const line = projectLine(layer.unitZoom);
    return layer.batches.flat().some(({ coordinates }) => isMatch(line, toPoints(coordinates)));
  }

  const isBorderCrossed = hasShape(border, (line, points) =>
    listCrossingFractions(line, listLineSegments(points)).some(
      (fraction) => Math.min(fraction, 1 - fraction) * lengthM > MAX_OUTLINE_ERROR_M,
    ),
  );
  return (
    isBorderCrossed ||
    hasShape(
      water,
      (line, points) => getMaxInsideFraction(line, listRingSegments(points)) * lengthM >= MIN_OPEN_WATER_M,
    )
  );
}
