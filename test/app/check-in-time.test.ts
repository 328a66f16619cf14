import { createSosStore } from '@travel-safety/app/src/state/sos-store';
import { expect, test } from 'vitest';
import { waitUntil } from '../support/check-ins';
import { NINO } from '../support/sample-contacts';
import { PLAN, startPhoneWithCheckIn, startTestPhone } from '../support/test-phone';

/** Returns how many real minutes before the deadline each scheduled notification will fire. */
function listLeadMinutes(phone: Awaited<ReturnType<typeof startTestPhone>>, clockSkewMinutes = 0) {
  const deadlineMs = Date.parse(phone.getView().deadline);
  return [...phone.notifications.values()].map(
    ({ at }) => Math.round((deadlineMs - at.getTime()) / 60_000) + clockSkewMinutes,
  );
}

test.each([60, -60])(
  'the countdown is right on a phone whose clock is %i min out',
  async (clockSkewMinutes) => {
    const phone = await startTestPhone();
    phone.setDevice({ clockSkewMinutes });
    await phone.getCheckInState().startCheckIn(PLAN);
    expect(phone.getRemainingMinutes()).toBeCloseTo(15, 0);
  },
);

test('the SOS text has the true time on a phone whose clock is an hour out', async () => {
  const phone = await startTestPhone();
  phone.setDevice({ clockSkewMinutes: 60 });
  await phone.getCheckInState().syncCheckIn();
  phone.setDevice({ isOnline: false });
  phone.server.clock.advanceMinutes(5);
  await phone.getState(createSosStore).shareLocation(NINO);
  expect(phone.composedTexts[0]).toMatch(/14:0\d Georgia time/);
});

test('the clock correction survives a restart with no signal', async () => {
  const phone = await startTestPhone();
  phone.setDevice({ clockSkewMinutes: 60 });
  await phone.getCheckInState().startCheckIn(PLAN);
  phone.setDevice({ isOnline: false });
  phone.server.clock.advanceMinutes(5);
  phone.restartApp();
  expect(phone.getRemainingMinutes()).toBeCloseTo(10, 0);
});

test.each([60, -60])(
  'reminders keep their real time when the clock moves by %i min',
  async (clockSkewMinutes) => {
    const phone = await startPhoneWithCheckIn();
    phone.enterForeground();
    await waitUntil(() => expect(phone.getView().location).not.toBeNull());
    phone.setDevice({ clockSkewMinutes });
    await waitUntil(() => expect(listLeadMinutes(phone, clockSkewMinutes)).toEqual([10, 2, 0]));
  },
);

test('a clock set back with no signal adds no time to the countdown', async () => {
  const phone = await startPhoneWithCheckIn();
  phone.setDevice({ isOnline: false, clockSkewMinutes: -60 });
  phone.enterForeground();
  expect(phone.getRemainingMinutes()).toBeCloseTo(15, 0);
});

test('a reminder gives the clock time of the deadline', async () => {
  const phone = await startPhoneWithCheckIn();
  await waitUntil(() =>
    expect(phone.notifications.get('check-in-reminder-10')?.body).toContain('14:15 Georgia time'),
  );
});

test('Extend moves the reminders', async () => {
  const phone = await startPhoneWithCheckIn();
  await phone.getCheckInState().submitAction('extend');
  await waitUntil(() => expect(listLeadMinutes(phone)).toEqual([10, 2, 0]));
});

test('a restart does not repeat a past reminder', async () => {
  const phone = await startPhoneWithCheckIn();
  phone.server.clock.advanceMinutes(7);
  phone.restartApp();
  await waitUntil(() => expect(listLeadMinutes(phone)).toEqual([2, 0]));
});

test('"I\'m safe" cancels the reminders', async () => {
  const phone = await startPhoneWithCheckIn();
  await phone.getCheckInState().submitAction('confirm');
  await waitUntil(() => expect(phone.notifications.size).toBe(0));
});
