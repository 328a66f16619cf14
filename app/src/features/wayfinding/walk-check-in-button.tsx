import { getWalkCheckInMinutes } from '@travel-safety/domain/wayfinding/walk';
import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';
import { checkInSetupMessages } from '../../i18n/check-in-setup';
import { useLang, useMessages } from '../../i18n/language-context';
import { wayBackMessages } from '../../i18n/way-back';
import { useAppContext } from '../../state/app-context';
import { createCheckInStore, UNCONFIRMED_START_CODES } from '../../state/check-in/check-in-store';
import { createPinStore } from '../../state/check-in/pin-store';
import { createReminderStore } from '../../state/check-in/reminder-store';
import { createContactsStore } from '../../state/contacts-store';
import { createSettingsStore } from '../../state/settings-store';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { formatMinutes } from './guidance-text';

/** Starts a check-in sized to the walk. Whatever prevents or weakens it is explained on the check-in screen. */
export function WalkCheckInButton({ walkMinutes }: { walkMinutes: number }): ReactElement {
  const t = useMessages(wayBackMessages);
  const setup = useMessages(checkInSetupMessages);
  const lang = useLang();
  const { getStore } = useAppContext();
  const [isStarting, setStarting] = useState(false);
  // The note omits the address, which never leaves the phone.
  const plan = { minutes: getWalkCheckInMinutes(walkMinutes), note: t.checkInNote };
  const openCheckIn = (): void => router.push({ pathname: '/check-in', params: plan });

  async function startCheckIn(): Promise<void> {
    const { travellerName } = getStore(createSettingsStore).getState();
    const { contacts } = getStore(createContactsStore).getState();
    const isPinChanged = getStore(createPinStore).getState().getRecentChangeMs() !== null;
    if (travellerName === null || contacts.length === 0 || isPinChanged) return openCheckIn();

    setStarting(true);
    const result = await getStore(createCheckInStore)
      .getState()
      .startCheckIn({ ...plan, travellerName });
    setStarting(false);
    if (!result.ok) {
      showToast(UNCONFIRMED_START_CODES.includes(result.code) ? setup.unconfirmedTitle : setup.notStarted);
      return openCheckIn();
    }
    const reminderStore = getStore(createReminderStore);
    await Promise.all([
      reminderStore.getState().requestPermission(),
      reminderStore.getState().cancelLocalReminder(),
    ]);
    if (reminderStore.getState().permission !== 'granted') openCheckIn();
  }

  return (
    <Button
      icon={Timer}
      label={t.startCheckIn(formatMinutes(plan.minutes, lang))}
      isBusy={isStarting}
      onPress={startCheckIn}
    />
  );
}
