// Sends STATUS: to panels that have been silent, and on a user's refresh.
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, inArray, isNotNull, isNull, lte, or } from 'drizzle-orm';
import { addSeconds, Clock, SECONDS_PER_MINUTE } from '../clock/clock.js';
import { CommandLifecycle } from '../commands/command-lifecycle.js';
import { mapCommand, type Command } from '../commands/commands.dto.js';
import { SignedTextSender } from '../commands/signed-text-sender.js';
import { BackgroundTasks } from '../common/background-tasks.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database, type Transaction } from '../database/database.js';
import {
  memberships,
  panels,
  type CommandRow,
  type PanelRow,
} from '../database/schema/index.js';
import { checkAccess } from '../panels/panel-access.js';
import { findMissingSequences } from '../reports/sequences.js';
import { getPollDeadline, isImportPending } from './deadlines.js';

const MIN_USER_POLL_INTERVAL_SEC = 60;
/** Per sweep. It spreads the texts after downtime, and keeps row locks short. */
const MAX_SUPERVISION_POLL_COUNT = 50;

function createStatusInstruction(panel: PanelRow): {
  type: 'status';
  includeConfiguration: boolean;
} {
  return { type: 'status', includeConfiguration: isImportPending(panel) };
}

@Injectable()
export class StatusPollsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly lifecycle: CommandLifecycle,
    private readonly sender: SignedTextSender,
    private readonly backgroundTasks: BackgroundTasks
  ) {}

  async pollSilentPanels(): Promise<void> {
    await this.database.runTransaction(async transaction => {
      const duePanels = await transaction.queries
        .select()
        .from(panels)
        .where(lte(panels.nextPollAt, this.clock.getTime()))
        .orderBy(panels.nextPollAt)
        .limit(MAX_SUPERVISION_POLL_COUNT)
        .for('no key update', { skipLocked: true });
      for (const panel of duePanels) {
        await this.recordPoll(transaction, panel);
        const instruction = createStatusInstruction(panel);
        this.sender.sendAfterCommit(transaction, panel, instruction);
      }
    });
  }

  /** Skips each panel that was polled within the last minute. */
  async pollForUser(userId: string, panelId?: string): Promise<Command[]> {
    const { queries } = this.database;
    if (panelId)
      await checkAccess(queries, { userId, panelId, requiredRole: 'member' });

    const usersPanelIds = queries
      .select({ id: memberships.panelId })
      .from(memberships)
      .where(eq(memberships.userId, userId));
    const pollThreshold = addSeconds(
      this.clock.getTime(),
      -MIN_USER_POLL_INTERVAL_SEC
    );
    const isPollable = and(
      inArray(panels.id, panelId ? [panelId] : usersPanelIds),
      isNotNull(panels.pairingKey),
      or(isNull(panels.lastPolledAt), lte(panels.lastPolledAt, pollThreshold))
    );

    const candidates = await queries
      .select({ id: panels.id })
      .from(panels)
      .where(isPollable)
      .orderBy(panels.id);

    // One transaction per panel: an alarm would wait for a lock that is held for all of them.
    const commands: Command[] = [];
    for (const { id } of candidates) {
      const command = await this.database.runTransaction(async transaction => {
        const [panel] = await transaction.queries
          .select()
          .from(panels)
          .where(and(eq(panels.id, id), isPollable))
          .for('no key update');
        return panel && this.startUserPoll(transaction, panel, userId);
      });
      if (command) commands.push(mapCommand(command));
    }
    return commands;
  }

  private async startUserPoll(
    transaction: Transaction,
    panel: PanelRow,
    userId: string
  ): Promise<CommandRow | undefined> {
    await this.recordPoll(transaction, panel);
    const command = await this.lifecycle.insertCommand(transaction, {
      panelId: panel.id,
      userId,
      simNumber: panel.simNumber,
      type: 'status',
      payload: null,
    });
    if (!command) return undefined;

    const instruction = createStatusInstruction(panel);
    transaction.afterCommit(() =>
      this.backgroundTasks.runTask('send status', () =>
        this.lifecycle.recordRelayAnswer(
          command,
          this.sender.sendInstruction(panel, instruction, command.id)
        )
      )
    );
    return command;
  }

  /** Starts the poll's deadline, and repeats a RESEND whose answer never came. */
  private async recordPoll(
    transaction: Transaction,
    panel: PanelRow
  ): Promise<void> {
    const now = this.clock.getTime();
    const intervalSec =
      this.config.STATUS_POLL_INTERVAL_MIN * SECONDS_PER_MINUTE;
    const isDue = panel.nextPollAt !== null && panel.nextPollAt <= now;
    await transaction.queries
      .update(panels)
      .set({
        lastPolledAt: now,
        nextPollAt: isDue ? addSeconds(now, intervalSec) : panel.nextPollAt,
        pollDeadlineAt: getPollDeadline(panel, now),
      })
      .where(eq(panels.id, panel.id));

    const sequences = await findMissingSequences(transaction.queries, panel);
    if (sequences.length > 0) {
      const instruction = { type: 'resend', sequences } as const;
      this.sender.sendAfterCommit(transaction, panel, instruction);
    }
  }
}
