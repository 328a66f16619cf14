import { RETRY_PERIOD_MS } from '@travel-safety/domain/check-in/delivery';
import { RUNNING_STATES } from '@travel-safety/domain/check-in/state';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../../db/database';
import type { DeliveryKind } from '../../../db/tables/check-ins';
import { ALERT_RETENTION_MS } from '../../../retention-periods';

const EXPIRY_BATCH_SIZE = 1000;

/** `recipients` is a query with the columns `id` and `due_at`. */
function buildDeliveryInsert(
  kind: DeliveryKind,
  recipients: RawBuilder<unknown>,
  now: Date,
): RawBuilder<unknown> {
  const retryUntil = new Date(now.getTime() + RETRY_PERIOD_MS);
  return sql`
    INSERT INTO deliveries (recipient_id, kind, due_at, next_attempt_at, retry_until)
    SELECT id, ${kind}, due_at, due_at, ${retryUntil} FROM (${recipients}) AS recipient
  `;
}

export async function queueDeliveries(
  db: Database,
  kind: DeliveryKind,
  recipientIds: string[],
  now: Date,
): Promise<void> {
  if (recipientIds.length === 0) return;
  const recipients = sql`SELECT unnest(${recipientIds}::uuid[]) AS id, ${now}::timestamptz AS due_at`;
  await buildDeliveryInsert(kind, recipients, now).execute(db);
}

/** Expires one batch of due check-ins and queues their alerts atomically. Returns whether more may be due. */
export async function expireDueCheckIns(db: Database, now: Date): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const due = await transaction
      .selectFrom('check_ins')
      .select('id')
      .where('state', '=', 'active')
      .where('deadline', '<=', now)
      .orderBy('deadline')
      .limit(EXPIRY_BATCH_SIZE)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    if (due.length === 0) return false;

    // Separate from the locking statement, whose snapshot can predate a change of contacts that has just committed.
    const recipients = sql`
      SELECT r.id, e.deadline AS due_at FROM expired e JOIN recipients r ON r.check_in_id = e.id
      WHERE NOT r.is_hidden
    `;
    await sql`
      WITH expired AS (
        UPDATE check_ins SET state = 'expired', delete_at = ${new Date(now.getTime() + ALERT_RETENTION_MS)}
        WHERE id = ANY(${due.map((checkIn) => checkIn.id)})
        RETURNING id, deadline
      )
      ${buildDeliveryInsert('alert', recipients, now)}
    `.execute(transaction);
    return due.length === EXPIRY_BATCH_SIZE;
  });
}

/** Alerts the present contacts, once for each check-in: a contact added afterwards may be the coercer. */
export async function queueDuressAlerts(db: Database, checkInIds: string[], now: Date): Promise<void> {
  const marked = await db
    .updateTable('check_ins')
    .set({ duress_at: now })
    .where('id', 'in', checkInIds)
    .where('state', 'in', RUNNING_STATES)
    .where('duress_at', 'is', null)
    .returning('id')
    .execute();
  const recipients = sql`
    SELECT id, ${now}::timestamptz AS due_at FROM recipients
    WHERE check_in_id = ANY(${marked.map((checkIn) => checkIn.id)})
  `;
  await buildDeliveryInsert('duress', recipients, now).execute(db);
}

/** Locks a check-in's alerts against claims, and lists the recipients to whom a send was already attempted. */
export async function lockAlertsAndListAttempted(db: Database, checkInId: string): Promise<string[]> {
  const alerts = await db
    .selectFrom('deliveries')
    .innerJoin('recipients', 'recipients.id', 'recipient_id')
    .select(['recipient_id', 'attempt_count'])
    .where('check_in_id', '=', checkInId)
    .where('kind', '=', 'alert')
    .where('is_hidden', '=', false)
    .forNoKeyUpdate('deliveries')
    .execute();
  return alerts.filter((alert) => alert.attempt_count > 0).map((alert) => alert.recipient_id);
}

/** Prevents every further attempt, including one after a late report of non-delivery. */
export async function cancelAlertRetries(db: Database, recipientIds: string[]): Promise<void> {
  await sql`
    UPDATE deliveries
    SET retry_until = NULL, status = CASE status WHEN 'pending' THEN 'cancelled' ELSE status END
    WHERE recipient_id = ANY(${recipientIds}) AND kind = 'alert'
  `.execute(db);
}
