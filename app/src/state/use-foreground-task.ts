import { useEffect } from 'react';
import type { Unsubscribe } from '../ports';
import { type AppContext, useAppContext } from './app-context';
import { useIsAppActive } from './use-is-app-active';

/** Calls `startTask` whenever the app enters the foreground, and stops the task when the app leaves it. */
export function useForegroundTask(startTask: (context: AppContext) => Unsubscribe): void {
  const context = useAppContext();
  const isAppActive = useIsAppActive();
  useEffect(() => (isAppActive ? startTask(context) : undefined), [isAppActive, startTask, context]);
}
