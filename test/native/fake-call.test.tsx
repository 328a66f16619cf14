import { renderApp } from './support/render-app';
import { act, screen, userEvent } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { router } from 'expo-router';
import { Platform } from 'react-native';

jest.useFakeTimers();

async function startFakeCall() {
  await renderApp();
  await act(async () => router.push('/fake-call'));
  await userEvent.press(screen.getByRole('radio', { name: 'Now' }));
  await userEvent.press(screen.getByRole('button', { name: 'Start the call' }));
}

test('a fake call rings on a muted phone', async () => {
  await startFakeCall();
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});

test("an answered call shows the platform's own controls", async () => {
  await startFakeCall();
  await userEvent.press(screen.getByRole('button', { name: 'Answer' }));
  expect(screen.getByRole('switch', { name: Platform.OS === 'ios' ? 'Video' : 'Hold' })).toBeVisible();
});
