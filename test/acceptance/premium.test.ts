import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from 'vitest';
import { expectUi, openApp } from '../support/open-app';

const FIVE_DAYS_AHEAD = /Expires 13 Jan 2027, 14:0\d Georgia time/;

test('acceptance 9: buying the 5-day pass returns to Profile with an expiry 5 days ahead', async () => {
  const { page, pressButton, expectText } = await openApp({ path: '/profile' });
  await pressButton('Get Premium');
  await page.getByRole('radio', { name: /^5-day pass/ }).click();
  await pressButton('Buy for TEST 1.00');
  await expectUi(page).toHaveURL('/profile');
  await expectText(FIVE_DAYS_AHEAD);
});

test('acceptance 9: the assistant unlocks only after the server has verified the pass', async () => {
  const { page, pressButton, expectText, setDevice } = await openApp({
    path: '/guardian',
    stored: { 'guardian.hasConsent': true, 'guardian.freeQuestionsUsed': 5 },
  });
  const input = page.getByRole('textbox', { name: 'Your question', includeHidden: true });
  await page.route('**/v1/purchases', (route) => route.abort());
  await pressButton('Upgrade');
  await pressButton(/^Buy/);
  await expectText('Cannot verify purchase, try again');
  await expectUi(input).toBeDisabled();

  await setDevice({ isOnline: false });
  await page.unrouteAll();
  await setDevice({ isOnline: true });
  await expectUi(page).toHaveURL('/guardian');
  await input.fill('Is Vake safe?');
  await pressButton(/^Send$/);
  await expectText('Vake: our estimate');
});

test('acceptance 10: Restore returns the entitlement after a reinstall', async () => {
  const { pressButton, openTab, expectText } = await openApp({
    path: '/paywall',
    viewport: { width: 1280, height: 900 },
  });
  await pressButton(/^Buy/);
  await expectText('Premium is active');

  await pressButton('Reinstall the app');
  await pressButton('Continue');
  await pressButton('Not now');
  await pressButton('Skip');
  await openTab('Profile');
  await expectText('Not active');
  await pressButton('Restore purchases');
  await expectText(FIVE_DAYS_AHEAD);
});

test('a payment that could not be verified unlocks on reconnect and continues to the next route', async () => {
  const { page, pressButton, expectText, setDevice } = await openApp({ path: '/paywall?next=/profile' });
  await page.route('**/v1/purchases', (route) => route.abort());
  await pressButton(/^Buy/);
  await expectText('Cannot verify purchase, try again');

  await setDevice({ isOnline: false });
  await page.unrouteAll();
  await setDevice({ isOnline: true });
  await expectUi(page).toHaveURL('/profile');
  await expectUi(page.getByRole('dialog')).toBeHidden();
  await expectText(FIVE_DAYS_AHEAD);
});

test('offline, Premium outlives a restart and needs confirming after 24 h', async () => {
  const { page, expectText, setDevice, advanceMinutes } = await openApp({
    path: '/profile',
    premium: 'active',
  });
  await expectText(FIVE_DAYS_AHEAD);
  await setDevice({ isOnline: false });
  await page.reload();
  await expectText('Details of places stay open');
  await advanceMinutes(24 * 60 + 1);
  await expectText('Not confirmed');
});

test('the paywall links to the terms and the privacy policy of the server', async () => {
  const { page, server, listDeviceEvents } = await openApp({ path: '/paywall' });
  await page.getByRole('link', { name: 'Terms of use' }).click();
  await page.getByRole('link', { name: 'Privacy policy' }).click();
  const urls = (await listDeviceEvents('browser')).map((event) => event.text);
  expect(urls).toEqual([`${server.url}/terms?lang=en`, `${server.url}/privacy?lang=en`]);
});

test('the paywall has no serious accessibility violation', async () => {
  const { page, expectText } = await openApp({ path: '/paywall' });
  await expectText('10-day pass');
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
});
