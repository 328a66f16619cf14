import { RUNNING_STATES } from '@travel-safety/domain/check-in/state';
import type { Insertable, Updateable } from 'kysely';
import type { Database } from '../../db/database';
import type { CheckInRow, CheckInTables } from '../../db/tables/check-ins';

export interface CheckInKey {
  id: string;
  installId: string;
}

export async function lockInstall(db: Database, installId: string): Promise<void> {
  await db.selectFrom('installs').select('id').where('id', '=', installId).forNoKeyUpdate().execute();
}

export function findCheckIn(db: Database, id: string): Promise<CheckInRow | undefined> {
  return db.selectFrom('check_ins').selectAll().where('id', '=', id).executeTakeFirst();
}

export function lockCheckIn(db: Database, { id, installId }: CheckInKey): Promise<CheckInRow | undefined> {
  return db
    .selectFrom('check_ins')
    .selectAll()
    .where('id', '=', id)
    .where('install_id', '=', installId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Lists the running check-ins of one install, earliest deadline first. */
export function listRunningCheckIns(
  db: Database,
  { installId }: { installId: string },
): Promise<Pick<CheckInRow, 'id' | 'state'>[]> {
  return db
    .selectFrom('check_ins')
    .select(['id', 'state'])
    .where('install_id', '=', installId)
    .where('state', 'in', RUNNING_STATES)
    .orderBy('deadline')
    .execute();
}

export async function hasRunningCheckIn(db: Database, owner: { installId: string }): Promise<boolean> {
  return (await listRunningCheckIns(db, owner)).length > 0;
}

export async function insertCheckIn(
  db: Database,
  row: Insertable<CheckInTables['check_ins']>,
): Promise<void> {
  await db.insertInto('check_ins').values(row).execute();
}

export async function updateCheckIn(
  db: Database,
  id: string,
  changes: Updateable<CheckInTables['check_ins']>,
): Promise<void> {
  await db.updateTable('check_ins').set(changes).where('id', '=', id).execute();
}
