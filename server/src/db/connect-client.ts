import pg from 'pg';
import { StartupError } from '../startup-error';

/** Opens one connection, or throws a `StartupError` that names the address without its password. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). Start it, or correct DATABASE_URL.`,
      { cause: error },
    );
  }
}
