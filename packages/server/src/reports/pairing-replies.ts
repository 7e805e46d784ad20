// Completes a pairing when the panel answers under the offered key.
import { Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';
import { Clock } from '../clock/clock.js';
import { CommandLifecycle } from '../commands/command-lifecycle.js';
import { SignedTextSender } from '../commands/signed-text-sender.js';
import { IMPORT_PENDING } from '../configuration/configuration-writer.js';
import {
  getOnlyRow,
  type Queries,
  type Transaction,
} from '../database/database.js';
import {
  commands,
  IS_PAIRING_IN_FLIGHT,
  memberships,
  pairingOffers,
  panels,
  type CommandRow,
  type PanelRow,
} from '../database/schema/index.js';
import { lockPanel } from '../panels/panel-access.js';
import {
  decodePanelMessage,
  type PanelSettings,
  type Report,
} from '../protocol/index.js';
import { SupervisionService } from '../supervision/supervision.service.js';
import { ReportApplier } from './report-applier.js';

/** Sequences restart with a pairing, and the lists are unknown until the next import. */
const RESET_BY_PAIRING = {
  snapshotSequence: 0,
  settingsSequence: 0,
  nameSequence: 0,
  siteTypeSequence: 0,
  numbersSequence: 0,
  schedulesSequence: 0,
  ...IMPORT_PENDING,
};

interface Offer {
  command: CommandRow;
  pairingKey: string;
}

type Acceptance = Report & { settings: PanelSettings };

@Injectable()
export class PairingReplies {
  constructor(
    private readonly clock: Clock,
    private readonly lifecycle: CommandLifecycle,
    private readonly supervision: SupervisionService,
    private readonly reportApplier: ReportApplier,
    private readonly sender: SignedTextSender
  ) {}

  /**
   * Returns false unless `text` answers a pairing in flight. `pairedPanel` is
   * the locked panel that holds `simNumber` now, if there is one.
   */
  async receiveReply(
    transaction: Transaction,
    simNumber: string,
    text: string,
    pairedPanel: PanelRow | undefined
  ): Promise<boolean> {
    const offer = await this.findOffer(transaction.queries, simNumber);
    const result = offer && decodePanelMessage(text, offer.pairingKey);
    if (!offer || !result?.ok) return false;

    const { message } = result;
    const reply = message.kind === 'report' ? message.reply : message;
    if (reply?.commandId !== offer.command.id) return false;

    if (reply.error) {
      const command = await this.lifecycle.resolveCommand(
        transaction,
        reply.commandId,
        { status: 'failed', error: reply.error }
      );
      if (command) this.lifecycle.publishCommand(transaction, command);
      return true;
    }
    if (message.kind !== 'report' || !message.settings) return false;
    const acceptance = { ...message, settings: message.settings };
    await this.completePairing(transaction, offer, acceptance, pairedPanel);
    return true;
  }

  /** Ignores an offer past its timeout, even before the sweep has expired it. */
  private async findOffer(
    queries: Queries,
    simNumber: string
  ): Promise<Offer | undefined> {
    const [offer] = await queries
      .select({ command: commands, pairingKey: pairingOffers.pairingKey })
      .from(commands)
      .innerJoin(pairingOffers, eq(pairingOffers.commandId, commands.id))
      .where(
        and(
          eq(commands.simNumber, simNumber),
          IS_PAIRING_IN_FLIGHT,
          gt(commands.expiresAt, this.clock.getTime())
        )
      );
    return offer;
  }

  private async completePairing(
    transaction: Transaction,
    offer: Offer,
    report: Acceptance,
    pairedPanel: PanelRow | undefined
  ): Promise<void> {
    const { queries } = transaction;
    const { id, panelId, simNumber } = offer.command;
    const previous = panelId ? await lockPanel(queries, panelId) : undefined;
    const command = await this.lifecycle.resolveCommand(transaction, id, {
      status: 'acked',
    });
    if (!command) return;

    if (pairedPanel && pairedPanel.id !== panelId) {
      await this.supervision.markPanelOffline(transaction, pairedPanel, {
        pairingKey: null,
        nextPollAt: null,
      });
    }
    if (previous && previous.simNumber !== simNumber)
      this.sender.sendAfterCommit(transaction, previous, { type: 'unpair' });

    const panel = previous
      ? await this.replacePairing(queries, previous, offer)
      : await this.insertPanel(queries, offer, report);
    await this.reportApplier.applyReport(transaction, panel, report);
    this.lifecycle.publishCommand(transaction, {
      ...command,
      panelId: panel.id,
    });
    // The first signed command makes the panel's provisional key final.
    this.sender.sendAfterCommit(transaction, panel, {
      type: 'status',
      includeConfiguration: true,
    });
  }

  private getPairingColumns({
    command,
    pairingKey,
  }: Offer): Pick<
    PanelRow,
    'simNumber' | 'pairingId' | 'pairingKey' | 'pairedAt'
  > {
    return {
      simNumber: command.simNumber,
      pairingId: command.id,
      pairingKey,
      pairedAt: this.clock.getTime(),
    };
  }

  private async replacePairing(
    queries: Queries,
    panel: PanelRow,
    offer: Offer
  ): Promise<PanelRow> {
    return getOnlyRow(
      await queries
        .update(panels)
        .set({ ...this.getPairingColumns(offer), ...RESET_BY_PAIRING })
        .where(eq(panels.id, panel.id))
        .returning()
    );
  }

  private async insertPanel(
    queries: Queries,
    offer: Offer,
    { snapshot, settings, at }: Acceptance
  ): Promise<PanelRow> {
    const { id: commandId, userId, payload } = offer.command;
    if (!payload?.name || !payload.siteType)
      throw new Error(`Pair command ${commandId} has no name or siteType`);

    const panel = getOnlyRow(
      await queries
        .insert(panels)
        .values({
          ...this.getPairingColumns(offer),
          ...snapshot,
          ...settings,
          name: payload.name,
          siteType: payload.siteType,
          lastSeenAt: at,
        })
        .returning()
    );
    await queries.insert(memberships).values({
      panelId: panel.id,
      userId,
      role: 'owner',
      joinedAt: panel.pairedAt,
    });
    await queries
      .update(commands)
      .set({ panelId: panel.id })
      .where(eq(commands.id, commandId));
    return panel;
  }
}
