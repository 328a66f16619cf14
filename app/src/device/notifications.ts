import type { Lang } from '@travel-safety/domain/language';
import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { LocalNotification, Notifications, Unsubscribe } from '../ports';
import { createNotificationChannels, RINGTONE_FILE_NAME } from './notification-channels';
import { toCurrentPermission, toRequestResult } from './permission';

const ANDROID_12_API_LEVEL = 31;
// Android drops a trigger in the past. iOS rejects one, after rounding it down to a whole second.
const MIN_TRIGGER_DELAY_MS = 2000;

function buildRequest({
  id,
  at,
  title,
  body,
  route,
  sound,
}: LocalNotification): ExpoNotifications.NotificationRequestInput {
  return {
    identifier: id,
    content: {
      title,
      body,
      data: { route, sound },
      sound: sound === 'ringing' ? RINGTONE_FILE_NAME : true,
      // Passes through iOS Focus modes, such as Sleep.
      interruptionLevel: 'timeSensitive',
    },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(at.getTime(), Date.now() + MIN_TRIGGER_DELAY_MS),
      channelId: sound,
    },
  };
}

async function getForegroundBehavior({
  request,
}: ExpoNotifications.Notification): Promise<ExpoNotifications.NotificationBehavior> {
  const isPresented = request.content.data?.sound !== 'ringing';
  return {
    shouldShowBanner: isPresented,
    shouldShowList: isPresented,
    shouldPlaySound: isPresented,
    shouldSetBadge: false,
  };
}

function subscribeToTaps(listener: (route: string) => void): Unsubscribe {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    const route = response?.notification.request.content.data?.route;
    if (typeof route !== 'string') return;
    // Otherwise the next subscriber would receive the same tap.
    ExpoNotifications.clearLastNotificationResponse();
    listener(route);
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(ExpoNotifications.getLastNotificationResponse());
  return () => subscription.remove();
}

/** `systemLang` is the language of the channel names in Android's settings. */
export function createNotifications(systemLang: Lang): Notifications {
  // Without a handler, no notification is presented while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  // If a channel is missing, the library delivers on its fallback channel.
  const channelCreation = createNotificationChannels(systemLang).catch(() => undefined);

  return {
    getPermission: async () => toCurrentPermission(await ExpoNotifications.getPermissionsAsync()),

    async requestPermission() {
      await channelCreation;
      const ios = { allowAlert: true, allowSound: true };
      return toRequestResult(await ExpoNotifications.requestPermissionsAsync({ ios }));
    },

    // From Android 12, exact alarms need a grant. The library uses the grant but does not expose its state.
    isTimingExact: () => Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL,
    openTimingSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),

    async scheduleNotification(notification) {
      await channelCreation;
      await ExpoNotifications.scheduleNotificationAsync(buildRequest(notification));
    },

    async cancelNotification(id) {
      // Waits as `scheduleNotification` does, so that it cannot overtake an earlier `scheduleNotification` of `id`.
      await channelCreation;
      await Promise.all([
        ExpoNotifications.cancelScheduledNotificationAsync(id),
        ExpoNotifications.dismissNotificationAsync(id),
      ]);
    },

    async cancelAllNotifications() {
      await Promise.all([
        ExpoNotifications.cancelAllScheduledNotificationsAsync(),
        ExpoNotifications.dismissAllNotificationsAsync(),
      ]);
    },

    subscribeToTaps,
  };
}
