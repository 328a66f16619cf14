import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAppContext } from './app-context';

/** Opens the route of a tapped notification. */
export function useNotificationTaps(): void {
  const { notifications } = useAppContext();
  useEffect(() => notifications.subscribeToTaps((route) => router.navigate(route)), [notifications]);
}
