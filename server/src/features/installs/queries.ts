import { randomUUID } from 'node:crypto';
import { defineBatchedQuery } from '../../db/batched-query';
import type { Database } from '../../db/database';
import type { Caller } from '../../http/caller';
import { hashToken } from '../../secrets';

export async function insertInstall(db: Database, token: string, now: Date): Promise<void> {
  const userId = randomUUID();
  await db
    .with('new_user', (query) => query.insertInto('users').values({ id: userId, created_at: now }))
    .insertInto('installs')
    .values({ id: randomUUID(), user_id: userId, token_hash: hashToken(token), created_at: now })
    .execute();
}

const selectCaller = defineBatchedQuery<{ tokenHash: string }, Caller>(
  `SELECT id AS "installId" FROM installs WHERE token_hash = decode(key ->> 'tokenHash', 'hex')`,
);

export async function findCaller(db: Database, token: string): Promise<Caller | undefined> {
  const [caller] = await selectCaller(db, { tokenHash: hashToken(token).toString('hex') });
  return caller;
}
