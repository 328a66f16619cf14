import { getGeorgiaHour } from './georgia-time';

export type Period = 'day' | 'night';

const NIGHT_START_HOUR = 21;
const NIGHT_END_HOUR = 6;

export function periodAt(instant: Date): Period {
  const hour = getGeorgiaHour(instant);
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR ? 'night' : 'day';
}
