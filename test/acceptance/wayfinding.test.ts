import { mapPack } from '@travel-safety/content/map-pack';
import { expect, test } from 'vitest';
import { countCoveredLabels } from '../support/covered-labels';
import { expectUi, openApp, type OpenAppOptions, type TestApp } from '../support/open-app';
import { NINO } from '../support/sample-contacts';

const hasStreets = mapPack.manifest !== null;
const STAY = { lat: 41.7095, lng: 44.803, label: 'Hotel Iveria 12' };
const ABOVE_MESTIA = { lat: 43.09, lng: 42.75 };
const SUKHUMI = { lat: 43, lng: 41.02 };
const NIGHT_SERVER_OPTIONS = { startTime: '2027-01-08T23:00:00+04:00' };

/** The browser fetches the map pack, which a phone has in its bundle, so it goes offline after the Map is drawn. */
async function openOfflineApp(options: OpenAppOptions = {}) {
  const app = await openApp({ ...options, device: { isOnline: false, ...options.device } });
  await app.page.getByTestId('here-reading').waitFor();
  await app.page.waitForLoadState('networkidle');
  await app.page.context().setOffline(true);
  return app;
}

async function openWhereAmI(options?: OpenAppOptions) {
  const app = await openOfflineApp(options);
  await app.pressSos();
  await app.pressButton('Where am I');
  return app;
}

async function chooseSearchResult({ page }: TestApp, query: string, expectedName: string) {
  await page.getByLabel('Street, town or place').fill(query);
  await page.getByTestId('search-result').filter({ hasText: expectedName }).first().click();
}

async function chooseFareDestination(name: string, options?: OpenAppOptions) {
  const app = await openOfflineApp(options);
  await app.openTab('Guides');
  await app.pressButton('Check a taxi fare');
  await app.pressButton('Where to?');
  await chooseSearchResult(app, name, name);
  return app;
}

test('Where am I is one tap from SOS, with Georgian, a translation, a pronunciation and coordinates', async () => {
  const { page, expectText } = await openWhereAmI();
  await expectUi(page.getByTestId('street-sign')).toContainText('თავისუფლების მოედანი');
  await expectText('I am here: Freedom Square, Tbilisi');
  await expectText('me ak var: tavisuplebis moedani, tbilisi');
  await expectText('41.69340, 44.80150');
});

test('with location denied, Where am I has a question for a passer-by and still calls 112', async () => {
  const app = await openWhereAmI({ device: { locationPermission: 'denied' } });
  await app.expectText('What is this street called?');
  await app.pressButton('Call 112');
  expect(await app.waitForDeviceEvent('dialler')).toMatchObject({ target: '112' });
});

test('Where am I does not say "I am here" of an old fix', async () => {
  const { expectText } = await openWhereAmI({ device: { fixAgeMinutes: 40 } });
  await expectText('My last known position: Freedom Square');
});

test('Walk to help opens a route, or a direction where there are no streets', async () => {
  const { page, pressButton, expectText } = await openOfflineApp();
  await pressButton('Walk to help');
  await page.getByTestId('help-option').filter({ hasText: 'Mtatsminda Police' }).click();
  await expectText(hasStreets ? 'Streets in order' : 'Direction only, not a route');
});

test('in the mountains, Walk to help gives a direction and says that it is a straight line', async () => {
  const { pressButton, expectText } = await openOfflineApp({ device: { position: ABOVE_MESTIA } });
  await pressButton('Walk to help');
  await expectText('5 km south of here, in a straight line');
});

test('in the mountains, Walk to help tells her not to leave the trail', async () => {
  const { pressButton, expectText } = await openOfflineApp({ device: { position: ABOVE_MESTIA } });
  await pressButton('Walk to help');
  await expectText('Do not leave the road or trail');
});

test.skipIf(!hasStreets).each([
  ['/where-am-i', 'I am here: Chalaadi Glacier'],
  ['/walk-to-help', 'Where there may be people'],
])('on a small phone, the Russian border notice of %s leaves %j in view', async (path, expectedText) => {
  const { page, expectText } = await openApp({
    path,
    viewport: { width: 320, height: 640 },
    device: { position: { lat: 43.1215, lng: 42.7135 } },
  });
  await expectText('Russian border within 5 km');
  await expectUi(page.getByText(expectedText)).toBeInViewport();
});

test('inside an occupied territory, Walk to help gives no direction', async () => {
  const { page, pressButton, expectText } = await openOfflineApp({ device: { position: SUKHUMI } });
  await pressButton('Walk to help');
  await expectText('No directions in an occupied territory');
  await expectUi(page.getByTestId('help-option')).toHaveCount(0);
});

test('a stay saved from her position gives a Georgian taxi card', async () => {
  const { page, pressButton } = await openOfflineApp();
  await pressButton('Way back');
  await pressButton('I am there now');
  await page.getByLabel('House number or hotel name').fill(STAY.label);
  await pressButton('Save');
  await pressButton('Card for the taxi driver');
  await expectUi(page.getByTestId('street-sign')).toContainText(
    /წამიყვანოთ.*თავისუფლების მოედანი.*Hotel Iveria 12/,
  );
});

