import { expect as playwrightExpect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, inject, onTestFinished } from 'vitest';
import type { SimulatedDevice } from '../../dev/browser/simulated-device';
import { launchChromium } from './launch-chromium';
import { grantLapsedPremium, grantPremium } from './premium';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

const UI_TIMEOUT_MS = 20_000;

/** Playwright's retrying assertions, for locators and `expectUi.poll`. */
export const expectUi = playwrightExpect.configure({ timeout: UI_TIMEOUT_MS });

export interface OpenAppOptions {
  path?: string;
  lang?: 'en' | 'ka' | 'ru';
  /** Starts with an empty device store, at onboarding. */
  isFreshInstall?: boolean;
  /** Device store values by key name, written at version 1. */
  stored?: Record<string, unknown>;
  /** Starts with an install that has a running or an expired 5-day pass on the server. */
  premium?: 'active' | 'lapsed';
  device?: Partial<SimulatedDevice>;
  /** An existing server, for a second phone. Otherwise one is started with `serverOptions`. */
  server?: TestServer;
  serverOptions?: TestServerOptions;
  viewport?: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
}

let pendingBrowser: ReturnType<typeof launchChromium> | undefined;

afterAll(async () => (await pendingBrowser)?.close());

function buildLocalStorage(
  server: TestServer,
  { lang = 'en', isFreshInstall, stored, device }: OpenAppOptions,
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
  ];
}

/** Returns the local storage entry that holds the new install's token. */
async function createPremiumInstall(server: TestServer, premium: 'active' | 'lapsed') {
  const install = await server.createInstall();
  await (premium === 'active' ? grantPremium(install) : grantLapsedPremium(install));
  return { name: 'app.secret.install-token', value: install.token };
}

/** Opens the exported app in Chromium against the real server. An uncaught page error fails the test. */
export async function openApp(options: OpenAppOptions = {}) {
  const appUrl = inject('appUrl');
  const server = options.server ?? (await startTestServer(options.serverOptions));
  const browser = await (pendingBrowser ??= launchChromium());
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
  const entries = buildLocalStorage(server, options);
  if (options.premium) entries.push(await createPremiumInstall(server, options.premium));
  await context.addInitScript(
    ({ origin, entries }) => {
      const isFirstLoad = window.location.origin === origin && localStorage.getItem('dev.device') === null;
      if (isFirstLoad) for (const { name, value } of entries) localStorage.setItem(name, value);
    },
    { origin: appUrl, entries },
  );

  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  onTestFinished(async () => {
    await context.close();
    expect(pageErrors).toEqual([]);
  });
  await page.goto(options.path ?? '/');
  await page.getByRole('button', { name: 'SOS', exact: true }).waitFor();

  const setDevice = (changes: Partial<SimulatedDevice>) =>
    page.evaluate((state) => window.simulatedDevice.setState(state), changes);

  const listDeviceEvents = async (kind: string) =>
    (await page.evaluate(() => window.simulatedDevice.getState().events)).filter(
      (event) => event.kind === kind,
    );

  return {
    page,
    server,
    setDevice,
    listDeviceEvents,
    pressButton: (name: string | RegExp) => page.getByRole('button', { name }).click(),
    pressSos: () => page.getByRole('button', { name: 'SOS', exact: true }).click(),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    expectText: (text: string | RegExp) =>
      expectUi(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
    /** Returns the newest event of `kind`, waiting until there is one. */
    async waitForDeviceEvent(kind: string) {
      await expectUi.poll(() => listDeviceEvents(kind)).not.toEqual([]);
      return (await listDeviceEvents(kind)).at(-1);
    },
    /** Advances the server's clock and the phone's together. */
    async advanceMinutes(minutes: number) {
      server.clock.advanceMinutes(minutes);
      await setDevice({ serverClockOffsetMs: server.clock.now().getTime() - Date.now() });
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof openApp>>;
