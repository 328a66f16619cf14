import type { OccupiedArea } from '@travel-safety/domain/content/occupied-area';
import type { Place } from '@travel-safety/domain/content/place';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { toGeoJsonPolygon } from '../geojson';
import { describeCoordinateError } from './coordinates';
import type { LocatedRecord } from './data-reader';
import type { Problem } from './problem';

export function checkPlacePositions(
  places: LocatedRecord<Place>[],
  occupiedAreas: OccupiedArea[],
): Problem[] {
  const areas = occupiedAreas.map(({ id, polygon }) => ({ id, geometry: toGeoJsonPolygon(polygon) }));
  return places.flatMap(({ file, record, value: place }) => {
    const coordinateError = describeCoordinateError(place, place.sight?.region);
    if (coordinateError) return [{ file, record, cause: coordinateError }];
    return areas
      .filter(({ geometry }) => booleanPointInPolygon([place.lng, place.lat], geometry))
      .map(({ id }) => ({ file, record, cause: `the position is inside the occupied area ${id}` }));
  });
}
