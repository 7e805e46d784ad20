// Runs the API, the dev console, the browser preview and Metro on loopback
// until Ctrl-C, or until one of them exits.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import concurrently from 'concurrently';

const HOST = '127.0.0.1';
const PORTS = { API: 3000, console: 3001, preview: 5173, Metro: 8081 };

async function checkPortIsFree(name, port) {
  const server = createServer().listen(port, HOST);
  try {
    await once(server, 'listening');
    await once(server.close(), 'close');
  } catch (error) {
    console.error(
      `Cannot use port ${port} for the ${name} (${error.code}). Stop the program that listens on it.`
    );
    process.exit(1);
  }
}

for (const [name, port] of Object.entries(PORTS)) {
  await checkPortIsFree(name, port);
}

// After an incremental build, the watcher's first pass writes no file and so
// does not restart the API while it seeds the database.
console.log('Compiling the server…');
spawnSync('npx tsc --incremental', {
  cwd: 'packages/server',
  shell: true,
  stdio: 'inherit',
});

console.log(`
  App preview  http://localhost:${PORTS.preview}
  Dev console  http://localhost:${PORTS.console}
  API          http://localhost:${PORTS.API}
  Metro        http://localhost:${PORTS.Metro}
`);

const { result } = concurrently(
  [
    {
      name: 'tsc',
      cwd: 'packages/server',
      command: 'npx tsc --incremental --watch --preserveWatchOutput',
    },
    {
      name: 'api',
      cwd: 'packages/server',
      command:
        'node --enable-source-maps --watch --watch-preserve-output build/dev/main.js',
      env: { HOST, PORT: PORTS.API, CONSOLE_PORT: PORTS.console },
    },
    {
      name: 'preview',
      cwd: 'packages/mobile',
      command: `npm run --silent preview -- --host ${HOST} --port ${PORTS.preview}`,
    },
    {
      name: 'metro',
      cwd: 'packages/mobile',
      command: `npm run --silent start -- --host ${HOST} --port ${PORTS.Metro} --no-interactive`,
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] }
);

// concurrently has already printed which command failed.
await result.catch(() => (process.exitCode = 1));
