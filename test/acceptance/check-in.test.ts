import { expect, test } from 'vitest';
import { openCheckInForm, openRunningCheckIn, pressStart } from '../support/check-in-app';
import { getPagePath, waitForDueAlerts } from '../support/check-ins';
import { expectUi } from '../support/open-app';
import { MUM, NINO } from '../support/sample-contacts';

test('acceptance 6: a lapsed check-in texts the contact and shows as alerted', async () => {
  const app = await openCheckInForm({ path: '/help' });
  await app.pressButton('Check-in timer');
  await app.page.getByRole('radio', { name: '15 min' }).click();
  await pressStart(app);
  await app.advanceMinutes(15);
  await app.expectText('Contacts alerted');
  expect(app.server.outbox).toMatchObject([
    {
      to: NINO.phoneE164,
      body: expect.stringMatching(/^Anna hasn't checked in\. Last location: .*41\.6934/),
    },
  ]);
});

test('acceptance 7: "I\'m safe" before the deadline sends no SMS', async () => {
  const app = await openRunningCheckIn();
  await app.pressButton("I'm safe");
  await app.expectText('Check-in ended');
  await app.advanceMinutes(16);
  await waitForDueAlerts(app.server);
  expect(app.server.outbox).toEqual([]);
});

test('the countdown gives a screen reader whole minutes, and follows Extend', async () => {
  const app = await openRunningCheckIn();
  await app.pressButton('Extend +30 min');
  await expectUi(app.page.getByRole('timer')).toHaveAccessibleName(/^4[45] min left$/);
});

test('a late "I\'m safe" says that an all-clear is being sent', async () => {
  const app = await openRunningCheckIn();
  await app.advanceMinutes(15);
  await app.expectText('Contacts alerted');
  await app.pressButton("I'm safe");
  await app.expectText('We are sending an all-clear');
});

test('offline, she gets only a reminder and is told that nobody will be alerted', async () => {
  const app = await openCheckInForm({ device: { isOnline: false } });
  await app.expectText('cannot start without internet');
  await app.expectText('Nobody will be told');
  await app.pressButton('Set a reminder only');
  await app.expectText('Reminder set for');
  await app.advanceMinutes(15);
  expect((await app.waitForDeviceEvent('notification')).text).toContain('It has told nobody');
});

test('"I\'m safe" with no signal offers an SMS, and completes on reconnect', async () => {
  const app = await openRunningCheckIn();
  await app.setDevice({ isOnline: false });
  await app.pressButton("I'm safe");
  await app.expectText(/the alert goes out at 14:1\d Georgia time/);
  await app.pressButton('SMS to Nino');
  expect((await app.waitForDeviceEvent('sms-composer')).text).toMatch(/I'm safe, but.*call me to make sure/);
  await app.setDevice({ isOnline: true });
  await app.expectText('Check-in ended');
});

test('after the device store is emptied, the running check-in shows on the tabs', async () => {
  const app = await openRunningCheckIn({ path: '/check-in?minutes=40&note=Taxi%20AA-123-BB' });
  await app.page.addInitScript(() => {
    for (const key of Object.keys(localStorage))
      if (/^app\.(?!secret\.)/.test(key)) localStorage.removeItem(key);
  });
  await app.page.goto('/');
  await app.openTab('Help');
  await app.pressButton(/Check-in running · (40|39) min left/);
  await app.expectText('Taxi AA-123-BB');
});

test('each contact shows their own delivery status', async () => {
  const smsSender = {
    sendSms: async ({ to }) =>
      to === MUM.phoneE164
        ? { ok: false, fault: 'recipient', errorCode: '21211' }
        : { ok: true, providerMessageId: 'SM1' },
  };
  const app = await openRunningCheckIn({ stored: { contacts: [NINO, MUM] }, serverOptions: { smsSender } });
  await app.advanceMinutes(15);
  await app.expectText(/^NinoSent$/);
  await app.expectText(/^MumNot delivered$/);
});

test('she is told of an opt-out before she next starts', async () => {
  const app = await openRunningCheckIn();
  await app.advanceMinutes(15);
  await waitForDueAlerts(app.server);
  await app.server.anonymous.post(getPagePath(app.server.outbox[0].body), { messages: 'stop' });
  await app.pressButton("I'm safe");
  await app.pressButton('Start another check-in');
  await app.expectText('Nino has stopped our messages');
});

test.each([
  [{ notificationPermission: 'denied' }, 'You will get no reminders'],
  [{ isNotificationTimingExact: false }, 'Reminders may come late'],
])('with %j she is warned before the start', async (device, expected) => {
  const app = await openCheckInForm({ device });
  await app.expectText(expected);
});

test('the preview and the introduction are in the contact’s language', async () => {
  const app = await openCheckInForm({ stored: { contacts: [MUM] } });
  await app.pressButton('Preview the alert');
  await app.expectText('Anna не выходит на связь');
  await app.pressButton('Tell Mum to expect it');
  expect((await app.waitForDeviceEvent('sms-composer')).text).toContain('доверенный контакт');
});

test('the live link of SOS can be stopped from a tab', async () => {
  const app = await openCheckInForm({ path: '/profile' });
  await app.pressSos();
  await app.pressButton('Share location');
  const liveUrl = (await app.waitForDeviceEvent('sms-composer')).text.split('\n').at(-1);
  await app.expectText('Live link is on');
  await app.pressButton('Close');
  await app.pressButton(/^Stop$/);
  await expectUi.poll(async () => (await fetch(liveUrl)).text()).toContain('Location sharing has ended');
});
