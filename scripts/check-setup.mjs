// Checks what `npm run dev` and the tests need. A failed check prints one line
// that names the fix.
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';

const SERVER_DIRECTORY = new URL('../packages/server/', import.meta.url);
const DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@localhost:5432/wardline_dev';

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function checkServerPackages() {
  if (!existsSync(new URL('node_modules/pg', SERVER_DIRECTORY))) {
    exitWithMessage(
      "The server's packages are missing. Run: npm ci --prefix packages/server"
    );
  }
}

/** Connects to the `postgres` database, since the named one may not exist yet. */
async function checkDatabaseServer() {
  const url = URL.parse(DATABASE_URL);
  if (!url?.protocol.startsWith('postgres')) {
    exitWithMessage(
      'DATABASE_URL must have the form postgres://user:password@host:port/database'
    );
  }
  url.pathname = 'postgres';

  const { Client } = createRequire(SERVER_DIRECTORY)('pg');
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    await client.end();
  } catch (error) {
    exitWithMessage(
      `Cannot connect to PostgreSQL at ${url.host} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to postgres://user:password@host:port/wardline_dev'
    );
  }
}

checkServerPackages();
await checkDatabaseServer();
