import { DAY_MS } from '@travel-safety/domain/time/units';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import type { CheckInTables } from '../../../db/tables/check-ins';

export type QuotaEntry = CheckInTables['quota_entries'];

interface QuotaUsage {
  subject_hash: Buffer;
  item_count: number;
  first_expires_at: Date;
}

/** Locks the subjects of `entries` until the transaction ends, and counts their other unexpired items. */
export async function lockQuotaUsage(db: Database, entries: QuotaEntry[], now: Date): Promise<QuotaUsage[]> {
  // Sorted, so that two transactions cannot deadlock.
  const lockKeys = entries.map((entry) => entry.subject_hash.readBigInt64BE().toString()).sort();
  await sql`SELECT pg_advisory_xact_lock(key) FROM unnest(${lockKeys}::bigint[]) AS key`.execute(db);
  const { rows } = await sql<QuotaUsage>`
    SELECT subject_hash, count(*)::int AS item_count, min(expires_at) AS first_expires_at
    FROM quota_entries
    WHERE subject_hash = ANY(${entries.map((entry) => entry.subject_hash)})
      AND item_hash <> ALL(${entries.map((entry) => entry.item_hash)}) AND expires_at > ${now}
    GROUP BY subject_hash
  `.execute(db);
  return rows;
}

export async function upsertQuotaEntries(db: Database, entries: QuotaEntry[]): Promise<void> {
  await db
    .insertInto('quota_entries')
    .values(entries)
    .onConflict((conflict) =>
      conflict
        .columns(['subject_hash', 'item_hash'])
        .doUpdateSet(({ ref }) => ({ expires_at: ref('excluded.expires_at') })),
    )
    .execute();
}

export async function releaseQuotaEntries(db: Database, checkInId: string): Promise<void> {
  await db.deleteFrom('quota_entries').where('check_in_id', '=', checkInId).execute();
}

/** Makes the entries of `checkInIds` count until they expire, however those check-ins end. */
export async function retainQuotaEntries(db: Database, checkInIds: string[]): Promise<void> {
  await db
    .updateTable('quota_entries')
    .set({ check_in_id: null })
    .where('check_in_id', 'in', checkInIds)
    .execute();
}

export async function addSmsUsage(db: Database, messageCount: number, now: Date): Promise<void> {
  await sql`
    INSERT INTO sms_usage VALUES (date_trunc('hour', ${now}::timestamptz), ${messageCount})
    ON CONFLICT (hour) DO UPDATE SET message_count = sms_usage.message_count + excluded.message_count
  `.execute(db);
}

/** Counts the messages that the provider accepted in this clock hour and the 23 before it. */
export async function countDailySmsUsage(db: Database, now: Date): Promise<number> {
  const { total } = await db
    .selectFrom('sms_usage')
    .select(sql<number>`coalesce(sum(message_count), 0)::int`.as('total'))
    .where('hour', '>', new Date(now.getTime() - DAY_MS))
    .executeTakeFirstOrThrow();
  return total;
}
