// Sends the instructions that need no password: STATUS, RESEND and UNPAIR.
import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addSeconds, Clock, SECONDS_PER_MINUTE } from '../clock/clock.js';
import { BackgroundTasks } from '../common/background-tasks.js';
import type { Transaction } from '../database/database.js';
import type { PanelRow } from '../database/schema/index.js';
import { encodeCommand, type Instruction } from '../protocol/index.js';
import { PanelRelay } from '../relay/panel-relay.js';

const VALIDITY_SEC = 10 * SECONDS_PER_MINUTE;

type SignedInstruction = Exclude<Instruction, { password: string }>;

@Injectable()
export class SignedTextSender {
  constructor(
    private readonly clock: Clock,
    private readonly relay: PanelRelay,
    private readonly backgroundTasks: BackgroundTasks
  ) {}

  /** Sends nothing to a panel that is no longer paired. */
  async sendInstruction(
    { simNumber, pairingKey }: PanelRow,
    instruction: SignedInstruction,
    commandId: string = randomUUID()
  ): Promise<void> {
    if (!pairingKey) return;
    const expiresAt = addSeconds(this.clock.getTime(), VALIDITY_SEC);
    await this.relay.sendText({
      to: simNumber,
      text: encodeCommand({ commandId, expiresAt, instruction }, pairingKey),
      validitySec: VALIDITY_SEC,
    });
  }

  sendAfterCommit(
    transaction: Transaction,
    panel: PanelRow,
    instruction: SignedInstruction
  ): void {
    transaction.afterCommit(() =>
      this.backgroundTasks.runTask(`send ${instruction.type}`, () =>
        this.sendInstruction(panel, instruction)
      )
    );
  }
}
