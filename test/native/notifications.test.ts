import { createNotifications } from '@travel-safety/app/src/device/notifications';
import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

jest.mock('expo-notifications', () => require('./support/library-mocks').createNotificationsMock());
const library = jest.mocked(ExpoNotifications);

const REMINDER = {
  id: 'reminder-10',
  at: new Date('2100-01-01T00:00Z'),
  title: 'Check in',
  body: 'By 04:10',
  route: '/check-in',
  sound: 'reminder',
};
const TAP_RESPONSE = { notification: { request: { content: { data: { route: '/check-in' } } } } };

async function scheduleAndGetRequest(overrides = {}) {
  await createNotifications('en').scheduleNotification({ ...REMINDER, ...overrides });
  return library.scheduleNotificationAsync.mock.lastCall[0];
}

test('a reminder is scheduled as time-sensitive, with its id, time and route', async () => {
  expect(await scheduleAndGetRequest()).toMatchObject({
    identifier: 'reminder-10',
    content: {
      title: 'Check in',
      body: 'By 04:10',
      sound: true,
      interruptionLevel: 'timeSensitive',
      data: { route: '/check-in' },
    },
    trigger: { type: 'date', date: REMINDER.at.getTime(), channelId: 'reminder' },
  });
});

test('a ringing notification uses the ringtone and its channel', async () => {
  expect(await scheduleAndGetRequest({ sound: 'ringing' })).toMatchObject({
    content: { sound: 'ringtone.wav' },
    trigger: { channelId: 'ringing' },
  });
});

test('a time in the past is moved more than a second ahead', async () => {
  const startedAtMs = Date.now();
  const { trigger } = await scheduleAndGetRequest({ at: new Date(0) });
  expect(trigger.date).toBeGreaterThan(startedAtMs + 1000);
});

test.each([
  ['reminder', true],
  ['ringing', false],
])('in the foreground, a %s notification is presented: %s', async (sound, expected) => {
  const request = await scheduleAndGetRequest({ sound });
  const [handler] = library.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification({ request })).toMatchObject({
    shouldShowBanner: expected,
    shouldPlaySound: expected,
  });
});

test('cancel removes both the pending and the delivered notification', async () => {
  await createNotifications('en').cancelNotification('reminder-10');
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-10');
  expect(library.dismissNotificationAsync).toHaveBeenCalledWith('reminder-10');
});

test('cancel does not overtake an earlier schedule', async () => {
  const notifications = createNotifications('en');
  await Promise.all([
    notifications.scheduleNotification(REMINDER),
    notifications.cancelNotification(REMINDER.id),
  ]);
  expect(library.scheduleNotificationAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.cancelScheduledNotificationAsync.mock.invocationCallOrder[0],
  );
});

test('permission is undetermined before the first prompt, when Android 13 reports denied', async () => {
  library.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: true });
  expect(await createNotifications('en').getPermission()).toBe('undetermined');
});

test('a tap reports its route', () => {
  const listener = jest.fn();
  createNotifications('en').subscribeToTaps(listener);
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(TAP_RESPONSE);
  expect(listener.mock.calls).toEqual([['/check-in']]);
});

test('the tap that launched the app is reported and then cleared', () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  createNotifications('en').subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['/check-in']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('timing is exact', () => {
    expect(createNotifications('en').isTimingExact()).toBe(true);
  });
} else {
  test('both channels have high importance and a name in the system language', async () => {
    await createNotifications('ru').requestPermission();
    const importance = ExpoNotifications.AndroidImportance.HIGH;
    expect(Object.fromEntries(library.setNotificationChannelAsync.mock.calls)).toMatchObject({
      reminder: { importance, name: 'Напоминания таймера безопасности' },
      ringing: { importance, name: 'Звонки', sound: 'ringtone.wav' },
    });
  });

  test.each([
    [30, true],
    [31, false],
  ])('at API level %i, timing is known to be exact: %s', (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    expect(createNotifications('en').isTimingExact()).toBe(expected);
  });

  test('openTimingSettings opens the exact alarm setting', async () => {
    await createNotifications('en').openTimingSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  });
}
