import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createHttpClient, createInstallClient } from '../support/http-client';
import { createTestCluster, startTwoNodes, waitForEmptyQueue } from './fault-support';

const BATCH_COUNT = 40;
const BATCH_SIZE = 50;

test('2,000 confirmations racing their deadlines send nothing, or an alert and then its all-clear', async () => {
  const cluster = await createTestCluster();
  const nodes = await startTwoNodes(cluster);
  const { token } = await createInstallClient(nodes[0].url);
  const clients = nodes.map(({ url }) => createHttpClient(url, token));

  const confirmed = [];
  const unconfirmed = [];
  for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex++) {
    const [control, ...batch] = await cluster.seedCheckIns(BATCH_SIZE + 1, () => 100);
    unconfirmed.push(control);
    const confirmations = batch.map(async ({ id, phone }, index) => {
      await sleep(index * 4);
      const { body: view } = await clients[index % 2].post(`/v1/check-ins/${id}/confirm`, {});
      return { phone, view };
    });
    confirmed.push(...(await Promise.all(confirmations)));
  }
  await waitForEmptyQueue(cluster);

  const listKinds = (phone: string) =>
    cluster.twilio.requests
      .filter(({ form }) => form.To === phone)
      .map(({ form }) => (form.Body.includes("hasn't checked in") ? 'alert' : 'all-clear'));
  for (const { phone } of unconfirmed) expect(listKinds(phone)).toEqual(['alert']);
  for (const { phone, view } of confirmed) {
    expect(view.state).toBe('confirmed');
    expect(listKinds(phone)).toEqual(view.isAllClearQueued ? ['alert', 'all-clear'] : []);
  }
  const late = confirmed.filter(({ view }) => view.isAllClearQueued);
  expect(late.filter(({ view }) => view.serverNow < view.deadline)).toEqual([]);
  // Both outcomes must occur, or nothing raced.
  expect(late.length).toBeGreaterThan(0);
  expect(late.length).toBeLessThan(confirmed.length);
});
