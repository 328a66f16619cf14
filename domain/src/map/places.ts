import { getDistance } from 'geolib';
import type { Place } from '../content/place';
import type { PlaceCategory } from '../content/place-category';
import type { LatLng } from '../geo/coordinates';
import type { LocalizedText } from '../language';
import { getMapPlaceId, type MapPack } from './pack/map-pack';
import { decodePlaces, type PackedPlace } from './pack/place-codec';

export const CATEGORY_NAMES: Record<PlaceCategory, LocalizedText> = {
  police: { en: 'Police', ka: 'პოლიცია', ru: 'Полиция' },
  hospital: { en: 'Hospital', ka: 'საავადმყოფო', ru: 'Больница' },
  clinic24: { en: '24/7 clinic', ka: 'კლინიკა 24/7', ru: 'Клиника 24/7' },
  pharmacy: { en: 'Pharmacy', ka: 'აფთიაქი', ru: 'Аптека' },
  atm: { en: 'ATM', ka: 'ბანკომატი', ru: 'Банкомат' },
  toilet: { en: 'Toilet', ka: 'ტუალეტი', ru: 'Туалет' },
  metro: { en: 'Metro', ka: 'მეტრო', ru: 'Метро' },
  landmark: { en: 'Landmark', ka: 'ღირსშესანიშნაობა', ru: 'Достопримечательность' },
};

export interface MapPlace extends Place {
  /** The date of the source of a place from the map data, which no editor has confirmed. */
  mapDataAsOf?: string;
}

export interface MapDataPlaces {
  places: PackedPlace[];
  placeNames: LocalizedText[];
}

export function readMapDataPlaces({ places, placeNames }: MapPack): MapDataPlaces {
  return { places: decodePlaces(places), placeNames };
}

/** Lists the editor's places, then the map data's. A place without a name is named after its category. */
export function listMapPlaces(editorPlaces: Place[], { places, placeNames }: MapDataPlaces): MapPlace[] {
  const mapDataPlaces = places.map(([lat, lng, nameIndex, { category, asOf, phone, hours }]): MapPlace => ({
    id: getMapPlaceId(category, { lat, lng }),
    category,
    name: placeNames[nameIndex] ?? CATEGORY_NAMES[category],
    lat,
    lng,
    phone,
    hours,
    sourceIds: [],
    mapDataAsOf: asOf,
  }));
  return [...editorPlaces, ...mapDataPlaces];
}

export function getPlaceDistanceM(place: MapPlace, origin: LatLng): number {
  return getDistance(origin, place);
}
