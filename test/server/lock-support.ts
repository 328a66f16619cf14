import { createDatabase } from '@travel-safety/server/db/database';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { waitUntil } from '../support/check-ins';
import type { TestServer } from '../support/test-server';

function waitForLockWaiters(server: TestServer, expectedCount: number) {
  return waitUntil(async () => {
    const waiters = await server.queryRows(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    expect(waiters).toHaveLength(expectedCount);
  });
}

/** Holds the lock of `lockStatement` until every request waits for it. They then get it in their order. */
export async function queueBehindLock<Response>(
  server: TestServer,
  lockStatement: string,
  requests: (() => Promise<Response>)[],
) {
  const config = { connectionString: server.databaseUrl, idle_in_transaction_session_timeout: 0 };
  const db = createDatabase(config, () => undefined);
  onTestFinished(() => db.destroy());
  const responses: Promise<Response>[] = [];
  await db.transaction().execute(async (transaction) => {
    await sql.raw(lockStatement).execute(transaction);
    for (const sendRequest of requests) {
      responses.push(sendRequest());
      await waitForLockWaiters(server, responses.length);
    }
  });
  return Promise.all(responses);
}
