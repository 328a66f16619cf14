import type { Polygon } from '@travel-safety/domain/content/geography';
import type { Place } from '@travel-safety/domain/content/place';
import type { Zone } from '@travel-safety/domain/content/zone';
import { feature, point } from '@turf/helpers';
import type * as GeoJSON from 'geojson';

export function toGeoJsonPolygon(polygon: Polygon): GeoJSON.Polygon {
  const ring = [...polygon, ...polygon.slice(0, 1)].map(([lat, lng]) => [lng, lat]);
  return { type: 'Polygon', coordinates: [ring] };
}

/** A feature's properties are its whole record. */
export function toFeatureCollection(zones: Zone[], places: Place[]): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [
      ...zones.map((zone) => feature(toGeoJsonPolygon(zone.polygon), zone, { id: zone.id })),
      ...places.map((place) => point([place.lng, place.lat], place, { id: place.id })),
    ],
  };
}
