import { createTwilioSmsSender } from '@travel-safety/server/providers/twilio-sms-sender';
import { expect, onTestFinished, test } from 'vitest';
import { startCheckIn, startCheckInServer, waitUntil } from '../support/check-ins';
import { MUM, NINO } from '../support/sample-contacts';
import { startTestServer } from '../support/test-server';
import { delayResponses, postStatusCallback, startTwilioServer } from '../support/twilio-server';

const UNREACHABLE = { MessageStatus: 'undelivered', ErrorCode: '30003' };

async function startWithTwilio(contacts = [NINO], settings = {}) {
  const twilio = await startTwilioServer();
  const server = await startCheckInServer({ settings, smsSender: createTwilioSmsSender(twilio.settings) });
  onTestFinished(twilio.close);
  return { twilio, server, checkIn: await startCheckIn(server.install, { contacts }) };
}

async function runFirstRound(server) {
  for (const minutes of [15, 0.2, 0.2, 0.2]) await server.advanceAndSend(minutes);
}

test('four failures show "not delivered" for that contact, and the others get their alert', async () => {
  const { twilio, server, checkIn } = await startWithTwilio([NINO, MUM]);
  twilio.respond = ({ form }) => (form.To === NINO.phoneE164 ? { status: 500 } : undefined);
  await runFirstRound(server);

  expect(twilio.requests.filter(({ form }) => form.To === NINO.phoneE164)).toHaveLength(4);
  expect((await checkIn.getView()).contacts).toMatchObject([
    { status: 'not-delivered', isRetrying: true },
    { status: 'sent' },
  ]);
});

test('a check-in stays expired until a later round succeeds', async () => {
  const { twilio, server, checkIn } = await startWithTwilio();
  twilio.respond = () => ({ status: 400, code: 21408 });
  await runFirstRound(server);
  twilio.respond = () => undefined;
  await server.advanceAndSend(8);
  expect((await checkIn.getView()).state).toBe('expired');
  await server.advanceAndSend(2);
  expect((await checkIn.getView()).state).toBe('alerted');
});

test('health and metrics report an alert that cannot be sent', async () => {
  const { twilio, server } = await startWithTwilio();
  expect((await server.anonymous.get('/health')).body).toMatchObject({
    status: 'ok',
    oldestUnsentAlertAgeSeconds: 0,
  });
  twilio.respond = () => ({ status: 503 });
  await runFirstRound(server);

  expect(await server.anonymous.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'degraded', undeliveredCount: 1 },
  });
  const { body: metrics } = await server.anonymous.get('/metrics');
  expect(Number(/^oldest_unsent_alert_age_seconds (.+)$/m.exec(metrics)![1])).toBeGreaterThanOrEqual(36);
});

test('a number that cannot receive SMS is not retried', async () => {
  const { twilio, server, checkIn } = await startWithTwilio();
  twilio.respond = () => ({ status: 400, code: 21614 });
  await runFirstRound(server);
  expect(twilio.requests).toHaveLength(1);
  expect((await checkIn.getView()).contacts).toMatchObject([{ status: 'not-delivered', isRetrying: false }]);
});

test('a confirmation in mid-send cancels untried alerts and queues the all-clear behind the send', async () => {
  const { twilio, server, checkIn } = await startWithTwilio([NINO, MUM], { SMS_CONCURRENCY: '1' });
  const releaseResponses = delayResponses(twilio);
  server.clock.advanceMinutes(15);
  await waitUntil(() => expect(twilio.requests).toHaveLength(1));
  await checkIn.confirm();
  releaseResponses();
  await server.advanceAndSend(0);

  expect(twilio.requests.slice(1)).toMatchObject([
    { form: { To: twilio.requests[0].form.To, Body: expect.stringContaining('The alert is over.') } },
  ]);
});

test.each([
  { message: 'the alert', isConfirmed: false },
  { message: 'its all-clear', isConfirmed: true },
])('during a send, a node whose clock is an hour ahead does not send $message', async ({ isConfirmed }) => {
  const { twilio, server, checkIn } = await startWithTwilio([NINO], { SMS_CONCURRENCY: '1' });
  const otherNode = await startTestServer({ settings: { DATABASE_URL: server.databaseUrl } });
  await startCheckIn(server.install, { minutes: 60, contacts: [MUM] });
  delayResponses(twilio);
  server.clock.advanceMinutes(15);
  await waitUntil(() => expect(twilio.requests).toHaveLength(1));
  if (isConfirmed) await checkIn.confirm();

  otherNode.clock.advanceMinutes(75);
  await waitUntil(() => expect(otherNode.outbox.length).toBeGreaterThan(0));
  expect(otherNode.outbox).toMatchObject([{ to: MUM.phoneE164 }]);
});

test('"delivered" survives later callbacks and the late response to the send', async () => {
  const { twilio, server, checkIn } = await startWithTwilio();
  twilio.respond = async (request) =>
    void (await postStatusCallback(request, { MessageStatus: 'delivered' }));
  server.clock.advanceMinutes(15);
  await waitUntil(async () => expect(await server.queryRows('SELECT * FROM sms_usage')).toHaveLength(1));
  await postStatusCallback(twilio.requests[0], { MessageStatus: 'sent' });
  await postStatusCallback(twilio.requests[0], UNREACHABLE);
  expect(await checkIn.getView()).toMatchObject({ state: 'alerted', contacts: [{ status: 'delivered' }] });
});

test('a repeated report of non-delivery causes one retry', async () => {
  const { twilio, server } = await startWithTwilio();
  await server.advanceAndSend(15);
  for (let count = 0; count < 2; count++) {
    await postStatusCallback(twilio.requests[0], UNREACHABLE);
    await server.advanceAndSend(1);
  }
  expect(twilio.requests).toHaveLength(2);
});

test('a report of non-delivery after the all-clear does not repeat the alert', async () => {
  const { twilio, server, checkIn } = await startWithTwilio();
  await server.advanceAndSend(15);
  await checkIn.confirm();
  await postStatusCallback(twilio.requests[0], UNREACHABLE);
  await server.advanceAndSend(11);
  expect(twilio.requests).toHaveLength(2);
});

test('a callback with a wrong signature changes nothing', async () => {
  const { twilio, server, checkIn } = await startWithTwilio();
  await server.advanceAndSend(15);
  const response = await postStatusCallback(twilio.requests[0], { MessageStatus: 'delivered' }, 'wrong');
  expect(response.status).toBe(403);
  expect((await checkIn.getView()).contacts).toMatchObject([{ status: 'sent' }]);
});
