import { useSegments } from 'expo-router';
import { useLayoutEffect } from 'react';
import { useAppStore } from '../../state/app-context';
import { createLayoutStore } from '../../state/layout-store';
import { createSettingsStore } from '../../state/settings-store';

/** Copies the kind of the current route to the layout store, for the SOS button, which is outside the router. */
export function useTabScreenTracking(): void {
  const setTabScreen = useAppStore(createLayoutStore, (layout) => layout.setTabScreen);
  const isOnboarded = useAppStore(createSettingsStore, (settings) => settings.isOnboarded);
  // On a first start the segments name the tabs for one render, until the guard redirects to onboarding.
  const isTabScreen = useSegments()[0] === '(tabs)' && isOnboarded;
  useLayoutEffect(() => {
    setTabScreen(isTabScreen);
    // The crash screen replaces the caller, and has no tab bar.
    return () => setTabScreen(false);
  }, [isTabScreen, setTabScreen]);
}
