import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounds the memory of each connection: a list of values gives a different text for each length. */
const MAX_STATEMENT_COUNT = 500;
/** Prepared, such a statement fails once a newer node's migration has added a column to its table. */
const ALL_COLUMNS_PATTERN = /(select|returning) \*/i;

/** Wraps `pool` so that PostgreSQL parses and plans a statement once for each connection, not for each request. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const nameByText = new Map<string, string>();
  const wrapperByClient = new WeakMap<pg.PoolClient, PostgresPoolClient>();

  function getStatementName(text: string): string | undefined {
    if (!nameByText.has(text) && nameByText.size < MAX_STATEMENT_COUNT && !ALL_COLUMNS_PATTERN.test(text)) {
      nameByText.set(text, `statement_${nameByText.size}`);
    }
    return nameByText.get(text);
  }

  function wrapClient(client: pg.PoolClient): PostgresPoolClient {
    // A text without values can hold several statements, which cannot be prepared.
    const query = (text: string, values: unknown[]): unknown =>
      values.length > 0 ? client.query({ text, values, name: getStatementName(text) }) : client.query(text);
    // The cast omits the overload for cursors, which no query uses.
    return { query: query as PostgresPoolClient['query'], release: (destroy) => client.release(destroy) };
  }

  return {
    async connect() {
      const client = await pool.connect();
      // Kysely recognises a connection by this object.
      const wrapper = wrapperByClient.get(client) ?? wrapClient(client);
      wrapperByClient.set(client, wrapper);
      return wrapper;
    },
    end: () => pool.end(),
  };
}
