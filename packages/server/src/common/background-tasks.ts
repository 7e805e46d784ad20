import { Injectable } from '@nestjs/common';
import { Logger } from '../logging/logger.js';

/** Runs work that no response waits for, so a slow gateway or SMTP server blocks nothing. */
@Injectable()
export class BackgroundTasks {
  private readonly runningTasks = new Set<Promise<unknown>>();

  constructor(private readonly logger: Logger) {}

  /** Logs a failure of `task` under `name`. */
  runTask(name: string, task: () => Promise<unknown>): void {
    const promise = Promise.resolve()
      .then(task)
      .catch((error: unknown) =>
        this.logger.error({ error, task: name }, 'Background task failed')
      )
      .finally(() => this.runningTasks.delete(promise));
    this.runningTasks.add(promise);
  }

  async waitUntilIdle(): Promise<void> {
    while (this.runningTasks.size > 0) await Promise.all(this.runningTasks);
  }
}
