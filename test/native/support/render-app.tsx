// Comes first, because it installs the mocks for Reanimated and the gesture handler.
import 'expo-router/testing-library';
import { renderAsync, screen } from '@testing-library/react-native';
import { createApp } from '@travel-safety/app/src/create-app';
import { createDeviceServices } from '@travel-safety/app/src/device/create-device-services';
import { commonMessages } from '@travel-safety/app/src/i18n/common';
import * as Location from 'expo-location';
import { NINO } from '../../support/sample-contacts';

jest.mock('@travel-safety/app/src/lazy-router', () => {
  const { ExpoRoot } = require('expo-router');
  const { getMockContext } = require('expo-router/testing-library');
  const routeContext = getMockContext(`${__dirname}/../../../app/src/app`);
  return { LazyRouter: () => <ExpoRoot context={routeContext} /> };
});
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => require('./library-mocks').createAudioMock());
jest.mock('expo-crypto', () => require('./library-mocks').createCryptoMock());
jest.mock('expo-iap', () => require('./library-mocks').createUnreachableStoreMock());
jest.mock('expo-location');
jest.mock('expo-notifications', () => require('./library-mocks').createNotificationsMock());
jest.mock('expo-sms');
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

function mockPositionInTbilisi() {
  const library = jest.mocked(Location);
  library.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
  library.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  library.getLastKnownPositionAsync.mockResolvedValue(null);
  library.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 41.6934, longitude: 44.8015, accuracy: 12 },
    timestamp: Date.now(),
  });
}

/** Renders the app with its real device adapters and no server address, after onboarding with one contact. */
export async function renderApp(stored: Record<string, unknown> = {}) {
  mockPositionInTbilisi();
  const services = createDeviceServices(undefined);
  for (const [key, value] of Object.entries({ 'settings.isOnboarded': true, contacts: [NINO], ...stored }))
    services.storage.set(key, JSON.stringify({ version: 1, value }));
  // The map views load through import(), which Jest's CommonJS runtime does not support.
  const App = createApp({ ...services, mapViews: { drawn: () => null } });
  await renderAsync(<App />);
  // The tabs mount one frame after the SOS button.
  const { tabs } = commonMessages[stored['settings.lang'] ?? 'en'];
  await screen.findAllByText(tabs.guides, { includeHiddenElements: true });
}
