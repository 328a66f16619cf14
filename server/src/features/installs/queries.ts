import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database, Tables } from '../../db/database';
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

/** Returns one result for each of `tokens`, in the same order. */
export async function findCallers(db: Database, tokens: readonly string[]): Promise<(Caller | undefined)[]> {
  const tokenHashes = tokens.map(hashToken);
  const { rows } = await sql<Pick<Tables['installs'], 'id' | 'token_hash'>>`
    SELECT id, token_hash FROM installs WHERE token_hash = ANY(${tokenHashes})
  `.execute(db);
  return tokenHashes.map((tokenHash) => {
    const install = rows.find((row) => row.token_hash.equals(tokenHash));
    return install && { installId: install.id };
  });
}
