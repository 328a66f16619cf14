import { renderApp } from './support/render-app';
import { act, fireEventAsync, screen, userEvent, within } from '@testing-library/react-native';
import { mapLink } from '@travel-safety/domain/geo/map-link';
import { getLastNotificationResponse } from 'expo-notifications';
import { router } from 'expo-router';
import { sendSMSAsync } from 'expo-sms';
import { DeviceEventEmitter, KeyboardAvoidingView, Linking, Platform, View } from 'react-native';
import { NINO } from '../support/sample-contacts';

const SCREEN_HEIGHT = 844;
const KEYBOARD_HEIGHT = 336;

jest.useFakeTimers();

function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole('button', { name }));
}

async function editContactName() {
  await act(async () => router.push(`/contacts/${NINO.id}`));
  await fireEventAsync.changeText(screen.getByDisplayValue('Nino'), 'Nina');
}

/** Emits the platform's events for a keyboard that has finished moving to `height`. */
async function setKeyboardHeight(height: number) {
  const event = { duration: 0, endCoordinates: { screenY: SCREEN_HEIGHT - height, height } };
  const transition = height > 0 ? 'Show' : 'Hide';
  await act(async () => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit(`keyboardWill${transition}`, event);
    DeviceEventEmitter.emit(`keyboardDid${transition}`, event);
  });
}

test('SOS reaches the dialler in two taps, although canOpenURL says no', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);
  await renderApp();
  await pressButton('SOS');
  await pressButton(/Call 112/);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
});

test('SOS reaches a filled-in composer in two taps', async () => {
  jest.mocked(sendSMSAsync).mockResolvedValue({ result: 'unknown' });
  await renderApp();
  await pressButton('SOS');
  await pressButton(/Share location/);
  await screen.findByText('Press Send in your messages app');
  expect(sendSMSAsync).toHaveBeenCalledWith([NINO.phoneE164], expect.stringMatching(/41\.69340*%2C44\.8015/));
});

test('without a server address, the SOS message has the map link and no live link', async () => {
  jest.mocked(sendSMSAsync).mockResolvedValue({ result: 'unknown' });
  await renderApp();
  await pressButton('SOS');
  await pressButton(/Share location/);
  await screen.findByText('Press Send in your messages app');
  const [, message] = jest.mocked(sendSMSAsync).mock.lastCall;
  const links = message.split(/\s/).filter((word) => word.includes('/'));
  expect(links).toEqual([mapLink({ lat: 41.6934, lng: 44.8015 })]);
});

test('when the composer is unavailable, SOS shows the position and offers another app', async () => {
  jest.mocked(sendSMSAsync).mockRejectedValue(new Error('SMS service is not available'));
  await renderApp();
  await pressButton('SOS');
  await pressButton(/Share location/);
  await screen.findByText('This phone cannot open an SMS');
  expect(screen.getByText('41.69340, 44.80150')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share in another app' })).toBeVisible();
});

test('SOS stays pressable above the keyboard', async () => {
  await renderApp();
  await editContactName();
  const [frame] = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View).children;
  await fireEventAsync(frame, 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: { y: 0, height: SCREEN_HEIGHT } },
  });
  await setKeyboardHeight(KEYBOARD_HEIGHT);
  expect(frame).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });

  await userEvent.press(within(frame).getByRole('button', { name: 'SOS' }));
  await setKeyboardHeight(0);
  expect(screen.getByRole('button', { name: /Call 112/ })).toBeVisible();
});

test('a screen reader cannot reach the tabs behind the SOS sheet', async () => {
  const tabRole = Platform.OS === 'ios' ? 'button' : 'tab';
  await renderApp();
  expect(screen.getByRole(tabRole, { name: 'Profile' })).toBeVisible();
  await pressButton('SOS');
  expect(screen.queryByRole(tabRole, { name: 'Profile' })).toBeNull();
});

test('the notification that launched the app opens its route', async () => {
  jest.mocked(getLastNotificationResponse).mockReturnValueOnce({
    notification: { request: { content: { data: { route: `/contacts/${NINO.id}` } } } },
  });
  await renderApp();
  expect(await screen.findByDisplayValue('Nino')).toBeVisible();
});

test("the system's back gesture asks before discarding an edited form", async () => {
  await renderApp();
  await editContactName();
  await act(async () => {
    if (Platform.OS === 'android') return DeviceEventEmitter.emit('hardwareBackPress');
    const [guardedScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    guardedScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });
  });
  await pressButton('Cancel');
  expect(screen.getByDisplayValue('Nina')).toBeVisible();
});
