import { defineBatchedQuery } from '@travel-safety/server/db/batched-query';
import { createDatabase } from '@travel-safety/server/db/database';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../support/test-database';

/** The pool has one connection, because prepared statements belong to a connection. */
async function createItemDatabase() {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  const db = createDatabase({ connectionString: url, max: 1, prepareStatements: true }, () => undefined);
  onTestFinished(() => db.destroy());
  await sql`CREATE TABLE items (id, name) AS VALUES (1, 'a'), (2, 'b'), (2, 'c')`.execute(db);
  return db;
}

describe('a batched query', () => {
  const selectItems = defineBatchedQuery(
    `SELECT name, txid_current() AS transaction_id FROM items WHERE id = (key ->> 'id')::int ORDER BY name`,
  );

  test('gives each concurrent call its own rows', async () => {
    const db = await createItemDatabase();
    const results = await Promise.all([2, 3, 1, 1].map((id) => selectItems(db, { id })));
    expect(results.map((rows) => rows.map(({ name }) => name))).toEqual([['b', 'c'], [], ['a'], ['a']]);
  });

  test('runs concurrent calls as one statement', async () => {
    const db = await createItemDatabase();
    const [[first], [second]] = await Promise.all([1, 2].map((id) => selectItems(db, { id })));
    expect(first.transaction_id).toBe(second.transaction_id);
  });

  test('sees a write that follows an earlier call', async () => {
    const db = await createItemDatabase();
    const key = { id: 1 };
    await selectItems(db, key);
    await sql`DELETE FROM items`.execute(db);
    expect(await selectItems(db, key)).toEqual([]);
  });
});

describe('prepared statements', () => {
  test('a repeated statement is prepared once', async () => {
    const db = await createItemDatabase();
    for (const id of [1, 2]) await sql`SELECT name FROM items WHERE id = ${id}`.execute(db);
    const { rows } = await sql`SELECT statement FROM pg_prepared_statements`.execute(db);
    expect(rows).toEqual([{ statement: 'SELECT name FROM items WHERE id = $1' }]);
  });

  test('a query for all columns survives a migration that adds one', async () => {
    const db = await createItemDatabase();
    const query = db.selectFrom('items').selectAll().where('id', '=', 1);
    await query.execute();
    await sql`ALTER TABLE items ADD note text`.execute(db);
    expect(await query.execute()).toEqual([{ id: 1, name: 'a', note: null }]);
  });
});
