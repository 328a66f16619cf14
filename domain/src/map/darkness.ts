import { getPosition } from 'suncalc';
import type { LatLng } from '../geo/coordinates';
import { getGeorgiaHour } from '../time/georgia-time';
import { periodAt } from '../time/period';

const CIVIL_TWILIGHT_ALTITUDE_DEGREES = -6;

export type DaytimeDarkness = 'alreadyDark' | 'stillDark';

/** Reports darkness during the day period, when the night score is the better guide. Otherwise returns `null`. */
export function getDaytimeDarkness({ lat, lng }: LatLng, instant: Date): DaytimeDarkness | null {
  if (periodAt(instant) === 'night') return null;
  if (getPosition(instant, lat, lng).altitude > CIVIL_TWILIGHT_ALTITUDE_DEGREES) return null;
  return getGeorgiaHour(instant) < 12 ? 'stillDark' : 'alreadyDark';
}
