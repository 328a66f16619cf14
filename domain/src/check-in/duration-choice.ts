import { MAX_CHECK_IN_MINUTES, MIN_CHECK_IN_MINUTES } from './duration';

const FINE_STEP_MINUTES = 15;
const COARSE_STEP_MINUTES = 60;
const COARSE_FROM_MINUTES = 180;

function clampMinutes(minutes: number): number {
  return Math.min(MAX_CHECK_IN_MINUTES, Math.max(MIN_CHECK_IN_MINUTES, minutes));
}

/** Returns the allowed duration nearest to `text`, or `undefined` when `text` is not a positive number. */
export function parseCheckInMinutes(text: string): number | undefined {
  const minutes = Number(text);
  return minutes > 0 ? clampMinutes(Math.ceil(minutes)) : undefined;
}

export function increaseMinutes(minutes: number): number {
  const step = minutes >= COARSE_FROM_MINUTES ? COARSE_STEP_MINUTES : FINE_STEP_MINUTES;
  return clampMinutes((Math.floor(minutes / step) + 1) * step);
}

export function decreaseMinutes(minutes: number): number {
  const step = minutes > COARSE_FROM_MINUTES ? COARSE_STEP_MINUTES : FINE_STEP_MINUTES;
  return clampMinutes((Math.ceil(minutes / step) - 1) * step);
}
