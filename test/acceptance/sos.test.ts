import { expect, test } from 'vitest';
import { expectUi, openApp, type OpenAppOptions } from '../support/open-app';
import { MUM, NINO } from '../support/sample-contacts';

async function shareLocation(options: OpenAppOptions = {}) {
  const app = await openApp({ path: '/profile', stored: { contacts: [NINO] }, ...options });
  await app.pressSos();
  await app.pressButton('Share location');
  return app;
}

test('acceptance 4: Share location without a contact prompts her to add one', async () => {
  const app = await shareLocation({ stored: {} });
  await app.expectText('You have no trusted contact yet');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Add a contact' }).click();
  await expectUi(app.page.getByLabel('Phone number')).toBeVisible();
});

test('acceptance 5: Share location opens an SMS to the contact with her coordinates', async () => {
  const app = await shareLocation({ device: { position: { lat: 41.7012, lng: 44.7934 } } });
  expect(await app.waitForDeviceEvent('sms-composer')).toMatchObject({
    target: NINO.phoneE164,
    text: expect.stringContaining('query=41.7012%2C44.7934'),
  });
});

test('two taps reach the dialler during onboarding, offline', async () => {
  const app = await openApp({ isFreshInstall: true, device: { isOnline: false } });
  await app.pressSos();
  await app.pressButton('Call 112');
  expect((await app.waitForDeviceEvent('dialler')).target).toBe('112');
});

test('SOS can be pressed above a confirmation dialog', async () => {
  const app = await openApp({ path: `/contacts/${NINO.id}`, stored: { contacts: [NINO] } });
  await app.pressButton('Delete contact');
  await app.pressSos();
  await app.pressButton('Call 112');
  expect((await app.waitForDeviceEvent('dialler')).target).toBe('112');
});

test('Send now opens the composer while the GPS does not respond', async () => {
  const app = await shareLocation({ device: { isGpsResponsive: false } });
  await app.pressButton('Send now');
  expect(await app.listDeviceEvents('sms-composer')).toHaveLength(1);
});

test('with location denied, the screen says that the message has no location', async () => {
  const app = await shareLocation({ device: { locationPermission: 'denied' } });
  await app.expectText('the message has no location');
});

test.each([
  [{ fixAgeMinutes: 40 }, 'This position is 40 min old.'],
  [{ accuracyM: 1500 }, 'It may be off by up to 1.5 km.'],
])('a fix with %j is qualified in the message and on screen', async (device, expected) => {
  const app = await shareLocation({ device });
  expect((await app.waitForDeviceEvent('sms-composer')).text).toContain(expected);
  await app.expectText(expected);
});

test('an unknown composer result tells her to press Send and never says sent', async () => {
  const app = await shareLocation({ device: { composerResult: 'unknown' } });
  await app.expectText('Press Send');
  await expectUi(app.page.getByRole('dialog')).not.toContainText(/sent/i);
});

test('a composer error leaves the share sheet, copy and the position on screen', async () => {
  const app = await shareLocation({ device: { composerResult: 'error' } });
  await app.expectText('41.69340, 44.80150');
  await app.pressButton('Share in another app');
  await app.pressButton('Copy the message');
  expect((await app.waitForDeviceEvent('share-sheet')).text).toContain('41.6934%2C44.8015');
  expect((await app.waitForDeviceEvent('clipboard')).text).toContain('41.6934%2C44.8015');
});

test('a second contact gets the message in their own language', async () => {
  const app = await shareLocation({ stored: { contacts: [NINO, MUM] } });
  await app.pressButton('SMS to Mum');
  await expectUi
    .poll(async () => (await app.listDeviceEvents('sms-composer'))[1])
    .toMatchObject({ target: MUM.phoneE164, text: expectUi.stringContaining('Мне нужна помощь') });
});
