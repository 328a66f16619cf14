import { createApiClient } from '@travel-safety/app/src/api/api-client';
import { defineEndpoint } from '@travel-safety/domain/api/endpoint';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createMemorySecrets } from '../support/memory-services';

const endpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/state',
  summary: '',
  auth: 'install',
  response: z.object({ state: z.string() }),
});

function setUpClient(respond: (init: RequestInit) => Response) {
  const issuedTokens: string[] = [];
  async function fetch(url: string, init: RequestInit) {
    if (url !== '/v1/installs') return respond(init);
    issuedTokens.push(`token-${issuedTokens.length + 1}`);
    return Response.json({ token: issuedTokens.at(-1) });
  }
  return {
    issuedTokens,
    api: createApiClient({ http: { baseUrl: '', fetch }, secrets: createMemorySecrets() }),
  };
}

test('concurrent first requests create one install', async () => {
  const { api, issuedTokens } = setUpClient(() => Response.json({ state: 'active' }));
  await Promise.all([api.request(endpoint, {}), api.request(endpoint, {})]);
  expect(issuedTokens).toHaveLength(1);
});

test('a captive portal’s 200 response is not a success', async () => {
  const { api } = setUpClient(() => new Response('<html>Sign in to Wi-Fi</html>'));
  expect(await api.request(endpoint, {})).toEqual({ ok: false, code: 'unreachable' });
});

test('a rejected token is replaced and the request repeated', async () => {
  const { api } = setUpClient((init) =>
    init.headers.authorization === 'Bearer token-1'
      ? Response.json({ code: 'unauthorized', message: '' }, { status: 401 })
      : Response.json({ state: 'active' }),
  );
  expect(await api.request(endpoint, {})).toEqual({ ok: true, value: { state: 'active' } });
});
