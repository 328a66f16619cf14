import { commonMessages } from '@travel-safety/app/src/i18n/common';
import { expect, test } from 'vitest';
import { breakCheckInForm, openCheckInForm } from '../support/check-in-app';
import { expectUi } from '../support/open-app';

async function openCrashedApp() {
  const app = await openCheckInForm({ path: '/help' });
  await breakCheckInForm(app);
  await app.page.evaluate(() => window.router.push('/check-in'));
  await app.expectText(commonMessages.en.crashTitle);
  return app;
}

test('SOS still calls 112 after a screen has crashed', async () => {
  const app = await openCrashedApp();
  await app.pressSos();
  await app.pressButton('Call 112');
  expect((await app.waitForDeviceEvent('dialler')).target).toBe('112');
});

test('after Try again, the SOS button is above the tab bar', async () => {
  const { page, pressButton } = await openCrashedApp();
  await pressButton('Try again');
  const tabBarBox = await page.getByRole('tablist').boundingBox();
  async function getSosBottom() {
    const { y, height } = await page.getByTestId('sos-button').boundingBox();
    return y + height;
  }
  await expectUi.poll(getSosBottom).toBeLessThan(tabBarBox.y);
});
