import { ringer } from '@travel-safety/app/src/device/ringer';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Vibration } from 'react-native';

jest.mock('expo-audio', () => require('./support/library-mocks').createAudioMock());

async function startRinger() {
  const stop = ringer.startRinging();
  await flushPromises();
  return { stop, player: jest.mocked(createAudioPlayer).mock.results[0]?.value };
}

test('the ringtone plays in a loop', async () => {
  const { player } = await startRinger();
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
});

test('the audio session ignores the mute switch', async () => {
  await startRinger();
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});

test('the vibration repeats even if the audio session is refused', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session activation failed'));
  await startRinger();
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

test('stopping twice cancels the vibration and releases the player once', async () => {
  const { stop, player } = await startRinger();
  stop();
  stop();
  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('nothing plays if it is stopped before the audio session is ready', async () => {
  const stop = ringer.startRinging();
  stop();
  await flushPromises();
  expect(createAudioPlayer).not.toHaveBeenCalled();
});
