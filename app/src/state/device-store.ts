import { z } from 'zod';
import type { KeyValueStorage } from '../ports';

export interface StoredKey<Value> {
  name: string;
  schema: z.ZodType<Value>;
  /** Starts at 1. Raising it requires an entry in `migrations`. */
  version: number;
  /** `migrations[n]` converts a value of version `n` to version `n + 1`. */
  migrations?: Record<number, (value: unknown) => unknown>;
}

export interface DeviceStore {
  /** Returns `undefined` when `key` is absent or damaged. Other keys are unaffected. */
  read<Value>(key: StoredKey<Value>): Value | undefined;
  write<Value>(key: StoredKey<Value>, value: NoInfer<Value>): void;
  remove(key: StoredKey<unknown>): void;
  /** Erases all but `keptKeys`, and ignores later writes: a request in flight must not store anything again. */
  eraseAndClose(keptKeys: StoredKey<unknown>[]): void;
}

export function defineStoredKey<Value>(key: StoredKey<Value>): StoredKey<Value> {
  return key;
}

const envelopeSchema = z.object({ version: z.int().positive(), value: z.unknown() });

function parseStoredValue<Value>(key: StoredKey<Value>, text: string): Value {
  let { version, value } = envelopeSchema.parse(JSON.parse(text));
  for (; version < key.version; version++) {
    const migrate = key.migrations?.[version];
    if (!migrate) throw new Error(`Key ${key.name} has no migration from version ${version}.`);
    value = migrate(value);
  }
  return key.schema.parse(value);
}

export function createDeviceStore(storage: KeyValueStorage): DeviceStore {
  let isClosed = false;
  return {
    read(key) {
      try {
        const text = storage.get(key.name);
        return text === undefined ? undefined : parseStoredValue(key, text);
      } catch {
        return undefined;
      }
    },
    write(key, value) {
      if (!isClosed) storage.set(key.name, JSON.stringify({ version: key.version, value }));
    },
    remove: (key) => storage.remove(key.name),
    eraseAndClose(keptKeys) {
      isClosed = true;
      const keptEntries = keptKeys.map(({ name }) => ({ name, text: storage.get(name) }));
      // Removing the keys one by one would leave their bytes in MMKV's append-only file.
      storage.clear();
      for (const { name, text } of keptEntries) {
        if (text !== undefined) storage.set(name, text);
      }
    },
  };
}
