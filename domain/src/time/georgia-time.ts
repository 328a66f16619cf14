import { HOUR_MS } from './units';

// Georgia has no daylight saving time, so a fixed offset needs no time zone database.
const GEORGIA_UTC_OFFSET_MS = 4 * HOUR_MS;

function shiftToGeorgia(instant: Date): Date {
  return new Date(instant.getTime() + GEORGIA_UTC_OFFSET_MS);
}

/** Returns the hour in Georgia, 0 to 23. */
export function getGeorgiaHour(instant: Date): number {
  return shiftToGeorgia(instant).getUTCHours();
}

/** Returns the time in Georgia as `HH:MM`. */
export function formatGeorgiaClock(instant: Date): string {
  return shiftToGeorgia(instant).toISOString().slice(11, 16);
}

/** Returns the date in Georgia as `YYYY-MM-DD`. */
export function getGeorgiaIsoDate(instant: Date): string {
  return shiftToGeorgia(instant).toISOString().slice(0, 10);
}
