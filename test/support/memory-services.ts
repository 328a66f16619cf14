import type { Services } from '@travel-safety/app/src/ports';
import { createAppContext } from '@travel-safety/app/src/state/app-context';
import { createUrlToken } from '@travel-safety/domain/text/url-token';
import { randomFillSync, randomUUID } from 'node:crypto';

export function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    values,
    get: (key: string) => values.get(key),
    set: (key: string, value: string) => void values.set(key, value),
    remove: (key: string) => void values.delete(key),
    clear: () => values.clear(),
  };
}

export function createMemorySecrets() {
  const storage = createMemoryStorage();
  return {
    get: async (key: string) => storage.get(key) ?? null,
    set: async (key: string, value: string) => storage.set(key, value),
    remove: async (key: string) => storage.remove(key),
  };
}

/** Builds an app context for store tests. Pass the services that the store under test uses. */
export function createTestContext(services: Partial<Services> = {}) {
  const defaultServices = {
    clock: { now: () => new Date() },
    monotonicClock: { getElapsedMs: () => performance.now() },
    storage: createMemoryStorage(),
    secrets: createMemorySecrets(),
    network: { subscribe: () => () => undefined },
    random: { createUuid: randomUUID, createToken: () => createUrlToken(randomFillSync) },
    deviceLanguageTags: ['en'],
  };
  return createAppContext({ ...defaultServices, ...services } as Services, () => undefined);
}
