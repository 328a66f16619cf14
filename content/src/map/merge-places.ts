import type { Place } from '@travel-safety/domain/content/place';
import { PLACE_CATEGORIES, type PlaceCategory } from '@travel-safety/domain/content/place-category';
import { parsePhone } from '@travel-safety/domain/input/phone';
import { LANGUAGES, type LocalizedText } from '@travel-safety/domain/language';
import { getMapPlaceId } from '@travel-safety/domain/map/pack/map-pack';
import { type PackedPlace, roundPlaceDegrees } from '@travel-safety/domain/map/pack/place-codec';
import { CATEGORY_NAMES, type MapDataPlaces } from '@travel-safety/domain/map/places';
import { foldText } from '@travel-safety/domain/text/normalize';
import { distance } from '@turf/distance';
import type { ExcludedPlaces } from './excluded-places';
import type { MapData, MapProperties } from './map-data';
import { capitalizeFirstLetter, NameTable } from './name-table';

interface Candidate extends Pick<Place, 'category' | 'lat' | 'lng'> {
  name?: LocalizedText;
}

// Within this distance of an editor's place of the same kind, a place is its duplicate whatever its name.
const DUPLICATE_RADIUS_M: Record<PlaceCategory, number> = {
  police: 60,
  hospital: 80,
  clinic24: 80,
  pharmacy: 10,
  atm: 10,
  toilet: 20,
  metro: 150,
  landmark: 50,
};

// A fortress or a hospital is large, so two records of it can be far apart.
const LARGE_SITE_RADIUS_M = 400;
const NAME_STEM_LENGTH = 5;

// Mappers often tag each building of a hospital or a police station. Within this distance, unnamed ones are one place.
const CAMPUS_RADIUS_M: Partial<Record<PlaceCategory, number>> = { police: 100, hospital: 150 };
const BUILDING_RADIUS_M = 30;

function getKind({ category }: Candidate): PlaceCategory {
  return category === 'clinic24' ? 'hospital' : category;
}

function isNear(first: Candidate, second: Candidate, radiusM: number): boolean {
  if (Math.abs(first.lat - second.lat) > 0.01 || getKind(first) !== getKind(second)) return false;
  return distance([first.lng, first.lat], [second.lng, second.lat], { units: 'meters' }) <= radiusM;
}

/** Compares the first `length` letters, in each language. */
function isSameLargeSite(first: Candidate, second: Candidate, length: number): boolean {
  if (!isNear(first, second, LARGE_SITE_RADIUS_M)) return false;
  const [firstName, secondName] = [first.name, second.name];
  if (!firstName || !secondName || !['hospital', 'landmark'].includes(getKind(first))) return false;
  return LANGUAGES.some(
    (lang) => foldText(firstName[lang]).slice(0, length) === foldText(secondName[lang]).slice(0, length),
  );
}

function hasOwnName({ category, name }: Candidate): boolean {
  return name !== undefined && name.en.toLowerCase() !== CATEGORY_NAMES[category].en.toLowerCase();
}

function isSameCampus(candidate: Candidate, place: Candidate): boolean {
  const radiusM = CAMPUS_RADIUS_M[candidate.category];
  if (radiusM === undefined || !isNear(candidate, place, radiusM)) return false;
  return !hasOwnName(candidate) || isNear(candidate, place, BUILDING_RADIUS_M);
}

function isExcluded({ kind, name = '' }: MapProperties, exclusions: ExcludedPlaces[]): boolean {
  return exclusions.some(
    ({ category, nameParts }) =>
      category === kind && nameParts.some((part) => name.toLowerCase().includes(part.toLowerCase())),
  );
}

function getContact({ phone = '', opening_hours: hours }: MapProperties): Pick<Place, 'phone' | 'hours'> {
  // OpenStreetMap separates several numbers with semicolons.
  const parsedPhone = parsePhone(phone.split(';')[0] ?? '');
  return { phone: parsedPhone.ok ? parsedPhone.value : undefined, hours };
}

/** Packs the map data's places, less the excluded ones and those that duplicate another or an editor's place. */
export function mergePlaces(
  { places: features, manifest }: Pick<MapData, 'places' | 'manifest'>,
  editorPlaces: Place[],
  exclusions: ExcludedPlaces[],
): MapDataPlaces {
  const nameTable = new NameTable(features);
  const placeById = new Map<string, PackedPlace>();
  const candidates = features.flatMap((feature) => {
    const category = PLACE_CATEGORIES.find((candidate) => candidate === feature.properties.kind);
    if (!category || isExcluded(feature.properties, exclusions)) return [];
    const [lng, lat] = feature.geometry.coordinates.map(roundPlaceDegrees) as [number, number];
    const nameIndex = nameTable.getNameIndex(feature);
    return { category, lat, lng, name: nameTable.names[nameIndex], nameIndex, feature };
  });
  // Named places first, so that the unnamed one of two duplicates is dropped.
  candidates.sort((first, second) => Number(hasOwnName(second)) - Number(hasOwnName(first)));

  const accepted: Candidate[] = [];
  for (const candidate of candidates) {
    const { category, lat, lng, nameIndex, feature } = candidate;
    const id = getMapPlaceId(category, candidate);
    const isDuplicate =
      placeById.has(id) ||
      accepted.some(
        (place) => isSameCampus(candidate, place) || isSameLargeSite(candidate, place, Infinity),
      ) ||
      editorPlaces.some(
        (place) =>
          isNear(candidate, place, DUPLICATE_RADIUS_M[category]) ||
          isSameCampus(candidate, place) ||
          isSameLargeSite(candidate, place, NAME_STEM_LENGTH),
      );
    if (isDuplicate) continue;

    const asOf = feature.properties.as_of ?? manifest?.asOf ?? 'undated';
    placeById.set(id, [lat, lng, nameIndex, { category, asOf, ...getContact(feature.properties) }]);
    accepted.push(candidate);
  }
  const placeNames = nameTable.names.map(({ en, ka, ru }) => ({
    en: capitalizeFirstLetter(en),
    ka,
    ru: capitalizeFirstLetter(ru),
  }));
  return { places: [...placeById.values()], placeNames };
}
