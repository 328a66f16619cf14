import { formatGeorgiaTime } from '@travel-safety/domain/text/format';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { reminderMessages } from '../../i18n/check-in-reminders';
import { useLang, useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createReminderStore } from '../../state/check-in/reminder-store';
import { createServerClockStore } from '../../state/server-clock-store';
import { useClockValue } from '../../state/use-clock-value';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { showToast } from '../../ui/toast';

export function LocalReminderButton({
  minutes,
  variant,
}: {
  minutes: number;
  variant: 'primary' | 'secondary';
}): ReactElement {
  const t = useMessages(reminderMessages);
  const setLocalReminder = useAppStore(createReminderStore, (state) => state.setLocalReminder);

  async function handlePress(): Promise<void> {
    if (!(await setLocalReminder(minutes))) showToast(t.localFailed, 'error');
  }

  return <Button variant={variant} label={t.offerLocal} onPress={handlePress} />;
}

export function LocalReminderNotice(): ReactElement | null {
  const t = useMessages(reminderMessages);
  const lang = useLang();
  const { localReminderAtMs, cancelLocalReminder } = useAppStore(createReminderStore, (state) => state);
  const offsetMs = useAppStore(createServerClockStore, (state) => state.offsetMs);
  const isDue = useClockValue((now) => (localReminderAtMs ?? 0) <= now.getTime());
  if (localReminderAtMs === null || isDue) return null;

  const time = formatGeorgiaTime(new Date(localReminderAtMs + offsetMs), lang);
  return (
    <Notice tone="info" icon={AlarmClock} title={t.localTitle(time)} body={t.localWarning} isAnnounced>
      <Button variant="secondary" label={t.cancelLocal} onPress={cancelLocalReminder} />
    </Notice>
  );
}
