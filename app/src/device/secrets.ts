import * as SecureStore from 'expo-secure-store';
import type { SecretStorage } from '../ports';

// The default class is unreadable once the phone locks, which would fail an "I'm safe" sent as she pockets it.
// THIS_DEVICE_ONLY stops a backup from restoring the install's token on a second phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStorage = {
  get: (key) => SecureStore.getItemAsync(key, OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
