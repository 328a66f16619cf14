import { once } from 'node:events';
import { expect, test } from 'vitest';
import { PIN } from '../support/check-ins';
import { startTestServer } from '../support/test-server';

test('shutdown answers a request in flight and does not wait for its keep-alive timeout', async () => {
  const { app, createInstall } = await startTestServer();
  const install = await createInstall();
  // Hashing the PIN keeps this request in flight.
  const response = install.put('/v1/check-in-pin', { newPin: PIN });
  await once(app.server, 'request');
  await app.close();
  expect((await response).status).toBe(200);
});
