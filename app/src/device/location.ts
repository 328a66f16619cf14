import type { Fix } from '@travel-safety/domain/geo/coordinates';
import * as Location from 'expo-location';
import type { LocationProvider } from '../ports';
import { toCurrentPermission, toRequestResult } from './permission';

const WATCH_OPTIONS: Location.LocationOptions = {
  // Below High, Android does not use the GPS, which is the only source without a network.
  accuracy: Location.Accuracy.High,
  // With any distance filter, a stationary phone reports nothing and its last fix goes stale.
  distanceInterval: 0,
  timeInterval: 3000,
  // Android's dialog pauses the app, and each return to the foreground starts a new watch: it would reopen forever.
  mayShowUserSettingsDialog: false,
};

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // An unknown accuracy is 0 on Android and negative on iOS.
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? Math.ceil(coords.accuracy) : null,
    // iOS reports fractions of a millisecond.
    timestampMs: Math.floor(timestamp),
  };
}

export function createLocationProvider(): LocationProvider {
  let hasShownSettingsDialog = false;

  return {
    getPermission: async () => toCurrentPermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () => toRequestResult(await Location.requestForegroundPermissionsAsync()),

    async getCurrentFix() {
      // Android can offer to switch location on. Its dialog covers SOS, so it appears at most once per launch.
      const mayShowUserSettingsDialog =
        !(await Location.hasServicesEnabledAsync()) && !hasShownSettingsDialog;
      if (mayShowUserSettingsDialog) hasShownSettingsDialog = true;
      return toFix(
        await Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.High,
          mayShowUserSettingsDialog,
        }),
      );
    },

    async getLastKnownFix() {
      const position = await Location.getLastKnownPositionAsync();
      return position && toFix(position);
    },

    watchFixes(listener) {
      // A watch that cannot start yields no fixes, and the screens then show the age of the last one.
      const pendingSubscription = Location.watchPositionAsync(WATCH_OPTIONS, (position) =>
        listener(toFix(position)),
      ).catch(() => null);
      return () => void pendingSubscription.then((subscription) => subscription?.remove());
    },
  };
}
