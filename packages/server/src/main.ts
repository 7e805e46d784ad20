// Production entry point: runs the server with Kannel and the system clock.
import { createApplication } from './application.js';
import { SystemClock } from './clock/clock.js';
import { configSchema, parseEnvironment } from './config/config.js';
import { hasPendingMigrations } from './database/pending-migrations.js';
import { Logger } from './logging/logger.js';
import { KannelWebhookModule } from './relay/kannel/kannel-webhook.module.js';
import { kannelConfigSchema } from './relay/kannel/kannel.config.js';
import { KannelRelay } from './relay/kannel/kannel.relay.js';
import { exitWithFailure, throwDatabaseFailure } from './startup-failure.js';
import { SweepService } from './sweep/sweep.service.js';

/**
 * Every phone reconnects at once after a restart. With Node's default of 511,
 * the kernel drops connections, the gateway's among them.
 */
const LISTEN_BACKLOG = 4096;

async function startServer(): Promise<void> {
  const config = parseEnvironment(
    configSchema.extend(kannelConfigSchema.shape),
    process.env
  );
  const needsMigration = await hasPendingMigrations(config.DATABASE_URL).catch(
    throwDatabaseFailure
  );
  if (needsMigration) {
    throw new Error(
      'The database at DATABASE_URL has pending migrations. Run: npm run migrate'
    );
  }

  const application = await createApplication({
    config,
    clock: new SystemClock(),
    relay: new KannelRelay(config),
    imports: [KannelWebhookModule.register(config.KANNEL_WEBHOOK_SECRET)],
  });
  application.enableShutdownHooks(['SIGINT', 'SIGTERM'], {
    useProcessExit: true,
  });
  await application.listen(config.PORT, config.HOST, LISTEN_BACKLOG);
  application.get(SweepService).start();

  const url = await application.getUrl();
  application.get(Logger).info({ url }, 'Server is listening');
}

await startServer().catch(exitWithFailure);
