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
    here: (distance: string, direction: string) => `${distance} ${direction} of here`,
    there: (distance: string, direction: string) => `${distance} ${direction} of there`,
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
    here: (distance, direction) => `აქედან ${distance} ${direction}`,
    there: (distance, direction) => `იქიდან ${distance} ${direction}`,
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
    here: (distance, direction) => `${distance} ${direction} отсюда`,
    there: (distance, direction) => `${distance} ${direction} оттуда`,
  },
});

/** Whether a bearing starts at her position, or at a place that she is going to. */
export type Viewpoint = 'here' | 'there';

/** A straight line. */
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

export function formatBearing(
  { distanceM, headingDegrees }: Bearing,
  lang: Lang,
  viewpoint: Viewpoint = 'here',
): string {
  return bearingMessages[lang][viewpoint](
    formatDistance(distanceM, lang),
    formatHeading(headingDegrees, lang),
  );
}
