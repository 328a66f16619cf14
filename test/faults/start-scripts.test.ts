import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { waitUntil } from '../support/check-ins';
import { delayResponses } from '../support/twilio-server';
import { createTestCluster } from './fault-support';

async function bindPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { port: String(server.address().port), release: () => once(server.close(), 'close') };
}

async function findFreePort() {
  const { port, release } = await bindPort();
  await release();
  return port;
}

/** Runs an npm script in its own process group, as a terminal does. */
async function spawnScript(script: string, settings = {}) {
  const cluster = await createTestCluster();
  const ports = { PORT: await findFreePort(), APP_PORT: await findFreePort() };
  const npm = spawn('npm', ['run', '-s', script], {
    env: { ...process.env, NODE_ENV: undefined, ...cluster.nodeSettings, ...ports, ...settings },
    detached: true,
  });
  npm.stdout.resume();
  let hasStopped = false;
  // The pipe closes only when every process that inherited it has exited.
  const stderr = text(npm.stderr)
    .then((output) => output.replace(/^No map data.*\n/m, ''))
    .finally(() => (hasStopped = true));
  const exitCode = once(npm, 'exit').then(([code]) => code);
  onTestFinished(() => void (hasStopped || process.kill(-npm.pid, 'SIGKILL')));

  const urls = [`http://127.0.0.1:${ports.PORT}/health`];
  if (script === 'dev') urls.push(`http://localhost:${ports.APP_PORT}/status`);
  return {
    cluster,
    stderr,
    exitCode,
    pressCtrlC: () => process.kill(-npm.pid, 'SIGINT'),
    sendSigterm: () => npm.kill('SIGTERM'),
    waitUntilListening: () => waitUntil(() => Promise.all(urls.map((url) => fetch(url))), 90_000),
    waitUntilRefusing: () => waitUntil(() => expect(fetch(urls[0])).rejects.toThrow()),
    waitUntilStopped: () => waitUntil(() => expect(hasStopped).toBe(true), 30_000),
  };
}

describe.each(['start', 'dev:server', 'dev'])('npm run %s', (script) => {
  test('reports an unreachable database in one line', async () => {
    const address = `127.0.0.1:${await findFreePort()}`;
    const run = await spawnScript(script, { DATABASE_URL: `postgres://anna@${address}/safety` });
    expect(await run.stderr).toMatch(new RegExp(`^Cannot connect to PostgreSQL at ${address} .*\\n$`));
    expect(await run.exitCode).toBe(1);
  });

  test('reports a busy port in one line', async () => {
    const { port, release } = await bindPort();
    onTestFinished(release);
    const run = await spawnScript(script, { PORT: port });
    expect(await run.stderr).toMatch(new RegExp(`^Port ${port} is already in use.*\\n$`));
    expect(await run.exitCode).toBe(1);
  });

  test('stops every process when npm alone receives SIGTERM', async () => {
    const run = await spawnScript(script);
    await run.waitUntilListening();
    run.sendSigterm();
    await run.waitUntilStopped();
  });
});

test('Ctrl-C stops every process of npm run dev', async () => {
  const run = await spawnScript('dev');
  await run.waitUntilListening();
  run.pressCtrlC();
  await run.waitUntilStopped();
});

test('on Ctrl-C, npm start finishes and records its send before it exits', async () => {
  const run = await spawnScript('start');
  const { twilio, client, seedCheckIns } = run.cluster;
  await run.waitUntilListening();
  const releaseResponses = delayResponses(twilio);
  await seedCheckIns(1);
  await waitUntil(() => expect(twilio.requests).toHaveLength(1));

  run.pressCtrlC();
  await run.waitUntilRefusing();
  releaseResponses();
  await run.waitUntilStopped();
  expect((await client.query('SELECT status FROM deliveries')).rows).toEqual([{ status: 'sent' }]);
});
