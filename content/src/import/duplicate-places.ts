import { getPointDistance } from '@travel-safety/domain/map/planar';
import { foldText } from '@travel-safety/domain/text/normalize';
import type { Point } from 'geojson';
import type { MapFeature } from '../map/map-data';
import { toMetres } from './geometry';
import type { PlaceKind } from './tags';

type Place = MapFeature<Point>;

const DUPLICATE_RADIUS_M: Record<PlaceKind, number> = {
  atm: 10,
  toilet: 15,
  pharmacy: 20,
  police: 50,
  hospital: 100,
  landmark: 100,
  metro: 200,
};

const MERGED_PROPERTIES = ['name', 'name_en', 'name_ru', 'phone', 'opening_hours'] as const;

function listFoldedNames({ properties: { name, name_en, name_ru } }: Place): string[] {
  return [name, name_en, name_ru].filter((text) => text !== undefined).map(foldText);
}

/** Neighbours with different names are different places: competing pharmacies often share a wall. */
function isDuplicate(first: Place, second: Place): boolean {
  if (first.properties.kind !== second.properties.kind) return false;
  const distanceM = getPointDistance(
    toMetres(first.geometry.coordinates),
    toMetres(second.geometry.coordinates),
  );
  if (distanceM > DUPLICATE_RADIUS_M[first.properties.kind as PlaceKind]) return false;
  if (!first.properties.name || !second.properties.name) return true;
  return listFoldedNames(first).some((name) => listFoldedNames(second).includes(name));
}

/** Keeps the first record of each place, and fills its missing properties from the later ones. */
export function mergeDuplicatePlaces(places: Place[]): Place[] {
  const mergedPlaces: Place[] = [];
  for (const place of places) {
    const original = mergedPlaces.find((candidate) => isDuplicate(candidate, place));
    if (original) {
      for (const key of MERGED_PROPERTIES) original.properties[key] ??= place.properties[key];
    } else {
      mergedPlaces.push({ ...place, properties: { ...place.properties } });
    }
  }
  return mergedPlaces;
}
