import { expect, test } from 'vitest';
import { enterPin, openCheckInForm, openRunningCheckIn, pressStart } from '../support/check-in-app';
import { DURESS_PIN, getPagePath, PIN, waitForDueAlerts } from '../support/check-ins';
import { expectUi } from '../support/open-app';
import { MUM, NINO } from '../support/sample-contacts';

async function setUpPins() {
  const app = await openCheckInForm({ path: '/profile', stored: { contacts: [NINO, MUM] } });
  await app.pressButton('Check-in PIN');
  await app.page.getByRole('switch', { name: 'duress PIN' }).click();
  await app.pressButton('Set a PIN');
  await enterPin(app, PIN, /^New PIN/);
  await enterPin(app, PIN, 'Repeat the new PIN');
  await enterPin(app, DURESS_PIN, /^Duress PIN/);
  await enterPin(app, DURESS_PIN, 'Repeat the duress PIN');
  await app.expectText('PIN is on');
  return app;
}

async function openGuardedCheckIn() {
  const app = await setUpPins();
  await app.page.goto('/check-in?minutes=15');
  await pressStart(app);
  return app;
}

test('the duress PIN ends the check-in on screen and alerts at once', async () => {
  const app = await openGuardedCheckIn();
  await app.pressButton("I'm safe");
  await enterPin(app, DURESS_PIN);
  await app.expectText('Check-in ended');
  await waitForDueAlerts(app.server);
  expect(app.server.outbox).toHaveLength(2);
});

test('the check-in form warns that the PIN was replaced without the old one', async () => {
  const app = await setUpPins();
  await app.pressButton('Change PIN');
  await enterPin(app, '7777', /^New PIN/);
  await enterPin(app, '7777', 'Repeat the new PIN');
  await app.page.evaluate(() => window.router.push('/check-in'));
  await app.expectText('PIN changed');
});

test('the warning of a removed PIN survives a restart and ends after 7 days', async () => {
  const app = await setUpPins();
  await app.pressButton('Remove PIN');
  await app.expectText('No PIN yet');
  await app.loadPath('/check-in');
  await app.expectText('If that was not you');
  await app.advanceMinutes(7 * 24 * 60);
  await app.loadPath('/check-in');
  await app.expectText('Start check-in');
  await expectUi(app.page.getByText('If that was not you')).toHaveCount(0);
});

test('a wrong PIN keeps the pad open, with SOS above it', async () => {
  const app = await openGuardedCheckIn();
  await app.pressButton('Extend +30 min');
  await enterPin(app, '0000');
  await app.expectText('Wrong PIN');
  await app.pressSos();
  await app.pressButton('Call 112');
  expect((await app.waitForDeviceEvent('dialler')).target).toBe('112');
});

test('deleting a contact after the alert needs the PIN and revokes their link', async () => {
  const app = await openGuardedCheckIn();
  await app.advanceMinutes(15);
  await waitForDueAlerts(app.server);
  const pagePath = getPagePath(app.server.outbox.find(({ to }) => to === MUM.phoneE164).body);
  await app.page.goto(`/contacts/${MUM.id}`);
  await app.pressButton('Delete contact');
  await app.pressButton(/^Delete$/);
  await enterPin(app, PIN);
  await expectUi.poll(async () => (await app.server.anonymous.get(pagePath)).status).toBe(404);
});

test('an edited number is saved only once the running check-in has it', async () => {
  const app = await openRunningCheckIn();
  await app.page.goto(`/contacts/${NINO.id}`);
  await app.page.getByLabel('Phone number').fill('+995555654321');
  await app.setDevice({ isOnline: false });
  await app.pressButton('Save');
  await app.expectText('Not saved. A check-in is running');
  await app.setDevice({ isOnline: true });
  await app.pressButton('Save');
  await app.expectText('Your running check-in was updated too');
  await app.advanceMinutes(15);
  await waitForDueAlerts(app.server);
  expect(app.server.outbox).toMatchObject([{ to: '+995555654321' }]);
});
