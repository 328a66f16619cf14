import { createPurchaseVerifiers } from '@travel-safety/server/providers/stores/create-purchase-verifiers';
import { expect, test } from 'vitest';
import { createSandboxReceipt } from '../../support/premium';
import { startLoopbackAppStore } from '../../support/stores/loopback-app-store';
import { startStoreTestServer } from '../../support/stores/store-test-server';

const clock = { now: () => new Date() };

test('without store settings, purchases are unavailable', async () => {
  const { install } = await startStoreTestServer({});
  const response = await install.post('/v1/purchases', await createSandboxReceipt(install, '5d'));
  expect(response).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect((await install.get('/v1/stores')).body).toEqual({ stores: [] });
});

test('incomplete Play settings name the missing addresses', () => {
  expect(() => createPurchaseVerifiers({ PLAY_STORE_PACKAGE_NAME: 'test.app' }, clock)).toThrow(
    /PLAY_STORE_API_URL is not set; PLAY_STORE_TOKEN_URL is not set/,
  );
});

test.each([
  [{ APP_STORE_API_URL: '' }, 'APP_STORE_API_URL or APP_STORE_SANDBOX_API_URL must be set'],
  [
    { APP_STORE_PRIVATE_KEY_FILE: 'missing.p8' },
    'APP_STORE_PRIVATE_KEY_FILE must name a readable PEM private key',
  ],
])('the App Store setting %o stops start-up', async (overrides, expectedMessage) => {
  const { settings } = await startLoopbackAppStore();
  expect(() => createPurchaseVerifiers({ ...settings, ...overrides }, clock)).toThrow(expectedMessage);
});
