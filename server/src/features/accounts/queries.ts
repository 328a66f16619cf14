import type { Account } from '@travel-safety/domain/api/accounts';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { defineBatchedQuery } from '../../db/batched-query';
import type { Database } from '../../db/database';

/** Serialises all changes of identity. They are short and rare, and each can involve two users. */
export function runIdentityChange<Result>(
  db: Database,
  change: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('accounts'))`.execute(transaction);
    return change(transaction);
  });
}

const selectInstallAccount = defineBatchedQuery<{ installId: string }, Account>(`
  SELECT user_id AS "userId", address,
    (SELECT count(*)::int - 1 FROM installs WHERE user_id = accounts.user_id) AS "otherSessionCount"
  FROM installs JOIN accounts USING (user_id) WHERE installs.id = (key ->> 'installId')::uuid
`);

export async function findInstallAccount(db: Database, installId: string): Promise<Account | null> {
  const [account] = await selectInstallAccount(db, { installId });
  return account ?? null;
}

export async function findAccountUserId(db: Database, address: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('accounts')
    .select('user_id')
    .where('address', '=', address)
    .executeTakeFirst();
  return row?.user_id;
}

export async function insertAccount(db: Database, userId: string, address: string): Promise<void> {
  await db.insertInto('accounts').values({ user_id: userId, address }).execute();
}

/** Returns the deleted account's address, or `undefined` for an anonymous user. */
export async function deleteAccountRow(db: Database, userId: string): Promise<string | undefined> {
  const row = await db
    .deleteFrom('accounts')
    .where('user_id', '=', userId)
    .returning('address')
    .executeTakeFirst();
  return row?.address;
}

/** Returns the ids of the user's installs. None of them can start a check-in until `transaction` ends. */
export async function lockUserInstalls(transaction: Database, userId: string): Promise<string[]> {
  const rows = await transaction
    .selectFrom('installs')
    .select('id')
    .where('user_id', '=', userId)
    .forNoKeyUpdate()
    .execute();
  return rows.map(({ id }) => id);
}

export async function setInstallUser(db: Database, installId: string, userId: string): Promise<void> {
  await db.updateTable('installs').set({ user_id: userId }).where('id', '=', installId).execute();
}

/** Gives the install a new anonymous user. It keeps its token, check-ins, PIN and question counter. */
export async function revokeSession(db: Database, installId: string, now: Date): Promise<void> {
  const userId = randomUUID();
  await db.insertInto('users').values({ id: userId, created_at: now }).execute();
  await setInstallUser(db, installId, userId);
}

export async function deleteUser(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
