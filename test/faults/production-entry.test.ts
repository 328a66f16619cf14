import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { startCheckIn, waitUntil } from '../support/check-ins';
import { SERVER_BUNDLE_PATH } from '../support/cluster';
import { createInstallClient } from '../support/http-client';
import { NINO } from '../support/sample-contacts';
import { delayResponses } from '../support/twilio-server';
import { createTestCluster, waitForEmptyQueue } from './fault-support';

test('without settings the server exits and names every missing one in one line', () => {
  const { status, stderr } = spawnSync(process.execPath, [SERVER_BUNDLE_PATH], { env: {}, encoding: 'utf8' });
  expect(status).toBe(1);
  expect(stderr.trim()).not.toContain('\n');
  expect(stderr.match(/[A-Z_]+(?= is not set)/g)).toEqual([
    'DATABASE_URL',
    'PUBLIC_URL',
    'SECRET_KEY',
    'TWILIO_API_URL',
    'TWILIO_ACCOUNT_SID',
    'TWILIO_AUTH_TOKEN',
    'TWILIO_FROM',
  ]);
});

test('the production server alerts a contact with a link to a working page', async () => {
  const cluster = await createTestCluster();
  const install = await createInstallClient((await cluster.startNode()).url);
  await startCheckIn(install, { nationality: 'GB' });
  await cluster.client.query('UPDATE check_ins SET deadline = now()');
  await waitForEmptyQueue(cluster);

  const [{ form }] = cluster.twilio.requests;
  expect(form.To).toBe(NINO.phoneE164);
  expect((await install.get(form.Body.split('https://safety.test')[1])).body).toContain('href="tel:+995');
});

test('the production server has no /dev routes', async () => {
  const { url } = await (await createTestCluster()).startNode();
  for (const path of ['/dev', '/dev/outbox', '/dev/clock'])
    expect((await fetch(url + path)).status).toBe(404);
});

test('on SIGTERM a node finishes and records its send before it exits', async () => {
  const cluster = await createTestCluster();
  const node = await cluster.startNode();
  const releaseResponses = delayResponses(cluster.twilio);
  await cluster.seedCheckIns(1);
  await waitUntil(() => expect(cluster.twilio.requests).toHaveLength(1));

  const exitCode = node.kill('SIGTERM');
  await waitUntil(() => expect(fetch(`${node.url}/health`)).rejects.toThrow());
  releaseResponses();
  expect(await exitCode).toBe(0);
  expect((await cluster.client.query('SELECT status FROM deliveries')).rows).toEqual([{ status: 'sent' }]);
});
