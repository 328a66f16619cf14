import type { Lang } from '@travel-safety/domain/language';
import { AndroidAudioUsage, AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { channelMessages } from '../i18n/notification-channels';

/** app.config.ts copies this file into both native projects. */
export const RINGTONE_FILE_NAME = 'ringtone.wav';

/** On Android, sound and vibration belong to the channel. Each `LocalNotification['sound']` is a channel id. */
export async function createNotificationChannels(lang: Lang): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync('reminder', {
    name: channelMessages[lang].reminder,
    importance: AndroidImportance.HIGH,
    vibrationPattern: [0, 400, 200, 400],
  });
  await setNotificationChannelAsync('ringing', {
    name: channelMessages[lang].ringing,
    importance: AndroidImportance.HIGH,
    vibrationPattern: [0, 1000, 1000, 1000, 1000, 1000],
    sound: RINGTONE_FILE_NAME,
    // Silent mode does not mute the alarm stream.
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
  });
}
