import { expect, test } from 'vitest';
import { expectUi, openApp, type TestApp } from '../support/open-app';
import { MUM, NINO } from '../support/sample-contacts';

async function fillContact({ page }: TestApp, name: string, phone: string) {
  await page.getByLabel('Contact’s name').fill(name);
  await page.getByLabel('Phone number').fill(phone);
}

async function getSosRecipient(app: TestApp) {
  await app.pressSos();
  await app.pressButton('Share location');
  return (await app.waitForDeviceEvent('sms-composer')).target;
}

test('onboarding starts in the device language', async () => {
  const app = await openApp({ isFreshInstall: true, lang: 'ka' });
  await expectUi(app.page.getByRole('radio', { name: 'ქართული' })).toBeChecked();
});

test('a contact added in onboarding is the SOS recipient after a restart', async () => {
  const app = await openApp({ isFreshInstall: true });
  await app.pressButton('Continue');
  await app.pressButton('Allow location');
  await fillContact(app, 'Nino', '+995 555 12-34-56');
  await app.page.getByLabel('Your first name').fill('Anna');
  await app.page.getByRole('checkbox', { name: 'agreed' }).click();
  await app.pressButton('Save');
  await app.page.getByRole('tab', { name: 'Map' }).waitFor();
  await app.page.reload();
  expect(await getSosRecipient(app)).toBe('+995555123456');
});

test('location and the contact can both be skipped', async () => {
  const app = await openApp({ isFreshInstall: true });
  await app.pressButton('Continue');
  await app.pressButton('Not now');
  await app.pressButton('Skip for now');
  await expectUi(app.page.getByRole('tab')).toHaveText(['Map', 'Help', 'Guardian', 'Guides', 'Profile']);
});

test('a contact is not saved without their consent', async () => {
  const app = await openApp({ path: '/contacts/new' });
  await fillContact(app, 'Nino', NINO.phoneE164);
  await app.pressButton('Save');
  await app.expectText('Ask them first');
  expect(await app.page.evaluate(() => localStorage.getItem('app.contacts'))).toBeNull();
});

test('saving a corrected contact hides the "Not saved" toast', async () => {
  const app = await openApp({ path: '/contacts/new' });
  await fillContact(app, 'Nino', NINO.phoneE164);
  await app.pressButton('Save');
  await app.expectText('Not saved');
  await app.page.getByRole('checkbox', { name: 'This person agreed' }).click();
  await app.pressButton('Save');
  await expectUi(app.page.getByLabel('Phone number')).toBeHidden();
  expect(await app.page.getByText('Not saved').count()).toBe(0);
});

test.each([
  ['+99555512345', '9 digits after +995'],
  ['0555123456', 'Start with the country code'],
  [NINO.phoneE164, 'already saved for Nino'],
])('the number %s is rejected with its cause', async (phone, expected) => {
  const app = await openApp({ path: '/contacts/new', stored: { contacts: [NINO] } });
  await fillContact(app, 'Tamar', phone);
  await app.pressButton('Save');
  await app.expectText(expected);
});

test('making a contact primary changes the SOS recipient', async () => {
  const app = await openApp({ path: '/profile', stored: { contacts: [NINO, MUM] } });
  await app.pressButton('Mum');
  await app.page.getByRole('switch', { name: 'Primary contact' }).click();
  await app.pressButton('Save');
  await app.expectText('Mum · Primary');
  expect(await getSosRecipient(app)).toBe(MUM.phoneE164);
});

test('deleting the primary contact promotes the other one', async () => {
  const app = await openApp({ path: '/profile', stored: { contacts: [NINO, MUM] } });
  await app.pressButton('Nino');
  await app.pressButton('Delete contact');
  await app.pressButton(/^Delete$/);
  await app.expectText('Mum · Primary');
});

test('cancelling the discard question keeps the typed text', async () => {
  const app = await openApp({ path: '/profile' });
  await app.pressButton('Add a contact');
  await fillContact(app, 'Nino', '+995');
  await app.pressButton('Back');
  await app.pressButton('Cancel');
  await expectUi(app.page.getByLabel('Contact’s name')).toHaveValue('Nino');
});
