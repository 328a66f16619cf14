import { createEntitlementStore } from '@travel-safety/app/src/state/entitlement-store';
import { createPurchaseStore } from '@travel-safety/app/src/state/purchase-store';
import { createSandboxPurchaseService } from '@travel-safety/dev-sandbox-store/purchase-service';
import { expect, test, vi } from 'vitest';
import { createMemorySecrets, createTestContext } from '../support/memory-services';
import { startTestServer, type TestServerOptions } from '../support/test-server';

const DAY_MINUTES = 24 * 60;

/** A phone with the sandbox store. `phone.listedFields` overrides fields of every purchase that the store lists. */
async function setUpPhone(serverOptions?: TestServerOptions) {
  const server = await startTestServer(serverOptions);
  const phone = {
    storeAccount: 'first',
    hasOffers: true,
    paymentResult: 'paid',
    unreachablePath: undefined,
    listedFields: {},
  };
  const http = {
    baseUrl: server.url,
    async fetch(url: string, init: RequestInit) {
      if (phone.unreachablePath && url.includes(phone.unreachablePath))
        throw new TypeError('Network request failed');
      return fetch(url, init);
    },
  };
  const sandbox = createSandboxPurchaseService({ http }, () => phone);
  const listPurchases = async () =>
    (await sandbox.listPurchases()).map((purchase) => ({ ...purchase, ...phone.listedFields }));

  function startApp(secrets = createMemorySecrets()) {
    const { getStore } = createTestContext({ http, secrets, purchases: { ...sandbox, listPurchases } });
    const getEntitlementState = getStore(createEntitlementStore).getState;
    return {
      ...getStore(createPurchaseStore).getState(),
      refreshEntitlement: getEntitlementState().refreshEntitlement,
      getStatus: () => getEntitlementState().status,
    };
  }

  const secrets = createMemorySecrets();
  return {
    server,
    phone,
    listPurchases,
    app: startApp(secrets),
    restartApp: () => startApp(secrets),
    reinstallApp: () => startApp(),
    listOrderStates: async () =>
      (await server.queryRows('SELECT purchase FROM sandbox_store.orders')).map((row) => row.purchase.state),
  };
}

/** Pays for a pass while the server cannot record it. */
async function setUpUnrecordedPayment() {
  const setup = await setUpPhone();
  setup.phone.unreachablePath = '/v1/purchases';
  expect(await setup.app.buyProduct('5d')).toBe('unverified');
  setup.phone.unreachablePath = undefined;
  return setup;
}

test('a payment that the server has not recorded stays unfinished and unlocks nothing', async () => {
  const { app, listOrderStates } = await setUpUnrecordedPayment();
  expect([app.getStatus(), await listOrderStates()]).toEqual(['free', ['unfinished']]);
});

test('recovery after a restart delivers and finishes that payment', async () => {
  const { restartApp, listOrderStates } = await setUpUnrecordedPayment();
  const app = restartApp();
  await app.recoverPurchases();
  expect([app.getStatus(), await listOrderStates()]).toEqual(['verified', ['finished']]);
});

test('buying again delivers that payment without a second charge', async () => {
  const { app, listOrderStates } = await setUpUnrecordedPayment();
  expect(await app.buyProduct('5d')).toBe('unlocked');
  expect(await listOrderStates()).toEqual(['finished']);
});

test('buying during its recovery makes no second charge', async () => {
  const { app, listOrderStates } = await setUpUnrecordedPayment();
  await Promise.all([app.recoverPurchases(), app.buyProduct('5d')]);
  expect(await listOrderStates()).toEqual(['finished']);
});

test('a double tap charges once', async () => {
  const { app, listOrderStates } = await setUpPhone();
  await Promise.all([app.buyProduct('5d'), app.buyProduct('5d')]);
  expect(await listOrderStates()).toEqual(['finished']);
});

