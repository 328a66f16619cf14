import { useEffect } from 'react';
import { useAppContext } from '../app-context';
import { useForegroundTask } from '../use-foreground-task';
import { useIsAppActive } from '../use-is-app-active';
import { startCheckInNotifications } from './check-in-notifications';
import { startCheckInSync } from './check-in-sync';
import { createReminderStore } from './reminder-store';

export function useCheckInTasks(): void {
  const context = useAppContext();
  const isAppActive = useIsAppActive();
  useEffect(() => startCheckInNotifications(context), [context]);
  useForegroundTask(startCheckInSync);
  useEffect(() => {
    if (isAppActive) void context.getStore(createReminderStore).getState().refreshPermission();
  }, [isAppActive, context]);
}
