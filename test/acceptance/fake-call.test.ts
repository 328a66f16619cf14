import { expect, test } from 'vitest';
import { expectUi, openApp, type TestApp } from '../support/open-app';

async function startFakeCall(delayLabel: string) {
  const app = await openApp({ path: '/help', device: { isOnline: false } });
  await app.pressButton('Fake call');
  await app.page.getByLabel('Caller name').fill('Giorgi');
  await app.page.getByRole('radio', { name: delayLabel }).click();
  await app.pressButton('Start the call');
  return app;
}

function expectRinger(app: TestApp, expected: 'on' | 'off') {
  return expectUi.poll(async () => (await app.listDeviceEvents('ringer')).at(-1)?.target).toBe(expected);
}

test('a delayed call rings on another tab, and Answer starts its timer', async () => {
  const app = await startFakeCall('60 s');
  await app.page.getByRole('button', { name: 'Back', exact: true }).click();
  await app.openTab('Guides');
  await app.advanceMinutes(1);
  await app.expectText('Giorgi');
  await expectRinger(app, 'on');

  await app.pressButton('Answer');
  await expectRinger(app, 'off');
  await app.advanceMinutes(2);
  await expectUi(app.page.getByTestId('fake-call')).toContainText(/02:\d\d/);
});

test('during the call SOS is unlabelled, opens, and silences the ringer', async () => {
  const app = await startFakeCall('Now');
  await expectUi(app.page.getByRole('button', { name: 'SOS', exact: true })).toHaveText('');
  await app.pressSos();
  await expectRinger(app, 'off');
  await app.pressButton('Call 112');
  expect((await app.waitForDeviceEvent('dialler')).target).toBe('112');
});

test('Decline does not reveal the words "Fake call"', async () => {
  const app = await startFakeCall('Now');
  await app.pressButton('Decline');
  await expectUi(app.page.getByRole('tab', { selected: true })).toHaveText('Map');
  await expectUi(app.page.getByRole('heading', { name: 'Fake call' })).toHaveCount(0);
});

test('the screen says what a locked or muted phone needs in order to ring', async () => {
  const app = await openApp({
    path: '/fake-call',
    device: { notificationPermission: 'undetermined', isNotificationTimingExact: false },
  });
  await app.expectText('Silent mode and Do Not Disturb mute it');
  await app.expectText('it cannot ring with the screen locked');
  await app.pressButton('Allow notifications');
  await app.expectText('it may ring late');
});
