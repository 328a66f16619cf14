import type { Polygon } from '@travel-safety/domain/content/geography';
import type { Score, Zone } from '@travel-safety/domain/content/zone';
import { isInRing, type Point } from '@travel-safety/domain/map/planar';
import { projectOutline } from '@travel-safety/domain/map/scene/outline';
import { getSegmentBox } from '@travel-safety/domain/wayfinding/pack/grid';
import type { MapData } from '../map/map-data';
import { createBoxSearch } from './box-search';

// A street outside every zone counts like a zone of which little is known.
const UNRATED_NIGHT_SCORE = 3;

export type ScoredOutline = Pick<Zone, 'polygon' | 'nightScore'>;

export type SurroundingsReader = (point: Point) => { nightScore: Score; isInPark: boolean };

function createAreaFinder<Area extends { polygon: Polygon }>(
  areas: Area[],
): (point: Point) => Area | undefined {
  const searchOutlines = createBoxSearch(areas.map(projectOutline), ({ box }) => box);
  return (point) =>
    searchOutlines(getSegmentBox({ start: point, end: point }, 0)).find(({ segments }) =>
      isInRing(point, segments),
    )?.area;
}

/** Returns a test of whether a point is inside the outer ring of any of `features`. */
export function createPolygonTest(features: MapData['parks' | 'water']): (point: Point) => boolean {
  const findArea = createAreaFinder(
    features.map(({ geometry }) => ({
      polygon: (geometry.coordinates[0] ?? []).map(([lng, lat]) => [lat, lng]) as Polygon,
    })),
  );
  return (point) => findArea(point) !== undefined;
}

export function createSurroundingsReader(
  zones: ScoredOutline[],
  parks: MapData['parks'],
): SurroundingsReader {
  const findZone = createAreaFinder(zones);
  const isInPark = createPolygonTest(parks);
  return (point) => ({
    nightScore: findZone(point)?.nightScore ?? UNRATED_NIGHT_SCORE,
    isInPark: isInPark(point),
  });
}
