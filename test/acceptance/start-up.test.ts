import { expect, test } from 'vitest';
import { expectUi, openApp } from '../support/open-app';
import { NINO } from '../support/sample-contacts';

/** Restarts the app and blocks the router's chunk until `releaseRouter` is called. */
async function restartWithoutRouter() {
  const app = await openApp({ stored: { contacts: [NINO] } });
  let releaseRouter;
  const released = new Promise((resolve) => (releaseRouter = resolve));
  await app.page.route('**/router-root-*.js', (route) => released.then(() => route.continue()));
  await app.page.reload({ waitUntil: 'domcontentloaded' });
  const sosButton = app.page.getByTestId('sos-button');
  await sosButton.waitFor();
  await expectUi(app.page.getByRole('tab')).toHaveCount(0);
  return { ...app, sosButton, releaseRouter };
}

test('a progress indicator is shown until the router has loaded', async () => {
  const { page } = await restartWithoutRouter();
  await expectUi(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('112 can be called before the router has loaded', async () => {
  const { pressSos, pressButton, waitForDeviceEvent } = await restartWithoutRouter();
  await pressSos();
  await pressButton('Call 112');
  expect((await waitForDeviceEvent('dialler')).target).toBe('112');
});

test('her location can be shared before the router has loaded', async () => {
  const { pressSos, pressButton, waitForDeviceEvent } = await restartWithoutRouter();
  await pressSos();
  await pressButton('Share location');
  expect((await waitForDeviceEvent('sms-composer')).text).toContain('41.6934');
});

test('a link pressed in the SOS sheet before the router has loaded opens afterwards', async () => {
  const { page, pressSos, pressButton, releaseRouter } = await restartWithoutRouter();
  await pressSos();
  await pressButton('Where am I');
  releaseRouter();
  await expectUi(page.getByRole('heading', { name: 'Where am I' })).toBeVisible();
});

test('the SOS button does not move when the Map appears', async () => {
  const { page, sosButton, releaseRouter } = await restartWithoutRouter();
  const initialBox = await sosButton.boundingBox();
  releaseRouter();
  await page.getByTestId('drawn-map').waitFor();
  expect(await sosButton.boundingBox()).toEqual(initialBox);
});
