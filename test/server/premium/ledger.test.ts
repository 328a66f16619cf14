import { DAY_MS } from '@travel-safety/domain/time/units';
import { createDatabase } from '@travel-safety/server/db/database';
import { transferPurchases, unlinkPurchases } from '@travel-safety/server/features/premium/queries';
import { expect, onTestFinished, test } from 'vitest';
import { ANNA_EMAIL, getSentCode, getUserId, requestCode, signIn, submitCode } from '../../support/accounts';
import {
  createSandboxReceipt,
  getEntitlement,
  grantLapsedPremium,
  grantPremium,
} from '../../support/premium';
import { startTestServer, type TestServerOptions } from '../../support/test-server';
import { queueBehindLock } from '../lock-support';

async function setUpInstalls(options?: TestServerOptions) {
  const server = await startTestServer(options);
  const db = createDatabase({ connectionString: server.databaseUrl, max: 1 }, () => undefined);
  onTestFinished(() => db.destroy());
  return {
    server,
    db,
    first: await server.createInstall(),
    second: await server.createInstall(),
  };
}

async function getRemainingDays(install) {
  const { active, expiresAt, verifiedAt } = await getEntitlement(install);
  return active ? Math.round((Date.parse(expiresAt) - Date.parse(verifiedAt)) / DAY_MS) : 0;
}

test('a new install has no entitlement', async () => {
  const { first } = await setUpInstalls();
  expect(await getEntitlement(first)).toMatchObject({ active: false, productId: null, expiresAt: null });
});

test('an expired pass is inactive and still names its product', async () => {
  const { first } = await setUpInstalls();
  await grantLapsedPremium(first);
  expect(await getEntitlement(first)).toMatchObject({ active: false, productId: '5d' });
});

test('a receipt that two users submit concurrently counts once, for one of them', async () => {
  const { first, second } = await setUpInstalls();
  const receipt = await createSandboxReceipt(first, '5d');
  const responses = await Promise.all(
    [first, second, first, second].map((install) => install.post('/v1/purchases', receipt)),
  );
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect([await getRemainingDays(first), await getRemainingDays(second)].sort()).toEqual([0, 5]);
});

test.each([0, 1])('restoring purchase %i moves the whole chain to the caller', async (receiptIndex) => {
  const { first, second } = await setUpInstalls();
  const receipts = [await grantPremium(first, '10d'), await grantPremium(first, '5d')];
  await second.post('/v1/purchases', receipts[receiptIndex]);
  expect([await getRemainingDays(first), await getRemainingDays(second)]).toEqual([0, 15]);
});

test('a restored pass stacks with one bought after the reinstall', async () => {
  const { first, second } = await setUpInstalls();
  const receipt = await grantPremium(first, '10d');
  await grantPremium(second, '5d');
  await second.post('/v1/purchases', receipt);
  expect(await getRemainingDays(second)).toBe(15);
});

test('transferPurchases merges the purchases of two users', async () => {
  const { server, db, first, second } = await setUpInstalls();
  await grantPremium(first, '10d');
  await grantPremium(second, '5d');
  const [fromUserId, toUserId] = [await getUserId(server, first), await getUserId(server, second)];
  await db.transaction().execute((transaction) => transferPurchases(transaction, fromUserId, toUserId));
  expect([await getRemainingDays(first), await getRemainingDays(second)]).toEqual([0, 15]);
});

test('unlinkPurchases leaves a chain that can be restored whole', async () => {
  const { server, db, first, second } = await setUpInstalls();
  await grantPremium(first, '10d');
  const receipt = await grantPremium(first, '5d');
  const userId = await getUserId(server, first);
  await db.transaction().execute((transaction) => unlinkPurchases(transaction, userId));
  expect(await getRemainingDays(first)).toBe(0);

  await second.post('/v1/purchases', receipt);
  expect(await getRemainingDays(second)).toBe(15);
});

test.each([
  ['a merge into an account', (server, install) => submitCode(install, getSentCode(server))],
  ['a deletion', (_server, install) => install.post('/v1/account/delete')],
])('a purchase that waits behind %s goes to the new user of its install', async (_name, replaceUser) => {
  const { server, first, second } = await setUpInstalls();
  await signIn(server, second, ANNA_EMAIL);
  await requestCode(first);
  const receipt = await createSandboxReceipt(first, '5d');

  const responses = await queueBehindLock(server, "SELECT pg_advisory_xact_lock(hashtext('purchases'))", [
    () => replaceUser(server, first),
    () => first.post('/v1/purchases', receipt),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  expect(await getRemainingDays(first)).toBe(5);
});

test('a refund in the sandbox store removes only that pass', async () => {
  const { first } = await setUpInstalls();
  const { token } = await grantPremium(first, '10d');
  await grantPremium(first, '5d');
  await first.post('/dev/store/first', { token, action: 'refund' });
  expect(await getRemainingDays(first)).toBe(5);
});

test('the sandbox verifier refuses a token that its store did not issue', async () => {
  const { first } = await setUpInstalls();
  const response = await first.post('/v1/purchases', {
    store: 'app-store',
    productId: '5d',
    token: 'sandbox.x',
  });
  expect(response.status).toBe(422);
});

test('a malformed receipt gets a 400 that names the field', async () => {
  const { first } = await setUpInstalls();
  const invalidFields = [
    ['store', 'sandbox'],
    ['productId', 'lifetime'],
    ['token', ''],
    ['token', '..'],
    ['token', 'a\0b'],
    ['token', 'a'.repeat(16_001)],
  ];
  for (const [field, value] of invalidFields) {
    const response = await first.post('/v1/purchases', {
      store: 'app-store',
      productId: '5d',
      token: 'a',
      [field]: value,
    });
    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining(field) } });
  }
});

test('the 61st receipt of an install in one hour is rate limited', async () => {
  const verifier = { verifyReceipt: async () => ({ kind: 'invalid' }) };
  const { first } = await setUpInstalls({ purchaseVerifiers: { 'app-store': verifier } });
  const submitReceipt = () =>
    first.post('/v1/purchases', { store: 'app-store', productId: '5d', token: 'a' });
  const responses = await Promise.all(Array.from({ length: 61 }, submitReceipt));
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});
