import type { Polygon } from '@travel-safety/domain/content/geography';
import type { OccupiedArea } from '@travel-safety/domain/content/occupied-area';
import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { buffer } from '@turf/buffer';
import { centerOfMass } from '@turf/center-of-mass';
import { featureCollection } from '@turf/helpers';
import { flatten } from '@turf/flatten';
import { simplify } from '@turf/simplify';
import { truncate } from '@turf/truncate';
import type { Position } from 'geojson';
import { toGeoJsonPolygon } from '../geojson';
import type { MapData } from './map-data';

// Simplifying moves the line by up to 110 m either way. The buffer then makes the whole error outward.
const SIMPLIFICATION_TOLERANCE_DEGREES = 0.001;
const OUTWARD_BUFFER_M = 160;
const ROUNDED_CORNER_TOLERANCE_DEGREES = 0.0004;

/** Returns, by area id, the largest polygon of the map data whose centre lies in the area's coarse outline. */
export function matchOccupiedOutlines(
  areas: OccupiedArea[],
  features: MapData['occupied'],
): Record<string, Polygon> {
  const polygons = flatten(featureCollection(features)).features.sort(
    (first, second) => area(second) - area(first),
  );
  const outlines: Record<string, Polygon> = {};
  for (const { id, polygon: coarseRing } of areas) {
    const coarse = toGeoJsonPolygon(coarseRing);
    const match = polygons.find((candidate) => booleanPointInPolygon(centerOfMass(candidate), coarse));
    const widened =
      match &&
      buffer(
        simplify(match, { tolerance: SIMPLIFICATION_TOLERANCE_DEGREES, highQuality: true }),
        OUTWARD_BUFFER_M,
        { units: 'meters' },
      );
    if (!widened) continue;
    const { geometry } = truncate(
      simplify(widened, { tolerance: ROUNDED_CORNER_TOLERANCE_DEGREES, highQuality: true }),
      { precision: 5 },
    );
    const outerRing = geometry.coordinates[0] as Position[];
    outlines[id] = outerRing.slice(1).map(([lng, lat]) => [lat, lng] as [number, number]);
  }
  return outlines;
}
