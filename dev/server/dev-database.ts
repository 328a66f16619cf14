import { connectClient } from '@travel-safety/server/db/connect-client';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const INVALID_CATALOG_NAME = '3D000';

export function getDevDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost/travel_safety_dev`;
  // Debian's PostgreSQL accepts the current user without a password only on its socket.
  return existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
    ? `${url}?host=${DEBIAN_SOCKET_DIRECTORY}`
    : url;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` in the `postgres` maintenance database of the server at `databaseUrl`. */
export async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof pg.DatabaseError && cause.code === INVALID_CATALOG_NAME)) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
}
