import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { expect, test } from 'vitest';
import { createSignedInInstall } from '../../support/accounts';
import {
  createContributor,
  listContents,
  PASS_MINUTES,
  PLACE,
  saveContribution,
  saveWithPhoto,
} from '../../support/contributions';
import { grantLapsedPremium, grantPremium } from '../../support/premium';
import { startTestServer, type TestServer } from '../../support/test-server';
import { buildValidRequest, CALLER_NAMES, ROUTE_CASES } from './route-table';

const IGNORED_ROUTE_PATTERN = /^(HEAD|OPTIONS) | \/dev(\/|$)/;

/** Includes the routes that `/openapi.json` hides. */
async function listRegisteredRoutes() {
  const routes: string[] = [];
  const recordRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => void routes.push(`${method} ${url}`));
  subscribe('fastify.initialization', recordRoutes);
  await startTestServer();
  unsubscribe('fastify.initialization', recordRoutes);
  return routes.filter((route) => !IGNORED_ROUTE_PATTERN.test(route));
}

async function createCallers(server: TestServer) {
  // Resets the hourly limits, which count all of these callers under one address.
  server.clock.advanceMinutes(60);
  const [anonymous, free, lapsed, otherOwner, owner] = await Promise.all([
    server.createInstall(),
    createSignedInInstall(server),
    createSignedInInstall(server),
    createContributor(server),
    createContributor(server),
  ]);
  await grantLapsedPremium(lapsed);
  return { nobody: server.anonymous, anonymous, free, lapsed, otherOwner, owner };
}

test('route-table.ts lists exactly the routes of the server', async () => {
  const listedRoutes = new Set(ROUTE_CASES.map(({ route }) => route));
  expect([...listedRoutes].sort()).toEqual((await listRegisteredRoutes()).sort());
});

test('every route gives each kind of caller the status in the table', async () => {
  const server = await startTestServer();
  for (const routeCase of ROUTE_CASES) {
    const callers = await createCallers(server);
    const { method, path, body } = await buildValidRequest(routeCase, { server, owner: callers.owner });
    const statuses = [];
    for (const name of CALLER_NAMES)
      statuses.push((await callers[name].sendRequest(method, path, body)).status);
    expect.soft(statuses, routeCase.route).toEqual(routeCase.statuses);
  }
});

test('Premium without sign-in cannot contribute', async () => {
  const install = await (await startTestServer()).createInstall();
  await grantPremium(install);
  expect((await saveContribution(install, PLACE)).body.code).toBe('sign_in_required');
});

test('her list holds no other user’s place', async () => {
  const server = await startTestServer();
  await saveContribution(await createContributor(server), PLACE);
  expect(await listContents(await createContributor(server))).toEqual([]);
});

test('after Premium ends she can see and delete her place, but not change it', async () => {
  const server = await startTestServer();
  const anna = await createContributor(server);
  const place = await saveWithPhoto(anna, PLACE);
  server.clock.advanceMinutes(PASS_MINUTES + 1);

  expect(await listContents(anna)).toHaveLength(1);
  expect((await anna.get(`${place.photoPath}?size=full`)).status).toBe(200);
  expect((await saveContribution(anna, PLACE, place.id, 2)).status).toBe(402);
  expect((await anna.delete(place.path)).status).toBe(200);
});
