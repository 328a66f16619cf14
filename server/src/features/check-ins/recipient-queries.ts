import type { CheckInContact } from '@travel-safety/domain/api/check-ins';
import { type RawBuilder, sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/database';
import { hashToken } from '../../secrets';
import { derivePageToken, hashPhone } from './recipient-secrets';

export interface Recipient extends CheckInContact {
  id: string;
}

/** Builds the SQL condition that the recipient whose id is in `idColumn` has a duress alert. */
export function buildDuressCondition(idColumn: string): RawBuilder<boolean> {
  return sql`EXISTS (SELECT FROM deliveries WHERE recipient_id = ${sql.ref(idColumn)} AND kind = 'duress')`;
}

/**
 * The id of a recipient with the number of recipient `r` whose alert can get no all-clear, or NULL: it is a duress
 * alert, or a PIN reset has unlinked its check-in. The all-clear of another check-in must not appear to end it.
 */
export const UNRESOLVED_RECIPIENT_ID_SQL = sql`(
  SELECT other.id FROM recipients other JOIN check_ins ON check_ins.id = other.check_in_id
  WHERE other.phone_hash = r.phone_hash AND (check_ins.install_id IS NULL OR ${buildDuressCondition('other.id')})
  ORDER BY check_ins.started_at DESC LIMIT 1
)`;

/** Returns one recipient for each distinct number. A number in `existing` keeps its id, and with it its link. */
export function buildRecipients(contacts: CheckInContact[], existing: Recipient[] = []): Recipient[] {
  return contacts
    .filter(
      (contact, index) => index === contacts.findIndex((other) => other.phoneE164 === contact.phoneE164),
    )
    .map((contact) => ({
      ...contact,
      id: existing.find((recipient) => recipient.phoneE164 === contact.phoneE164)?.id ?? randomUUID(),
    }));
}

export function listRecipients(db: Database, checkInId: string): Promise<Recipient[]> {
  return db
    .selectFrom('recipients')
    .select(['id', 'name', 'phone_e164 as phoneE164', 'lang'])
    .where('check_in_id', '=', checkInId)
    .where('is_hidden', '=', false)
    .execute();
}

export async function upsertRecipients(
  db: Database,
  secretKey: string,
  checkInId: string,
  recipients: Recipient[],
): Promise<void> {
  const rows = recipients.map(({ id, name, phoneE164, lang }, index) => ({
    id,
    check_in_id: checkInId,
    sort_index: index,
    name,
    phone_e164: phoneE164,
    phone_hash: hashPhone(secretKey, phoneE164),
    lang,
    page_token_hash: hashToken(derivePageToken(secretKey, id)),
  }));
  await db
    .insertInto('recipients')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        sort_index: ref('excluded.sort_index'),
        name: ref('excluded.name'),
        lang: ref('excluded.lang'),
      })),
    )
    .execute();
}

/** Revokes the link and the unsent messages of each recipient outside `keptIds`. One with a duress alert is only hidden. */
export async function removeOtherRecipients(
  db: Database,
  checkInId: string,
  keptIds: string[],
): Promise<void> {
  const isRemoved = sql`check_in_id = ${checkInId} AND id <> ALL(${keptIds})`;
  await sql`DELETE FROM recipients r WHERE ${isRemoved} AND NOT ${buildDuressCondition('r.id')}`.execute(db);
  await sql`UPDATE recipients SET is_hidden = true WHERE ${isRemoved}`.execute(db);
}

export async function excludeDuressRecipients(db: Database, recipientIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM recipients r WHERE id = ANY(${recipientIds}) AND NOT ${buildDuressCondition('r.id')}
  `.execute(db);
  return rows.map((recipient) => recipient.id);
}

export async function listOptedOutPhones(
  db: Database,
  secretKey: string,
  phones: string[],
): Promise<string[]> {
  const hashes = phones.map((phone) => hashPhone(secretKey, phone));
  const rows = await db
    .selectFrom('opt_outs')
    .select('phone_hash')
    .where('phone_hash', 'in', hashes)
    .execute();
  return phones.filter((phone) => rows.some((row) => row.phone_hash.equals(hashPhone(secretKey, phone))));
}

export async function setOptOut(db: Database, phoneHash: Buffer, isOptedOut: boolean): Promise<void> {
  const query = isOptedOut
    ? db
        .insertInto('opt_outs')
        .values({ phone_hash: phoneHash })
        .onConflict((conflict) => conflict.doNothing())
    : db.deleteFrom('opt_outs').where('phone_hash', '=', phoneHash);
  await query.execute();
}
