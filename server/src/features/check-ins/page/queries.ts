import type { DeviceStatus } from '@travel-safety/domain/check-in/position';
import type { Lang } from '@travel-safety/domain/language';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import type { DeliveryKind } from '../../../db/tables/check-ins';
import { ALL_CLEAR_RETENTION_MS } from '../../../retention-periods';
import { hashToken } from '../../../secrets';
import { UNRESOLVED_RECIPIENT_ID_SQL } from '../recipient-queries';

export interface AlertRecord extends DeviceStatus {
  /** The kinds of message queued for this contact. */
  kinds: DeliveryKind[];
  lang: Lang;
  phoneHash: Buffer;
  isOptedOut: boolean;
  hasUnresolvedAlert: boolean;
  travellerName: string;
  nationality: string | null;
  note: string | null;
  deadline: Date;
  duressAt: Date | null;
}

/** Finds nothing before an alert, or once the data is due to be erased, even if the retention job is late. */
export async function findAlertRecord(
  db: Database,
  pageToken: string,
  now: Date,
): Promise<AlertRecord | undefined> {
  const { rows } = await sql<AlertRecord>`
    SELECT ARRAY(SELECT kind FROM deliveries WHERE recipient_id = r.id) AS kinds,
      r.lang, r.phone_hash AS "phoneHash",
      EXISTS (SELECT FROM opt_outs WHERE phone_hash = r.phone_hash) AS "isOptedOut",
      ${UNRESOLVED_RECIPIENT_ID_SQL} IS NOT NULL AS "hasUnresolvedAlert",
      c.traveller_name AS "travellerName", c.nationality, c.note, c.position, c.battery, c.deadline,
      c.duress_at AS "duressAt"
    FROM recipients r JOIN check_ins c ON c.id = r.check_in_id
    WHERE r.page_token_hash = ${hashToken(pageToken)} AND least(c.erase_at, c.delete_at, 'infinity') > ${now}
      AND NOT EXISTS (
        SELECT FROM deliveries WHERE recipient_id = r.id AND kind = 'all-clear'
          AND due_at <= ${new Date(now.getTime() - ALL_CLEAR_RETENTION_MS)}
      )
  `.execute(db);
  return rows.find((row) => row.kinds.length > 0);
}
