// Applies one verified report to its locked panel, in the caller's transaction.
import { Inject, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../clock/clock.js';
import { CommandLifecycle } from '../commands/command-lifecycle.js';
import { SignedTextSender } from '../commands/signed-text-sender.js';
import { CONFIG, type Config } from '../config/config.js';
import {
  IMPORT_PENDING,
  storeConfiguration,
} from '../configuration/configuration-writer.js';
import type { Queries, Transaction } from '../database/database.js';
import {
  commands,
  type CommandRow,
  type PanelRow,
} from '../database/schema/index.js';
import { EventWriter } from '../events/event-writer.js';
import { PanelWriter, type PanelChanges } from '../panels/panel-writer.js';
import type { Report } from '../protocol/index.js';
import {
  getNextPollTime,
  getUpgradeProgress,
} from '../supervision/deadlines.js';
import {
  findSequencesToRequest,
  isGapUnrecoverable,
  recordSequence,
} from './sequences.js';

/** Ignores a command of another panel: a panel can answer only its own. */
async function findAnsweredCommand(
  queries: Queries,
  panel: PanelRow,
  { reply }: Report
): Promise<CommandRow | undefined> {
  if (!reply) return undefined;
  const [command] = await queries
    .select()
    .from(commands)
    .where(
      and(eq(commands.id, reply.commandId), eq(commands.panelId, panel.id))
    );
  // Only a reply under the offered key resolves a pairing.
  return command?.type === 'pair' ? undefined : command;
}

@Injectable()
export class ReportApplier {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly clock: Clock,
    private readonly lifecycle: CommandLifecycle,
    private readonly panelWriter: PanelWriter,
    private readonly eventWriter: EventWriter,
    private readonly sender: SignedTextSender
  ) {}

  async applyReport(
    transaction: Transaction,
    panel: PanelRow,
    report: Report
  ): Promise<void> {
    const { queries } = transaction;
    const { sequence, at, reply, event } = report;
    if (!(await recordSequence(queries, panel, sequence)))
      return this.republishReport(transaction, panel, report);

    const command = await findAnsweredCommand(queries, panel, report);
    const error = reply?.error ?? null;
    const resolvedCommand =
      command &&
      (await this.lifecycle.resolveCommand(transaction, command.id, {
        status: error ? 'failed' : 'acked',
        error,
      }));
    // Also set after a timeout: the panel has applied the command all the same.
    const appliedCommand = error ? undefined : command;

    const payload = appliedCommand?.payload ?? {};
    const configuration = await storeConfiguration(
      queries,
      panel,
      report,
      payload
    );
    // A report that RESEND cannot recover may have changed the configuration.
    const needsImport = isGapUnrecoverable(panel.snapshotSequence, sequence);
    const view = await this.panelWriter.updatePanel(transaction, panel.id, {
      ...(needsImport && IMPORT_PENDING),
      ...configuration,
      ...this.getSnapshotChanges(
        { ...panel, ...configuration },
        report,
        appliedCommand
      ),
    });

    if (event)
      await this.eventWriter.insertEvent(transaction, view, {
        ...event,
        at,
        sequence,
      });
    if (configuration.numbersSequence)
      this.panelWriter.invalidateResource(transaction, view, 'numbers');
    if (configuration.schedulesSequence)
      this.panelWriter.invalidateResource(transaction, view, 'schedules');
    if (resolvedCommand)
      this.lifecycle.publishCommand(transaction, resolvedCommand);

    const sequences = await findSequencesToRequest(queries, panel, sequence);
    if (sequences.length > 0)
      this.sender.sendAfterCommit(transaction, panel, {
        type: 'resend',
        sequences,
      });
    if (needsImport)
      this.sender.sendAfterCommit(transaction, panel, {
        type: 'status',
        includeConfiguration: true,
      });
  }

  /**
   * Stores nothing. The gateway repeats a report that got no 200, and the first
   * attempt can have committed without publishing, as when its commit timed out.
   */
  private async republishReport(
    transaction: Transaction,
    panel: PanelRow,
    report: Report
  ): Promise<void> {
    const view = await this.panelWriter.republishPanel(transaction, panel.id);
    if (report.event)
      this.panelWriter.invalidateResource(transaction, view, 'events');
    const { queries } = transaction;
    const command = await findAnsweredCommand(queries, panel, report);
    if (command) this.lifecycle.publishCommand(transaction, command);
  }

  /** Returns no changes for a report that is older than the stored snapshot. */
  private getSnapshotChanges(
    panel: PanelRow,
    { sequence, at, snapshot }: Report,
    appliedCommand: CommandRow | undefined
  ): PanelChanges {
    if (sequence < panel.snapshotSequence) return {};
    const now = this.clock.getTime();
    const hasUpgradeProgress =
      snapshot.firmwareStatus !== panel.firmwareStatus ||
      appliedCommand?.type === 'firmware';
    return {
      ...snapshot,
      ...(hasUpgradeProgress &&
        getUpgradeProgress(snapshot.firmwareStatus, now)),
      snapshotSequence: sequence,
      lastSeenAt: at < now ? at : now,
      pollDeadlineAt: null,
      nextPollAt: getNextPollTime(
        { ...panel, ...snapshot },
        now,
        this.config.STATUS_POLL_INTERVAL_MIN
      ),
    };
  }
}
