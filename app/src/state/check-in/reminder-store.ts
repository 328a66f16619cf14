import { MINUTE_MS } from '@travel-safety/domain/time/units';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { reminderMessages } from '../../i18n/check-in-reminders';
import type { Permission } from '../../ports';
import type { AppContext } from '../app-context';
import { defineStoredKey } from '../device-store';
import { createSettingsStore } from '../settings-store';

export const REMINDER_OPTIONS = { route: '/check-in', sound: 'reminder' } as const;

const LOCAL_REMINDER_ID = 'local-reminder';
const LOCAL_REMINDER_KEY = defineStoredKey({ name: 'local-reminder', version: 1, schema: z.number() });

interface ReminderState {
  permission: Permission;
  /** The reminder that is offered when a check-in cannot start, by the phone's clock. It alerts nobody. */
  localReminderAtMs: number | null;
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<void>;
  /** Resolves to false when notifications are not permitted. */
  setLocalReminder(minutes: number): Promise<boolean>;
  cancelLocalReminder(): Promise<void>;
}

export function createReminderStore({
  clock,
  deviceStore,
  notifications,
  getStore,
}: AppContext): StoreApi<ReminderState> {
  return createStore<ReminderState>()((set, get) => ({
    permission: 'undetermined',
    localReminderAtMs: deviceStore.read(LOCAL_REMINDER_KEY) ?? null,
    refreshPermission: async () => set({ permission: await notifications.getPermission() }),
    requestPermission: async () => set({ permission: await notifications.requestPermission() }),

    async setLocalReminder(minutes) {
      await get().requestPermission();
      if (get().permission !== 'granted') return false;
      const t = reminderMessages[getStore(createSettingsStore).getState().lang];
      const at = new Date(clock.now().getTime() + minutes * MINUTE_MS);
      await notifications.scheduleNotification({
        id: LOCAL_REMINDER_ID,
        at,
        title: t.dueTitle,
        body: t.localBody,
        ...REMINDER_OPTIONS,
      });
      deviceStore.write(LOCAL_REMINDER_KEY, at.getTime());
      set({ localReminderAtMs: at.getTime() });
      return true;
    },

    async cancelLocalReminder() {
      await notifications.cancelNotification(LOCAL_REMINDER_ID);
      deviceStore.remove(LOCAL_REMINDER_KEY);
      set({ localReminderAtMs: null });
    },
  }));
}
