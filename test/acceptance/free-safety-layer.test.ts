import { expect, test } from 'vitest';
import { expectUi, openApp } from '../support/open-app';
import { listRoutes } from '../support/routes';
import { NINO } from '../support/sample-contacts';

const NON_SAFETY_ROUTE_PATTERN = /^\/(guardian|my-places|onboarding|paywall|profile|reviews|sign-in|about)/;
const PAYMENT_OR_SIGN_IN_PATTERN = /Premium|Upgrade|Subscri|Sign in/;

/** Every route without parameters counts as a safety route unless it is excluded above, so new ones are covered. */
function listSafetyRoutes() {
  return listRoutes().filter((route) => !route.includes('[') && !NON_SAFETY_ROUTE_PATTERN.test(route));
}

test('no safety screen asks a lapsed, signed-out traveller to pay or sign in', async () => {
  const { page, loadPath } = await openApp({ premium: 'lapsed', stored: { contacts: [NINO] } });
  const routes = listSafetyRoutes();
  expect(routes).toEqual(expect.arrayContaining(['/', '/help', '/embassy', '/scams', '/fares']));

  for (const route of routes) {
    await loadPath(route);
    await expectUi(page).toHaveURL(route);
    expect(await page.locator('body').ariaSnapshot(), route).not.toMatch(PAYMENT_OR_SIGN_IN_PATTERN);
  }
});

test('SOS shares her location after Premium has lapsed', async () => {
  const { pressSos, pressButton, waitForDeviceEvent } = await openApp({
    premium: 'lapsed',
    stored: { contacts: [NINO] },
  });
  await pressSos();
  await pressButton(/^Share location/);
  expect(await waitForDeviceEvent('sms-composer')).toMatchObject({ target: NINO.phoneE164 });
});
