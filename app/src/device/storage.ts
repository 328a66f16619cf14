import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../ports';

export function createStorage(): KeyValueStorage {
  // By default, MMKV discards every key when the file's checksum fails.
  return createMMKV({ id: 'device-store', recoveryStrategy: 'recover-on-error' });
}
