import { secrets } from '@travel-safety/app/src/device/secrets';
import { createStorage } from '@travel-safety/app/src/device/storage';
import { setItemAsync } from 'expo-secure-store';

// Under Jest, MMKV uses its own in-memory implementation but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('a stored value is read back', () => {
  const storage = createStorage();
  storage.set('name', 'ნინო');
  expect(storage.get('name')).toBe('ნინო');
});

test('a removed key reads as undefined', () => {
  const storage = createStorage();
  storage.set('name', 'Nino');
  storage.remove('name');
  expect(storage.get('name')).toBeUndefined();
});

test('a secret stays readable while the phone is locked, on this device only', async () => {
  await secrets.set('install-token', 'secret');
  expect(setItemAsync).toHaveBeenCalledWith('install-token', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
