import { createLocationProvider } from '@travel-safety/app/src/device/location';
import { isImpreciseFix } from '@travel-safety/domain/geo/fix-quality';
import * as Location from 'expo-location';
import { setImmediate as flushPromises } from 'node:timers/promises';

jest.mock('expo-location');
const library = jest.mocked(Location);

function buildPosition(accuracy: number | null) {
  return { coords: { latitude: 41.6934, longitude: 44.8015, accuracy }, timestamp: 1_800_000_000_000.731 };
}

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expected) => {
  library.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  expect(await createLocationProvider().getPermission()).toBe(expected);
});

test('a refused prompt is denied even if the system allows another', async () => {
  library.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  expect(await createLocationProvider().requestPermission()).toBe('denied');
});

test('a fix has whole metres and whole milliseconds', async () => {
  library.getCurrentPositionAsync.mockResolvedValue(buildPosition(11.3));
  expect(await createLocationProvider().getCurrentFix()).toEqual({
    lat: 41.6934,
    lng: 44.8015,
    accuracyM: 12,
    timestampMs: 1_800_000_000_000,
  });
});

test('approximate location yields a fix that is marked imprecise', async () => {
  library.getCurrentPositionAsync.mockResolvedValue(buildPosition(2000));
  expect(isImpreciseFix(await createLocationProvider().getCurrentFix())).toBe(true);
});

test.each([0, -1, null])('accuracy %s is reported as unknown', async (accuracy) => {
  library.getLastKnownPositionAsync.mockResolvedValue(buildPosition(accuracy));
  expect(await createLocationProvider().getLastKnownFix()).toMatchObject({ accuracyM: null });
});

test('a phone with no last known position yields null', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(null);
  expect(await createLocationProvider().getLastKnownFix()).toBeNull();
});

test.each([
  [true, [false, false]],
  [false, [true, false]],
])(
  'with location services enabled = %s, two requests may show the settings dialog: %j',
  async (isEnabled, expected) => {
    library.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
    library.getCurrentPositionAsync.mockResolvedValue(buildPosition(10));
    const location = createLocationProvider();
    await Promise.all([location.getCurrentFix(), location.getCurrentFix()]);
    expect(
      library.getCurrentPositionAsync.mock.calls.map(([options]) => options.mayShowUserSettingsDialog),
    ).toEqual(expected);
  },
);

test('the watch has no distance filter, so a stationary phone keeps reporting', () => {
  library.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  createLocationProvider().watchFixes(jest.fn());
  expect(library.watchPositionAsync.mock.lastCall[0]).toMatchObject({
    distanceInterval: 0,
    accuracy: Location.Accuracy.High,
  });
});

test('a watch that is stopped before it has started is still removed', async () => {
  const remove = jest.fn();
  library.watchPositionAsync.mockResolvedValue({ remove });
  const unsubscribe = createLocationProvider().watchFixes(jest.fn());
  unsubscribe();
  await flushPromises();
  expect(remove).toHaveBeenCalledTimes(1);
});
