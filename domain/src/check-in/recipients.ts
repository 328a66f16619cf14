import type { CheckInContact } from '../api/check-ins';

/** Compares the fields that the server holds, in any order. */
export function haveSameRecipients(
  first: readonly CheckInContact[],
  second: readonly CheckInContact[],
): boolean {
  return (
    first.length === second.length &&
    first.every(({ name, phoneE164, lang }) =>
      second.some((other) => other.name === name && other.phoneE164 === phoneE164 && other.lang === lang),
    )
  );
}
