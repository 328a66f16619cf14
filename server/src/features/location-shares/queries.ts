import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database';
import type { LocationShareRow } from '../../db/tables/check-ins';
import { ENDED_SHARE_RETENTION_MS } from '../../retention-periods';
import { hashToken } from '../../secrets';

export const ENDED_SHARE = { is_ended: true, traveller_name: null, position: null, battery: null };

function selectShare(
  db: Database,
  token: string,
): SelectQueryBuilder<Tables, 'location_shares', LocationShareRow> {
  return db.selectFrom('location_shares').selectAll().where('token_hash', '=', hashToken(token));
}

export function findShare(db: Database, token: string): Promise<LocationShareRow | undefined> {
  return selectShare(db, token).executeTakeFirst();
}

export function lockShare(db: Database, token: string): Promise<LocationShareRow | undefined> {
  return selectShare(db, token).forNoKeyUpdate().executeTakeFirst();
}

/** Returns the share of `token`, locked. An existing share keeps its owner and its end time. */
export function lockOrInsertShare(
  db: Database,
  token: string,
  installId: string,
  endsAt: Date,
): Promise<LocationShareRow> {
  const tokenHash = hashToken(token);
  return db
    .insertInto('location_shares')
    .values({ token_hash: tokenHash, install_id: installId, ends_at: endsAt })
    .onConflict((conflict) => conflict.column('token_hash').doUpdateSet({ token_hash: tokenHash }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateShare(
  db: Database,
  token: string,
  changes: Partial<LocationShareRow>,
): Promise<void> {
  await db.updateTable('location_shares').set(changes).where('token_hash', '=', hashToken(token)).execute();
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
