import { expect, test } from 'vitest';
import { completeSignIn } from '../support/account-app';
import { ANNA_EMAIL } from '../support/accounts';
import { enterPin, openRunningCheckIn } from '../support/check-in-app';
import { PIN } from '../support/check-ins';
import { createHttpClient } from '../support/http-client';
import { expectUi, openApp, type TestApp } from '../support/open-app';
import { NINO } from '../support/sample-contacts';

function readPhoneStorage({ page }: TestApp) {
  return page.evaluate(() => ({ ...localStorage }));
}

test('she signs in and out from Profile', async () => {
  const app = await openApp({ path: '/profile' });
  await app.pressButton(/^Sign in/);
  await completeSignIn(app);
  await app.expectText(ANNA_EMAIL);
  await app.pressButton('Sign out');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expectUi(app.page.getByRole('button', { name: /^Sign in/ })).toBeVisible();
});

test('deletion during a check-in asks for the PIN, clears the phone and returns to onboarding', async () => {
  const app = await openRunningCheckIn();
  const token = (await readPhoneStorage(app))['app.secret.install-token'];
  await createHttpClient(app.server.url, token).put('/v1/check-in-pin', { newPin: PIN });
  await app.page.goto('/profile');
  await app.pressButton('Delete my data');
  await app.expectText('Your running check-in will stop');
  await app.pressButton(/^Delete$/);
  await enterPin(app, PIN);

  await expectUi(app.page).toHaveURL('/onboarding');
  const storage = await readPhoneStorage(app);
  expect(JSON.stringify(storage)).not.toContain(NINO.phoneE164);
  expect(JSON.parse(storage['dev.device']).pendingNotifications).toEqual([]);
  expect(storage['app.secret.install-token']).toBe(token);
});
