import {
  applyDeliveryEvent,
  type Delivery,
  type DeliveryEvent,
} from '@travel-safety/domain/check-in/delivery';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { addSmsUsage } from '../quota/queries';

/** Locks check-ins before their deliveries, as every other transaction does, so that none can deadlock. */
async function lockDeliveries(db: Database, ids: string[]): Promise<Map<string, Delivery>> {
  await sql`
    SELECT FROM deliveries d JOIN recipients r ON r.id = d.recipient_id JOIN check_ins c ON c.id = r.check_in_id
    WHERE d.id = ANY(${ids}) ORDER BY c.id FOR NO KEY UPDATE OF c
  `.execute(db);
  const rows = await db
    .selectFrom('deliveries')
    .select([
      'id',
      'status',
      'attempt_count as attemptCount',
      'failure_count as failureCount',
      'last_failed_attempt as lastFailedAttempt',
      'next_attempt_at as nextAttemptAt',
      'retry_until as retryUntil',
    ])
    .where('id', 'in', ids)
    .forNoKeyUpdate()
    .execute();
  return new Map(rows.map(({ id, ...delivery }) => [id, delivery]));
}

/** Saves `updates`, ends the lease of each finished attempt, and marks a check-in with a sent alert `alerted`. */
async function saveDeliveries(
  db: Database,
  updates: (Delivery & { id: string; attempt: number })[],
): Promise<void> {
  await sql`
    WITH saved AS (
      UPDATE deliveries d
      SET status = u.status, failure_count = u."failureCount", last_failed_attempt = u."lastFailedAttempt",
        next_attempt_at = u."nextAttemptAt",
        lease_expires_at = CASE WHEN d.attempt_count <> u.attempt THEN d.lease_expires_at END
      FROM json_to_recordset(${JSON.stringify(updates)}) AS u (
        id uuid, attempt int, status text, "failureCount" int, "lastFailedAttempt" int, "nextAttemptAt" timestamptz
      )
      -- The list of ids lets the planner use the primary key: it cannot estimate the size of the JSON.
      WHERE d.id = u.id AND d.id = ANY(${updates.map((update) => update.id)})
      RETURNING d.recipient_id, d.kind, d.status
    )
    UPDATE check_ins SET state = 'alerted'
    WHERE state = 'expired' AND id IN (
      SELECT r.check_in_id FROM saved JOIN recipients r ON r.id = saved.recipient_id
      WHERE saved.kind = 'alert' AND saved.status IN ('sent', 'delivered') AND NOT r.is_hidden
    )
  `.execute(db);
}

/** Applies one event to each delivery id. An id whose recipient has been deleted is ignored. */
export function recordDeliveryEvents(
  db: Database,
  eventsById: ReadonlyMap<string, DeliveryEvent>,
  now: Date,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const deliveries = await lockDeliveries(transaction, [...eventsById.keys()]);
    const updates = [...eventsById].flatMap(([id, event]) => {
      const delivery = deliveries.get(id);
      return delivery ? [{ ...applyDeliveryEvent(delivery, event, now), id, attempt: event.attempt }] : [];
    });
    await saveDeliveries(transaction, updates);
    const acceptedCount = [...eventsById.values()].filter((event) => event.kind === 'accepted').length;
    if (acceptedCount > 0) await addSmsUsage(transaction, acceptedCount, now);
  });
}
