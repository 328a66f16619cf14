import type { Position } from '@travel-safety/domain/check-in/position';
import type { Lang } from '@travel-safety/domain/language';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import type { DeliveryKind } from '../../../db/tables/check-ins';
import { buildDuressCondition, UNRESOLVED_RECIPIENT_ID_SQL } from '../recipient-queries';

const LEASE_EXPIRY = sql`clock_timestamp() + interval '5 seconds'`;

export interface ClaimedDelivery {
  id: string;
  /** Identifies this claim. A later claim of the same delivery has a higher number. */
  attempt: number;
  kind: DeliveryKind;
  recipientId: string;
  phoneE164: string;
  lang: Lang;
  isOptedOut: boolean;
  /** After a duress alert, the alert at the deadline repeats its warning not to call. */
  hasDuressAlert: boolean;
  /** Set only for an all-clear. See UNRESOLVED_RECIPIENT_ID_SQL. */
  unresolvedRecipientId: string | null;
  travellerName: string;
  position: Position | null;
}

interface ClaimOptions {
  maxCount: number;
  /** Deliveries that this node is still sending or recording. Their leases can lapse in a database outage. */
  excludedIds: string[];
  now: Date;
}

/** Leases due deliveries, oldest first. An all-clear waits while its alert is being sent. */
export async function claimDeliveries(
  db: Database,
  { maxCount, excludedIds, now }: ClaimOptions,
): Promise<ClaimedDelivery[]> {
  const { rows } = await sql<ClaimedDelivery>`
    WITH claimed AS (
      UPDATE deliveries SET attempt_count = attempt_count + 1, lease_expires_at = ${LEASE_EXPIRY}
      WHERE id = ANY(ARRAY(
        SELECT id FROM deliveries d
        WHERE status = 'pending' AND next_attempt_at <= ${now} AND id <> ALL(${excludedIds})
          AND (lease_expires_at > now()) IS NOT TRUE
          AND (kind <> 'all-clear' OR NOT EXISTS (
            SELECT FROM deliveries WHERE recipient_id = d.recipient_id AND lease_expires_at > now()
          ))
        ORDER BY next_attempt_at LIMIT ${maxCount}
        FOR UPDATE SKIP LOCKED
      ))
      RETURNING id, attempt_count, kind, recipient_id
    )
    SELECT d.id, d.attempt_count AS attempt, d.kind, r.id AS "recipientId", r.phone_e164 AS "phoneE164", r.lang,
      EXISTS (SELECT FROM opt_outs WHERE phone_hash = r.phone_hash) AS "isOptedOut",
      ${buildDuressCondition('r.id')} AS "hasDuressAlert",
      CASE d.kind WHEN 'all-clear' THEN ${UNRESOLVED_RECIPIENT_ID_SQL} END AS "unresolvedRecipientId",
      c.traveller_name AS "travellerName", c.position
    FROM claimed d JOIN recipients r ON r.id = d.recipient_id JOIN check_ins c ON c.id = r.check_in_id
  `.execute(db);
  return rows;
}

/** Skips locked rows, so that it cannot deadlock. The next renewal covers them. */
export async function renewLeases(db: Database, claims: ClaimedDelivery[]): Promise<void> {
  const ids = claims.map((claim) => claim.id);
  const attempts = claims.map((claim) => claim.attempt);
  await sql`
    UPDATE deliveries SET lease_expires_at = ${LEASE_EXPIRY}
    WHERE id = ANY(ARRAY(
      SELECT id FROM deliveries
      JOIN unnest(${ids}::uuid[], ${attempts}::int[]) AS claim (id, attempt_count) USING (id, attempt_count)
      WHERE lease_expires_at IS NOT NULL
      FOR UPDATE OF deliveries SKIP LOCKED
    ))
  `.execute(db);
}
