import type { ProductId } from '@travel-safety/domain/premium/products';
import { connectClient } from '@travel-safety/server/db/connect-client';

export interface SandboxPurchase {
  token: string;
  account: string;
  productId: ProductId;
  state: 'pending' | 'unfinished' | 'finished' | 'refunded';
  purchasedAtMs: number;
  cancelledAtMs?: number;
}

export interface PurchaseTable {
  /** Returns the purchases that have every field of `filter`, oldest first. */
  listPurchases(filter: Partial<SandboxPurchase>): Promise<SandboxPurchase[]>;
  insertPurchase(purchase: SandboxPurchase): Promise<unknown>;
  updatePurchases(filter: Partial<SandboxPurchase>, changes: Partial<SandboxPurchase>): Promise<unknown>;
}

// The lock serialises dev servers that share a database.
const CREATE_TABLE_SQL = `
  SELECT pg_advisory_xact_lock(hashtext('sandbox_store'));
  CREATE SCHEMA IF NOT EXISTS sandbox_store;
  CREATE TABLE IF NOT EXISTS sandbox_store.orders (purchase jsonb NOT NULL);
`;

/** The store's own records. They are in a separate schema of the dev database, so they outlive a server restart. */
export function createPurchaseTable(databaseUrl: string): PurchaseTable {
  async function runQuery(statement: string, values: object[]): Promise<SandboxPurchase[]> {
    const client = await connectClient(databaseUrl);
    // A lost connection also rejects the running query. An unhandled `error` event would end the process.
    client.on('error', () => undefined);
    try {
      await client.query(CREATE_TABLE_SQL);
      const { rows } = await client.query<{ purchase: SandboxPurchase }>(statement, values);
      return rows.map((row) => row.purchase);
    } finally {
      await client.end();
    }
  }

  return {
    listPurchases: (filter) =>
      runQuery(
        `SELECT purchase FROM sandbox_store.orders WHERE purchase @> $1 ORDER BY purchase->'purchasedAtMs'`,
        [filter],
      ),
    insertPurchase: (purchase) => runQuery('INSERT INTO sandbox_store.orders VALUES ($1)', [purchase]),
    updatePurchases: (filter, changes) =>
      runQuery('UPDATE sandbox_store.orders SET purchase = purchase || $2 WHERE purchase @> $1', [
        filter,
        changes,
      ]),
  };
}
