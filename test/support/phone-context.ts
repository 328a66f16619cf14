import type { Browser } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { SimulatedDevice } from '../../dev/browser/simulated-device';
import type { TestServer } from './test-server';

export const UI_TIMEOUT_MS = 20_000;

export interface PhoneOptions {
  lang?: 'en' | 'ka' | 'ru';
  /** Starts with an empty device store, at onboarding. */
  isFreshInstall?: boolean;
  /** Device store values by key name, written at version 1. */
  stored?: Record<string, unknown>;
  installToken?: string;
  device?: Partial<SimulatedDevice>;
  viewport?: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
}

export interface PhoneEnvironment {
  browser: Browser;
  appUrl: string;
  server: Pick<TestServer, 'url' | 'clock'>;
}

function buildLocalStorage(
  server: PhoneEnvironment['server'],
  { lang = 'en', isFreshInstall, stored, installToken, device }: PhoneOptions,
) {
  const permission = isFreshInstall ? 'undetermined' : 'granted';
  const simulatedDevice = {
    apiUrl: server.url,
    storeAccount: randomUUID(),
    serverClockOffsetMs: server.clock.now().getTime() - Date.now(),
    locationPermission: permission,
    notificationPermission: permission,
    ...device,
  };
  const onboardedValues = {
    'settings.isOnboarded': true,
    'settings.lang': lang,
    'settings.travellerName': 'Anna',
  };
  const storedEntries = Object.entries({ ...(!isFreshInstall && onboardedValues), ...stored });
  return [
    { name: 'dev.device', value: JSON.stringify(simulatedDevice) },
    ...storedEntries.map(([name, value]) => ({
      name: `app.${name}`,
      value: JSON.stringify({ version: 1, value }),
    })),
    ...(installToken ? [{ name: 'app.secret.install-token', value: installToken }] : []),
  ];
}

/** Creates a phone-sized browser context whose storage is filled on its first load of `appUrl`. */
export async function createPhoneContext(
  { browser, appUrl, server }: PhoneEnvironment,
  options: PhoneOptions,
) {
  const context = await browser.newContext({
    baseURL: appUrl,
    viewport: options.viewport ?? { width: 390, height: 844 },
    colorScheme: options.colorScheme,
    locale: options.lang ?? 'en',
    // Not Georgia's zone, so a time formatted in the phone's zone fails a test.
    timezoneId: 'Europe/London',
    hasTouch: true,
  });
  context.setDefaultTimeout(UI_TIMEOUT_MS);
  await context.addInitScript(
    ({ origin, entries }) => {
      const isFirstLoad = window.location.origin === origin && localStorage.getItem('dev.device') === null;
      if (isFirstLoad) for (const { name, value } of entries) localStorage.setItem(name, value);
    },
    { origin: appUrl, entries: buildLocalStorage(server, options) },
  );
  return context;
}
