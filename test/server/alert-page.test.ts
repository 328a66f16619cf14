import { pack } from '@travel-safety/content/pack';
import { loadDevConfig } from '@travel-safety/dev-server/dev-config';
import { findEmbassy } from '@travel-safety/domain/help/embassy';
import { derivePageToken } from '@travel-safety/server/features/check-ins/recipient-secrets';
import { expect, test } from 'vitest';
import { FREEDOM_SQUARE, getPagePath, startCheckIn, startCheckInServer } from '../support/check-ins';
import { MUM, NINO } from '../support/sample-contacts';

async function raiseAlert(overrides = {}) {
  const server = await startCheckInServer();
  const checkIn = await startCheckIn(server.install, { contacts: [NINO, MUM], ...overrides });
  await server.advanceAndSend(15);
  const submitForm = (messages: string) =>
    fetch(server.url + getPagePath(server.listMessages()[0]), {
      method: 'POST',
      body: new URLSearchParams({ messages }),
    });
  return { server, checkIn, submitForm, page: await server.openPage() };
}

test('the page shows the position, its age and accuracy, the battery and the note', async () => {
  const { page } = await raiseAlert({
    note: 'Dinner in Vake',
    batteryPercent: 12,
    location: {
      ...FREEDOM_SQUARE,
      accuracyM: 1500,
      description: { en: 'Sololaki', ka: 'სოლოლაკი', ru: 'Сололаки' },
    },
  });
  for (const text of [
    '41.69340, 44.80150',
    'Sololaki',
    '15 min ago',
    'within 1.5 km',
    '12%',
    'Dinner in Vake',
  ]) {
    expect(page.body).toContain(text);
  }
});

test('the page refreshes itself until the reader pauses it', async () => {
  const { server, page } = await raiseAlert();
  const paused = await server.anonymous.get(`${getPagePath(server.listMessages()[0])}?refresh=off`);
  expect([page.headers.get('refresh'), paused.headers.get('refresh')]).toEqual(['30', null]);
});

test("the page is in the contact's language", async () => {
  const { server } = await raiseAlert();
  expect((await server.openPage(MUM)).body).toContain('<h1>Anna не выходит на связь</h1>');
});

test("the page has the international number of the traveller's embassy", async () => {
  const { page } = await raiseAlert({ nationality: 'gb' });
  expect(page.body).toContain(`href="tel:${findEmbassy(pack.embassies, 'GB').missions[0].lines[0].phone}"`);
});

test("the traveller's text stays text", async () => {
  const markup = '<script>alert(1)</script>';
  const description = { en: markup, ka: markup, ru: markup };
  const { page } = await raiseAlert({
    travellerName: markup,
    note: markup,
    location: { ...FREEDOM_SQUARE, description },
  });
  expect(page.body).toContain('alert(1)');
  expect(page.body).not.toContain('<script');
});

test('the link shows nothing before the alert', async () => {
  const server = await startCheckInServer();
  await startCheckIn(server.install);
  const [{ id }] = await server.queryRows('SELECT id FROM recipients');
  const path = `/a/${derivePageToken(loadDevConfig({}).SECRET_KEY, id)}`;
  expect((await server.anonymous.get(path)).status).toBe(404);
  await server.advanceAndSend(15);
  expect((await server.anonymous.get(path)).status).toBe(200);
});

test("deleting a contact revokes only that contact's link", async () => {
  const { server, checkIn } = await raiseAlert();
  await checkIn.replaceContacts([MUM]);
  expect([(await server.openPage(NINO)).status, (await server.openPage(MUM)).status]).toEqual([404, 200]);
});

test('after the all-clear the page says so and has no position', async () => {
  const { server, checkIn } = await raiseAlert();
  await checkIn.confirm();
  const { body } = await server.openPage();
  expect(body).toContain('Anna has checked in');
  expect(body).not.toContain('41.6934');
});

test('the traveller learns of an opt-out before she next starts', async () => {
  const { server, submitForm } = await raiseAlert();
  expect(await (await submitForm('stop')).text()).toContain('Messages are stopped');
  const { body } = await server.install.post('/v1/opt-outs/lookup', {
    phones: [NINO.phoneE164, MUM.phoneE164],
  });
  expect(body).toEqual({ optedOutPhones: [NINO.phoneE164] });
});

test('a contact who opted out gets no further message', async () => {
  const { server, submitForm } = await raiseAlert();
  await submitForm('stop');
  const next = await startCheckIn(await server.createInstall(), { contacts: [NINO, MUM] });
  await server.advanceAndSend(15);
  expect(server.listMessages(NINO)).toHaveLength(1);
  expect((await next.getView()).contacts).toMatchObject([{ status: 'opted-out' }, { status: 'sent' }]);
});

test('a start that could alert nobody is refused until the opt-out is undone', async () => {
  const { server, submitForm } = await raiseAlert();
  await submitForm('stop');
  expect((await startCheckIn(server.install)).body.code).toBe('contacts_opted_out');
  await submitForm('resume');
  expect((await startCheckIn(server.install)).status).toBe(200);
});
