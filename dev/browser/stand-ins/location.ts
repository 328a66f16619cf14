import type { LocationProvider } from '@travel-safety/app/src/ports';
import type { Fix } from '@travel-safety/domain/geo/coordinates';
import { MINUTE_MS } from '@travel-safety/domain/time/units';
import { requestPermission, simulatedDevice } from '../simulated-device';
import { clock } from './clock';

const WATCH_INTERVAL_MS = 5000;

function readFix(): Promise<Fix> {
  const { position, accuracyM, fixAgeMinutes, isGpsResponsive } = simulatedDevice.getState();
  return new Promise((resolve) => {
    if (isGpsResponsive)
      resolve({ ...position, accuracyM, timestampMs: clock.now().getTime() - fixAgeMinutes * MINUTE_MS });
  });
}

export const location: LocationProvider = {
  getPermission: async () => simulatedDevice.getState().locationPermission,
  requestPermission: async () => requestPermission('locationPermission'),
  getCurrentFix: readFix,
  getLastKnownFix: readFix,
  watchFixes(listener) {
    function emitFix(): void {
      if (simulatedDevice.getState().locationPermission === 'granted') void readFix().then(listener);
    }
    emitFix();
    const timer = setInterval(emitFix, WATCH_INTERVAL_MS);
    const unsubscribe = simulatedDevice.subscribe((state, previous) => {
      if (state.events === previous.events) emitFix();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
};
