import type { Database } from './database';

export async function getInstallUserId(db: Database, installId: string): Promise<string> {
  const row = await db
    .selectFrom('installs')
    .select('user_id')
    .where('id', '=', installId)
    .executeTakeFirstOrThrow();
  return row.user_id;
}
