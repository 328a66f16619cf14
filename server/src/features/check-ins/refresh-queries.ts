import { RUNNING_STATES } from '@travel-safety/domain/check-in/state';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { RowVersion } from '../../db/optimistic-lock';
import type { CheckInRow } from '../../db/tables/check-ins';
import type { CheckInKey } from './check-in-queries';

type Details = Pick<CheckInRow, 'id' | 'nationality' | 'position' | 'battery'> & RowVersion;

export async function findRunningDetails(
  db: Database,
  { id, installId }: CheckInKey,
): Promise<Details | undefined> {
  const { rows } = await sql<Details>`
    SELECT id, nationality, position, battery, xmin FROM check_ins
    WHERE id = ${id} AND install_id = ${installId} AND state = ANY(${RUNNING_STATES})
  `.execute(db);
  return rows[0];
}

/** Returns false, and writes nothing, if the check-in has changed since `details` was read. It may have ended. */
export async function updateDetailsIfUnchanged(db: Database, details: Details): Promise<boolean> {
  const { numAffectedRows } = await sql`
    UPDATE check_ins SET nationality = ${details.nationality}, position = ${details.position}, battery = ${details.battery}
    WHERE id = ${details.id} AND xmin = ${details.xmin}
  `.execute(db);
  return numAffectedRows === 1n;
}
