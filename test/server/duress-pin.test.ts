import { createDatabase } from '@travel-safety/server/db/database';
import { eraseUserCheckIns } from '@travel-safety/server/features/check-ins/retention-queries';
import { expect, test } from 'vitest';
import { getUserId } from '../support/accounts';
import {
  DURESS_PIN,
  PIN,
  startCheckIn,
  startCheckInServer,
  startGuardedCheckIn,
  WEEK_MINUTES,
} from '../support/check-ins';
import { MUM, NINO } from '../support/sample-contacts';

const ACTIONS = {
  confirm: ({ checkIn }, pin) => checkIn.confirm(pin),
  extend: ({ checkIn }, pin) => checkIn.extend(pin),
  'replace contacts': ({ checkIn }, pin) => checkIn.replaceContacts([MUM], pin),
  'delete all contacts': ({ checkIn }, pin) => checkIn.replaceContacts([], pin),
  'remove the PIN': ({ server }, pin) => server.install.put('/v1/check-in-pin', { pin, newPin: null }),
};

/** Returns every response that the phone gets during eight days, without the values that vary between runs. */
async function recordResponses(action, pin: string) {
  const { server, checkIn } = await startGuardedCheckIn({ MAX_ALERTS_PER_RECIPIENT_PER_DAY: '1' });
  const responses = [await action({ server, checkIn }, pin), await startCheckIn(server.install)];
  for (const minutes of [0, 45, 61, WEEK_MINUTES]) {
    await server.advanceAndSend(minutes);
    responses.push(await server.install.get('/v1/check-ins/current'));
    if (minutes === 45) responses.push(await checkIn.confirm(pin));
    if (minutes < WEEK_MINUTES) responses.push(await server.install.get(checkIn.path));
  }
  const varyingKeys = ['id', 'startedAt', 'deadline', 'serverNow', 'timestampMs', 'retryAfterSeconds'];
  return responses.map(({ status, body }) =>
    JSON.stringify({ status, body }, (key, value) => (varyingKeys.includes(key) ? typeof value : value)),
  );
}

async function eraseUser(server) {
  const db = createDatabase({ connectionString: server.databaseUrl }, () => undefined);
  await eraseUserCheckIns(db, await getUserId(server, server.install));
  await db.destroy();
}

test.each(Object.entries(ACTIONS))(
  '%s with the duress PIN alerts the original contact at once',
  async (_name, action) => {
    const { server, checkIn } = await startGuardedCheckIn();
    await action({ server, checkIn }, DURESS_PIN);
    await server.advanceAndSend(0);
    expect(server.outbox).toMatchObject([
      { to: NINO.phoneE164, body: expect.stringContaining('silent alarm') },
    ]);
    expect((await server.openPage()).body).toContain('Anna may be in danger');
  },
);

test.each(Object.entries(ACTIONS))(
  'after %s, the phone cannot tell the two PINs apart',
  async (_name, action) => {
    expect(await recordResponses(action, DURESS_PIN)).toEqual(await recordResponses(action, PIN));
  },
);

test('no all-clear follows the duress PIN, even with the real PIN', async () => {
  const { server, checkIn } = await startGuardedCheckIn();
  await checkIn.extend(DURESS_PIN);
  await server.advanceAndSend(45);
  await checkIn.confirm(PIN);
  await server.advanceAndSend(120);
  expect(server.listMessages().join()).not.toContain('The alert is over.');
  expect((await server.openPage()).body).toContain('41.69340, 44.80150');
});

test('a contact added under duress learns nothing of it', async () => {
  const { server, checkIn } = await startGuardedCheckIn();
  await checkIn.replaceContacts([{ ...MUM, lang: 'en' }], DURESS_PIN);
  await checkIn.extend(DURESS_PIN);
  await server.advanceAndSend(45);
  expect(server.listMessages(MUM)).toEqual([expect.stringContaining("hasn't checked in")]);
  expect((await server.openPage(MUM)).body).toContain('Missed check-in');
});

/** Returns the message count and the page status that a contact added with `pin` sees after `action`. */
async function recordAddedContactView(action, pin: string) {
  const { server, checkIn } = await startGuardedCheckIn();
  await checkIn.replaceContacts([NINO, MUM], pin);
  await server.advanceAndSend(15);
  await action({ server, checkIn }, pin);
  const observations = [];
  for (const minutes of [0, 56]) {
    await server.advanceAndSend(minutes);
    observations.push([server.listMessages(MUM).length, (await server.openPage(MUM)).status]);
  }
  return observations;
}

test.each([
  ['confirm', ACTIONS.confirm],
  ['delete all contacts', ACTIONS['delete all contacts']],
  ['erase the user', ({ server }) => eraseUser(server)],
])('after %s, a contact added by the coercer cannot tell the two PINs apart', async (_name, action) => {
  expect(await recordAddedContactView(action, DURESS_PIN)).toEqual(await recordAddedContactView(action, PIN));
});

test.each([DURESS_PIN, undefined])(
  'with duress PIN %s, the real PIN counts against the limits',
  async (newDuressPin) => {
    const { install } = await startCheckInServer({ settings: { MAX_ALERTS_PER_RECIPIENT_PER_DAY: '1' } });
    await install.put('/v1/check-in-pin', { newPin: PIN, newDuressPin });
    await (await startCheckIn(install)).confirm(PIN);
    expect((await startCheckIn(install)).status).toBe(429);
  },
);

test('the duress PIN alerts during a lockout', async () => {
  const { server, checkIn, lockPin } = await startGuardedCheckIn();
  await lockPin();
  expect((await checkIn.confirm(DURESS_PIN)).body.code).toBe('pin_locked');
  await server.advanceAndSend(0);
  expect(server.listMessages()).toEqual([expect.stringContaining('silent alarm')]);
});

test('a duress alert and its page outlive the erasure of the user for 7 days', async () => {
  const { server, checkIn } = await startGuardedCheckIn();
  await checkIn.extend(DURESS_PIN);
  await eraseUser(server);
  await server.advanceAndSend(WEEK_MINUTES - 1);

  expect((await server.install.get(checkIn.path)).status).toBe(404);
  expect((await server.openPage()).status).toBe(200);
  server.clock.advanceMinutes(1);
  expect((await server.openPage()).status).toBe(404);
});

test('without duress, erasing the user erases the check-in', async () => {
  const { server } = await startGuardedCheckIn();
  await eraseUser(server);
  expect(
    await server.queryRows('SELECT id FROM check_ins UNION SELECT install_id FROM check_in_pins'),
  ).toEqual([]);
});
