import { createRequire } from 'node:module';

export const EXPO_CLI_PATH: string = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Stops the Expo CLI from contacting Expo's services, downloading DevTools, writing a tsconfig.json or opening a browser. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};
