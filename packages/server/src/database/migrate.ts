import { createRequire } from 'node:module';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const MIGRATION_LOCK_ID = 8_680_001;

// Resolved from the package root, because src/, build/ and dist/ differ in depth.
export const MIGRATIONS_DIRECTORY = path.join(
  path.dirname(createRequire(import.meta.url).resolve('#package.json')),
  'migrations'
);

/** Applies pending migrations. Concurrent callers wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
