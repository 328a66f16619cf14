import pg from 'pg';
import { StartupError } from '../startup-error';

function createClient(databaseUrl: string): pg.Client {
  try {
    return new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  } catch (error) {
    const { code, name } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot read DATABASE_URL (${code ?? name}). Percent-encode its password and check its file paths.`,
      { cause: error },
    );
  }
}

/** Opens one connection, or throws a `StartupError` that names the address without its password. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = createClient(databaseUrl);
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
