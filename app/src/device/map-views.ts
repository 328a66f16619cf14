import Constants from 'expo-constants';
import { lazy } from 'react';
import { Platform } from 'react-native';
import type { MapViews } from '../ports';

/** Both views load lazily, which keeps their libraries out of the path to the SOS button. */
export function createMapViews(): MapViews {
  // Google's view crashes the app when the build has no key.
  const hasKeyByPlatform = Constants.expoConfig?.extra?.hasGoogleMapsKey as
    Record<string, boolean> | undefined;
  return {
    drawn: lazy(async () => ({ default: (await import('../map/drawn/drawn-map-view')).DrawnMapView })),
    google: hasKeyByPlatform?.[Platform.OS]
      ? lazy(async () => ({ default: (await import('./google-map/google-map-view')).GoogleMapView }))
      : undefined,
  };
}
