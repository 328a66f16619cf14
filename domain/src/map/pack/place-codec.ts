import type { PlaceCategory } from '../../content/place-category';
import { decodeRows, encodeRows } from './row-codec';

/** About 1 m. */
const UNITS_PER_DEGREE = 1e5;

interface PlaceAttributes {
  category: PlaceCategory;
  asOf: string;
  phone?: string;
  hours?: string;
}

/** `nameIndex` is an index into `placeNames`, or NO_NAME. */
export type PackedPlace = [lat: number, lng: number, nameIndex: number, attributes: PlaceAttributes];

type PlaceRow = [latUnits: number, lngUnits: number, nameIndex: number, attributeSetIndex: number];

export interface EncodedPlaces {
  rows: string;
  /** Distinct values. Most places have only a category and a date, and so share one. */
  attributeSets: PlaceAttributes[];
}

function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

/** Rounds to the precision that `encodePlaces` keeps. */
export function roundPlaceDegrees(degrees: number): number {
  return toUnits(degrees) / UNITS_PER_DEGREE;
}

export function encodePlaces(places: PackedPlace[]): EncodedPlaces {
  const attributeSetByJson = new Map(
    places.map(([, , , attributes]) => [JSON.stringify(attributes), attributes]),
  );
  const jsonKeys = [...attributeSetByJson.keys()];
  const rows = places.map(([lat, lng, nameIndex, attributes]): PlaceRow => [
    toUnits(lat),
    toUnits(lng),
    nameIndex,
    jsonKeys.indexOf(JSON.stringify(attributes)),
  ]);
  return { rows: encodeRows(rows), attributeSets: [...attributeSetByJson.values()] };
}

export function decodePlaces({ rows, attributeSets }: EncodedPlaces): PackedPlace[] {
  return decodeRows<PlaceRow>(rows, 4).map((row) => [
    row[0] / UNITS_PER_DEGREE,
    row[1] / UNITS_PER_DEGREE,
    row[2],
    attributeSets[row[3]] as PlaceAttributes,
  ]);
}
