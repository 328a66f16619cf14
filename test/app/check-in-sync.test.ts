import { createCheckInViewStore } from '@travel-safety/app/src/state/check-in/view-store';
import { createContactsStore } from '@travel-safety/app/src/state/contacts-store';
import { expect, test } from 'vitest';
import { FREEDOM_SQUARE, waitUntil } from '../support/check-ins';
import { NINO } from '../support/sample-contacts';
import { PLAN, startPhoneWithCheckIn, startTestPhone } from '../support/test-phone';

const NEW_POSITION = { lat: 41.7012, lng: 44.7934 };

async function startReportingPhone() {
  const phone = await startPhoneWithCheckIn();
  phone.enterForeground();
  await waitUntil(() => expect(phone.getView().location).toMatchObject(FREEDOM_SQUARE));
  return phone;
}

async function startWithPacketLoss(packetLoss: 'requests' | 'responses') {
  const phone = await startTestPhone();
  await phone.getCheckInState().syncCheckIn();
  phone.setDevice({ packetLoss });
  await phone.getCheckInState().startCheckIn(PLAN);
  await phone.getCheckInState().syncCheckIn();
  phone.setDevice({ packetLoss: 'none' });
  return phone;
}

test('the position is refreshed 10 min before the deadline', async () => {
  const phone = await startReportingPhone();
  phone.setDevice({ position: NEW_POSITION });
  phone.server.clock.advanceMinutes(5);
  await waitUntil(() => expect(phone.getView().location).toMatchObject(NEW_POSITION));
});

test('position and battery level are refreshed when the app enters the foreground', async () => {
  const phone = await startReportingPhone();
  phone.enterBackground();
  phone.setDevice({ position: NEW_POSITION, batteryPercent: 17 });
  phone.server.clock.advanceMinutes(2);
  phone.enterForeground();
  await waitUntil(() => expect(phone.getView().location).toMatchObject(NEW_POSITION));
  phone.enterBackground();
  await phone.server.advanceAndSend(14);
  expect((await phone.server.openPage()).body).toMatch(/17\s?%/);
});

test('a refresh that failed offline is repeated on reconnect', async () => {
  const phone = await startPhoneWithCheckIn();
  phone.setDevice({ isOnline: false });
  phone.enterForeground();
  await waitUntil(() => expect(phone.getState(createCheckInViewStore).isStale).toBe(true));
  phone.setDevice({ isOnline: true });
  await waitUntil(() => expect(phone.getView().location).toMatchObject(FREEDOM_SQUARE));
});

test('with location denied, the alert says that there is no position', async () => {
  const phone = await startPhoneWithCheckIn();
  phone.setDevice({ locationPermission: 'denied' });
  phone.enterForeground();
  await phone.server.advanceAndSend(15);
  expect(phone.server.listMessages()).toEqual([expect.stringContaining('No location is available')]);
});

test('a damaged stored check-in is fetched from the server', async () => {
  const phone = await startPhoneWithCheckIn();
  const { id } = phone.getView();
  phone.storage.set('check-in', '{"version":1,"val');
  phone.restartApp();
  phone.enterForeground();
  await waitUntil(() => expect(phone.getView()).toMatchObject({ id, state: 'active' }));
});

test('an empty device store gets its contacts back from the running check-in', async () => {
  const phone = await startPhoneWithCheckIn();
  phone.storage.values.clear();
  phone.restartApp();
  await phone.getCheckInState().syncCheckIn();
  expect(phone.getState(createContactsStore).contacts).toEqual([{ ...NINO, id: expect.any(String) }]);
});

test('a start whose response was lost stays unconfirmed across a restart', async () => {
  const phone = await startWithPacketLoss('responses');
  phone.restartApp();
  expect(phone.getView()).toBeNull();
  expect(phone.getCheckInState().unconfirmedStartAtMs).not.toBeNull();
});

test('a start whose response was lost is adopted at the next sync', async () => {
  const phone = await startWithPacketLoss('responses');
  await phone.getCheckInState().syncCheckIn();
  expect(phone.getView().state).toBe('active');
  expect(phone.getCheckInState().unconfirmedStartAtMs).toBeNull();
});

test('starting again after a lost response leaves one check-in', async () => {
  const phone = await startWithPacketLoss('responses');
  await phone.getCheckInState().startCheckIn(PLAN);
  expect(await phone.server.queryRows('SELECT id FROM check_ins')).toHaveLength(1);
});

test('a start that never arrived is eventually known not to run', async () => {
  const phone = await startWithPacketLoss('requests');
  phone.server.clock.advanceMinutes(1);
  await phone.getCheckInState().syncCheckIn();
  expect(phone.getCheckInState().unconfirmedStartAtMs).toBeNull();
});

test('a delayed read cannot undo an extension', async () => {
  const phone = await startPhoneWithCheckIn();
  const outdatedView = phone.getView();
  const extension = phone.getCheckInState().submitAction('extend');
  await phone
    .getState(createCheckInViewStore)
    .trackRead(extension.then(() => ({ ok: true, value: outdatedView })));
  expect(phone.getRemainingMinutes()).toBeCloseTo(45, 0);
});

test('a check-in that the server has erased is forgotten', async () => {
  const phone = await startPhoneWithCheckIn();
  await phone.server.queryRows('DELETE FROM check_ins');
  await phone.getCheckInState().syncCheckIn();
  expect(phone.getView()).toBeNull();
});
