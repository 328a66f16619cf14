import { getDistance } from 'geolib';
import type { Place } from '../content/place';
import type { LatLng } from '../geo/coordinates';

export interface Clinic {
  place: Place;
  /** In a straight line; `null` when her position is unknown. */
  distanceM: number | null;
}

/** Lists clinics and hospitals nearest first, or in the editor's order when `origin` is null. */
export function listClinics(places: readonly Place[], origin: LatLng | null): Clinic[] {
  return places
    .filter(({ category }) => category === 'clinic24' || category === 'hospital')
    .map((place) => ({ place, distanceM: origin && getDistance(origin, place) }))
    .sort((first, second) => (first.distanceM ?? 0) - (second.distanceM ?? 0));
}
