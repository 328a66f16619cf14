import { langSchema } from '@travel-safety/domain/input/schemas';
import { type Lang, selectLanguage } from '@travel-safety/domain/language';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from './app-context';
import type { StoredKey } from './device-store';

interface Settings {
  lang: Lang;
  /** ISO 3166-1 alpha-2. */
  nationality: string | null;
  /** The name by which her contacts know her; it appears in alerts. */
  travellerName: string | null;
  isOnboarded: boolean;
}

// One key for each setting, so a damaged value resets only that setting.
export const SETTING_KEYS: { [Name in keyof Settings]: StoredKey<Settings[Name]> } = {
  lang: { name: 'settings.lang', version: 1, schema: langSchema },
  nationality: { name: 'settings.nationality', version: 1, schema: z.string().length(2).nullable() },
  travellerName: { name: 'settings.travellerName', version: 1, schema: z.string().nullable() },
  isOnboarded: { name: 'settings.isOnboarded', version: 1, schema: z.boolean() },
};

interface SettingsState extends Settings {
  setSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): void;
}

export function createSettingsStore({
  deviceStore,
  deviceLanguageTags,
}: AppContext): StoreApi<SettingsState> {
  return createStore<SettingsState>()((set) => ({
    lang: deviceStore.read(SETTING_KEYS.lang) ?? selectLanguage(deviceLanguageTags),
    nationality: deviceStore.read(SETTING_KEYS.nationality) ?? null,
    travellerName: deviceStore.read(SETTING_KEYS.travellerName) ?? null,
    isOnboarded: deviceStore.read(SETTING_KEYS.isOnboarded) ?? false,
    setSetting(name, value) {
      deviceStore.write(SETTING_KEYS[name], value);
      set({ [name]: value });
    },
  }));
}
