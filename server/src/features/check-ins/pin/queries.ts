import { type Insertable, type Selectable, sql } from 'kysely';
import type { Database } from '../../../db/database';
import type { CheckInTables } from '../../../db/tables/check-ins';

const ATTEMPTS_BEFORE_LOCKOUT = 5;
const FIRST_LOCKOUT_MINUTES = 5;
const MAX_LOCKOUT_DOUBLINGS = 8;

export type PinRow = Selectable<CheckInTables['check_in_pins']>;

export function findPin(db: Database, installId: string): Promise<PinRow | undefined> {
  return db.selectFrom('check_in_pins').selectAll().where('install_id', '=', installId).executeTakeFirst();
}

export async function upsertPin(
  db: Database,
  row: Insertable<CheckInTables['check_in_pins']>,
): Promise<void> {
  await db
    .insertInto('check_in_pins')
    .values(row)
    .onConflict((conflict) =>
      conflict.column('install_id').doUpdateSet({ ...row, attempt_count: 0, locked_until: null }),
    )
    .execute();
}

export async function deletePin(db: Database, installId: string): Promise<void> {
  await db.deleteFrom('check_in_pins').where('install_id', '=', installId).execute();
}

/** Counts an attempt before the PIN is compared, so concurrent guesses cannot exceed the cap. False while locked. */
export async function consumePinAttempt(db: Database, installId: string, now: Date): Promise<boolean> {
  const excessCount = sql`attempt_count + 1 - ${ATTEMPTS_BEFORE_LOCKOUT}`;
  const lockoutMinutes = sql`${FIRST_LOCKOUT_MINUTES} * power(2, least(${excessCount}, ${MAX_LOCKOUT_DOUBLINGS}))`;
  const { numAffectedRows } = await sql`
    UPDATE check_in_pins
    SET attempt_count = attempt_count + 1,
      locked_until = CASE WHEN ${excessCount} >= 0 THEN ${now}::timestamptz + ${lockoutMinutes} * interval '1 minute' END
    WHERE install_id = ${installId} AND (locked_until IS NULL OR locked_until <= ${now})
  `.execute(db);
  return numAffectedRows === 1n;
}

export async function resetPinAttempts(db: Database, installId: string): Promise<void> {
  await db
    .updateTable('check_in_pins')
    .set({ attempt_count: 0, locked_until: null })
    .where('install_id', '=', installId)
    .execute();
}
