import { useEffect } from 'react';
import { useAppContext } from './app-context';

/** Keeps the display on while the calling component is mounted. */
export function useKeepAwake(): void {
  const { keepAwake } = useAppContext();
  useEffect(() => keepAwake.acquireWakeLock(), [keepAwake]);
}
