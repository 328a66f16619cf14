import type { CheckIn } from '@travel-safety/domain/api/check-ins';
import {
  type CheckInPhase,
  getCheckInPhase,
  getRemainingMs,
  roundUpToMinute,
} from '@travel-safety/domain/check-in/countdown';
import { formatDuration, formatGeorgiaTime } from '@travel-safety/domain/text/format';
import { checkInStatusMessages } from '../../i18n/check-in-status';
import { useLang, useMessages } from '../../i18n/language-context';
import { useServerClockValue } from '../../state/use-server-clock-value';

interface CheckInSummary {
  phase: CheckInPhase;
  title: string;
  timeLeft: string;
  deadlineText: string;
}

/** Describes the running `checkIn` for the screen and the banner. Re-renders once a minute. */
export function useCheckInSummary(checkIn: CheckIn): CheckInSummary {
  const t = useMessages(checkInStatusMessages);
  const lang = useLang();
  const phase = useServerClockValue((nowMs) => getCheckInPhase(checkIn, nowMs));
  const remainingMs = useServerClockValue((nowMs) => roundUpToMinute(getRemainingMs(checkIn, nowMs)));
  const time = formatGeorgiaTime(new Date(checkIn.deadline), lang);
  const isSentToAll = checkIn.contacts.every(({ status }) => status === 'sent' || status === 'delivered');
  return {
    phase,
    title: phase === 'alerted' && !isSentToAll ? t.partlyAlerted : t.phases[phase],
    timeLeft: t.timeLeft(formatDuration(remainingMs, lang)),
    deadlineText: phase === 'counting' ? t.alertAt(time) : t.wasDueAt(time),
  };
}
