import DataLoader from 'dataloader';
import { CompiledQuery } from 'kysely';
import type { Database } from './database';

const MAX_BATCH_SIZE = 100;
/** On a busy node, a look-up waits at most this long for others to join it. */
const MIN_BATCH_INTERVAL_MS = 5;

function createLoader<Key, Row>(db: Database, statement: string): DataLoader<Key, Row[]> {
  // OFFSET 0 keeps the planner from replacing the index look-ups with a join that scans the table.
  const batchStatement = `
    SELECT key_number::int - 1 AS key_index, result.*
    FROM jsonb_array_elements($1) WITH ORDINALITY AS batch (key, key_number), LATERAL (${statement} OFFSET 0) AS result
  `;
  let nextBatchMs = 0;

  async function runBatch(keys: readonly Key[]): Promise<Row[][]> {
    nextBatchMs = performance.now() + MIN_BATCH_INTERVAL_MS;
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
      const delayMs = nextBatchMs - performance.now();
      if (delayMs > 0) setTimeout(dispatchBatch, delayMs);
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
