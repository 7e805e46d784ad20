// Dev entry point: the server with simulated panels, an SMTP inbox, an
// adjustable clock and the dev console, all on loopback.
import { ConfigError } from '../src/config/config.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { SweepService } from '../src/sweep/sweep.service.js';
import { parseDevConfig } from './config.js';
import { createConsole } from './console/console.js';
import {
  createDatabaseIfMissing,
  DatabaseUnavailableError,
  getDatabaseName,
} from './database.js';
import { createDevEnvironment } from './environment.js';
import { seedDemoData } from './seed/seed.js';
import { SmtpInbox } from './simulator/index.js';
import { StateFile } from './state-file.js';

const PANEL_TICK_INTERVAL_MS = 250;
const SAVE_INTERVAL_MS = 1_000;

async function startDevServer(): Promise<void> {
  const inbox = await SmtpInbox.start();
  const config = parseDevConfig(process.env, inbox.url);
  const stateFile = new StateFile(
    config.DEV_DATA_DIRECTORY,
    getDatabaseName(config.DATABASE_URL)
  );
  if (await createDatabaseIfMissing(config.DATABASE_URL))
    stateFile.deleteState();
  await migrateDatabase(config.DATABASE_URL);

  const savedState = stateFile.readState();
  const environment = await createDevEnvironment(config, inbox, savedState);
  const { application, clock, simulator, driver } = environment;

  if (!savedState && config.DEV_SEED) {
    console.log('Seeding the demo accounts and panels…');
    await seedDemoData(environment);
  }

  function saveState(): void {
    const panels = simulator.exportPanels();
    stateFile.writeState({ clockOffsetMs: clock.offsetMs, panels });
  }

  const devConsole = createConsole(environment);
  await application.listen(config.PORT, config.HOST);
  application.get(SweepService).start();
  await devConsole.listen({ port: config.CONSOLE_PORT, host: config.HOST });

  saveState();
  const timers = [
    setInterval(saveState, SAVE_INTERVAL_MS),
    setInterval(() => {
      simulator.runDueTransitions();
      simulator.network.waitUntilDelivered().catch(console.error);
    }, PANEL_TICK_INTERVAL_MS),
  ];

  async function stopDevServer(): Promise<void> {
    timers.forEach(clearInterval);
    saveState();
    await devConsole.close();
    await driver.waitUntilIdle();
    await application.close();
    saveState();
    await inbox.close();
  }

  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // Ctrl-C can arrive twice: from the terminal and from the parent process.
    process.on(signal, () => {
      shutdown ??= stopDevServer().catch(exitWithError);
    });
  }
  console.log(
    `API on http://localhost:${config.PORT}, dev console on http://localhost:${config.CONSOLE_PORT}`
  );
}

function exitWithError(error: unknown): never {
  const isExpected =
    error instanceof ConfigError || error instanceof DatabaseUnavailableError;
  console.error(isExpected ? error.message : error);
  process.exit(1);
}

await startDevServer().catch(exitWithError);
