import { sql } from 'kysely';
import { defineBatchedQuery } from '../../db/batched-query';
import type { Database } from '../../db/database';
import type { RowVersion } from '../../db/optimistic-lock';
import type { LocationShareRow } from '../../db/tables/check-ins';
import { ENDED_SHARE_RETENTION_MS } from '../../retention-periods';
import { hashToken } from '../../secrets';

export const ENDED_SHARE = { is_ended: true, traveller_name: null, position: null, battery: null };

/** A share that has not been stored has no `xmin`. */
export type Share = Omit<LocationShareRow, 'token_hash'> & Partial<RowVersion>;

const selectShare = defineBatchedQuery<{ tokenHash: string }, Share>(`
  SELECT install_id, traveller_name, lang, position, battery, ends_at, is_ended, xmin
  FROM location_shares WHERE token_hash = decode(key ->> 'tokenHash', 'hex')
`);

export async function findShare(db: Database, token: string): Promise<Share | undefined> {
  const [share] = await selectShare(db, { tokenHash: hashToken(token).toString('hex') });
  return share;
}

/** Returns false, and writes nothing, if another write has created or changed the row since `share` was read. */
export async function upsertShareIfUnchanged(db: Database, token: string, share: Share): Promise<boolean> {
  const { numAffectedRows } = await sql`
    INSERT INTO location_shares (token_hash, install_id, traveller_name, lang, position, battery, ends_at, is_ended)
    VALUES (${hashToken(token)}, ${share.install_id}, ${share.traveller_name}, ${share.lang}, ${share.position},
      ${share.battery}, ${share.ends_at}, ${share.is_ended})
    ON CONFLICT (token_hash) DO UPDATE
    SET traveller_name = excluded.traveller_name, lang = excluded.lang, position = excluded.position,
      battery = excluded.battery, is_ended = excluded.is_ended
    WHERE location_shares.xmin = ${share.xmin ?? null}
  `.execute(db);
  return numAffectedRows === 1n;
}

export async function eraseEndedShares(db: Database, now: Date): Promise<void> {
  await db
    .updateTable('location_shares')
    .set(ENDED_SHARE)
    .where('is_ended', '=', false)
    .where('ends_at', '<=', now)
    .execute();
  await db
    .deleteFrom('location_shares')
    .where('is_ended', '=', true)
    .where('ends_at', '<=', new Date(now.getTime() - ENDED_SHARE_RETENTION_MS))
    .execute();
}

export async function eraseUserLocationShares(db: Database, userId: string): Promise<void> {
  await db
    .deleteFrom('location_shares')
    .where('install_id', 'in', db.selectFrom('installs').select('id').where('user_id', '=', userId))
    .execute();
}
