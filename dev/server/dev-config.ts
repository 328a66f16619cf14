import { type Config, configSchema, type Environment, parseSettings } from '@travel-safety/server/config';
import { getDevDatabaseUrl } from './dev-database';

export function loadDevConfig(environment: Environment): Config {
  return parseSettings(configSchema, {
    PUBLIC_URL: `http://localhost:${environment.PORT || 3000}`,
    SECRET_KEY: 'development-only-key-never-use-in-production',
    LOG_LEVEL: 'warn',
    ...environment,
    DATABASE_URL: environment.DATABASE_URL || getDevDatabaseUrl(),
  });
}
