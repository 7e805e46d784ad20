import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, it, onTestFinished } from 'vitest';
import { MIGRATIONS_DIRECTORY } from '../../src/database/migrate.js';
import { createEmptyDatabase } from '../support/database.js';
import { startEntryPoint } from '../support/server-process.js';

it('applies each migration once when two processes run at once', async () => {
  const database = await createEmptyDatabase();
  onTestFinished(() => database.drop());
  const environment = { DATABASE_URL: database.url };

  const exitCodes = await Promise.all([
    startEntryPoint('migrate', environment).exitCode,
    startEntryPoint('migrate', environment).exitCode,
  ]);

  expect(exitCodes).toEqual([0, 0]);
  expect(
    await database.query('SELECT id FROM drizzle.__drizzle_migrations')
  ).toHaveLength(
    readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length
  );
});

it('names DATABASE_URL when it is missing', async () => {
  const migration = startEntryPoint('migrate', {});

  expect(await migration.exitCode).toBe(1);
  expect(migration.getOutput()).toContain('DATABASE_URL');
});
