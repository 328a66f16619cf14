import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { waitUntil } from '../support/check-ins';
import { delayResponses } from '../support/twilio-server';
import {
  createTestCluster,
  listPhones,
  startDatabaseProxy,
  startTwoNodes,
  waitForEmptyQueue,
} from './fault-support';

test('after kill -9 in mid-send, the other node repeats only the interrupted sends, within 6 s', async () => {
  const cluster = await createTestCluster();
  const { twilio } = cluster;
  const [nodeA] = await startTwoNodes(cluster, { SMS_CONCURRENCY: '10' });
  const releaseResponses = delayResponses(twilio);
  const checkIns = await cluster.seedCheckIns(50);
  await waitUntil(() => expect(twilio.requests).toHaveLength(20));

  await nodeA.kill('SIGKILL');
  const killedAtMs = Date.now();
  releaseResponses();
  await waitForEmptyQueue(cluster);

  const interruptedPhones = twilio.requests
    .filter(({ form }) => form.From === 'NodeA')
    .map(({ form }) => form.To);
  expect(interruptedPhones).toHaveLength(10);
  expect(twilio.listAcceptedPhones()).toEqual([...listPhones(checkIns), ...interruptedPhones].sort());
  expect(twilio.requests.at(-1)!.receivedAtMs - killedAtMs).toBeLessThan(6000);
});

test('a deadline that passes while every node is down alerts after the restart', async () => {
  const cluster = await createTestCluster();
  const nodes = await startTwoNodes(cluster);
  await Promise.all(nodes.map((node) => node.kill('SIGKILL')));
  const checkIns = await cluster.seedCheckIns(50, (index) => -index * 3_600_000);

  await startTwoNodes(cluster);
  await waitForEmptyQueue(cluster);
  expect(cluster.twilio.listAcceptedPhones()).toEqual(listPhones(checkIns));
});

test('database connections cut during sending lose and repeat nothing', async () => {
  const cluster = await createTestCluster();
  await startTwoNodes(cluster, { SMS_CONCURRENCY: '10' });
  cluster.twilio.respond = () => sleep(50, undefined);
  const checkIns = await cluster.seedCheckIns(400);
  await waitUntil(() => expect(cluster.twilio.requests.length).toBeGreaterThan(0));

  for (let cutCount = 0; cutCount < 5; cutCount++) {
    await cluster.client.query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);
    await sleep(100);
  }
  await waitForEmptyQueue(cluster);
  expect(cluster.twilio.listAcceptedPhones()).toEqual(listPhones(checkIns));
});

test('database connections that stall without closing are replaced', async () => {
  const cluster = await createTestCluster();
  const proxy = await startDatabaseProxy(cluster);
  await startTwoNodes(cluster, { DATABASE_URL: proxy.url });
  const earlierCheckIns = await cluster.seedCheckIns(20);
  await waitForEmptyQueue(cluster);

  proxy.stallConnections();
  const laterCheckIns = await cluster.seedCheckIns(20);
  await waitForEmptyQueue(cluster);
  expect(cluster.twilio.listAcceptedPhones()).toEqual(listPhones([...earlierCheckIns, ...laterCheckIns]));
});
