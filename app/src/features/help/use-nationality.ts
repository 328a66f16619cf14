import { pack } from '@travel-safety/content/pack';
import type { Country } from '@travel-safety/domain/content/country';
import { useAppStore } from '../../state/app-context';
import { createSettingsStore } from '../../state/settings-store';

export function useNationality(): Country | undefined {
  const nationality = useAppStore(createSettingsStore, (settings) => settings.nationality);
  return pack.countries.find(({ code }) => code === nationality);
}
