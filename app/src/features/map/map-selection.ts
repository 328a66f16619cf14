import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import type { MapPlace } from '@travel-safety/domain/map/places';

/** What the Map's sheet shows. */
export type MapSelection =
  | { kind: 'point'; position: LatLng }
  | { kind: 'place'; position: MapPlace; otherPlaces: MapPlace[] }
  | { kind: 'legend'; position?: undefined };
