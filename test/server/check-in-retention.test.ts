import { expect, test } from 'vitest';
import { startCheckIn, startCheckInServer, waitUntil, WEEK_MINUTES } from '../support/check-ins';
import { NINO } from '../support/sample-contacts';
import { queueBehindLock } from './lock-support';

const PERSONAL_VALUES = ['Anna Maria', 'Dinner in Vake', '41.6934,', NINO.phoneE164];

async function startStoredCheckIn() {
  const server = await startCheckInServer();
  const checkIn = await startCheckIn(server.install, { travellerName: 'Anna Maria', note: 'Dinner in Vake' });
  async function listStoredValues() {
    const dump = await server.dumpDatabase();
    return PERSONAL_VALUES.filter((value) => dump.includes(value));
  }
  return { server, checkIn, listStoredValues };
}

test('a confirmation in time erases the personal data at once', async () => {
  const { checkIn, listStoredValues } = await startStoredCheckIn();
  await checkIn.confirm();
  await checkIn.refresh({ location: { lat: 41.6934, lng: 44.8 } });
  expect(await listStoredValues()).toEqual([]);
});

test('a late confirmation erases the personal data within an hour', async () => {
  const { server, checkIn, listStoredValues } = await startStoredCheckIn();
  await server.advanceAndSend(15);
  await checkIn.confirm();
  await server.advanceAndSend(59);
  await waitUntil(async () => expect(await listStoredValues()).toEqual([]));
  expect(server.listMessages()).toHaveLength(2);
});

test('an unanswered alert keeps its data for 7 days', async () => {
  const { server, listStoredValues } = await startStoredCheckIn();
  await server.advanceAndSend(15);
  await server.advanceAndSend(WEEK_MINUTES - 1);
  expect((await server.openPage()).status).toBe(200);
  expect(await listStoredValues()).toEqual(PERSONAL_VALUES);

  server.clock.advanceMinutes(1);
  expect((await server.openPage()).status).toBe(404);
  await waitUntil(async () => expect(await listStoredValues()).toEqual([]));
});

test('a report that overlaps the confirmation does not restore the erased position', async () => {
  const server = await startCheckInServer();
  const checkIn = await startCheckIn(server.install);
  const [, refresh] = await queueBehindLock(server, 'SELECT FROM check_ins FOR UPDATE', [
    () => checkIn.confirm(),
    () => checkIn.refresh({ location: { lat: 41.7, lng: 44.75 } }),
  ]);
  expect(refresh.body.state).toBe('confirmed');
  expect(await server.queryRows('SELECT position FROM check_ins')).toEqual([{ position: null }]);
});
