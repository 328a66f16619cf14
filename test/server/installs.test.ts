import { expect, test } from 'vitest';
import { getUserId } from '../support/accounts';
import { startTestServer } from '../support/test-server';

async function exhaustInstallLimit(server) {
  for (let count = 0; count < 300; count++) await server.createInstall();
}

test('each install token identifies its own user', async () => {
  const server = await startTestServer();
  const first = await getUserId(server, await server.createInstall());
  const second = await getUserId(server, await server.createInstall());
  expect(first).not.toBe(second);
});

test('concurrent tokens each resolve to their own install, with and without the cache', async () => {
  const server = await startTestServer();
  const tokens = ['unknown'];
  for (let count = 0; count < 3; count++) {
    server.clock.advanceMinutes(1);
    tokens.push((await server.createInstall()).token);
  }
  const callers = await server.queryRows('SELECT id AS "installId" FROM installs ORDER BY created_at');
  const findCallers = () => Promise.all(tokens.map((token) => server.app.findCaller(token)));
  expect(await findCallers()).toEqual([undefined, ...callers]);
  expect(await findCallers()).toEqual([undefined, ...callers]);
});

test('the install token is not stored', async () => {
  const server = await startTestServer();
  const { token } = await server.createInstall();
  const [{ token_hash: storedBytes }] = await server.queryRows('SELECT token_hash FROM installs');
  expect([storedBytes.toString(), storedBytes.toString('base64url')]).not.toContain(token);
});

test('an address past its install limit is rejected with Retry-After', async () => {
  const server = await startTestServer();
  await exhaustInstallLimit(server);
  const response = await server.anonymous.post('/v1/installs', {});
  expect(response.status).toBe(429);
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(3000);
});

test('the install limit resets after its window', async () => {
  const server = await startTestServer();
  await exhaustInstallLimit(server);
  server.clock.advanceMinutes(60);
  expect((await server.anonymous.post('/v1/installs', {})).status).toBe(200);
});

test('the OpenAPI description is generated from the endpoint schema', async () => {
  const server = await startTestServer();
  const { body } = await server.anonymous.get('/openapi.json');
  expect(body.paths['/v1/installs'].post.responses[200].content['application/json'].schema.required).toEqual([
    'token',
  ]);
});
