export const CHECK_IN_STATES = ['active', 'confirmed', 'expired', 'alerted', 'cancelled'] as const;

/** `expired`: the deadline has passed and no alert is sent yet. `cancelled`: its last contact was deleted. */
export type CheckInState = (typeof CHECK_IN_STATES)[number];

/** The states in which a check-in still waits for "I'm safe". */
export const RUNNING_STATES: readonly CheckInState[] = ['active', 'expired', 'alerted'];

export function isRunningState(state: CheckInState): boolean {
  return RUNNING_STATES.includes(state);
}
