import { createDevServer } from '@travel-safety/dev-server/create-dev-server';
import { createDevClock } from '@travel-safety/dev-server/dev-clock';
import { loadDevConfig } from '@travel-safety/dev-server/dev-config';
import { connectClient } from '@travel-safety/server/db/connect-client';
import type { ServerDeps } from '@travel-safety/server/ports';
import { inject, onTestFinished } from 'vitest';
import { createHttpClient, createInstallClient } from './http-client';
import { createTestDatabase } from './test-database';

export interface TestServerOptions extends Partial<Omit<ServerDeps, 'config' | 'clock'>> {
  startTime?: string;
  settings?: Record<string, string>;
}

/** Starts the real server on its own database and port. Both are removed when the test finishes. */
export async function startTestServer({
  startTime = '2027-01-08T14:00:00+04:00',
  settings,
  ...deps
}: TestServerOptions = {}) {
  const database = await createTestDatabase(inject('templateDatabase'));
  onTestFinished(database.drop);

  const clock = createDevClock(new Date(startTime));
  const logLines: string[] = [];
  const config = loadDevConfig({
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '5',
    LOG_LEVEL: 'info',
    ...settings,
  });
  const { app, outbox } = await createDevServer({
    config,
    clock,
    logStream: { write: (line) => logLines.push(line) },
    ...deps,
  });
  onTestFinished(() => app.close());
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  // The port is known only after listening; features read PUBLIC_URL on each use.
  config.PUBLIC_URL = settings?.PUBLIC_URL ?? url;

  async function queryRows(statement: string, values: unknown[] = []) {
    const client = await connectClient(database.url);
    try {
      return (await client.query(statement, values)).rows;
    } finally {
      await client.end();
    }
  }

  return {
    app,
    url,
    clock,
    outbox,
    logLines,
    databaseUrl: database.url,
    queryRows,
    anonymous: createHttpClient(url),
    createInstall: () => createInstallClient(url),
    /** Requires TRUSTED_PROXIES to list 127.0.0.1. */
    createInstallAt: (clientAddress: string) =>
      createInstallClient(url, { 'x-forwarded-for': clientAddress }),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
