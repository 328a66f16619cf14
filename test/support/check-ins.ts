import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import type { createHttpClient } from './http-client';
import { NINO } from './sample-contacts';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

export const FREEDOM_SQUARE = { lat: 41.6934, lng: 44.8015 };
export const WEEK_MINUTES = 7 * 24 * 60;
export const PIN = '2580';
export const DURESS_PIN = '9111';

export function waitUntil<Result>(assertion: () => Result | Promise<Result>, timeout = 30_000) {
  return vi.waitFor(assertion, { timeout, interval: 25 });
}

/** Starts a 15 min check-in for Anna with NINO as its contact, and returns the response with its actions. */
export async function startCheckIn(
  install: ReturnType<typeof createHttpClient>,
  overrides = {},
  id = randomUUID(),
) {
  const path = `/v1/check-ins/${id}`;
  const request = { travellerName: 'Anna', minutes: 15, contacts: [NINO], location: FREEDOM_SQUARE };
  const response = await install.put(path, { ...request, ...overrides });
  const getView = async () => (await install.get(path)).body;
  return {
    ...response,
    id,
    path,
    getView,
    confirm: (pin?: string) => install.post(`${path}/confirm`, { pin }),
    extend: (pin?: string, extensionId = randomUUID()) =>
      install.post(`${path}/extend`, { extensionId, pin }),
    refresh: (report: object) => install.post(`${path}/refresh`, report),
    replaceContacts: (contacts: object[], pin?: string) => install.put(`${path}/contacts`, { contacts, pin }),
  };
}

/** Returns the path of the page that an alert links to. */
export function getPagePath(alertBody: string) {
  return new URL(alertBody.split(' ').at(-1)!).pathname;
}

/** Waits until the server has expired every due check-in and finished every due send. */
export function waitForDueAlerts(server: TestServer) {
  return waitUntil(async () => {
    const dueRows = await server.queryRows(
      `SELECT id FROM check_ins WHERE state = 'active' AND deadline <= $1
       UNION SELECT id FROM deliveries WHERE status = 'pending' AND next_attempt_at <= $1`,
      [server.clock.now()],
    );
    expect(dueRows).toEqual([]);
  });
}

export async function startCheckInServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  const listMessages = (contact = NINO) =>
    server.outbox.filter(({ to }) => to === contact.phoneE164).map(({ body }) => body);
  return {
    ...server,
    install: await server.createInstall(),
    listMessages,
    openPage: (contact = NINO) => server.anonymous.get(getPagePath(listMessages(contact)[0])),
    async advanceAndSend(minutes: number) {
      server.clock.advanceMinutes(minutes);
      await waitForDueAlerts(server);
    },
    /** Returns every row of every table as text. */
    async dumpDatabase() {
      const [{ dump }] = await server.queryRows(
        `SELECT schema_to_xml('public', false, false, '')::text AS dump`,
      );
      return dump;
    },
  };
}

/** Starts a server and a check-in of an install that has PIN and DURESS_PIN. */
export async function startGuardedCheckIn(settings?: Record<string, string>) {
  const server = await startCheckInServer({ settings });
  await server.install.put('/v1/check-in-pin', { newPin: PIN, newDuressPin: DURESS_PIN });
  const checkIn = await startCheckIn(server.install);
  const lockPin = () => Promise.all(Array.from({ length: 5 }, () => checkIn.confirm('0000')));
  return { server, checkIn, lockPin };
}
