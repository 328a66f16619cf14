import { expect, test } from 'vitest';
import { createSandboxReceipt, getEntitlement } from '../../support/premium';
import { startLoopbackPlayStore } from '../../support/stores/loopback-play-store';
import { getDayIso, startStoreTestServer } from '../../support/stores/store-test-server';

const NOTIFICATION_PATH = '/v1/stores/play-store/notifications';
const SUBSCRIPTION_EVENT = { subscriptionNotification: { purchaseToken: 'subscription' } };
const VOIDED_PASS_EVENT = { voidedPurchaseNotification: { purchaseToken: 'pass', productType: 2 } };

const createPass = (purchaseState = 'PURCHASED') => ({
  productLineItem: [{ productId: '5d' }],
  purchaseStateContext: { purchaseState },
  purchaseCompletionTime: purchaseState === 'PENDING' ? undefined : getDayIso(-1),
});

const createSubscription = (state: string, expiryDay: number) => ({
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  startTime: getDayIso(-29),
  lineItems: [
    {
      productId: 'monthly',
      expiryTime: getDayIso(expiryDay),
      autoRenewingPlan: state === 'CANCELED' ? {} : { autoRenewEnabled: true },
    },
  ],
});

async function setUpPlayStore(settingOverrides = {}) {
  const { state, settings, signPushToken } = await startLoopbackPlayStore();
  const { server, install } = await startStoreTestServer({ ...settings, ...settingOverrides });
  state.productsv2.pass = createPass();
  state.subscriptionsv2.subscription = createSubscription('ACTIVE', 1);
  return {
    state,
    server,
    install,
    submitToken: (productId: string, token: string) =>
      install.post('/v1/purchases', { store: 'play-store', productId, token }),
    async sendNotification(event: object, claims = {}) {
      const body = { message: { data: Buffer.from(JSON.stringify(event)).toString('base64') } };
      const headers = { authorization: `Bearer ${await signPushToken(claims)}` };
      return server.anonymous.sendRequest('POST', NOTIFICATION_PATH, body, headers);
    },
  };
}

test('a pass grants the product that Google reports, not the one that the phone names', async () => {
  const { submitToken } = await setUpPlayStore();
  expect((await submitToken('10d', 'pass')).body).toMatchObject({ productId: '5d', expiresAt: getDayIso(4) });
});

test('a pending pass is not recorded', async () => {
  const { state, submitToken } = await setUpPlayStore();
  state.productsv2.pass = createPass('PENDING');
  expect((await submitToken('5d', 'pass')).body.code).toBe('purchase_pending');
});

test('a cancelled pass unlocks nothing', async () => {
  const { state, submitToken } = await setUpPlayStore();
  state.productsv2.pass = createPass('CANCELLED');
  expect((await submitToken('5d', 'pass')).body.active).toBe(false);
});

test('a token of the development sandbox store is refused', async () => {
  const { install, submitToken } = await setUpPlayStore();
  const { token } = await createSandboxReceipt(install, '5d');
  expect((await submitToken('5d', token)).body.code).toBe('invalid_receipt');
});

test("a licence tester's purchases are refused by default", async () => {
  const { state, submitToken } = await setUpPlayStore();
  state.productsv2.pass.testPurchaseContext = { fopType: 'TEST' };
  state.subscriptionsv2.subscription.testPurchase = {};
  expect((await submitToken('5d', 'pass')).body.code).toBe('invalid_receipt');
  expect((await submitToken('monthly', 'subscription')).body.code).toBe('invalid_receipt');
});

test("PLAY_STORE_ACCEPT_TEST_PURCHASES admits a licence tester's purchase", async () => {
  const { state, submitToken } = await setUpPlayStore({ PLAY_STORE_ACCEPT_TEST_PURCHASES: 'true' });
  state.productsv2.pass.testPurchaseContext = { fopType: 'TEST' };
  expect((await submitToken('5d', 'pass')).body.active).toBe(true);
});

test('one access token serves several requests', async () => {
  const { state, submitToken } = await setUpPlayStore();
  await submitToken('5d', 'pass');
  await submitToken('monthly', 'subscription');
  expect(state.grantCount).toBe(1);
});

test.each([
  ['ACTIVE', 31, { active: true, renewsAt: getDayIso(31) }],
  ['CANCELED', 1, { active: true, renewsAt: null }],
  ['IN_GRACE_PERIOD', 7, { active: true, isInGrace: true, expiresAt: getDayIso(7) }],
  ['ON_HOLD', -1, { active: false }],
  ['EXPIRED', 1, { active: false }],
])('a notification applies the subscription state %s', async (subscriptionState, expiryDay, expected) => {
  const { state, install, submitToken, sendNotification } = await setUpPlayStore();
  await submitToken('monthly', 'subscription');
  state.subscriptionsv2.subscription = createSubscription(subscriptionState, expiryDay);
  await sendNotification(SUBSCRIPTION_EVENT);
  expect(await getEntitlement(install)).toMatchObject(expected);
});

test('a subscription that replaces another goes to the same user', async () => {
  const { state, install, submitToken, sendNotification } = await setUpPlayStore();
  await submitToken('monthly', 'subscription');
  state.subscriptionsv2.replacement = {
    ...createSubscription('ACTIVE', 31),
    linkedPurchaseToken: 'subscription',
  };
  await sendNotification({ subscriptionNotification: { purchaseToken: 'replacement' } });
  expect((await getEntitlement(install)).expiresAt).toBe(getDayIso(31));
});

test('a voided pass stays void when it is restored', async () => {
  const { submitToken, sendNotification } = await setUpPlayStore();
  await submitToken('5d', 'pass');
  await sendNotification(VOIDED_PASS_EVENT);
  expect((await submitToken('5d', 'pass')).body.active).toBe(false);
});

test('a push message from another sender is refused', async () => {
  const { server, sendNotification } = await setUpPlayStore();
  for (const claims of [
    { aud: 'other' },
    { iss: 'other' },
    { email: 'other@example.test' },
    { email_verified: false },
  ]) {
    expect((await sendNotification(VOIDED_PASS_EVENT, claims)).status, JSON.stringify(claims)).toBe(400);
  }
  expect((await server.anonymous.post(NOTIFICATION_PATH, {})).status).toBe(400);
});

test('a notification during an outage is left for redelivery', async () => {
  const { state, sendNotification } = await setUpPlayStore();
  state.failureStatus = 500;
  expect((await sendNotification(SUBSCRIPTION_EVENT)).status).toBe(503);
});

test('a notification that concerns no known purchase is acknowledged', async () => {
  const { sendNotification } = await setUpPlayStore();
  expect((await sendNotification({ testNotification: {} })).status).toBe(200);
  expect((await sendNotification({ oneTimeProductNotification: { purchaseToken: 'unknown' } })).status).toBe(
    200,
  );
});
