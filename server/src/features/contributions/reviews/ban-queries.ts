import type { Database } from '../../../db/database';

export async function isAuthorBanned(db: Database, userId: string): Promise<boolean> {
  const ban = await db
    .selectFrom('banned_authors')
    .select('user_id')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return ban !== undefined;
}

export async function insertBan(db: Database, userId: string): Promise<void> {
  await db
    .insertInto('banned_authors')
    .values({ user_id: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBan(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('banned_authors').where('user_id', '=', userId).execute();
}

export async function listAuthorReviewIds(db: Database, authorId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('contributions')
    .select('id')
    .where('owner_id', '=', authorId)
    .where('poi_id', 'is not', null)
    .execute();
  return rows.map(({ id }) => id);
}
