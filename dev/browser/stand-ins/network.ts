import type { HttpTransport, NetworkMonitor } from '@travel-safety/app/src/ports';
import { getApiUrl, simulatedDevice } from '../simulated-device';

// The browser's own offline mode also disconnects the simulated phone.
window.addEventListener('online', () => simulatedDevice.setState({ isOnline: true }));
window.addEventListener('offline', () => simulatedDevice.setState({ isOnline: false }));

export const network: NetworkMonitor = {
  subscribe(listener) {
    listener(simulatedDevice.getState().isOnline);
    return simulatedDevice.subscribe((state, previous) => {
      if (state.isOnline !== previous.isOnline) listener(state.isOnline);
    });
  },
};

export const http: HttpTransport = {
  baseUrl: getApiUrl(),
  async fetch(url, init) {
    if (!simulatedDevice.getState().isOnline) throw new TypeError('Network request failed');
    return fetch(url, init);
  },
};
