import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { ALERT_RETENTION_MS } from '../../retention-periods';
import { buildDuressCondition } from './recipient-queries';

export const ERASED_DETAILS = { nationality: null, note: null, position: null, battery: null };

export async function eraseExpiredData(db: Database, now: Date): Promise<void> {
  // A number is kept while an all-clear to it is still being retried.
  await sql`
    DELETE FROM recipients r USING check_ins c
    WHERE c.id = r.check_in_id AND c.erase_at <= ${now}
      AND NOT EXISTS (SELECT FROM deliveries WHERE recipient_id = r.id AND status = 'pending')
  `.execute(db);
  await db
    .updateTable('check_ins')
    .set({ ...ERASED_DETAILS, traveller_name: '', duress_at: null, erase_at: null })
    .where('erase_at', '<=', now)
    .where(sql<boolean>`NOT EXISTS (SELECT FROM recipients WHERE check_in_id = check_ins.id)`)
    .execute();
  await db.deleteFrom('check_ins').where('delete_at', '<=', now).execute();
  await db.deleteFrom('quota_entries').where('expires_at', '<=', now).execute();
}

/** Detaches check-ins from their install. The new id keeps the phone from detecting that a row remains. */
const UNLINKED_COLUMNS = { id: sql<string>`gen_random_uuid()`, install_id: null };

export async function unlinkAlertedCheckIns(db: Database, installId: string): Promise<void> {
  await db
    .updateTable('check_ins')
    .set(UNLINKED_COLUMNS)
    .where('install_id', '=', installId)
    .where('state', 'in', ['expired', 'alerted'])
    .execute();
}

/** Erases the check-ins and PINs of every install of `userId`. Duress alerts stay, unlinked, for their 7 days. */
export async function eraseUserCheckIns(db: Database, userId: string): Promise<void> {
  const installIds = db.selectFrom('installs').select('id').where('user_id', '=', userId);
  await sql`
    DELETE FROM recipients r USING check_ins c
    WHERE c.id = r.check_in_id AND c.install_id IN ${installIds} AND NOT ${buildDuressCondition('r.id')}
  `.execute(db);
  await db
    .updateTable('check_ins')
    .set({
      ...UNLINKED_COLUMNS,
      state: 'cancelled',
      delete_at: sql`duress_at + ${ALERT_RETENTION_MS} * interval '1 millisecond'`,
    })
    .where('install_id', 'in', installIds)
    .where('duress_at', 'is not', null)
    .execute();
  await db.deleteFrom('check_ins').where('install_id', 'in', installIds).execute();
  await db.deleteFrom('check_in_pins').where('install_id', 'in', installIds).execute();
}
