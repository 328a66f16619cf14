import { wayBackMessages } from '@travel-safety/app/src/i18n/way-back';
import { expect, test } from 'vitest';
import { expectUi, openApp } from '../support/open-app';

test('one tap on the Help tab dials 112', async () => {
  const app = await openApp({ path: '/help' });
  await app.pressButton('Call 112');
  expect((await app.waitForDeviceEvent('dialler')).target).toBe('112');
});

test('the nationality chosen in Profile gives her embassy and its emergency line', async () => {
  const app = await openApp({ path: '/profile' });
  await app.pressButton('Choose your nationality');
  await app.page.getByLabel('Search for a country').fill('usa');
  await app.page.getByRole('radio', { name: 'United States', exact: true }).click();
  await app.openTab('Help');
  await app.pressButton('Your embassy');
  await app.pressButton('Emergency line');
  expect((await app.waitForDeviceEvent('dialler')).target).toBe('+995322277000');
});

test("her embassy's address can be shown to a driver in Georgian", async () => {
  const app = await openApp({ path: '/embassy', stored: { 'settings.nationality': 'GB' } });
  await app.pressButton(wayBackMessages.en.taxiCard);
  await expectUi(app.page.getByTestId('street-sign')).toContainText('კრწანისის ქუჩა 51');
});

test('an EU citizen with no record is told so and offered EU embassies', async () => {
  const app = await openApp({ path: '/embassy', stored: { 'settings.nationality': 'FI' } });
  await app.expectText('We have no record');
  await app.expectText('Any EU embassy can help you');
});

test('Show on map opens the nearest clinic on the Map tab', async () => {
  const app = await openApp({ path: '/help', device: { position: { lat: 43.045, lng: 42.727 } } });
  await app.pressButton('Clinics and hospitals');
  await app.expectText('Nearest on this list');
  await app.page.getByRole('button', { name: 'Show on map' }).first().click();
  await expectUi(app.page.getByRole('tab', { selected: true })).toHaveText('Map');
  await app.expectText('Mestia Hospital');
});

test("the nearest hospital's distance is labelled as a straight line without scrolling", async () => {
  const { page } = await openApp({ path: '/clinics', device: { position: { lat: 42.6587, lng: 45.1574 } } });
  await expectUi(page.getByText('Distances are in a straight line').first()).toBeInViewport();
});

test('a full-screen phrase fits its longest word on one line and keeps the screen awake', async () => {
  const app = await openApp({ path: '/phrases/raped', viewport: { width: 320, height: 568 } });
  const largeText = app.page.getByTestId('large-georgian-text');
  const countLines = () =>
    largeText.evaluate((element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      return range.getClientRects().length;
    });

  // The browser loads the font after the first layout, and the card then measures again.
  await largeText.waitFor();
  await app.page.evaluate(() => document.fonts.ready);
  await expectUi.poll(countLines).toBe(1);
  expect((await app.waitForDeviceEvent('keep-awake')).target).toBe('on');
});
