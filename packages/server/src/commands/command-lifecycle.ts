// The status changes of a command: pending, sent, then acked, failed or timedOut.
// A reply can beat the relay's answer, so each change is a conditional update.
import { Injectable } from '@nestjs/common';
import { and, eq, lte } from 'drizzle-orm';
import { addSeconds, Clock } from '../clock/clock.js';
import { Database, type Transaction } from '../database/database.js';
import {
  commands,
  IS_IN_FLIGHT,
  pairingOffers,
  type CommandRow,
} from '../database/schema/index.js';
import { Logger } from '../logging/logger.js';
import { createPanelNotFoundError, lockPanel } from '../panels/panel-access.js';
import { PanelWriter } from '../panels/panel-writer.js';
import { encodeCommand, type Instruction } from '../protocol/index.js';
import { getUserRoom, Publisher } from '../push/publisher.js';
import { PanelRelay, RelayError } from '../relay/panel-relay.js';
import { mapCommand, type Command } from './commands.dto.js';

const COMMAND_TIMEOUT_SEC = 60;
const PAIRING_TIMEOUT_SEC = 120;

type NewCommand = Pick<
  CommandRow,
  'panelId' | 'userId' | 'simNumber' | 'type' | 'payload'
>;

type Resolution = Pick<CommandRow, 'status'> &
  Partial<Pick<CommandRow, 'error'>>;

function getTimeoutSec(type: CommandRow['type']): number {
  return type === 'pair' ? PAIRING_TIMEOUT_SEC : COMMAND_TIMEOUT_SEC;
}

@Injectable()
export class CommandLifecycle {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly relay: PanelRelay,
    private readonly publisher: Publisher,
    private readonly panelWriter: PanelWriter,
    private readonly logger: Logger
  ) {}

  /** Returns undefined when a command that excludes this one is in flight. */
  async insertCommand(
    transaction: Transaction,
    newCommand: NewCommand
  ): Promise<CommandRow | undefined> {
    const createdAt = this.clock.getTime();
    const expiresAt = addSeconds(createdAt, getTimeoutSec(newCommand.type));
    const [command] = await transaction.queries
      .insert(commands)
      .values({ ...newCommand, createdAt, expiresAt })
      .onConflictDoNothing()
      .returning();
    if (command) await this.updateActiveCommand(transaction, command);
    return command;
  }

  /** Sends a committed command once, and returns it as it stands afterwards. */
  async sendCommand(
    command: CommandRow,
    instruction: Instruction,
    pairingKey: string
  ): Promise<Command> {
    const { id: commandId, expiresAt } = command;
    const sending = this.relay.sendText({
      to: command.simNumber,
      text: encodeCommand({ commandId, expiresAt, instruction }, pairingKey),
      validitySec: getTimeoutSec(command.type),
    });
    await this.recordRelayAnswer(command, sending);

    const [current] = await this.database.queries
      .select()
      .from(commands)
      .where(eq(commands.id, commandId));
    if (!current) throw createPanelNotFoundError();
    return mapCommand(current);
  }

  /** Marks `command` sent when `sending` resolves, and failed when it rejects. */
  async recordRelayAnswer(
    command: CommandRow,
    sending: Promise<void>
  ): Promise<void> {
    try {
      await sending;
    } catch (error) {
      this.logger.warn({ error, commandId: command.id }, 'Text was not sent');
      return this.resolveWithoutReply(command, {
        status: 'failed',
        error: error instanceof RelayError ? error.code : 'relayUnavailable',
      });
    }
    await this.database.runTransaction(async transaction => {
      const [sentCommand] = await transaction.queries
        .update(commands)
        .set({ status: 'sent' })
        .where(and(eq(commands.id, command.id), eq(commands.status, 'pending')))
        .returning();
      if (sentCommand) this.publishCommand(transaction, sentCommand);
    });
  }

  /**
   * Returns undefined when the command was already resolved. The caller holds
   * the panel's lock and updates the panel afterwards.
   */
  async resolveCommand(
    transaction: Transaction,
    commandId: string,
    resolution: Resolution
  ): Promise<CommandRow | undefined> {
    const { queries } = transaction;
    const [command] = await queries
      .update(commands)
      .set({ ...resolution, resolvedAt: this.clock.getTime() })
      .where(and(eq(commands.id, commandId), IS_IN_FLIGHT))
      .returning();
    if (command?.type === 'pair') {
      await queries
        .delete(pairingOffers)
        .where(eq(pairingOffers.commandId, commandId));
    }
    return command;
  }

  /** Publish after the panel: a phone that sees `acked` then has the new state. */
  publishCommand(transaction: Transaction, command: CommandRow): void {
    const rooms = [getUserRoom(command.userId)];
    const payload = mapCommand(command);
    this.publisher.publishEvent(transaction, rooms, 'command.changed', payload);
  }

  async expireCommands(): Promise<void> {
    const overdueCommands = await this.database.queries
      .select()
      .from(commands)
      .where(and(IS_IN_FLIGHT, lte(commands.expiresAt, this.clock.getTime())));
    for (const command of overdueCommands)
      await this.resolveWithoutReply(command, { status: 'timedOut' });
  }

  private async resolveWithoutReply(
    { id, panelId }: CommandRow,
    resolution: Resolution
  ): Promise<void> {
    await this.database.runTransaction(async transaction => {
      if (panelId) await lockPanel(transaction.queries, panelId);
      const command = await this.resolveCommand(transaction, id, resolution);
      if (!command) return;
      await this.updateActiveCommand(transaction, command);
      this.publishCommand(transaction, command);
    });
  }

  /** Every member sees an arm or disarm command as the panel's `activeCommand`. */
  private async updateActiveCommand(
    transaction: Transaction,
    { type, panelId }: CommandRow
  ): Promise<void> {
    if (panelId && (type === 'arm' || type === 'disarm'))
      await this.panelWriter.updatePanel(transaction, panelId);
  }
}
