import { REMINDER_LEAD_MINUTES } from '@travel-safety/domain/check-in/countdown';
import { formatGeorgiaTime } from '@travel-safety/domain/text/format';
import { MINUTE_MS, SECOND_MS } from '@travel-safety/domain/time/units';
import { reminderMessages } from '../../i18n/check-in-reminders';
import { checkInStatusMessages } from '../../i18n/check-in-status';
import type { LocalNotification, Unsubscribe } from '../../ports';
import type { AppContext } from '../app-context';
import { createServerClockStore } from '../server-clock-store';
import { createSettingsStore } from '../settings-store';
import { createCheckInStore, type Rejection, selectUnsentKind } from './check-in-store';
import { createReminderStore, REMINDER_OPTIONS } from './reminder-store';
import { createCheckInViewStore, getRunningCheckIn } from './view-store';

type NotificationContent = Pick<LocalNotification, 'at' | 'title' | 'body'>;

/** Keeps the system's scheduled notifications in step with the check-in. Also runs in the background. */
export function startCheckInNotifications(context: AppContext): Unsubscribe {
  const { clock, haptics, notifications, getStore } = context;
  const checkInStore = getStore(createCheckInStore);
  const reminderStore = getStore(createReminderStore);
  const serverClockStore = getStore(createServerClockStore);
  const settingsStore = getStore(createSettingsStore);
  let scheduledKey: string | undefined;
  let lastWrite = Promise.resolve();

  /** Cancels first, which also removes a delivered notification that names an outdated time. */
  function replaceNotification(id: string, content: NotificationContent | null): void {
    lastWrite = lastWrite
      .then(async () => {
        await notifications.cancelNotification(id);
        if (content) await notifications.scheduleNotification({ id, ...content, ...REMINDER_OPTIONS });
      })
      // iOS can reject without the permission. The screen warns of that, and a grant schedules again.
      .catch(() => undefined);
  }

  function buildReminder(deadline: Date, leadMinutes: number): NotificationContent | null {
    const at = new Date(deadline.getTime() - leadMinutes * MINUTE_MS - serverClockStore.getState().offsetMs);
    if (at <= clock.now()) return null;
    const { lang } = settingsStore.getState();
    const t = reminderMessages[lang];
    // The text gives the clock time, which stays true when the system delivers it late.
    const time = formatGeorgiaTime(deadline, lang);
    const unsentKind = selectUnsentKind(checkInStore.getState());
    const missedBody = unsentKind === 'confirm' ? t.missedUnsentBody : t.missedBody;
    if (leadMinutes === 0) return { at, title: t.missedTitle(time), body: missedBody };
    if (!unsentKind) return { at, title: t.dueTitle, body: t.dueBody(time) };
    return { at, title: checkInStatusMessages[lang].unsent[unsentKind], body: t.unsentBody(time) };
  }

  function updateReminders(): void {
    const deadline = getRunningCheckIn(context)?.deadline;
    const inputs = [
      deadline,
      Math.round(serverClockStore.getState().offsetMs / SECOND_MS),
      selectUnsentKind(checkInStore.getState()),
      settingsStore.getState().lang,
      reminderStore.getState().permission,
    ];
    const key = deadline ? inputs.join() : '';
    if (key === scheduledKey) return;
    scheduledKey = key;
    for (const leadMinutes of REMINDER_LEAD_MINUTES) {
      const content = deadline ? buildReminder(new Date(deadline), leadMinutes) : null;
      replaceNotification(`check-in-reminder-${leadMinutes}`, content);
    }
  }

  function reportRejection(rejection: Rejection | null): void {
    const t = checkInStatusMessages[settingsStore.getState().lang];
    replaceNotification(
      'check-in-rejection',
      rejection && {
        at: clock.now(),
        title: t.rejected[rejection.kind],
        body: t.rejectionReasons[rejection.reason],
      },
    );
    if (rejection) haptics.playImpact();
  }

  updateReminders();
  const stores = [
    getStore(createCheckInViewStore),
    checkInStore,
    reminderStore,
    serverClockStore,
    settingsStore,
  ];
  const subscriptions = [
    ...stores.map((store) => store.subscribe(updateReminders)),
    checkInStore.subscribe(({ rejection }, previous) => {
      if (rejection !== previous.rejection) reportRejection(rejection);
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
