import { battery } from '@travel-safety/app/src/device/battery';
import { haptics } from '@travel-safety/app/src/device/haptics';
import { createKeepAwake } from '@travel-safety/app/src/device/keep-awake';
import { random } from '@travel-safety/app/src/device/random';
import { getBatteryLevelAsync } from 'expo-battery';
import { getRandomValues } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { trigger } from 'react-native-haptic-feedback';

jest.mock('expo-battery');
jest.mock('expo-keep-awake');
jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  [0.349999994, 35],
  [0, 0],
  [-1, null],
])('battery level %s is %s percent', async (level, expected) => {
  jest.mocked(getBatteryLevelAsync).mockResolvedValue(level);
  expect(await battery.getPercent()).toBe(expected);
});

test('a failed battery reading is unknown', async () => {
  jest.mocked(getBatteryLevelAsync).mockRejectedValue(new Error('Unavailable'));
  expect(await battery.getPercent()).toBeNull();
});

test('releasing one keep-awake lock leaves the other in force', () => {
  const activeTags = new Set();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void activeTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
  const keepAwake = createKeepAwake();
  const releaseFirst = keepAwake.acquireWakeLock();
  keepAwake.acquireWakeLock();
  releaseFirst();
  expect(activeTags.size).toBe(1);
});

test('an impact falls back to vibration on a phone with no haptic engine', () => {
  haptics.playImpact();
  expect(trigger).toHaveBeenCalledWith('impactHeavy', { enableVibrateFallback: true });
});

test('a token is made from the secure generator', () => {
  jest.mocked(getRandomValues).mockImplementation((bytes) => bytes.fill(1));
  expect(random.createToken()).toBe('B'.repeat(22));
});
