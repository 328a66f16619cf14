import type { LocalNotification } from '@travel-safety/app/src/ports';
import { startCheckInNotifications } from '@travel-safety/app/src/state/check-in/check-in-notifications';
import { createCheckInStore } from '@travel-safety/app/src/state/check-in/check-in-store';
import { startCheckInSync } from '@travel-safety/app/src/state/check-in/check-in-sync';
import { createPinStore } from '@travel-safety/app/src/state/check-in/pin-store';
import { createCheckInViewStore } from '@travel-safety/app/src/state/check-in/view-store';
import { createContactsStore } from '@travel-safety/app/src/state/contacts-store';
import { startLiveShareSync } from '@travel-safety/app/src/state/live-share-sync';
import { createServerClockStore } from '@travel-safety/app/src/state/server-clock-store';
import { getRemainingMs } from '@travel-safety/domain/check-in/countdown';
import { onTestFinished } from 'vitest';
import { DURESS_PIN, FREEDOM_SQUARE, PIN, startCheckInServer } from './check-ins';
import { createMemorySecrets, createMemoryStorage, createTestContext } from './memory-services';
import { NINO } from './sample-contacts';
import type { TestServer } from './test-server';

export const PLAN = { travellerName: 'Anna', minutes: 15, note: '' };

function createSimulatedHardware(server: TestServer) {
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const notifications = new Map<string, LocalNotification>();
  const composedTexts: string[] = [];
  const device = {
    isOnline: true,
    /** What the network drops while it still reports being online. */
    packetLoss: 'none' as 'none' | 'requests' | 'responses',
    clockSkewMinutes: 0,
    position: FREEDOM_SQUARE,
    locationPermission: 'granted',
    batteryPercent: 80,
  };
  const now = () => new Date(server.clock.now().getTime() + device.clockSkewMinutes * 60_000);
  const getFix = async () => ({ ...device.position, accuracyM: 12, timestampMs: now().getTime() });

  async function sendRequest(url: string, init: RequestInit) {
    const { isOnline, packetLoss } = device;
    if (!isOnline || packetLoss === 'requests') throw new TypeError('Network request failed');
    const response = await fetch(url, init);
    if (packetLoss === 'responses') throw new TypeError('Network request failed');
    return response;
  }

  function setDevice(changes: Partial<typeof device>) {
    Object.assign(device, changes);
    for (const listener of networkListeners) listener(device.isOnline);
  }

  const services = {
    clock: { now },
    storage: createMemoryStorage(),
    secrets: createMemorySecrets(),
    http: { baseUrl: server.url, fetch: sendRequest },
    network: {
      subscribe(listener: (isOnline: boolean) => void) {
        listener(device.isOnline);
        networkListeners.add(listener);
      },
    },
    location: {
      getPermission: async () => device.locationPermission,
      getCurrentFix: getFix,
      getLastKnownFix: getFix,
    },
    battery: { getPercent: async () => device.batteryPercent },
    haptics: { playImpact: () => undefined },
    smsComposer: { composeSms: async (_recipients: string[], text: string) => void composedTexts.push(text) },
    notifications: {
      scheduleNotification: async (notification: LocalNotification) =>
        void notifications.set(notification.id, notification),
      cancelNotification: async (id: string) => void notifications.delete(id),
    },
  };
  return { services, notifications, composedTexts, setDevice };
}

/** Runs the app's stores and background tasks against the real server. The app starts in the background. */
export async function startTestPhone({ hasPin = false } = {}) {
  const server = await startCheckInServer();
  const { services, ...hardware } = createSimulatedHardware(server);
  let context = createTestContext(services);
  let stopNotifications = startCheckInNotifications(context);
  let foregroundStops: (() => void)[] = [];
  const getState = (factory) => context.getStore(factory).getState();
  const getView = () => getState(createCheckInViewStore).checkIn;

  function enterBackground() {
    for (const stop of foregroundStops) stop();
  }

  onTestFinished(enterBackground);
  getState(createContactsStore).saveContact(NINO);
  if (hasPin) await getState(createPinStore).setPin({ newPin: PIN, newDuressPin: DURESS_PIN });

  return {
    ...hardware,
    server,
    storage: services.storage,
    secrets: services.secrets,
    getContext: () => context,
    getState,
    getView,
    getCheckInState: () => getState(createCheckInStore),
    getRemainingMinutes: () =>
      getRemainingMs(getView(), getState(createServerClockStore).getServerNowMs()) / 60_000,
    enterBackground,
    enterForeground() {
      foregroundStops = [startCheckInSync(context), startLiveShareSync(context)];
    },
    restartApp() {
      enterBackground();
      stopNotifications();
      context = createTestContext(services);
      stopNotifications = startCheckInNotifications(context);
    },
  };
}

export async function startPhoneWithCheckIn(options?: { hasPin: boolean }) {
  const phone = await startTestPhone(options);
  await phone.getCheckInState().startCheckIn(PLAN);
  return phone;
}
