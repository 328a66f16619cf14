import { useEffect } from 'react';
import { useAppContext, useAppStore } from './app-context';
import { createLocationStore } from './location-store';
import { useIsAppActive } from './use-is-app-active';

/** Keeps `lastFix` fresh while the app is in the foreground, so SOS does not wait for the GPS. */
export function useLocationTracking(): void {
  const { location } = useAppContext();
  const isAppActive = useIsAppActive();
  const permission = useAppStore(createLocationStore, (state) => state.permission);
  const refreshPermission = useAppStore(createLocationStore, (state) => state.refreshPermission);
  const recordFix = useAppStore(createLocationStore, (state) => state.recordFix);

  useEffect(() => {
    if (isAppActive) void refreshPermission();
  }, [isAppActive, refreshPermission]);

  useEffect(() => {
    if (isAppActive && permission === 'granted') return location.watchFixes(recordFix);
  }, [isAppActive, permission, location, recordFix]);
}