test('nothing is charged while the server is unreachable', async () => {
  const { app, phone, listPurchases } = await setUpPhone();
  phone.unreachablePath = '/v1/';
  expect([await app.buyProduct('5d'), await listPurchases()]).toEqual(['unverified', []]);
});

test('nothing is charged when the server has no store settings', async () => {
  const { app, listPurchases } = await setUpPhone({ purchaseVerifiers: {} });
  expect([await app.buyProduct('5d'), await listPurchases()]).toEqual(['unavailable', []]);
});

test.each([
  ['cancelled', 'cancelled'],
  ['error', 'store-failed'],
  ['pending', 'pending'],
])('the payment result %s unlocks nothing', async (paymentResult, expectedOutcome) => {
  const { app, phone } = await setUpPhone();
  phone.paymentResult = paymentResult;
  expect([await app.buyProduct('5d'), app.getStatus()]).toEqual([expectedOutcome, 'free']);
});

test('recovery delivers a pending payment once it is approved', async () => {
  const { app, phone, server, listPurchases } = await setUpPhone();
  phone.paymentResult = 'pending';
  await app.buyProduct('5d');
  const [{ token }] = await listPurchases();
  await server.anonymous.post('/dev/store/first', { token, action: 'approve' });
  await app.recoverPurchases();
  expect(app.getStatus()).toBe('verified');
});

test('restoring an expired pass reports nothing to restore', async () => {
  const { app, server, reinstallApp } = await setUpPhone();
  await app.buyProduct('5d');
  server.clock.advanceMinutes(5 * DAY_MINUTES);
  expect(await reinstallApp().restorePurchases()).toBe('nothing-to-restore');
});

test('subscribing after a reinstall restores the running subscription', async () => {
  const { app, reinstallApp, listOrderStates } = await setUpPhone();
  await app.buyProduct('monthly');
  expect(await reinstallApp().buyProduct('monthly')).toBe('unlocked');
  expect(await listOrderStates()).toEqual(['finished']);
});

test('recovery repairs a renewal whose notification was lost', async () => {
  const { app, server } = await setUpPhone();
  await app.buyProduct('monthly');
  server.clock.advanceMinutes(31 * DAY_MINUTES);
  await app.refreshEntitlement();
  expect(app.getStatus()).toBe('lapsed');
  await app.recoverPurchases();
  expect(app.getStatus()).toBe('verified');
});

test('a renewal seen by another phone does not move the subscription', async () => {
  const { app, phone, reinstallApp } = await setUpPhone();
  await app.buyProduct('monthly');
  phone.listedFields = { state: 'unfinished', isRenewal: true };
  await reinstallApp().recoverPurchases();
  await app.refreshEntitlement();
  expect(app.getStatus()).toBe('verified');
});

async function setUpPlayPass() {
  const setup = await setUpPhone();
  const consume = vi.fn();
  setup.phone.listedFields = { consume };
  await setup.app.buyProduct('5d');
  return { ...setup, consume };
}

test('a running Play pass is not consumed by recovery or by buying another product', async () => {
  const { app, reinstallApp, consume } = await setUpPlayPass();
  await app.recoverPurchases();
  await reinstallApp().recoverPurchases();
  await app.buyProduct('10d');
  expect(consume).not.toHaveBeenCalled();
});

test('a Play pass is consumed before it is bought again', async () => {
  const { app, consume, listOrderStates } = await setUpPlayPass();
  consume.mockImplementation(listOrderStates);
  await app.buyProduct('5d');
  expect(consume).toHaveResolvedWith(['finished']);
  expect(await listOrderStates()).toEqual(['finished', 'finished']);
});

test('a Play pass is consumed at expiry', async () => {
  const { app, server, consume } = await setUpPlayPass();
  server.clock.advanceMinutes(5 * DAY_MINUTES);
  await app.refreshEntitlement();
  await app.recoverPurchases();
  expect(consume).toHaveBeenCalledOnce();
});
