import type { Database } from '../../../db/database';
import type { AccountTables } from '../../../db/tables/accounts';

export const MAX_ATTEMPT_COUNT = 5;

type CodeRow = AccountTables['verification_codes'];

export type CodeHashes = Pick<CodeRow, 'address_hash' | 'requester_hash' | 'code_hash'>;

export async function upsertCode(db: Database, row: CodeRow): Promise<void> {
  await db
    .insertInto('verification_codes')
    .values(row)
    .onConflict((conflict) => conflict.columns(['address_hash', 'requester_hash']).doUpdateSet(row))
    .execute();
}

/**
 * Counts an attempt before the code is compared, so concurrent guesses cannot exceed the cap.
 * Returns the new count, or `undefined` if there is no code to try.
 */
export async function consumeCodeAttempt(
  db: Database,
  hashes: CodeHashes,
  now: Date,
): Promise<number | undefined> {
  const row = await db
    .updateTable('verification_codes')
    .set((expression) => ({ attempt_count: expression('attempt_count', '+', 1) }))
    .where('address_hash', '=', hashes.address_hash)
    .where('requester_hash', '=', hashes.requester_hash)
    .where('attempt_count', '<', MAX_ATTEMPT_COUNT)
    .where('expires_at', '>', now)
    .returning('attempt_count')
    .executeTakeFirst();
  return row?.attempt_count;
}

/** Returns whether a code matched. */
export async function deleteMatchingCode(db: Database, hashes: CodeHashes): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('verification_codes')
    .where((where) => where.and(hashes))
    .executeTakeFirstOrThrow();
  return numDeletedRows === 1n;
}

export async function deleteAddressCodes(db: Database, addressHash: Buffer): Promise<void> {
  await db.deleteFrom('verification_codes').where('address_hash', '=', addressHash).execute();
}

export async function deleteExpiredCodes(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('verification_codes').where('expires_at', '<=', now).execute();
}
