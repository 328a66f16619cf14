import type { CheckIn } from '@travel-safety/domain/api/check-ins';
import type { AppContext } from '../app-context';
import { createContactsStore } from '../contacts-store';
import { createSettingsStore } from '../settings-store';

/** Restores what an empty or damaged device store has lost from the running `checkIn`. Overwrites nothing. */
export function restoreProfile({ getStore, random }: AppContext, checkIn: CheckIn): void {
  const { travellerName, isOnboarded, setSetting } = getStore(createSettingsStore).getState();
  if (travellerName === null) setSetting('travellerName', checkIn.travellerName);
  // Onboarding would hide the countdown.
  if (!isOnboarded) setSetting('isOnboarded', true);

  const { contacts, saveContact } = getStore(createContactsStore).getState();
  if (contacts.length > 0) return;
  for (const { name, phoneE164, lang } of checkIn.contacts) {
    saveContact({ id: random.createUuid(), name, phoneE164, lang, isPrimary: false });
  }
}
