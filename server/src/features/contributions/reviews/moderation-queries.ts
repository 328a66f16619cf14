import type { Block, ReportReason } from '@travel-safety/domain/api/reviews';
import { type Insertable, sql } from 'kysely';
import type { Database, Tables } from '../../../db/database';
import { REVIEW_TEXT, UPLOADED_PHOTO_IDS } from './review-queries';

export interface ReportedReview {
  id: string;
  poiId: string | null;
  text: string;
  photoIds: string[];
  /** One for each report. */
  reasons: ReportReason[];
  firstReportedAt: Date;
}

export async function insertReport(db: Database, row: Insertable<Tables['review_reports']>): Promise<void> {
  await db
    .insertInto('review_reports')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Lists the reviews with reports that have not been dismissed, longest waiting first. */
export function listReportedReviews(db: Database): Promise<ReportedReview[]> {
  return db
    .selectFrom('contributions')
    .innerJoin('review_reports', 'review_id', 'contributions.id')
    .select(({ fn }) => [
      'contributions.id',
      'poi_id as poiId',
      REVIEW_TEXT.as('text'),
      UPLOADED_PHOTO_IDS.as('photoIds'),
      sql<ReportReason[]>`array_agg(reason)`.as('reasons'),
      fn.min('review_reports.created_at').as('firstReportedAt'),
    ])
    .where('is_dismissed', '=', false)
    .where('poi_id', 'is not', null)
    .groupBy('contributions.id')
    .orderBy('firstReportedAt')
    .execute();
}

/** The reports are kept, so that the review stays hidden from those who reported it. */
export async function dismissReports(db: Database, reviewId: string): Promise<void> {
  await db
    .updateTable('review_reports')
    .set({ is_dismissed: true })
    .where('review_id', '=', reviewId)
    .execute();
}

export async function insertBlock(db: Database, row: Insertable<Tables['blocks']>): Promise<void> {
  await db
    .insertInto('blocks')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function listBlocks(db: Database, blockerId: string): Promise<Block[]> {
  const rows = await db
    .selectFrom('blocks')
    // The condition on poi_id keeps a private note hidden if the author has saved a place under the same id.
    .leftJoin('contributions', (join) =>
      join.onRef('contributions.id', '=', 'review_id').on('poi_id', 'is not', null),
    )
    .select(['blocks.id', 'blocks.created_at', REVIEW_TEXT.as('reviewText')])
    .where('blocker_id', '=', blockerId)
    .orderBy('blocks.created_at', 'desc')
    .execute();
  return rows.map(({ created_at, ...fields }) => ({ ...fields, createdAt: created_at.toISOString() }));
}

export async function deleteBlock(db: Database, blockerId: string, id: string): Promise<void> {
  await db.deleteFrom('blocks').where('blocker_id', '=', blockerId).where('id', '=', id).execute();
}

/** For sign-in: copies the reports and blocks of `fromUserId`, whose own rows are deleted with that user. */
export async function copyReportsAndBlocks(
  transaction: Database,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  await sql`
    INSERT INTO review_reports (reporter_id, review_id, reason, is_dismissed, created_at)
    SELECT ${toUserId}, review_id, reason, is_dismissed, created_at FROM review_reports
    WHERE reporter_id = ${fromUserId}
    ON CONFLICT DO NOTHING
  `.execute(transaction);
  await sql`
    INSERT INTO blocks (blocker_id, author_id, review_id, created_at)
    SELECT ${toUserId}, author_id, review_id, created_at FROM blocks
    WHERE blocker_id = ${fromUserId} AND author_id <> ${toUserId}
    ON CONFLICT DO NOTHING
  `.execute(transaction);
}