test('the way back follows her position to the door', async () => {
  const { page, pressButton, setDevice } = await openOfflineApp({ stored: { stay: STAY } });
  await pressButton('Way back');
  await expectUi(page.getByTestId('walk-summary')).toContainText(' km');
  await setDevice({ position: STAY });
  await expectUi(page.getByTestId('walk-summary')).toContainText('You are almost there');
});

test.skipIf(!hasStreets)('the destination marker covers no label', async () => {
  const { page } = await openApp({
    path: '/way-back',
    stored: { stay: { lat: 43.0445, lng: 42.7275, label: '' } },
    device: { position: { lat: 43.075, lng: 42.715 } },
  });
  const map = page.getByRole('img', { name: 'Safety map' });
  await map.getByText('Mestia').first().waitFor();
  expect(await countCoveredLabels(page)).toBe(0);
});

test.each([{ accuracyM: 1500 }, { fixAgeMinutes: 5 }])(
  'a fix with %j is not called "here" or the door',
  async (quality) => {
    const { page, pressButton } = await openOfflineApp({
      stored: { stay: STAY },
      device: { position: STAY, ...quality },
    });
    await expectUi(page.getByTestId('here-reading')).toContainText(/You are within|Last known position/);
    await pressButton('Way back');
    await expectUi(page.getByTestId('walk-summary')).toContainText(/\d\sm/);
    await expectUi(page.getByRole('button', { name: 'I am there now' })).toHaveCount(0);
  },
);

test('a searched stay gets coordinates on the taxi card only after she marks the entrance', async () => {
  const app = await openOfflineApp();
  const { page, pressButton } = app;
  await pressButton('Way back');
  await pressButton('Search for the street');
  await chooseSearchResult(app, 'Sighnaghi', 'Sighnaghi');
  await pressButton('Save');
  await pressButton('Card for the taxi driver');
  await expectUi(page.getByTestId('street-sign')).toHaveText(/^\D+$/);
  await pressButton(/^Back$/);
  await pressButton('Mark the entrance');
  await page.getByRole('img', { name: 'Safety map' }).tap({ position: { x: 100, y: 100 } });
  await expectUi(page.getByText('Sighnaghi, Kakheti').filter({ visible: true })).toHaveCount(0);
  await pressButton('Save');
  await pressButton('Card for the taxi driver');
  await expectUi(page.getByTestId('street-sign')).toContainText(/41\.6\d+, 45\.9\d+/);
});

test.runIf(hasStreets)('at night the way back shows what the detour costs', async () => {
  const { page, pressButton } = await openOfflineApp({
    stored: { stay: STAY },
    serverOptions: NIGHT_SERVER_OPTIONS,
  });
  await pressButton('Way back');
  await expectUi(page.getByRole('radio', { name: /Night route · (\+\d+ min, )?\+\d+ m/ })).toBeChecked();
  await expectUi(page.getByTestId('map-route')).toBeVisible();
});

test.runIf(hasStreets)('one tap starts a check-in that does not send the address', async () => {
  const { page, pressButton, expectText } = await openApp({
    path: '/way-back',
    stored: { stay: STAY, contacts: [NINO] },
  });
  const pendingResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await pressButton(/Start a \d+ min check-in/);
  const response = await pendingResponse;
  expect(await response.json()).toMatchObject({ state: 'active' });
  expect(response.request().postData()).not.toMatch(/Iveria|41\.7095/);
  await expectText(/Georgia time/);
});

test.runIf(hasStreets)(
  'offline, that tap opens the check-in screen, which says why nothing started',
  async () => {
    const { page, pressButton, expectText } = await openOfflineApp({
      stored: { stay: STAY, contacts: [NINO] },
    });
    await pressButton('Way back');
    await pressButton(/Start a \d+ min check-in/);
    await expectUi(page).toHaveURL(/\/check-in\?minutes=\d+/);
    await expectText('A check-in cannot start without internet');
  },
);

test('a search in Cyrillic opens the zone on the Map', async () => {
  const app = await openOfflineApp();
  await app.pressButton('Search');
  await chooseSearchResult(app, 'Казбеги', 'Stepantsminda');
  await expectUi(app.page.getByRole('dialog', { name: 'Stepantsminda (Kazbegi)' })).toBeVisible();
});

test.runIf(hasStreets)('a destination fills in kilometres that do not shrink during the ride', async () => {
  const { page, setDevice, expectText } = await chooseFareDestination('Sighnaghi');
  await expectText(/About 1\d\d km by road/);
  await setDevice({ position: { lat: 41.62, lng: 45.92 } });
  await page.getByLabel('Price asked').fill('180');
  await expectText('Looks reasonable');
});

test('where only a straight line is known, the fare checker asks for the distance and flags nothing', async () => {
  const { page, expectText } = await chooseFareDestination('Mestia', { device: { position: ABOVE_MESTIA } });
  await page.getByLabel('Price asked').fill('900');
  await expectText('Enter the distance yourself');
  await expectUi(page.getByLabel('Distance, km')).toHaveValue('');
  await expectUi(page.getByText('Too high')).toHaveCount(0);
});

test.skipIf(!hasStreets)(
  'a high quote for a mountain trip is too high only once she types the distance',
  async () => {
    const { page, expectText } = await chooseFareDestination('Omalo');
    await page.getByLabel('Price asked').fill('900');
    await expectText('Above the city rate');
    await page.getByLabel('Distance, km').fill('150');
    await expectText('Too high');
  },
);
