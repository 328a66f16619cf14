import type { PublicReview } from '@travel-safety/domain/api/reviews';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Tables } from '../../../db/database';

export interface ReviewFilter {
  poiId: string;
  readerId: string;
}

const RATING = sql<number>`(content ->> 'rating')::int`;
export const REVIEW_TEXT = sql<string>`content ->> 'text'`;

/** The uploaded photos of a row of `contributions`, in the author's order. */
export const UPLOADED_PHOTO_IDS = sql<string[]>`ARRAY(
  SELECT listed.id FROM jsonb_array_elements_text(content -> 'photoIds') WITH ORDINALITY AS listed (id, sort_index)
  JOIN photos ON photos.contribution_id = contributions.id AND photos.id = listed.id::uuid
  ORDER BY sort_index
)`;

/** Excludes the reviews that the reader reported and the authors that she blocked. */
function selectVisibleReviews(
  db: Database,
  { poiId, readerId }: ReviewFilter,
): SelectQueryBuilder<Tables, 'contributions', object> {
  return db
    .selectFrom('contributions')
    .where('poi_id', '=', poiId)
    .where(
      'owner_id',
      'not in',
      db.selectFrom('blocks').select('author_id').where('blocker_id', '=', readerId),
    )
    .where(
      'id',
      'not in',
      db.selectFrom('review_reports').select('review_id').where('reporter_id', '=', readerId),
    );
}

export function summarizeReviews(
  db: Database,
  filter: ReviewFilter,
): Promise<{ reviewCount: number; averageRating: number | null }> {
  return selectVisibleReviews(db, filter)
    .select([
      sql<number>`count(*)::int`.as('reviewCount'),
      sql<number | null>`avg(${RATING})::float`.as('averageRating'),
    ])
    .executeTakeFirstOrThrow();
}

/** Lists the visible reviews that the reader did not write, newest first. */
export function listPublicReviews(
  db: Database,
  filter: ReviewFilter,
  { afterId, limit }: { afterId?: string; limit: number },
): Promise<PublicReview[]> {
  const isAfterCursor = sql<boolean>`(created_at, id) < (SELECT created_at, id FROM contributions WHERE id = ${afterId})`;
  return selectVisibleReviews(db, filter)
    .select([
      'id',
      RATING.as('rating'),
      REVIEW_TEXT.as('text'),
      sql<string>`to_char(created_at AT TIME ZONE 'Asia/Tbilisi', 'YYYY-MM')`.as('month'),
      UPLOADED_PHOTO_IDS.as('photoIds'),
    ])
    .where('owner_id', '<>', filter.readerId)
    .$if(afterId !== undefined, (query) => query.where(isAfterCursor))
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}
