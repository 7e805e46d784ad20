// Runs a simulator and an in-process server on one adjustable clock.
import type { INestApplicationContext } from '@nestjs/common';
import { BackgroundTasks } from '../../src/common/background-tasks.js';
import { ReportsService } from '../../src/reports/reports.service.js';
import { SweepService } from '../../src/sweep/sweep.service.js';
import type { AdjustableClock } from './clocks.js';
import type { Simulator } from './simulator.js';

const MIN_SWEEP_INTERVAL_MS = 5_000;
const DEFAULT_MAX_SWEEP_COUNT = 120;

export class SimulationDriver {
  /** Connects the panels of `simulator` to `application`. */
  constructor(
    private readonly application: INestApplicationContext,
    private readonly simulator: Simulator,
    private readonly clock: AdjustableClock
  ) {
    const reports = application.get(ReportsService);
    simulator.connectServer(message => reports.receiveText(message));
  }

  /** Resolves when every text and email, and all that they cause, is delivered. */
  async waitUntilIdle(): Promise<void> {
    const { network } = this.simulator;
    do {
      await network.waitUntilDelivered();
      await this.application.get(BackgroundTasks).waitUntilIdle();
    } while (!network.isIdle);
  }

  /** Runs what is due on the panels, then on the server. */
  async runDueWork(): Promise<void> {
    this.simulator.runDueTransitions();
    await this.waitUntilIdle();
    await this.application.get(SweepService).runOnce();
    await this.waitUntilIdle();
  }

  /**
   * Advances in steps that end at each panel deadline, so a text never arrives
   * later than it would in real time. The server's sweep runs after each step.
   * `maxSweepCount` bounds the steps that do not end at a panel deadline.
   */
  async advanceTime(
    seconds: number,
    maxSweepCount = DEFAULT_MAX_SWEEP_COUNT
  ): Promise<void> {
    let remainingMs = Math.round(seconds * 1000);
    const sweepIntervalMs = Math.max(
      MIN_SWEEP_INTERVAL_MS,
      Math.ceil(remainingMs / maxSweepCount)
    );
    await this.waitUntilIdle();
    do {
      const stepMs = Math.min(
        remainingMs,
        sweepIntervalMs,
        this.simulator.getMillisecondsUntilDue()
      );
      this.clock.advanceTime(stepMs);
      remainingMs -= stepMs;
      await this.runDueWork();
    } while (remainingMs > 0);
  }
}
