import { useEffect, useReducer } from 'react';
import { useAppContext } from './app-context';

const POLL_INTERVAL_MS = 250;

/** Returns `select(now)` and re-renders only when that value changes. `select` must return a stable value. */
export function useClockValue<Value>(select: (now: Date) => Value): Value {
  const { clock } = useAppContext();
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const value = select(clock.now());

  useEffect(() => {
    const timer = setInterval(() => {
      if (select(clock.now()) !== value) rerender();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, select, value]);

  return value;
}
