import type { Contribution } from '@travel-safety/domain/contributions/contribution';
import { type NotNull, type Selectable, sql } from 'kysely';
import type { Database } from '../../db/database';
import type { ContributionTables } from '../../db/tables/contributions';

type ContributionRow = Selectable<ContributionTables['contributions']>;

export interface Writer {
  installId: string;
  userId: string;
}

/** Serialises one user's writes until `transaction` ends. Returns false when the user has been deleted. */
export async function lockOwner(transaction: Database, userId: string): Promise<boolean> {
  const user = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return user !== undefined;
}

export function findContribution(db: Database, id: string): Promise<ContributionRow | undefined> {
  return db.selectFrom('contributions').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function findOwnReviewId(
  db: Database,
  ownerId: string,
  poiId: string,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('contributions')
    .select('id')
    .where('owner_id', '=', ownerId)
    .where('poi_id', '=', poiId)
    .executeTakeFirst();
  return row?.id;
}

export async function listOwnContributions(db: Database, ownerId: string): Promise<Contribution[]> {
  const rows = await db
    .selectFrom('contributions')
    .select(['id', 'content', 'revision', 'created_at', 'updated_at'])
    .where('owner_id', '=', ownerId)
    .where('content', 'is not', null)
    .orderBy('created_at')
    .$narrowType<{ content: NotNull }>()
    .execute();
  return rows.map(({ created_at, updated_at, ...fields }) => ({
    ...fields,
    createdAt: created_at.toISOString(),
    updatedAt: updated_at.toISOString(),
  }));
}

export async function countOwnContributions(db: Database, ownerId: string): Promise<number> {
  const { count } = await db
    .selectFrom('contributions')
    .select(sql<number>`count(content)::int`.as('count'))
    .where('owner_id', '=', ownerId)
    .executeTakeFirstOrThrow();
  return count;
}

/** Returns false, and writes nothing, when `fields.id` belongs to another user. */
export async function upsertContribution(
  db: Database,
  writer: Writer,
  fields: Pick<ContributionRow, 'id' | 'content' | 'revision'>,
  now: Date,
): Promise<boolean> {
  const changes = { ...fields, writer_install_id: writer.installId, updated_at: now };
  const row = await db
    .insertInto('contributions')
    .values({ ...changes, owner_id: writer.userId, created_at: now })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(changes).where('contributions.owner_id', '=', writer.userId),
    )
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** Erases the content, photos and reports of a contribution, and leaves its tombstone. */
export async function eraseContribution(transaction: Database, id: string): Promise<void> {
  await transaction.updateTable('contributions').set({ content: null }).where('id', '=', id).execute();
  await transaction.deleteFrom('photos').where('contribution_id', '=', id).execute();
  await transaction.deleteFrom('review_reports').where('review_id', '=', id).execute();
}
