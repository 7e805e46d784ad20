// Throwaway databases on the PostgreSQL server that DATABASE_URL names.
import { createHash, randomBytes } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type pg from 'pg';
import { DEFAULT_DATABASE_URL } from '../../dev/config.js';
import { runWithClient } from '../../src/database/client.js';
import {
  migrateDatabase,
  MIGRATIONS_DIRECTORY,
} from '../../src/database/migrate.js';

const SERVER_URL = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
const TEMPLATE_PREFIX = 'wardline_template_';

export interface TestDatabase {
  url: string;
  /** Runs one statement on its own connection and returns the rows. */
  query<Row extends pg.QueryResultRow>(
    statement: string,
    values?: unknown[]
  ): Promise<Row[]>;
  /** Also closes the connections that are still open. */
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

function runOnDatabase<Result>(
  databaseName: string,
  work: (client: pg.Client) => Promise<Result>
): Promise<Result> {
  return runWithClient(
    { connectionString: getDatabaseUrl(databaseName) },
    work
  );
}

async function cloneDatabase(
  client: pg.Client,
  templateName: string
): Promise<TestDatabase> {
  const name = `wardline_test_${randomBytes(8).toString('hex')}`;
  await client.query(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  return {
    url: getDatabaseUrl(name),
    query: async <Row extends pg.QueryResultRow>(
      statement: string,
      values?: unknown[]
    ) => {
      const { rows } = await runOnDatabase(name, connection =>
        connection.query<Row>(statement, values)
      );
      return rows;
    },
    drop: async () => {
      await runOnDatabase('postgres', connection =>
        connection.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`)
      );
    },
  };
}

/** The name holds a hash of the migrations, so a stale template is never used. */
function getTemplateName(): string {
  const migrations = readMigrationFiles({
    migrationsFolder: MIGRATIONS_DIRECTORY,
  });
  const hash = createHash('sha256').update(JSON.stringify(migrations));
  return `${TEMPLATE_PREFIX}${hash.digest('hex').slice(0, 16)}`;
}

async function ensureTemplate(client: pg.Client): Promise<string> {
  const templateName = getTemplateName();
  const { rows: templates } = await client.query<{ name: string }>(
    'SELECT datname AS name FROM pg_database WHERE starts_with(datname, $1)',
    [TEMPLATE_PREFIX]
  );
  if (templates.some(({ name }) => name === templateName)) return templateName;

  for (const { name } of templates) {
    await client.query(`DROP DATABASE ${client.escapeIdentifier(name)}`);
  }
  // An interrupted migration must not leave a template under the final name.
  const partialName = `${TEMPLATE_PREFIX}partial`;
  await client.query(`CREATE DATABASE ${partialName}`);
  await migrateDatabase(getDatabaseUrl(partialName));
  await client.query(`ALTER DATABASE ${partialName} RENAME TO ${templateName}`);
  return templateName;
}

/** Creates a migrated database by cloning a template. */
export function createTestDatabase(): Promise<TestDatabase> {
  return runOnDatabase('postgres', async client => {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [
      TEMPLATE_PREFIX,
    ]);
    return cloneDatabase(client, await ensureTemplate(client));
  });
}

/** Creates a database without any table. */
export function createEmptyDatabase(): Promise<TestDatabase> {
  return runOnDatabase('postgres', client =>
    cloneDatabase(client, 'template0')
  );
}
