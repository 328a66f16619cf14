import type { CheckIn, CheckInContact } from '@travel-safety/domain/api/check-ins';
import { type Delivery, getContactStatus } from '@travel-safety/domain/check-in/delivery';
import { isRunningState, RUNNING_STATES } from '@travel-safety/domain/check-in/state';
import type { Clock } from '@travel-safety/domain/time/clock';
import { defineBatchedQuery } from '../../db/batched-query';
import type { Database } from '../../db/database';
import type { CheckInRow } from '../../db/tables/check-ins';

interface ViewKey {
  installId: string;
  /** If omitted, selects the running check-in with the earliest deadline. */
  id?: string;
}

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

// One statement, so that the state and the contacts' statuses come from one snapshot.
const selectView = defineBatchedQuery<ViewKey, ViewRow>(`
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
  FROM check_ins c
  WHERE c.install_id = (key ->> 'installId')::uuid
    AND CASE WHEN key ? 'id' THEN c.id = (key ->> 'id')::uuid ELSE c.state = ANY('{${RUNNING_STATES.join()}}') END
  ORDER BY c.deadline LIMIT 1
`);

/** Returns everything that the phone can see of a check-in. No part of it may depend on the duress PIN. */
export async function findCheckInView(
  db: Database,
  key: ViewKey,
  clock: Clock,
): Promise<CheckIn | undefined> {
  const [row] = await selectView(db, key);
  if (!row) return undefined;

  const isRunning = isRunningState(row.state);
  return {
    id: row.id,
    state: row.state,
    startedAt: row.started_at.toISOString(),
    deadline: row.deadline.toISOString(),
    serverNow: clock.now().toISOString(),
    travellerName: isRunning ? row.traveller_name : null,
    note: isRunning ? row.note : null,
    location: isRunning ? row.position : null,
    contacts: isRunning ? row.contacts.map(buildContactView) : [],
    hasPin: row.has_pin,
    isAllClearQueued: row.was_alert_attempted,
  };
}
