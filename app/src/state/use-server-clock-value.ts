import { useAppStore } from './app-context';
import { createServerClockStore } from './server-clock-store';
import { useClockValue } from './use-clock-value';

/** `useClockValue` on the server's clock. */
export function useServerClockValue<Value>(select: (serverNowMs: number) => Value): Value {
  const offsetMs = useAppStore(createServerClockStore, (state) => state.offsetMs);
  return useClockValue((now) => select(now.getTime() + offsetMs));
}
