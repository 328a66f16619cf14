import type { Notifications } from '@travel-safety/app/src/ports';
import {
  type PendingNotification,
  recordEvent,
  requestPermission,
  simulatedDevice,
} from '../simulated-device';
import { clock } from './clock';

const DELIVERY_INTERVAL_MS = 250;

const tapListeners = new Set<(route: string) => void>();

function getPendingExcept(id: string): PendingNotification[] {
  return simulatedDevice.getState().pendingNotifications.filter((pending) => pending.id !== id);
}

function deliverDueNotifications(): void {
  const { pendingNotifications, notificationPermission } = simulatedDevice.getState();
  const dueNotifications = pendingNotifications
    .filter(({ atMs }) => atMs <= clock.now().getTime())
    .sort((first, second) => first.atMs - second.atMs);
  for (const { id, title, body, route } of dueNotifications) {
    simulatedDevice.setState({ pendingNotifications: getPendingExcept(id) });
    if (notificationPermission === 'granted')
      recordEvent({ kind: 'notification', target: title, text: body, route });
  }
}

export function tapNotification(route: string): void {
  for (const listener of tapListeners) listener(route);
}

/** Delivers scheduled notifications by the simulated phone's clock. */
export function startNotificationDelivery(): void {
  setInterval(deliverDueNotifications, DELIVERY_INTERVAL_MS);
  Object.assign(window, { tapNotification });
}

export const notifications: Notifications = {
  getPermission: async () => simulatedDevice.getState().notificationPermission,
  requestPermission: async () => requestPermission('notificationPermission'),
  isTimingExact: () => simulatedDevice.getState().isNotificationTimingExact,
  openTimingSettings: async () => recordEvent({ kind: 'settings', target: 'exact alarms' }),
  async scheduleNotification({ at, ...content }) {
    simulatedDevice.setState({
      pendingNotifications: [...getPendingExcept(content.id), { ...content, atMs: at.getTime() }],
    });
  },
  cancelNotification: async (id) => simulatedDevice.setState({ pendingNotifications: getPendingExcept(id) }),
  cancelAllNotifications: async () => simulatedDevice.setState({ pendingNotifications: [] }),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
