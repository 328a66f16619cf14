import { getGeorgiaHour, getGeorgiaIsoDate } from './georgia-time';
import { HOUR_MS } from './units';

export type Period = 'day' | 'night';

const NIGHT_START_HOUR = 21;
const NIGHT_END_HOUR = 6;

export function periodAt(instant: Date): Period {
  const hour = getGeorgiaHour(instant);
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR ? 'night' : 'day';
}

/** Identifies one particular day or night, by the date on which it began. */
export function getPeriodKey(instant: Date): string {
  const startDate = getGeorgiaIsoDate(new Date(instant.getTime() - NIGHT_END_HOUR * HOUR_MS));
  return `${startDate} ${periodAt(instant)}`;
}
