import { expect, test } from 'vitest';
import { createContributor } from '../../support/contributions';
import { startTestServer } from '../../support/test-server';
import { buildValidRequest, ROUTE_CASES } from './route-table';

const OVERSIZED_BODY = JSON.stringify({ text: 'x'.repeat(9 * 1024 * 1024) });
const NESTED_BODY = '['.repeat(30_000) + ']'.repeat(30_000);
const OVER_LIMIT_VALUES = { string: 'x'.repeat(20_000), number: 1e15 };

/** Returns a valid request for every route. Its `sendModifiedRequest` sends it as the owner, with `changes` applied. */
async function prepareRequests() {
  const server = await startTestServer();
  const owner = await createContributor(server);
  const requests = [];
  for (const routeCase of ROUTE_CASES) {
    const { method, path, body } = await buildValidRequest(routeCase, { server, owner });
    function sendModifiedRequest(changes: { url?: string; payload?: string; contentType?: string }) {
      const { url = path, payload = JSON.stringify(body), contentType = 'application/json' } = changes;
      const headers = {
        authorization: `Bearer ${owner.token}`,
        ...(payload && { 'content-type': contentType }),
      };
      return server.app.inject({ method, url, payload, headers });
    }
    requests.push({ route: routeCase.route, method, path, body, sendModifiedRequest });
  }
  return requests;
}

function expectRefusal(response, cause: RegExp, label: string) {
  expect.soft(String(response.statusCode), label).toMatch(/^4/);
  expect.soft(response.body, label).toMatch(cause);
}

/** Returns copies of `value` in each of which one field, at any depth, is over its limit or of a wrong type. */
function listInvalidVariants(value: object): { fieldPath: string; variant: object }[] {
  return Object.entries(value).flatMap(([key, field]) => {
    const replaceField = (replacement) => Object.assign(structuredClone(value), { [key]: replacement });
    const overLimitValue = Array.isArray(field) ? Array(100).fill(field[0]) : OVER_LIMIT_VALUES[typeof field];
    const nestedVariants = typeof field === 'object' ? listInvalidVariants(field) : [];
    return [
      ...[true, overLimitValue]
        .filter(Boolean)
        .map((invalid) => ({ fieldPath: key, variant: replaceField(invalid) })),
      ...nestedVariants.map(({ fieldPath, variant }) => ({
        fieldPath: `${key}/${fieldPath}`,
        variant: replaceField(variant),
      })),
    ];
  });
}

test.each([
  ['malformed JSON', { payload: '{"text": ' }, /not valid JSON/],
  ['an oversized body', { payload: OVERSIZED_BODY }, /too large/],
  ['an unsupported content type', { payload: '<text/>', contentType: 'application/xml' }, /Media Type/],
])('every route that can have a body refuses %s', async (_name, changes, cause) => {
  for (const { route, method, sendModifiedRequest } of await prepareRequests()) {
    if (method !== 'GET') expectRefusal(await sendModifiedRequest(changes), cause, route);
  }
});

test('every route with a body refuses 30,000 nested arrays', async () => {
  for (const { route, body, sendModifiedRequest } of await prepareRequests()) {
    if (body) expectRefusal(await sendModifiedRequest({ payload: NESTED_BODY }), /expected object/, route);
  }
});

test('every route names a field that is over its limit or of a wrong type', async () => {
  for (const { route, body = {}, sendModifiedRequest } of await prepareRequests()) {
    for (const { fieldPath, variant } of listInvalidVariants(body)) {
      const response = await sendModifiedRequest({ payload: JSON.stringify(variant) });
      expectRefusal(response, new RegExp(`body/${fieldPath}`), `${route} ${fieldPath}`);
    }
  }
});

test('every route refuses a malformed path parameter', async () => {
  for (const { route, path, sendModifiedRequest } of await prepareRequests()) {
    for (const [index, segment] of route.split('/').entries()) {
      if (!segment.startsWith(':')) continue;
      const url = path.split('/').with(index, "%00'").join('/');
      const response = await sendModifiedRequest({ url });
      // A contact's page answers an unknown token with a page that says so, or with a redirect to that page.
      if (!path.startsWith('/v1/')) expect.soft([303, 404], route).toContain(response.statusCode);
      else expectRefusal(response, new RegExp(`params/${segment.slice(1)}`), route);
    }
  }
});

test('every route names a malformed query parameter', async () => {
  for (const { route, path, sendModifiedRequest } of await prepareRequests()) {
    const [pathname, query] = path.split('?');
    for (const name of new URLSearchParams(query).keys()) {
      expectRefusal(
        await sendModifiedRequest({ url: `${pathname}?${name}=%00` }),
        new RegExp(`querystring/${name}`),
        route,
      );
    }
  }
});
