import { expect, test } from 'vitest';
import { FREEDOM_SQUARE, startCheckInServer, waitUntil } from '../support/check-ins';
import { queueBehindLock } from './lock-support';

const TOKEN = '0123456789abcdef0123456789abcdef';
const SHARE_PATH = `/v1/location-shares/${TOKEN}`;
const PAGE_PATH = `/l/${TOKEN}`;
const REPORT = { travellerName: 'Anna', lang: 'en', location: FREEDOM_SQUARE };

async function startShare() {
  const server = await startCheckInServer();
  await server.install.put(SHARE_PATH, REPORT);
  return server;
}

test('the page shows the latest position and says when it updates', async () => {
  const { install, anonymous } = await startShare();
  await install.put(SHARE_PATH, { ...REPORT, location: { lat: 41.7, lng: 44.75 } });
  const { body } = await anonymous.get(PAGE_PATH);
  expect(body).toContain('41.70000, 44.75000');
  expect(body).toContain('only while the app is open');
});

test("before the phone connects, the page keeps refreshing in the browser's language", async () => {
  const { anonymous } = await startCheckInServer();
  const page = await anonymous.sendRequest('GET', PAGE_PATH, undefined, {
    'accept-language': 'de, ru;q=0.8',
  });
  expect(page.body).toContain('Местоположения пока нет');
  expect(page.headers.get('refresh')).toBe('30');
});

test('the page warns when updates have stopped', async () => {
  const { anonymous, clock } = await startShare();
  clock.advanceMinutes(4);
  expect((await anonymous.get(PAGE_PATH)).body).toContain('not sending new locations');
});

test('a share ends after an hour despite updates, and its position is erased', async () => {
  const { install, anonymous, clock, queryRows } = await startShare();
  clock.advanceMinutes(59);
  expect((await install.put(SHARE_PATH, REPORT)).status).toBe(200);
  clock.advanceMinutes(1);
  expect((await anonymous.get(PAGE_PATH)).status).toBe(410);
  await waitUntil(async () =>
    expect(await queryRows('SELECT position FROM location_shares')).toEqual([{ position: null }]),
  );
});

test('an update that arrives after the stop does not start the share', async () => {
  const { install, anonymous } = await startCheckInServer();
  await install.delete(SHARE_PATH);
  expect((await install.put(SHARE_PATH, REPORT)).body.code).toBe('share_ended');
  expect((await anonymous.get(PAGE_PATH)).status).toBe(410);
});

test.each([
  ['DELETE', 'PUT'],
  ['PUT', 'DELETE'],
])('a share is stopped after %s and an overlapping %s', async (...methods) => {
  const server = await startShare();
  const requests = methods.map((method) => () => server.install.sendRequest(method, SHARE_PATH, REPORT));
  await queueBehindLock(server, 'SELECT FROM location_shares FOR UPDATE', requests);
  expect(await server.queryRows('SELECT is_ended, position FROM location_shares')).toEqual([
    { is_ended: true, position: null },
  ]);
});

test('knowing the link does not allow another install to move or stop the share', async () => {
  const server = await startShare();
  const otherInstall = await server.createInstall();
  await otherInstall.put(SHARE_PATH, { ...REPORT, location: { lat: 0, lng: 0 } });
  await otherInstall.delete(SHARE_PATH);
  expect((await server.anonymous.get(PAGE_PATH)).body).toContain('41.69340, 44.80150');
});
