import { type Migration, Migrator, sql } from 'kysely';
import { StartupError } from '../startup-error';
import type { Database } from './database';
import { identitySql } from './migrations/001-identity';
import { checkInsSql } from './migrations/002-check-ins';
import { premiumSql } from './migrations/003-premium';
import { assistantSql } from './migrations/004-assistant';
import { accountsSql } from './migrations/005-accounts';
import { contributionsSql } from './migrations/006-contributions';
import { bannedAuthorsSql } from './migrations/007-banned-authors';

function createMigration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}

// A released migration is never edited; a change to the schema is a new entry.
const MIGRATIONS: Record<string, Migration> = {
  '001-identity': createMigration(identitySql),
  '002-check-ins': createMigration(checkInsSql),
  '003-premium': createMigration(premiumSql),
  '004-assistant': createMigration(assistantSql),
  '005-accounts': createMigration(accountsSql),
  '006-contributions': createMigration(contributionsSql),
  '007-banned-authors': createMigration(bannedAuthorsSql),
};

/** Safe when several nodes start at once: Kysely's migrator holds an advisory lock. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error)
    throw new StartupError(`Cannot migrate the database at DATABASE_URL: ${String(error)}`, { cause: error });
}
