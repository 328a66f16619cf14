import { expect as playwrightExpect } from '@playwright/test';
import { expect, inject, onTestFinished } from 'vitest';
import type { SimulatedDevice } from '../../dev/browser/simulated-device';
import { createPhoneContext, type PhoneOptions, UI_TIMEOUT_MS } from './phone-context';
import { grantLapsedPremium, grantPremium } from './premium';
import { getSharedBrowser } from './shared-browser';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

/** Playwright's retrying assertions, for locators and `expectUi.poll`. */
export const expectUi = playwrightExpect.configure({ timeout: UI_TIMEOUT_MS });

export interface OpenAppOptions extends PhoneOptions {
  path?: string;
  /** Starts with an install that has a running or an expired 5-day pass on the server. */
  premium?: 'active' | 'lapsed';
  /** An existing server, for a second phone. Otherwise one is started with `serverOptions`. */
  server?: TestServer;
  serverOptions?: TestServerOptions;
}

/** Returns the new install's token. */
async function createPremiumInstall(server: TestServer, premium: 'active' | 'lapsed') {
  const install = await server.createInstall();
  await (premium === 'active' ? grantPremium(install) : grantLapsedPremium(install));
  return install.token;
}

/** Opens the exported app in Chromium against the real server. An uncaught page error fails the test. */
export async function openApp(options: OpenAppOptions = {}) {
  const appUrl = inject('appUrl');
  const server = options.server ?? (await startTestServer(options.serverOptions));
  const browser = await getSharedBrowser();
  const installToken = options.premium && (await createPremiumInstall(server, options.premium));
  const context = await createPhoneContext({ browser, appUrl, server }, { installToken, ...options });

  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  onTestFinished(async () => {
    await context.close();
    expect(pageErrors).toEqual([]);
  });

  /** Starts the app at `path`. Waits for a heading or a tab, because SOS is drawn before the screen. */
  async function loadPath(path: string) {
    await page.goto(path);
    await page.getByRole('heading').or(page.getByRole('tab')).first().waitFor();
  }
  await loadPath(options.path ?? '/');

  const setDevice = (changes: Partial<SimulatedDevice>) =>
    page.evaluate((state) => window.simulatedDevice.setState(state), changes);

  const listDeviceEvents = async (kind: string) =>
    (await page.evaluate(() => window.simulatedDevice.getState().events)).filter(
      (event) => event.kind === kind,
    );

  return {
    page,
    server,
    loadPath,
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
