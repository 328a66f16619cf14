import type { CheckInContact } from '@travel-safety/domain/api/check-ins';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/database';
import type { CheckInRow } from '../../db/tables/check-ins';
import { hashToken } from '../../secrets';
import { derivePageToken, hashPhone } from './recipient-secrets';

export interface Recipient extends CheckInContact {
  id: string;
}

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

/** Revokes the link and the unsent messages of every recipient outside `keptIds`. Under duress it only hides them. */
export async function removeOtherRecipients(
  db: Database,
  checkIn: CheckInRow,
  keptIds: string[],
): Promise<void> {
  const removedIds = db
    .selectFrom('recipients')
    .select('id')
    .where('check_in_id', '=', checkIn.id)
    .$if(keptIds.length > 0, (query) => query.where('id', 'not in', keptIds));
  if (checkIn.duress_at) {
    await db.updateTable('recipients').set({ is_hidden: true }).where('id', 'in', removedIds).execute();
  } else {
    await db.deleteFrom('recipients').where('id', 'in', removedIds).execute();
  }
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
