import { getDistance } from 'geolib';
import type { LatLng } from '../geo/coordinates';
import { defineMessages, type Lang } from '../language';
import type { Atlas } from '../map/atlas';
import type { Segment } from '../map/planar';
import { formatDistance } from '../text/format';
import { toGridPoint } from './pack/grid';
import { isClearOfOccupiedAreas } from './pack/occupied-areas';

const bearingMessages = defineMessages({
  en: {
    directions: ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'],
    fromHere: (distance: string, direction: string) => `${distance} ${direction} of here`,
  },
  ka: {
    directions: [
      'ჩრდილოეთით',
      'ჩრდილო-აღმოსავლეთით',
      'აღმოსავლეთით',
      'სამხრეთ-აღმოსავლეთით',
      'სამხრეთით',
      'სამხრეთ-დასავლეთით',
      'დასავლეთით',
      'ჩრდილო-დასავლეთით',
    ],
    fromHere: (distance, direction) => `აქედან ${distance} ${direction}`,
  },
  ru: {
    directions: [
      'на север',
      'на северо-восток',
      'на восток',
      'на юго-восток',
      'на юг',
      'на юго-запад',
      'на запад',
      'на северо-запад',
    ],
    fromHere: (distance, direction) => `${distance} ${direction} отсюда`,
  },
});

/** A straight line from her position. */
export interface Bearing {
  distanceM: number;
  /** Clockwise from north, from 0 to 360. */
  headingDegrees: number;
}

export function getHeadingDegrees({ start, end }: Segment): number {
  return ((Math.atan2(end.x - start.x, start.y - end.y) * 180) / Math.PI + 360) % 360;
}

export function getStraightDistanceM(origin: LatLng, destination: LatLng): number {
  return getDistance(origin, destination);
}

/** Returns `null` when the line leads into, through or up to an occupied area. */
export function getSafeBearing(atlas: Atlas, origin: LatLng, destination: LatLng): Bearing | null {
  const line = { start: toGridPoint(origin), end: toGridPoint(destination) };
  if (!isClearOfOccupiedAreas(atlas.occupiedOutlines, line)) return null;
  return { distanceM: getDistance(origin, destination), headingDegrees: getHeadingDegrees(line) };
}

export function formatHeading(headingDegrees: number, lang: Lang): string {
  return bearingMessages[lang].directions[Math.round(headingDegrees / 45) % 8] as string;
}

export function formatBearing({ distanceM, headingDegrees }: Bearing, lang: Lang): string {
  return bearingMessages[lang].fromHere(formatDistance(distanceM, lang), formatHeading(headingDegrees, lang));
}
