import { createDatabase } from '@travel-safety/server/db/database';
import { migrateDatabase } from '@travel-safety/server/db/migrate';
import { createTestDatabase } from './test-database';

/** Migrates one database for a project's test servers to copy, which is faster than migrating each. */
export default async function createTemplateDatabase(project) {
  const { name, url, drop } = await createTestDatabase();
  const db = createDatabase({ connectionString: url }, console.error);
  await migrateDatabase(db).finally(() => db.destroy());
  project.provide('templateDatabase', name);
  return drop;
}
