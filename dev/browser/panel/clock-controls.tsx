import { formatGeorgiaDateTime } from '@travel-safety/domain/text/format';
import { getGeorgiaHour } from '@travel-safety/domain/time/georgia-time';
import { type ReactElement, useEffect, useState } from 'react';
import { advanceClock, getServerTime } from '../stand-ins/clock';

const DAY_MINUTES = 24 * 60;

/** The server's clock only moves forward, so an earlier hour means that hour tomorrow. */
function advanceToHour(hour: number): Promise<void> {
  const now = getServerTime();
  const minuteOfDay = getGeorgiaHour(now) * 60 + now.getUTCMinutes();
  return advanceClock((hour * 60 - minuteOfDay + DAY_MINUTES) % DAY_MINUTES);
}

export function ClockControls(): ReactElement {
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime()), 500);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <time>{formatGeorgiaDateTime(now, 'en')}</time>
      {[1, 5, 15, 60, DAY_MINUTES].map((minutes) => (
        <button key={minutes} onClick={() => advanceClock(minutes)}>
          +{minutes < 60 ? `${minutes} min` : `${minutes / 60} h`}
        </button>
      ))}
      {[2, 6, 14, 19, 21].map((hour) => (
        <button key={hour} onClick={() => advanceToHour(hour)}>
          To {String(hour).padStart(2, '0')}:00
        </button>
      ))}
    </>
  );
}
