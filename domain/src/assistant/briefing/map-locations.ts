import { getDistance } from 'geolib';
import type { LatLng } from '../../geo/coordinates';
import { mapLanguages } from '../../language';
import type { Atlas } from '../../map/atlas';
import type { LocationKind } from '../../wayfinding/pack/wayfinding-pack';
import { searchLocations } from '../../wayfinding/search/search-locations';
import type { SearchResult } from '../../wayfinding/search/search-result';
import type { NamedLocation } from '../locations/named-locations';
import { findStreetName, listPlaceNames } from '../locations/unknown-name';
import { getStem, listNameForms, listTypedForms } from '../locations/word-forms';
import { tokenizeText } from '../matching/tokenize';
import type { Inquiry } from './inquiry';
import { sortByDistance } from './nearest-findings';

const STREET_KINDS: LocationKind[] = ['mainStreet', 'street'];
const SETTLEMENT_KINDS: LocationKind[] = ['city', 'town', 'district', 'village'];
const TOWN_RADIUS_M = 15_000;
const DEFAULT_TOWN = 'Tbilisi';

/** Search also accepts prefixes and typing errors, so its results are narrowed to those with the whole `name`. */
function searchByName(
  atlas: Atlas,
  name: string,
  kinds: LocationKind[],
  origin: LatLng | null,
): SearchResult[] {
  const [token] = tokenizeText(name);
  if (!token) return [];
  const typedForms = listTypedForms(token);
  return [token.text, getStem(token)]
    .flatMap((query) => searchLocations(atlas, query, origin))
    .filter(({ kind }) => kinds.includes(kind))
    .filter((result) =>
      tokenizeText(Object.values(result.name).join(' '))
        .flatMap(listNameForms)
        .some((form) => typedForms.includes(form)),
    );
}

/** Street and village names repeat across the country, so the name includes the town. */
function createMapLocation({ name, surroundings, isOccupied, lat, lng }: SearchResult): NamedLocation {
  if (isOccupied) return { kind: 'occupied', name, position: { lat, lng } };
  return {
    kind: 'mapped',
    name: surroundings ? mapLanguages((lang) => `${name[lang]} (${surroundings[lang]})`) : name,
    position: { lat, lng },
  };
}

function isTown(location: NamedLocation): boolean {
  return location.kind === 'city' || (location.kind === 'zone' && location.name.en === location.zone.town.en);
}

/** Looks in the town that she names, or else the one she is in: "Kazbegi Avenue" is not the town of Kazbegi. */
function resolveStreet(inquiry: Inquiry, streetName: string): NamedLocation[] {
  const { text, locations, position, atlas, findLocations } = inquiry;
  const otherLocations = findLocations(tokenizeText(text.replace(streetName, '')));
  const town = otherLocations.find(isTown);
  const origin = town?.position ?? position ?? findLocations(tokenizeText(DEFAULT_TOWN))[0]?.position;
  if (!origin) return locations;

  const isLocal = (point: LatLng): boolean => getDistance(origin, point) <= TOWN_RADIUS_M;
  const isInContent = locations.some((named) => !otherLocations.includes(named) && isLocal(named.position));
  if (isInContent) return locations;
  const streets = sortByDistance(
    searchByName(atlas, streetName, STREET_KINDS, origin).filter(isLocal),
    origin,
  );
  const street = streets.find(({ kind }) => kind === 'mainStreet') ?? streets[0];
  return street
    ? [...otherLocations.filter((named) => named !== town), createMapLocation(street)]
    : locations;
}

/** Returns the inquiry's locations, completed with a street or settlement that only the map data has. */
export function resolveMapNames(inquiry: Inquiry): NamedLocation[] {
  const { text, position, atlas } = inquiry;
  const streetName = findStreetName(text);
  const locations = streetName ? resolveStreet(inquiry, streetName) : inquiry.locations;
  const [placeName] = listPlaceNames(text);
  if (locations.length > 0 || !placeName || placeName === streetName) return locations;
  return searchByName(atlas, placeName, SETTLEMENT_KINDS, position).slice(0, 1).map(createMapLocation);
}
