import type { Permission } from '../ports';

/** The fields of Expo's permission response that decide the state. */
interface PermissionResponse {
  status: string;
  canAskAgain: boolean;
}

/**
 * Returns `undetermined` whenever the system would still show its prompt. Android reports `denied` after one
 * refusal although it allows a second prompt, and for notifications even before the first.
 */
export function toCurrentPermission({ status, canAskAgain }: PermissionResponse): Permission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function toRequestResult({ status }: PermissionResponse): Permission {
  return status === 'granted' ? 'granted' : 'denied';
}
