import {
  getDevDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceStatement,
} from '@travel-safety/dev-server/dev-database';
import { randomBytes } from 'node:crypto';

/** Copies `templateName` on the server at DATABASE_URL. The database named in that URL is not touched. */
export async function createTestDatabase(templateName = 'template1') {
  const serverUrl = getDevDatabaseUrl();
  const name = `travel_safety_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(serverUrl, `CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  return {
    name,
    url: replaceDatabaseName(serverUrl, name),
    drop: () => runMaintenanceStatement(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
