import { randomUUID } from 'node:crypto';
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

export function findCaller(db: Database, token: string): Promise<Caller | undefined> {
  return db
    .selectFrom('installs')
    .select(['id as installId', 'user_id as userId'])
    .where('token_hash', '=', hashToken(token))
    .executeTakeFirst();
}
