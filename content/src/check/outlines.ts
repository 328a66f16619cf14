import type { Polygon } from '@travel-safety/domain/content/geography';
import type { Region } from '@travel-safety/domain/content/region';
import { formatCoordinates } from '@travel-safety/domain/geo/coordinates';
import { kinks } from '@turf/kinks';
import { toGeoJsonPolygon } from '../geojson';
import { describeCoordinateError } from './coordinates';
import type { LocatedRecord } from './data-reader';
import { checkOverlaps } from './overlaps';
import type { Problem } from './problem';

interface Outline {
  polygon: Polygon;
  region?: Region;
}

function describeOutlineError({ polygon, region }: Outline): string | undefined {
  for (const [index, [lat, lng]] of polygon.entries()) {
    const cause = describeCoordinateError({ lat, lng }, region);
    if (cause) return `polygon[${index}]: ${cause}`;
  }
  const [crossing] = kinks(toGeoJsonPolygon(polygon)).features;
  if (!crossing) return undefined;
  const [lng, lat] = crossing.geometry.coordinates as [number, number];
  return `polygon: the outline crosses itself at ${formatCoordinates({ lat, lng })}`;
}

/** Checks that each outline is a simple polygon in Georgia, and that no two of the valid ones overlap. */
export function checkOutlines(records: LocatedRecord<Outline>[]): Problem[] {
  const problems: Problem[] = [];
  const validRecords: LocatedRecord<Outline>[] = [];
  for (const { file, record, value } of records) {
    const cause = describeOutlineError(value);
    if (cause) problems.push({ file, record, cause });
    else validRecords.push({ file, record, value });
  }
  return [...problems, ...checkOverlaps(validRecords)];
}
