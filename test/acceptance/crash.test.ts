import { commonMessages } from '@travel-safety/app/src/i18n/common';
import { expect, test } from 'vitest';
import { breakCheckInForm, openCheckInForm } from '../support/check-in-app';

test('SOS still calls 112 after a screen has crashed', async () => {
  const app = await openCheckInForm({ path: '/help' });
  await breakCheckInForm(app);
  await app.page.evaluate(() => window.router.push('/check-in'));
  await app.expectText(commonMessages.en.crashTitle);
  await app.pressSos();
  await app.pressButton('Call 112');
  expect((await app.waitForDeviceEvent('dialler')).target).toBe('112');
});
