import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { PACKAGE_DIRECTORY } from '../common/package-directory.js';
import { runWithClient } from './client.js';

const MIGRATION_LOCK_ID = 8_680_001;
const CONNECTION_TIMEOUT_MS = 10_000;

export const MIGRATIONS_DIRECTORY = join(PACKAGE_DIRECTORY, 'migrations');

/** Applies pending migrations. Concurrent callers wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const config = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  };
  await runWithClient(config, async client => {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
