import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { createSandboxReceipt, getEntitlement } from '../../support/premium';
import { createCertificateChain } from '../../support/stores/certificate-chain';
import { startLoopbackAppStore } from '../../support/stores/loopback-app-store';
import { getDayIso, getDayMs, startStoreTestServer } from '../../support/stores/store-test-server';

const PASS = { transactionId: '1', originalTransactionId: '1', productId: '5d', purchaseDate: getDayMs(-1) };
const FIRST_MONTH = { ...PASS, productId: 'monthly', purchaseDate: getDayMs(-31), expiresDate: getDayMs(-1) };
const SECOND_MONTH = {
  ...FIRST_MONTH,
  transactionId: '2',
  purchaseDate: getDayMs(-1),
  expiresDate: getDayMs(29),
};

async function setUpAppStore({ acceptsSandbox = false } = {}) {
  const store = await startLoopbackAppStore();
  const sandboxSettings = acceptsSandbox && { APP_STORE_SANDBOX_API_URL: store.url };
  const { server, install } = await startStoreTestServer({ ...store.settings, ...sandboxSettings });
  const submitToken = (token: string) =>
    install.post('/v1/purchases', { store: 'app-store', productId: '5d', token });
  return {
    store,
    server,
    install,
    submitToken,
    submitTransaction: async (transaction: object) => submitToken(await store.signData(transaction)),
    sendNotification: (body: object) => server.anonymous.post('/v1/stores/app-store/notifications', body),
  };
}

test('a signed pass unlocks Premium for 5 days from its purchase', async () => {
  const { submitTransaction } = await setUpAppStore();
  expect((await submitTransaction(PASS)).body).toMatchObject({ active: true, expiresAt: getDayIso(4) });
});

test('the latest pass brings the earlier ones from every page of the history', async () => {
  const { store, submitTransaction } = await setUpAppStore();
  store.state.history = ['1', '2', '3'].map((id) => ({
    ...PASS,
    transactionId: id,
    originalTransactionId: id,
  }));
  expect((await submitTransaction(store.state.history[2])).body.expiresAt).toBe(getDayIso(14));
});

test('a receipt signed before its refund unlocks nothing', async () => {
  const { store, submitTransaction } = await setUpAppStore();
  store.state.history = [{ ...PASS, revocationDate: getDayMs(0) }];
  expect((await submitTransaction(PASS)).body.active).toBe(false);
});

test('a subscription reports its renewal date', async () => {
  const { store, submitTransaction } = await setUpAppStore();
  store.state.history = [FIRST_MONTH, SECOND_MONTH];
  expect((await submitTransaction(FIRST_MONTH)).body).toMatchObject({
    productId: 'monthly',
    renewsAt: getDayIso(29),
  });
});

test('a transaction of another app, environment or product is refused', async () => {
  const { submitTransaction } = await setUpAppStore();
  const variants = [
    { bundleId: 'test.other' },
    { environment: 'Sandbox' },
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
    { productId: 'lifetime' },
  ];
  for (const variant of variants) {
    expect((await submitTransaction({ ...PASS, ...variant })).status, JSON.stringify(variant)).toBe(422);
  }
});

test("a transaction of Apple's sandbox is accepted when its address is set", async () => {
  const { submitTransaction } = await setUpAppStore({ acceptsSandbox: true });
  expect((await submitTransaction({ ...PASS, environment: 'Sandbox' })).body.active).toBe(true);
});

test('a transaction signed under another root is refused', async () => {
  const { store, submitToken } = await setUpAppStore();
  const otherChain = await createCertificateChain();
  const token = await otherChain.signPayload(decodeJwt(await store.signData(PASS)));
  expect((await submitToken(token)).body.code).toBe('invalid_receipt');
});

test('a transaction whose payload was changed is refused', async () => {
  const { store, submitToken } = await setUpAppStore();
  const [header, , signature] = (await store.signData(PASS)).split('.');
  const [, otherPayload] = (await store.signData({ ...PASS, productId: '10d' })).split('.');
  expect((await submitToken(`${header}.${otherPayload}.${signature}`)).body.code).toBe('invalid_receipt');
});

test('a receipt of the development sandbox store is refused', async () => {
  const { install } = await setUpAppStore({ acceptsSandbox: true });
  const response = await install.post('/v1/purchases', await createSandboxReceipt(install, '5d'));
  expect(response.body.code).toBe('invalid_receipt');
});

test('an outage of the App Store answers unavailable and logs its status', async () => {
  const { store, server, submitTransaction } = await setUpAppStore();
  store.state.failureStatus = 500;
  expect((await submitTransaction(PASS)).body.code).toBe('unavailable');
  expect(server.logLines.join()).toContain('http_500');
});

test('a renewal notification extends the subscriber', async () => {
  const { store, install, submitTransaction, sendNotification } = await setUpAppStore();
  store.state.history = [FIRST_MONTH];
  await submitTransaction(FIRST_MONTH);
  await sendNotification(await store.signNotification('DID_RENEW', SECOND_MONTH));
  expect(await getEntitlement(install)).toMatchObject({ active: true, expiresAt: getDayIso(29) });
});

test('a failed renewal keeps access during the grace period', async () => {
  const { store, install, submitTransaction, sendNotification } = await setUpAppStore();
  store.state.history = [FIRST_MONTH];
  await submitTransaction(FIRST_MONTH);
  const renewal = { autoRenewStatus: 1, gracePeriodExpiresDate: getDayMs(15) };
  await sendNotification(await store.signNotification('DID_FAIL_TO_RENEW', FIRST_MONTH, renewal));
  expect(await getEntitlement(install)).toMatchObject({ isInGrace: true, expiresAt: getDayIso(15) });
});

test('a refund holds when the older purchase notification arrives after it', async () => {
  const { store, install, submitTransaction, sendNotification } = await setUpAppStore();
  await submitTransaction(PASS);
  const charge = await store.signNotification('ONE_TIME_CHARGE', PASS);
  const refund = await store.signNotification('REFUND', { ...PASS, revocationDate: getDayMs(0) });
  for (const body of [refund, charge, charge]) expect((await sendNotification(body)).status).toBe(200);
  expect((await getEntitlement(install)).active).toBe(false);
});

test('a reversed refund holds when the refund is delivered again', async () => {
  const { store, install, submitTransaction, sendNotification } = await setUpAppStore();
  await submitTransaction(PASS);
  const refund = await store.signNotification('REFUND', { ...PASS, revocationDate: getDayMs(0) });
  const reversal = await store.signNotification('REFUND_REVERSED', PASS);
  for (const body of [refund, reversal, refund]) await sendNotification(body);
  expect((await getEntitlement(install)).expiresAt).toBe(getDayIso(4));
});

test('an unsigned notification is refused', async () => {
  const { sendNotification } = await setUpAppStore();
  expect((await sendNotification({ signedPayload: 'a.b.c' })).status).toBe(400);
  expect((await sendNotification({})).status).toBe(400);
});
