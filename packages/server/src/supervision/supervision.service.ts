// Acts on the panel deadlines that have passed.
import { Injectable } from '@nestjs/common';
import { lte } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { Clock } from '../clock/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { panels, type PanelRow } from '../database/schema/index.js';
import { EventWriter } from '../events/event-writer.js';
import { PanelWriter, type PanelChanges } from '../panels/panel-writer.js';

const BATCH_SIZE = 50;

@Injectable()
export class SupervisionService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly panelWriter: PanelWriter,
    private readonly eventWriter: EventWriter
  ) {}

  async expirePolls(): Promise<void> {
    await this.forEachOverduePanel(
      panels.pollDeadlineAt,
      (transaction, panel) => this.markPanelOffline(transaction, panel)
    );
  }

  async expireUpgrades(): Promise<void> {
    await this.forEachOverduePanel(
      panels.firmwareDeadlineAt,
      (transaction, panel) =>
        this.panelWriter.updatePanel(transaction, panel.id, {
          firmwareDeadlineAt: null,
          isFirmwareStalled: true,
        })
    );
  }

  /** Sets the state of a locked panel to unknown and logs an offline event. */
  async markPanelOffline(
    transaction: Transaction,
    panel: PanelRow,
    otherChanges: PanelChanges = {}
  ): Promise<void> {
    const view = await this.panelWriter.updatePanel(transaction, panel.id, {
      ...otherChanges,
      state: 'unknown',
      delayEndsAt: null,
      pollDeadlineAt: null,
    });
    // Whole seconds, like a panel's time, so that the next report sorts after it.
    const at = new Date(this.clock.getTime());
    at.setUTCMilliseconds(0);
    await this.eventWriter.insertEvent(transaction, view, {
      type: 'offline',
      zone: null,
      source: 'panel',
      commandId: null,
      callerNumber: null,
      at,
      sequence: panel.snapshotSequence,
    });
  }

  private async forEachOverduePanel(
    deadline: PgColumn,
    handlePanel: (transaction: Transaction, panel: PanelRow) => Promise<unknown>
  ): Promise<void> {
    await this.database.runTransaction(async transaction => {
      const overduePanels = await transaction.queries
        .select()
        .from(panels)
        .where(lte(deadline, this.clock.getTime()))
        .limit(BATCH_SIZE)
        .for('no key update', { skipLocked: true });
      for (const panel of overduePanels) await handlePanel(transaction, panel);
    });
  }
}
