import { purchases } from '@travel-safety/app/src/device/purchases';
import { requireNativeModule } from 'expo-modules-core';
import { Platform } from 'react-native';

// Only the native module is replaced, so expo-iap's own JavaScript validates every call.
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const nativeModule = Object.assign(new core.EventEmitter(), {
    initConnection: jest.fn(async () => true),
    syncIOS: jest.fn(async () => true),
    fetchProducts: jest.fn(),
    requestPurchase: jest.fn(),
    getAvailableItems: jest.fn(),
    getPendingTransactionsIOS: jest.fn(),
    finishTransaction: jest.fn(),
    acknowledgePurchaseAndroid: jest.fn(),
    consumePurchaseAndroid: jest.fn(),
  });
  return {
    ...core,
    requireNativeModule: (name) => (name === 'ExpoIap' ? nativeModule : core.requireNativeModule(name)),
  };
});

const native = requireNativeModule('ExpoIap');
const isIos = Platform.OS === 'ios';

const createPurchase = (overrides = {}) => ({
  id: '1',
  transactionId: '1',
  productId: '5d',
  purchaseToken: 'token-1',
  purchaseState: 'purchased',
  store: isIos ? 'apple' : 'google',
  transactionDate: 0,
  quantity: 1,
  isAutoRenewing: false,
  ...overrides,
});

const createProduct = (id: string, fields = {}) => ({
  id,
  platform: Platform.OS,
  displayPrice: `price-${id}`,
  ...fields,
});

function mockPurchaseEvent(eventName: string, payload: object) {
  native.requestPurchase.mockImplementation(async () => void native.emit(eventName, payload));
}

test('offers carry the store prices, in product order, without products that the store lacks', async () => {
  native.fetchProducts.mockResolvedValue([createProduct('monthly'), createProduct('5d')]);
  expect(await purchases.getOffers()).toEqual([
    { productId: '5d', displayPrice: 'price-5d' },
    { productId: 'monthly', displayPrice: 'price-monthly' },
  ]);
});

test('a paid purchase is returned unfinished', async () => {
  mockPurchaseEvent('purchase-updated', createPurchase());
  expect(await purchases.purchaseProduct('5d')).toMatchObject({
    kind: 'paid',
    purchase: { token: 'token-1', state: 'unfinished' },
  });
  expect(native.finishTransaction).not.toHaveBeenCalled();
  expect(native.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
});

test('finishing a pass does not consume it', async () => {
  mockPurchaseEvent('purchase-updated', createPurchase());
  const { purchase } = await purchases.purchaseProduct('5d');
  await purchase.finish();
  expect(isIos ? native.finishTransaction : native.acknowledgePurchaseAndroid).toHaveBeenCalledTimes(1);
  expect(native.consumePurchaseAndroid).not.toHaveBeenCalled();
});

test('only a Google Play pass can be consumed', async () => {
  mockPurchaseEvent('purchase-updated', createPurchase());
  const { purchase } = await purchases.purchaseProduct('5d');
  await purchase.consume?.();
  expect(native.consumePurchaseAndroid.mock.calls).toEqual(isIos ? [] : [['token-1']]);
});

test('the subscription is requested at its base plan', async () => {
  const subscriptionOffers = [
    { offerTokenAndroid: 'trial', pricingPhasesAndroid: { pricingPhaseList: [{}, {}] } },
    { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [{}] } },
  ];
  native.fetchProducts.mockResolvedValue([createProduct('monthly', { subscriptionOffers })]);
  mockPurchaseEvent('purchase-updated', createPurchase({ productId: 'monthly' }));
  await purchases.purchaseProduct('monthly');
  const expected = isIos
    ? { request: { apple: { sku: 'monthly' } } }
    : { subscriptionOffers: [{ sku: 'monthly', offerToken: 'base' }] };
  expect(native.requestPurchase.mock.calls[0][0]).toMatchObject({ type: 'subs', ...expected });
});

test.each([
  ['purchase-error', { code: 'user-cancelled' }, 'cancelled'],
  ['purchase-error', { code: 'deferred-payment' }, 'pending'],
  ['purchase-updated', { productId: '5d', purchaseState: 'pending' }, 'pending'],
])('the event %s with %j gives %s', async (eventName, payload, expectedKind) => {
  mockPurchaseEvent(eventName, payload);
  expect(await purchases.purchaseProduct('5d')).toEqual({ kind: expectedKind });
});

test('a request that rejects with a cancellation gives cancelled', async () => {
  native.requestPurchase.mockRejectedValue(Object.assign(new Error('Cancelled'), { code: 'user-cancelled' }));
  expect(await purchases.purchaseProduct('5d')).toEqual({ kind: 'cancelled' });
});

test('any other store error rejects and leaves no listener', async () => {
  mockPurchaseEvent('purchase-error', { code: 'network-error' });
  await expect(purchases.purchaseProduct('5d')).rejects.toMatchObject({ code: 'network-error' });
  expect(native.listenerCount('purchase-updated') + native.listenerCount('purchase-error')).toBe(0);
});

test('the list tells unfinished purchases from finished ones', async () => {
  const unfinished = createPurchase({ isAcknowledgedAndroid: false });
  const finished = createPurchase({ id: '2', productId: '10d', isAcknowledgedAndroid: true });
  native.getAvailableItems.mockResolvedValue([
    unfinished,
    finished,
    createPurchase({ id: '3', productId: 'other' }),
  ]);
  native.getPendingTransactionsIOS.mockResolvedValue([unfinished]);
  expect(await purchases.listPurchases()).toMatchObject([
    { productId: '5d', state: 'unfinished' },
    { productId: '10d', state: 'finished' },
  ]);
});

test('only restore synchronises with the App Store, which can prompt for a password', async () => {
  native.getAvailableItems.mockResolvedValue([]);
  native.getPendingTransactionsIOS.mockResolvedValue([]);
  await purchases.listPurchases();
  expect(native.syncIOS).not.toHaveBeenCalled();
  await purchases.restorePurchases();
  expect(native.syncIOS).toHaveBeenCalledTimes(isIos ? 1 : 0);
});
