import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { CONNECTION_OPTIONS } from './database.js';
import { MIGRATIONS_DIRECTORY } from './migrate.js';

const UNDEFINED_TABLE = '42P01';

/** False for a newer schema too, so that old instances run during an upgrade. */
export async function hasPendingMigrations(
  databaseUrl: string
): Promise<boolean> {
  const migrations = readMigrationFiles({
    migrationsFolder: MIGRATIONS_DIRECTORY,
  });
  const client = new pg.Client({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
  });
  // A dropped connection also rejects the query, which reports it.
  client.on('error', () => undefined);
  await client.connect();
  try {
    const { rows } = await client.query(
      'select id from drizzle.__drizzle_migrations'
    );
    return rows.length < migrations.length;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE)
      return true;
    throw error;
  } finally {
    await client.end();
  }
}
