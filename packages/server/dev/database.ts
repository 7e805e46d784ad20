import pg from 'pg';
import { runWithClient } from '../src/database/client.js';

const CONNECTION_TIMEOUT_MS = 5_000;
const DATABASE_MISSING_CODE = '3D000';

export class DatabaseUnavailableError extends Error {
  constructor(databaseUrl: string, cause: unknown) {
    const { message, code } = cause as NodeJS.ErrnoException;
    super(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). Start PostgreSQL, or set DATABASE_URL to a running server.`,
      { cause }
    );
  }
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runStatement(url: string, statement: string): Promise<void> {
  await runWithClient(
    { connectionString: url, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    client => client.query(statement)
  );
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    if ((error as pg.DatabaseError).code === DATABASE_MISSING_CODE)
      return false;
    throw error;
  }
}

/** Returns true when it created the database. */
export async function createDatabaseIfMissing(
  databaseUrl: string
): Promise<boolean> {
  try {
    if (await hasDatabase(databaseUrl)) return false;
    const maintenanceUrl = new URL(databaseUrl);
    maintenanceUrl.pathname = 'postgres';
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await runStatement(maintenanceUrl.href, `CREATE DATABASE ${name}`);
    return true;
  } catch (error) {
    throw new DatabaseUnavailableError(databaseUrl, error);
  }
}
