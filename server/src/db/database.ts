import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { withPreparedStatements } from './prepared-statements';
import type { AccountTables } from './tables/accounts';
import type { AssistantTables } from './tables/assistant';
import type { CheckInTables } from './tables/check-ins';
import type { ContributionTables } from './tables/contributions';
import type { IdentityTables } from './tables/identity';
import type { PremiumTables } from './tables/premium';

export type Tables = IdentityTables &
  CheckInTables &
  PremiumTables &
  AssistantTables &
  AccountTables &
  ContributionTables;

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5000;
/** Releases the locks of a frozen node. The sweep skips locked check-ins, and waiting requests fill other nodes' pools. */
const IDLE_TRANSACTION_TIMEOUT_MS = 5000;

interface DatabaseConfig extends pg.PoolConfig {
  /** Not for the alert queue: a plan that was made while it was empty would be slow in a burst. */
  prepareStatements?: boolean;
}

export function createDatabase(
  { prepareStatements, ...poolConfig }: DatabaseConfig,
  onConnectionError: (error: Error) => void,
): Database {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    ...poolConfig,
  });
  // A lost connection emits `error` on its client, and on the pool too if idle. Unhandled, either ends the process.
  pool.on('connect', (client) => client.on('error', onConnectionError));
  pool.on('error', () => undefined);
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: prepareStatements ? withPreparedStatements(pool) : pool }),
  });
}
