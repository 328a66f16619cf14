import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { reminderMessages } from '../../i18n/check-in-reminders';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/language-context';
import { useAppContext, useAppStore } from '../../state/app-context';
import { createReminderStore } from '../../state/check-in/reminder-store';
import { useRunningCheckIn } from '../../state/check-in/view-store';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';

export function ReminderWarning(): ReactElement | null {
  const t = useMessages(reminderMessages);
  const common = useMessages(commonMessages);
  const { notifications, system } = useAppContext();
  const { permission, requestPermission } = useAppStore(createReminderStore, (state) => state);
  const isRunning = useRunningCheckIn() !== null;

  // Before the start, `undetermined` needs no warning: starting asks for the permission.
  if (permission === 'denied' || (permission === 'undetermined' && isRunning)) {
    return (
      <Notice tone="warning" icon={BellOff} title={t.deniedTitle} body={t.deniedBody}>
        {permission === 'denied' ? (
          <Button variant="secondary" label={common.openSettings} onPress={system.openSettings} />
        ) : (
          <Button variant="secondary" label={t.allow} onPress={requestPermission} />
        )}
      </Notice>
    );
  }
  if (notifications.isTimingExact()) return null;
  // A quiet row, because it stays after the grant, which the app cannot read.
  return (
    <ListCard>
      <ListRow
        icon={AlarmClock}
        iconColor="warningText"
        title={t.inexactTitle}
        detail={t.inexactBody}
        onPress={notifications.openTimingSettings}
      />
    </ListCard>
  );
}
