import type { CheckIn, CheckInContact } from '@travel-safety/domain/api/check-ins';
import { type Delivery, getContactStatus } from '@travel-safety/domain/check-in/delivery';
import { isRunningState, RUNNING_STATES } from '@travel-safety/domain/check-in/state';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/database';
import type { CheckInRow } from '../../db/tables/check-ins';
import type { CheckInKey } from './check-in-queries';

interface ContactRow extends CheckInContact {
  isOptedOut: boolean;
  alert: Pick<Delivery, 'status' | 'failureCount'> | null;
}

type ViewRow = Pick<
  CheckInRow,
  'id' | 'state' | 'started_at' | 'deadline' | 'traveller_name' | 'note' | 'position' | 'was_alert_attempted'
> & { has_pin: boolean; contacts: ContactRow[] };

function buildContactView({ alert, isOptedOut, ...contact }: ContactRow): CheckIn['contacts'][number] {
  const status = getContactStatus(alert, isOptedOut);
  return { ...contact, status, isRetrying: status === 'not-delivered' && alert?.status === 'pending' };
}

/** Returns everything that the phone can see of a check-in. No part of it may depend on the duress PIN. */
async function findEarliestView(
  db: Database,
  condition: RawBuilder<unknown>,
  now: Date,
): Promise<CheckIn | undefined> {
  // One statement, so that the state and the contacts' statuses come from one snapshot.
  const { rows } = await sql<ViewRow>`
    SELECT c.id, c.state, c.started_at, c.deadline, c.traveller_name, c.note, c.position, c.was_alert_attempted,
      EXISTS (SELECT FROM check_in_pins WHERE install_id = c.install_id) AS has_pin,
      ARRAY(
        SELECT json_build_object(
          'name', r.name, 'phoneE164', r.phone_e164, 'lang', r.lang,
          'isOptedOut', EXISTS (SELECT FROM opt_outs WHERE phone_hash = r.phone_hash),
          'alert', (
            SELECT json_build_object('status', status, 'failureCount', failure_count)
            FROM deliveries WHERE recipient_id = r.id AND kind = 'alert'
          )
        )
        FROM recipients r WHERE r.check_in_id = c.id AND NOT r.is_hidden ORDER BY r.sort_index
      ) AS contacts
    FROM check_ins c WHERE ${condition} ORDER BY c.deadline LIMIT 1
  `.execute(db);
  const [row] = rows;
  if (!row) return undefined;

  const isRunning = isRunningState(row.state);
  return {
    id: row.id,
    state: row.state,
    startedAt: row.started_at.toISOString(),
    deadline: row.deadline.toISOString(),
    serverNow: now.toISOString(),
    travellerName: isRunning ? row.traveller_name : null,
    note: isRunning ? row.note : null,
    location: isRunning ? row.position : null,
    contacts: isRunning ? row.contacts.map(buildContactView) : [],
    hasPin: row.has_pin,
    isAllClearQueued: row.was_alert_attempted,
  };
}

export function findCheckInView(db: Database, key: CheckInKey, now: Date): Promise<CheckIn | undefined> {
  return findEarliestView(db, sql`c.id = ${key.id} AND c.install_id = ${key.installId}`, now);
}

export function findRunningCheckInView(
  db: Database,
  installId: string,
  now: Date,
): Promise<CheckIn | undefined> {
  return findEarliestView(db, sql`c.install_id = ${installId} AND c.state = ANY(${RUNNING_STATES})`, now);
}
