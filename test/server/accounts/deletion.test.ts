import { expect, test } from 'vitest';
import { ANNA_EMAIL, createSignedInInstall, getAccount, requestCode, signIn } from '../../support/accounts';
import {
  DURESS_PIN,
  FREEDOM_SQUARE,
  getPagePath,
  PIN,
  startCheckIn,
  startCheckInServer,
  startGuardedCheckIn,
} from '../../support/check-ins';
import {
  createContributor,
  PLACE,
  REVIEW,
  saveContribution,
  saveWithPhoto,
} from '../../support/contributions';
import { grantPremium } from '../../support/premium';
import { NINO } from '../../support/sample-contacts';

const TABLES_KEPT_AFTER_DELETION = [
  // The install with a new anonymous user, and its counters.
  'assistant_usage',
  'installs',
  'quota_entries',
  'rate_limits',
  'users',
  // No longer linked to her.
  'opt_outs',
  'purchases',
  'sms_usage',
];

async function countRowsByTable(server) {
  const tables = await server.queryRows(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'kysely%'`,
  );
  const counts = tables.map(({ tablename }) => `(SELECT count(*)::int FROM ${tablename}) AS ${tablename}`);
  return (await server.queryRows(`SELECT ${counts.join(', ')}`))[0];
}

/** Anna uses every feature. She and one other user write, report and block each other's reviews. */
async function useEveryFeature() {
  const server = await startCheckInServer();
  const anna = server.install;
  const { userId } = await signIn(server, anna, ANNA_EMAIL);
  await anna.put('/v1/check-in-pin', { newPin: PIN });
  await startCheckIn(anna, { travellerName: 'Annabelle', note: 'Walking from the baths' });
  await server.advanceAndSend(15);
  await server.anonymous.post(getPagePath(server.listMessages()[0]), { messages: 'stop' });
  await anna.put(`/v1/location-shares/${'a'.repeat(32)}`, { lang: 'en', location: FREEDOM_SQUARE });
  await anna.post('/v1/assistant/questions', { text: 'Is Vake safe?', lang: 'en' });
  await anna.post('/v1/assistant/reports', { reply: 'A reported reply', lang: 'en' });
  await requestCode(anna);
  await grantPremium(anna);
  await saveWithPhoto(anna, PLACE);

  const otherUser = await createContributor(server);
  const annaReview = await saveWithPhoto(anna, REVIEW);
  const otherReview = await saveContribution(otherUser, { ...REVIEW, text: 'Steep steps.' });
  for (const [reader, review] of [
    [anna, otherReview],
    [otherUser, annaReview],
  ]) {
    await reader.post(`/v1/reviews/${review.id}/report`, { reason: 'spam' });
    await reader.post(`/v1/reviews/${review.id}/block-author`);
  }
  await server.queryRows('INSERT INTO banned_authors VALUES ($1)', [userId]);

  const personalValues = [
    userId,
    ANNA_EMAIL,
    'Annabelle',
    'Walking from the baths',
    NINO.phoneE164,
    `"lat": ${FREEDOM_SQUARE.lat}`,
    'A reported reply',
    PLACE.name,
    PLACE.text,
    REVIEW.text,
    annaReview.photoId,
  ];
  return { server, personalValues, deleteAccount: () => anna.post('/v1/account/delete', { pin: PIN }) };
}

test('useEveryFeature fills every table, so a new table must be added to it', async () => {
  const { server } = await useEveryFeature();
  expect(Object.entries(await countRowsByTable(server)).filter(([, count]) => count === 0)).toEqual([]);
});

test('after deletion no table contains any of her values', async () => {
  const { server, personalValues, deleteAccount } = await useEveryFeature();
  async function findStoredValues() {
    const dump = await server.dumpDatabase();
    return personalValues.filter((value) => dump.includes(value));
  }
  expect(await findStoredValues()).toEqual(personalValues);
  await deleteAccount();
  expect(await findStoredValues()).toEqual([]);
});

test('after deletion only unlinked rows and the other user’s account and review remain', async () => {
  const { server, deleteAccount } = await useEveryFeature();
  await deleteAccount();
  const remaining = Object.entries(await countRowsByTable(server)).filter(
    ([table, count]) => count > 0 && !TABLES_KEPT_AFTER_DELETION.includes(table),
  );
  expect(Object.fromEntries(remaining)).toEqual({ accounts: 1, contributions: 1 });
});

test('an anonymous user’s data is deleted', async () => {
  const { server } = await startGuardedCheckIn();
  await server.install.post('/v1/account/delete', { pin: PIN });
  expect(await server.dumpDatabase()).not.toContain(NINO.phoneE164);
});

test('a purchase can be restored after deletion', async () => {
  const { install } = await startCheckInServer();
  const receipt = await grantPremium(install);
  await install.post('/v1/account/delete');
  expect((await install.post('/v1/purchases', receipt)).body.active).toBe(true);
});

test('deletion without the PIN does not stop a guarded alert', async () => {
  const { server } = await startGuardedCheckIn();
  expect((await server.install.post('/v1/account/delete')).body.code).toBe('pin_required');
  await server.advanceAndSend(15);
  expect(server.listMessages()).toHaveLength(1);
});

test('deletion with the duress PIN succeeds and alerts her contact', async () => {
  const { server } = await startGuardedCheckIn();
  expect((await server.install.post('/v1/account/delete', { pin: DURESS_PIN })).status).toBe(200);
  await server.advanceAndSend(0);
  expect(server.listMessages()).toHaveLength(1);
});

test('a second phone cannot stop a check-in by deleting the account', async () => {
  const { server } = await startGuardedCheckIn();
  await signIn(server, server.install, ANNA_EMAIL);
  const secondPhone = await createSignedInInstall(server, ANNA_EMAIL);
  expect((await secondPhone.post('/v1/account/delete')).body.code).toBe('check_in_running');
});

test('deletion signs out her other phones', async () => {
  const server = await startCheckInServer();
  await signIn(server, server.install, ANNA_EMAIL);
  const secondPhone = await createSignedInInstall(server, ANNA_EMAIL);
  await server.install.post('/v1/account/delete');
  expect(await getAccount(secondPhone)).toBeNull();
});
