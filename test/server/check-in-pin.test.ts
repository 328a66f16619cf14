import { expect, test } from 'vitest';
import { PIN, startCheckIn, startGuardedCheckIn } from '../support/check-ins';
import { MUM } from '../support/sample-contacts';

test.each([
  [undefined, 'pin_required'],
  ['0000', 'pin_incorrect'],
])('with pin %s, every way to stop or weaken the alert answers %s', async (pin, expectedCode) => {
  const { server, checkIn } = await startGuardedCheckIn();
  const responses = [
    await checkIn.confirm(pin),
    await checkIn.extend(pin),
    await checkIn.replaceContacts([], pin),
    await server.install.put('/v1/check-in-pin', { pin, newPin: null }),
  ];
  expect(responses.map(({ body }) => body.code)).toEqual(Array(4).fill(expectedCode));
  await server.advanceAndSend(15);
  expect(server.listMessages()).toHaveLength(1);
});

test('the correct PIN confirms and sends nothing', async () => {
  const { server, checkIn } = await startGuardedCheckIn();
  expect((await checkIn.confirm(PIN)).body.state).toBe('confirmed');
  await server.advanceAndSend(15);
  expect(server.outbox).toEqual([]);
});

test('starting another check-in does not stop the running one', async () => {
  const { server } = await startGuardedCheckIn();
  await startCheckIn(server.install, { minutes: 720, contacts: [MUM] });
  await server.advanceAndSend(15);
  expect(server.listMessages()).toHaveLength(1);
});

test('a refresh cannot change the nationality of a guarded check-in', async () => {
  const { server, checkIn } = await startGuardedCheckIn();
  await checkIn.refresh({ nationality: 'DE' });
  await checkIn.refresh({ nationality: 'FR' });
  await server.advanceAndSend(15);
  expect((await server.openPage()).body).toContain('Nationality: Germany.');
});

test('of 20 concurrent guesses, five are counted and the PIN is then locked', async () => {
  const { server, checkIn } = await startGuardedCheckIn();
  await Promise.all(Array.from({ length: 20 }, (_, index) => checkIn.confirm(String(1000 + index))));
  expect(await server.queryRows('SELECT attempt_count FROM check_in_pins')).toEqual([{ attempt_count: 5 }]);
  expect((await checkIn.confirm(PIN)).body).toMatchObject({
    code: 'pin_locked',
    retryAfterSeconds: expect.any(Number),
  });
});

test('a lockout does not stop the alert, and ends after 5 min', async () => {
  const { server, checkIn, lockPin } = await startGuardedCheckIn();
  server.clock.advanceMinutes(14);
  await lockPin();
  await server.advanceAndSend(1);
  expect(server.listMessages()).toHaveLength(1);
  server.clock.advanceMinutes(4);
  expect((await checkIn.confirm(PIN)).body.state).toBe('confirmed');
});

test('each further incorrect PIN doubles the lockout', async () => {
  const { server, checkIn, lockPin } = await startGuardedCheckIn();
  await lockPin();
  server.clock.advanceMinutes(5);
  expect((await checkIn.confirm('0000')).body.retryAfterSeconds / 60).toBeCloseTo(10, 0);
});

test('a forgotten PIN can be replaced while no check-in is running', async () => {
  const { server, checkIn } = await startGuardedCheckIn();
  await checkIn.confirm(PIN);
  await server.install.put('/v1/check-in-pin', { newPin: '7777' });
  const next = await startCheckIn(server.install);
  expect((await next.confirm('7777')).body.state).toBe('confirmed');
});

test('the PIN cannot be reset before the deadline', async () => {
  const { server } = await startGuardedCheckIn();
  expect((await server.install.post('/v1/check-in-pin/reset')).body.code).toBe('check_in_active');
});

test('resetting the PIN after the alert leaves the alert in place', async () => {
  const { server, checkIn } = await startGuardedCheckIn();
  await server.advanceAndSend(15);
  await server.install.post('/v1/check-in-pin/reset');

  expect((await server.install.get('/v1/check-in-pin')).body).toEqual({ hasPin: false });
  expect((await checkIn.confirm()).status).toBe(404);
  expect((await server.openPage()).body).toContain('41.69340, 44.80150');
});
