import { getPeriodKey, type Period, periodAt } from '@travel-safety/domain/time/period';
import { useCallback, useState } from 'react';
import { useClockValue } from '../../state/use-clock-value';

/** Her choice of period lasts until the next 21:00 or 06:00, even if the app is suspended at that time. */
export function useShownPeriod(): [Period, (period: Period) => void] {
  const currentPeriod = useClockValue(periodAt);
  const periodKey = useClockValue(getPeriodKey);
  const [choice, setChoice] = useState<{ period: Period; periodKey: string } | null>(null);
  const choosePeriod = useCallback((period: Period) => setChoice({ period, periodKey }), [periodKey]);
  return [choice?.periodKey === periodKey ? choice.period : currentPeriod, choosePeriod];
}
