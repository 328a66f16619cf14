import type { LedgerEntry } from '@travel-safety/domain/premium/ledger';
import type { StoreName } from '@travel-safety/domain/premium/products';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { defineBatchedQuery } from '../../db/batched-query';
import type { Database } from '../../db/database';

interface Chain {
  chainId: string;
  userId: string | null;
}

type StoredEntry = LedgerEntry & Chain;

const ENTRY_COLUMNS = `
  transaction_id AS "transactionId", original_transaction_id AS "originalTransactionId", chain_id AS "chainId",
  user_id AS "userId", product_id AS "productId", purchased_at AS "purchasedAt", period_ends_at AS "periodEndsAt",
  grace_ends_at AS "graceEndsAt", will_renew AS "willRenew", status, reported_at AS "reportedAt"
`;

/**
 * Serialises ledger writes until `transaction` ends. Row locks are not enough: a renewal inserted during a
 * restore would stay with the previous owner. Writes are short and rare, and reads never take the lock.
 */
export async function lockLedger(transaction: Database): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext('purchases'))`.execute(transaction);
}

export const listInstallEntries = defineBatchedQuery<{ installId: string }, StoredEntry>(`
  SELECT ${ENTRY_COLUMNS} FROM installs JOIN purchases USING (user_id)
  WHERE installs.id = (key ->> 'installId')::uuid
`);

/** Returns the stored entries of the transactions in `reports` and of other periods of the same subscriptions. */
export async function listRelatedEntries(
  db: Database,
  store: StoreName,
  reports: LedgerEntry[],
): Promise<StoredEntry[]> {
  const ids = reports.flatMap((report) => [report.transactionId, report.originalTransactionId]);
  const { rows } = await sql<StoredEntry>`
    SELECT ${sql.raw(ENTRY_COLUMNS)} FROM purchases
    WHERE store = ${store} AND (transaction_id = ANY(${ids}) OR original_transaction_id = ANY(${ids}))
  `.execute(db);
  return rows;
}

/** New transactions join `chain`. Existing ones keep their chain. */
export async function upsertEntries(
  db: Database,
  store: StoreName,
  entries: LedgerEntry[],
  chain: Chain,
): Promise<void> {
  await db
    .insertInto('purchases')
    .values(
      entries.map((entry) => ({
        store,
        transaction_id: entry.transactionId,
        original_transaction_id: entry.originalTransactionId,
        chain_id: chain.chainId,
        user_id: chain.userId,
        product_id: entry.productId,
        purchased_at: entry.purchasedAt,
        period_ends_at: entry.periodEndsAt,
        grace_ends_at: entry.graceEndsAt,
        will_renew: entry.willRenew,
        status: entry.status,
        reported_at: entry.reportedAt,
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(['store', 'transaction_id']).doUpdateSet(({ ref }) => ({
        period_ends_at: ref('excluded.period_ends_at'),
        grace_ends_at: ref('excluded.grace_ends_at'),
        will_renew: ref('excluded.will_renew'),
        status: ref('excluded.status'),
        reported_at: ref('excluded.reported_at'),
      })),
    )
    .execute();
}

/** Merges the chains in `chainIds` and the user's own chain into one that belongs to `userId`. */
export async function assignChains(db: Database, chainIds: string[], userId: string): Promise<void> {
  await db
    .updateTable('purchases')
    .set({ user_id: userId, chain_id: randomUUID() })
    .where((where) => where('chain_id', 'in', chainIds).or('user_id', '=', userId))
    .execute();
}

/** For sign-in: merges the purchases of `fromUserId` into the chain of `toUserId`. */
export async function transferPurchases(
  transaction: Database,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  await lockLedger(transaction);
  await transaction
    .updateTable('purchases')
    .set({ user_id: toUserId, chain_id: randomUUID() })
    .where('user_id', 'in', [fromUserId, toUserId])
    .execute();
}

/** For account deletion: the chain loses its user and can still be restored. */
export async function unlinkPurchases(transaction: Database, userId: string): Promise<void> {
  await lockLedger(transaction);
  await transaction.updateTable('purchases').set({ user_id: null }).where('user_id', '=', userId).execute();
}
