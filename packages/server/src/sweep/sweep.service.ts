// Runs the periodic jobs. Every deadline is a column, so any instance can run any job.
import { setTimeout as delay } from 'node:timers/promises';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { CommandLifecycle } from '../commands/command-lifecycle.js';
import { Logger } from '../logging/logger.js';
import { EscalationsService } from '../push/escalations.service.js';
import { PushGateway, REDELIVERY_DELAY_SEC } from '../push/push.gateway.js';
import { StatusPollsService } from '../supervision/status-polls.service.js';
import { SupervisionService } from '../supervision/supervision.service.js';
import { PurgeService } from './purge.service.js';

interface Job {
  intervalSec: number;
  run(): Promise<void>;
}

@Injectable()
export class SweepService implements OnModuleDestroy {
  private readonly jobs: Record<string, Job>;
  private readonly shutdown = new AbortController();
  private runningLoops: Promise<void>[] = [];

  constructor(
    lifecycle: CommandLifecycle,
    statusPolls: StatusPollsService,
    supervision: SupervisionService,
    escalations: EscalationsService,
    gateway: PushGateway,
    purge: PurgeService,
    private readonly logger: Logger
  ) {
    this.jobs = {
      commands: { intervalSec: 1, run: () => lifecycle.expireCommands() },
      offline: { intervalSec: 1, run: () => supervision.expirePolls() },
      upgrades: { intervalSec: 10, run: () => supervision.expireUpgrades() },
      polls: { intervalSec: 1, run: () => statusPolls.pollSilentPanels() },
      escalations: {
        intervalSec: 1,
        run: () => escalations.sendDueEscalations(),
      },
      redelivery: {
        intervalSec: REDELIVERY_DELAY_SEC,
        run: () => gateway.redeliverNotifications(),
      },
      sessions: { intervalSec: 30, run: () => gateway.reviewSessions() },
      purge: { intervalSec: 300, run: () => purge.purgeExpiredRows() },
    };
  }

  /** Repeats each job on its own interval, so that a slow job delays no other. */
  start(): void {
    this.runningLoops = Object.entries(this.jobs).map(([name, job]) =>
      this.repeatJob(name, job)
    );
  }

  /** Runs each job once, in order. */
  async runOnce(): Promise<void> {
    for (const job of Object.values(this.jobs)) await job.run();
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdown.abort();
    await Promise.all(this.runningLoops);
  }

  private async repeatJob(name: string, job: Job): Promise<void> {
    const { signal } = this.shutdown;
    while (!signal.aborted) {
      await job
        .run()
        .catch((error: unknown) =>
          this.logger.error({ error, job: name }, 'Sweep job failed')
        );
      // Rejects only on abort, which the loop condition handles.
      await delay(job.intervalSec * 1000, undefined, { signal }).catch(
        () => {}
      );
    }
  }
}
