import DataLoader from 'dataloader';
import { CompiledQuery } from 'kysely';
import type { Database } from './database';

const MAX_BATCH_SIZE = 100;
/** How long a call waits for others to join it, if the previous batch had several. A quiet node never waits. */
const BATCH_DELAY_MS = 10;

function createLoader<Key, Row>(db: Database, statement: string): DataLoader<Key, Row[]> {
  // OFFSET 0 keeps the planner from replacing the index look-ups with a join that scans the table.
  const batchStatement = `
    SELECT key_number::int - 1 AS key_index, result.*
    FROM jsonb_array_elements($1) WITH ORDINALITY AS batch (key, key_number), LATERAL (${statement} OFFSET 0) AS result
  `;
  let previousBatchSize = 0;

  async function runBatch(keys: readonly Key[]): Promise<Row[][]> {
    previousBatchSize = keys.length;
    const query = CompiledQuery.raw(batchStatement, [JSON.stringify(keys)]);
    const { rows } = await db.executeQuery<Row & { key_index: number }>(query);
    const rowsByKeyIndex = keys.map((): Row[] => []);
    for (const { key_index, ...row } of rows) rowsByKeyIndex[key_index]?.push(row as Row);
    return rowsByKeyIndex;
  }

  return new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn(dispatchBatch) {
      if (previousBatchSize > 1) setTimeout(dispatchBatch, BATCH_DELAY_MS);
      else setImmediate(dispatchBatch);
    },
  });
}

/**
 * Defines a frequent read whose concurrent calls share one round trip. `statement` is a SELECT that reads one
 * call's argument from the jsonb value `key`. Nothing is cached, so a call sees every earlier commit.
 * Validate keys first: one that PostgreSQL cannot cast fails its whole batch.
 */
export function defineBatchedQuery<Key extends object, Row>(
  statement: string,
): (db: Database, key: Key) => Promise<Row[]> {
  const loaderByDatabase = new WeakMap<Database, DataLoader<Key, Row[]>>();
  return (db, key) => {
    const loader = loaderByDatabase.get(db) ?? createLoader<Key, Row>(db, statement);
    loaderByDatabase.set(db, loader);
    return loader.load(key);
  };
}
