import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { runWithClient } from './client.js';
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
  try {
    const { rows } = await runWithClient(
      { ...CONNECTION_OPTIONS, connectionString: databaseUrl },
      client => client.query('select id from drizzle.__drizzle_migrations')
    );
    return rows.length < migrations.length;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE)
      return true;
    throw error;
  }
}
