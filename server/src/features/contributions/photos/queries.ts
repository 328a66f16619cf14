import type { PhotoSize } from '@travel-safety/domain/api/contributions';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';

export interface PhotoKey {
  /** The contribution's id. */
  id: string;
  photoId: string;
}

/** Lists the contribution's `photoIds` that have not been uploaded. */
export async function listMissingPhotoIds(db: Database, contributionId: string): Promise<string[]> {
  const { rows } = await sql<{ photo_id: string }>`
    SELECT photo_id FROM contributions c, jsonb_array_elements_text(c.content -> 'photoIds') AS photo_id
    WHERE c.id = ${contributionId}
      AND NOT EXISTS (SELECT FROM photos p WHERE p.contribution_id = c.id AND p.id = photo_id::uuid)
  `.execute(db);
  return rows.map((row) => row.photo_id);
}

/** Stores nothing if an edit or a deletion has removed `photoId` from the contribution meanwhile. */
export async function insertListedPhoto(
  db: Database,
  { id, photoId }: PhotoKey,
  { fullJpeg, thumbnailJpeg }: { fullJpeg: Buffer; thumbnailJpeg: Buffer },
): Promise<void> {
  await sql`
    INSERT INTO photos (contribution_id, id, full_jpeg, thumbnail_jpeg)
    SELECT id, ${photoId}, ${fullJpeg}, ${thumbnailJpeg} FROM contributions
    WHERE id = ${id} AND content -> 'photoIds' ? ${photoId}
    FOR SHARE
    ON CONFLICT DO NOTHING
  `.execute(db);
}

export async function deleteUnlistedPhotos(
  db: Database,
  contributionId: string,
  photoIds: string[],
): Promise<void> {
  await db
    .deleteFrom('photos')
    .where('contribution_id', '=', contributionId)
    .where(sql<boolean>`id <> ALL(${photoIds})`)
    .execute();
}

export async function findPhotoJpeg(
  db: Database,
  { id, photoId }: PhotoKey,
  size: PhotoSize,
): Promise<Buffer | undefined> {
  const row = await db
    .selectFrom('photos')
    .select(size === 'full' ? 'full_jpeg as jpeg' : 'thumbnail_jpeg as jpeg')
    .where('contribution_id', '=', id)
    .where('id', '=', photoId)
    .executeTakeFirst();
  return row?.jpeg;
}
