import { describe, expect, test } from 'vitest';
import { startCheckIn, startCheckInServer } from '../support/check-ins';
import { MUM, NINO } from '../support/sample-contacts';

test.each(
  ['INSTALL', 'ADDRESS', 'RECIPIENT', 'ADDRESS_AND_RECIPIENT'].map(
    (subject) => `MAX_ALERTS_PER_${subject}_PER_DAY`,
  ),
)('%s refuses a start until 24 h after the counted alert', async (setting) => {
  const server = await startCheckInServer({ settings: { [setting]: '1' } });
  await startCheckIn(server.install);
  await server.advanceAndSend(15);
  expect(await startCheckIn(server.install)).toMatchObject({
    status: 429,
    body: { message: expect.stringContaining(setting) },
  });
  server.clock.advanceMinutes(24 * 60);
  expect((await startCheckIn(server.install)).status).toBe(200);
});

test('concurrent installs cannot exceed the limit of one recipient', async () => {
  const server = await startCheckInServer({ settings: { MAX_ALERTS_PER_RECIPIENT_PER_DAY: '3' } });
  await Promise.all(Array.from({ length: 20 }, async () => startCheckIn(await server.createInstall())));
  await server.advanceAndSend(15);
  expect(server.listMessages()).toHaveLength(3);
});

test('by default, one address cannot use up the limit of a recipient', async () => {
  const server = await startCheckInServer();
  const starts = await Promise.all(
    Array.from({ length: 16 }, async () => startCheckIn(await server.createInstall())),
  );
  expect(starts.filter(({ status }) => status !== 200).map(({ body }) => body.message)).toEqual([
    expect.stringContaining('MAX_ALERTS_PER_ADDRESS_AND_RECIPIENT_PER_DAY'),
  ]);
});

test('a check-in confirmed in time does not count as an alert', async () => {
  const { install } = await startCheckInServer({ settings: { MAX_ALERTS_PER_RECIPIENT_PER_DAY: '1' } });
  await (await startCheckIn(install)).confirm();
  expect((await startCheckIn(install)).status).toBe(200);
});

test('swapping contacts after an alert counts against the limits', async () => {
  const server = await startCheckInServer({ settings: { MAX_ALERTS_PER_RECIPIENT_PER_DAY: '1' } });
  const checkIn = await startCheckIn(server.install);
  await server.advanceAndSend(15);
  await checkIn.replaceContacts([MUM]);
  expect((await checkIn.replaceContacts([NINO])).status).toBe(429);
  expect((await checkIn.getView()).contacts).toMatchObject([{ name: 'Mum' }]);
});

describe('past the spending cap', () => {
  /** One alert has been sent, and another check-in has 15 min left. */
  async function reachSpendingCap() {
    const server = await startCheckInServer({
      settings: {
        MAX_ALERTS_PER_DAY: '1',
        MAX_OVERFLOW_ALERTS_PER_DAY: '2',
        MAX_OVERFLOW_ALERTS_PER_NETWORK_PER_DAY: '1',
        TRUSTED_PROXIES: '127.0.0.1',
      },
    });
    await startCheckIn(server.install);
    await startCheckIn(server.install, { minutes: 30 });
    await server.advanceAndSend(15);
    const startFrom = async (clientAddress: string) =>
      startCheckIn(await server.createInstallAt(clientAddress), { contacts: [MUM] });
    return { server, startFrom };
  }

  test('a running check-in still alerts', async () => {
    const { server } = await reachSpendingCap();
    await server.advanceAndSend(15);
    expect(server.listMessages()).toHaveLength(2);
  });

  test('the address that reached the cap cannot block a check-in from another', async () => {
    const { server, startFrom } = await reachSpendingCap();
    await Promise.all(Array.from({ length: 5 }, () => startCheckIn(server.install)));
    await startFrom('192.0.2.1');
    await server.advanceAndSend(15);
    expect(server.listMessages(MUM)).toHaveLength(1);
  });

  test('the addresses of one IPv6 /48 have one share of the overflow quota', async () => {
    const { startFrom } = await reachSpendingCap();
    expect((await startFrom('2001:db8:1:1::1')).status).toBe(200);
    expect((await startFrom('2001:db8:1:2::1')).body.code).toBe('spending_cap_reached');
  });

  test('the overflow quota bounds all networks together', async () => {
    const { startFrom } = await reachSpendingCap();
    const starts = await Promise.all(['192.0.2.1', '192.0.2.2', '192.0.2.3'].map(startFrom));
    expect(starts.map(({ status }) => status).sort()).toEqual([200, 200, 503]);
  });

  test('a confirmation in time releases the share', async () => {
    const { startFrom } = await reachSpendingCap();
    await (await startFrom('192.0.2.1')).confirm();
    expect((await startFrom('192.0.2.1')).status).toBe(200);
  });

  test('adding a contact cannot exceed the share', async () => {
    const { startFrom } = await reachSpendingCap();
    const checkIn = await startFrom('192.0.2.1');
    expect((await checkIn.replaceContacts([MUM, NINO])).status).toBe(429);
  });
});

test('opt-outs are disclosed for a limited set of numbers, through lookups and starts alike', async () => {
  const { install } = await startCheckInServer({ settings: { MAX_NUMBERS_PER_INSTALL_PER_DAY: '1' } });
  const lookUpContact = ({ phoneE164 }) => install.post('/v1/opt-outs/lookup', { phones: [phoneE164] });
  const responses = [
    await lookUpContact(NINO),
    await lookUpContact(MUM),
    await startCheckIn(install, { contacts: [MUM] }),
    await lookUpContact(NINO),
  ];
  expect(responses.map(({ status }) => status)).toEqual([200, 429, 429, 200]);
});

test('a new install does not reset the numbers that one address can look up', async () => {
  const server = await startCheckInServer({ settings: { MAX_NUMBERS_PER_ADDRESS_PER_DAY: '1' } });
  await startCheckIn(server.install);
  const response = await (
    await server.createInstall()
  ).post('/v1/opt-outs/lookup', { phones: [MUM.phoneE164] });
  expect(response.status).toBe(429);
});
