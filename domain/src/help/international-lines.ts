import { parsePhoneNumberWithError } from 'libphonenumber-js/max';
import type { Embassy, Mission, PhoneLine } from '../content/embassy';

const MAX_LINE_COUNT = 3;
/** Numbers of these types often connect only within their own country. */
const DOMESTIC_NUMBER_TYPES = ['TOLL_FREE', 'SHARED_COST', 'PREMIUM_RATE'];

export interface InternationalLine {
  line: PhoneLine;
  displayNumber: string;
  /** Absent for an after-hours or ministry line. */
  mission?: Mission;
}

function isInternational({ phone }: PhoneLine): boolean {
  return !DOMESTIC_NUMBER_TYPES.includes(parsePhoneNumberWithError(phone).getType() ?? '');
}

/** Lists the lines that a contact can dial from any country: the first mission's, then the emergency lines. */
export function listInternationalLines({ missions, emergencyLines }: Embassy): InternationalLine[] {
  const missionLines = missions.flatMap((mission) =>
    mission.lines.filter(isInternational).map((line) => ({ line, mission })),
  );
  const otherLines = emergencyLines.filter(isInternational).map((line) => ({ line }));
  return [...missionLines.slice(0, 1), ...otherLines].slice(0, MAX_LINE_COUNT).map((entry) => ({
    ...entry,
    displayNumber: parsePhoneNumberWithError(entry.line.phone).formatInternational(),
  }));
}
