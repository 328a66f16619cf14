import type { KeyValueStorage, SecretStorage } from '@travel-safety/app/src/ports';

const APP_PREFIX = 'app.';

export const storage: KeyValueStorage = {
  get: (key) => localStorage.getItem(APP_PREFIX + key) ?? undefined,
  set: (key, value) => localStorage.setItem(APP_PREFIX + key, value),
  remove: (key) => localStorage.removeItem(APP_PREFIX + key),
  clear() {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(APP_PREFIX) && !key.startsWith(`${APP_PREFIX}secret.`)) localStorage.removeItem(key);
    }
  },
};

export const secrets: SecretStorage = {
  get: async (key) => storage.get(`secret.${key}`) ?? null,
  set: async (key, value) => storage.set(`secret.${key}`, value),
  remove: async (key) => storage.remove(`secret.${key}`),
};

/** Erases what the app stored and restarts it. The simulated device keeps its state. */
export function reinstallApp(): void {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(APP_PREFIX)) localStorage.removeItem(key);
  }
  window.location.assign('/');
}
