// Entry point of `npm run migrate`. It needs no variable but DATABASE_URL.
import { configSchema, parseEnvironment } from './config/config.js';
import { migrateDatabase } from './database/migrate.js';
import { exitWithFailure, throwDatabaseFailure } from './startup-failure.js';

async function runMigrations(): Promise<void> {
  const { DATABASE_URL } = parseEnvironment(
    configSchema.pick({ DATABASE_URL: true }),
    process.env
  );
  await migrateDatabase(DATABASE_URL).catch(throwDatabaseFailure);
  console.log('The database is up to date.');
}

await runMigrations().catch(exitWithFailure);
