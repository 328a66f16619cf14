import { expect, test } from 'vitest';
import { createTestCluster, listPhones, startTwoNodes, waitForEmptyQueue } from './fault-support';

test.each([
  { fault: 'resets the connection', response: 'reset', minRetryDelayMs: 1000 },
  { fault: 'answers 503', response: { status: 503 }, minRetryDelayMs: 1000 },
  { fault: 'answers 429', response: { status: 429, code: 20429 }, minRetryDelayMs: 1000 },
  // The send outlasts the 5 s lease, so an earlier retry would mean that the lease was not renewed.
  { fault: 'hangs', response: new Promise(() => undefined), minRetryDelayMs: 9000 },
])(
  'when the provider $fault, each alert is retried and accepted once',
  async ({ response, minRetryDelayMs }) => {
    const cluster = await createTestCluster();
    const { twilio } = cluster;
    const listRequests = (phone: string) => twilio.requests.filter(({ form }) => form.To === phone);
    twilio.respond = ({ form }) => (listRequests(form.To).length === 1 ? response : undefined);
    await startTwoNodes(cluster);
    const phones = listPhones(await cluster.seedCheckIns(60));
    await waitForEmptyQueue(cluster);

    expect(twilio.listAcceptedPhones()).toEqual(phones);
    for (const [first, retry] of phones.map(listRequests)) {
      expect(retry.receivedAtMs - first.receivedAtMs).toBeGreaterThanOrEqual(minRetryDelayMs);
    }
  },
);
