// Sends the planned reports to a deployment while it injects the planned faults.
import { setTimeout as delay } from 'node:timers/promises';
import {
  decodePanelMessage,
  type Report,
} from '../../../src/protocol/index.js';
import type { Deployment, PairedPanel } from './deployment.js';
import {
  applyInput,
  type Fault,
  type PlannedReport,
  type Round,
} from './fault-plan.js';

const MAX_IN_FLIGHT_REPORT_COUNT = 40;

export class FaultRun {
  /** Each report for which the webhook has answered 200. */
  readonly acceptedReports: (Report & { panelId: string })[] = [];
  private readonly inFlightReports = new Set<Promise<unknown>>();

  constructor(
    private readonly deployment: Deployment,
    private readonly panels: PairedPanel[]
  ) {}

  async runRounds(rounds: Round[]): Promise<void> {
    // RESEND would hide a report that was accepted and lost, so half of the panels get none.
    const unreachablePanels = this.panels.slice(this.panels.length / 2);
    const { network } = this.deployment.simulator;
    network.setInterceptor(({ direction, simNumber }) => {
      if (direction === 'toServer') return 'hold';
      return unreachablePanels.some(
        ({ device }) => device.simNumber === simNumber
      )
        ? 'drop'
        : 'deliver';
    });
    for (const round of rounds) await this.runRound(round);
    await Promise.all(this.inFlightReports);
    await network.waitUntilDelivered();
  }

  private async runRound({ reports, faults }: Round): Promise<void> {
    const recoveries: Promise<unknown>[] = [];
    for (const [index, report] of reports.entries()) {
      while (this.inFlightReports.size >= MAX_IN_FLIGHT_REPORT_COUNT)
        await Promise.race(this.inFlightReports);
      const sending = this.sendReport(report).finally(() =>
        this.inFlightReports.delete(sending)
      );
      this.inFlightReports.add(sending);
      for (const { reportIndex, fault } of faults)
        if (reportIndex === index) recoveries.push(this.injectFault(fault));
    }
    await Promise.all(recoveries);
  }

  private async sendReport(plannedReport: PlannedReport): Promise<void> {
    const { simulator, gateway } = this.deployment;
    const { id: panelId, device } = this.panels[plannedReport.panelIndex]!;
    applyInput(device, plannedReport);
    const { key, retainedReports } = device.getState().pairing!;
    const { text } = retainedReports.at(-1)!;
    // The other texts answer a RESEND, or repeat an alarm.
    simulator.network.deliverTexts(
      simulator.network.takeHeldTexts().filter(held => held.text !== text)
    );

    const decoded = decodePanelMessage(text, key);
    if (!decoded.ok || decoded.message.kind !== 'report')
      throw new Error(`Expected a report, received: ${text}`);
    await Promise.all(
      plannedReport.copies.map(async ({ delayMs, instanceIndex }) => {
        await delay(delayMs);
        const message = { from: device.simNumber, text };
        await gateway.deliverText(message, instanceIndex);
      })
    );
    this.acceptedReports.push({ ...decoded.message, panelId });
  }

  /** Resolves when the fault has ended. */
  private async injectFault(fault: Fault): Promise<unknown> {
    const { instances, phones, database } = this.deployment;
    switch (fault.type) {
      case 'killInstance':
        return this.deployment.restartInstance(instances[fault.instanceIndex]!);
      case 'dropConnections':
        return instances[fault.instanceIndex]!.databaseProxy.dropConnections();
      case 'terminateBackends':
        return database.query(
          `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
           WHERE datname = current_database() AND pid <> pg_backend_pid()
             AND backend_type = 'client backend'`
        );
      case 'disconnectPhone':
        return phones[fault.phoneIndex]!.reconnectAfter(fault.durationMs);
    }
  }
}
