import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../ports';

export function createStorage(): KeyValueStorage {
  // By default, MMKV discards every key when the file's checksum fails.
  const mmkv = createMMKV({ id: 'device-store', recoveryStrategy: 'recover-on-error' });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
    clear: () => mmkv.clearAll(),
  };
}
