import { createHttpTransport } from '@travel-safety/app/src/device/http';
import { createNetworkMonitor } from '@travel-safety/app/src/device/network';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, NativeModules } from 'react-native';

// NetInfo's own JavaScript runs, because that is what would send the reachability requests.
const { getCurrentState } = NativeModules.RNCNetInfo;
globalThis.fetch = jest.fn(async () => ({ status: 204 }));

async function subscribeWithState(isConnected: boolean | null) {
  getCurrentState.mockResolvedValue({ type: 'cellular', isConnected });
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  await flushPromises();
  return listener;
}

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as online: %s', async (isConnected, expected) => {
  expect(await subscribeWithState(isConnected)).toHaveBeenLastCalledWith(expected);
});

test('monitoring the network sends no request', async () => {
  await subscribeWithState(true);
  expect(fetch).not.toHaveBeenCalled();
});

test('a connection regained in the background is reported on return to the foreground', async () => {
  const listener = await subscribeWithState(false);
  getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  emitAppState('active');
  await flushPromises();
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('the server address loses its trailing slash', () => {
  expect(createHttpTransport('https://api.example.com/').baseUrl).toBe('https://api.example.com');
});

test('without a server address, a request fails and names the setting', async () => {
  await expect(createHttpTransport(undefined).fetch('/health', {})).rejects.toThrow('EXPO_PUBLIC_API_URL');
});
