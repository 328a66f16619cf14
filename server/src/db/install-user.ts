import { type RawBuilder, sql } from 'kysely';
import type { Database } from './database';

/** A subquery for the install's current user. */
export function selectInstallUserId(installId: string): RawBuilder<string> {
  return sql`(SELECT user_id FROM installs WHERE id = ${installId})`;
}

export async function getInstallUserId(db: Database, installId: string): Promise<string> {
  const row = await db
    .selectFrom('installs')
    .select('user_id')
    .where('id', '=', installId)
    .executeTakeFirstOrThrow();
  return row.user_id;
}
