import { Inject, Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { SignedTextSender } from '../commands/signed-text-sender.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database, type Transaction } from '../database/database.js';
import {
  memberships,
  panels,
  type PanelRow,
} from '../database/schema/index.js';
import { cacheStatement } from '../database/statements.js';
import { getMemberRooms, Publisher } from '../push/publisher.js';
import {
  createPanelNotFoundError,
  lockAccessiblePanel,
  type PanelAccess,
} from './panel-access.js';
import { mapPanel, panelViewColumns } from './panel-view.js';
import { PanelWriter } from './panel-writer.js';
import type { Panel, ZonesRequest } from './panels.dto.js';

const columnsWithRole = { ...panelViewColumns, role: memberships.role };
const isCallersMembership = eq(memberships.userId, sql.placeholder('userId'));

const selectPanels = cacheStatement(queries =>
  queries
    .select(columnsWithRole)
    .from(memberships)
    .innerJoin(panels, eq(panels.id, memberships.panelId))
    .where(isCallersMembership)
    .orderBy(memberships.joinedAt, panels.id)
    .prepare('select_panels')
);

const selectPanel = cacheStatement(queries =>
  queries
    .select(columnsWithRole)
    .from(memberships)
    .innerJoin(panels, eq(panels.id, memberships.panelId))
    .where(and(isCallersMembership, eq(panels.id, sql.placeholder('panelId'))))
    .prepare('select_panel')
);

@Injectable()
export class PanelsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly panelWriter: PanelWriter,
    private readonly publisher: Publisher,
    private readonly signedTextSender: SignedTextSender
  ) {}

  async listPanels(userId: string): Promise<Panel[]> {
    const rows = await selectPanels(this.database.queries).execute({ userId });
    return rows.map(row =>
      mapPanel(row, row.role, this.config.FIRMWARE_AVAILABLE_VERSION)
    );
  }

  async getPanel(userId: string, panelId: string): Promise<Panel> {
    const [row] = await selectPanel(this.database.queries).execute({
      userId,
      panelId,
    });
    if (!row) throw createPanelNotFoundError();
    return mapPanel(row, row.role, this.config.FIRMWARE_AVAILABLE_VERSION);
  }

  async replaceZones(
    access: PanelAccess,
    { zones }: ZonesRequest
  ): Promise<Panel> {
    const panel = await this.database.runTransaction(async transaction => {
      await lockAccessiblePanel(transaction.queries, access);
      return this.panelWriter.updatePanel(transaction, access.panelId, {
        zones: zones.toSorted((first, second) => first.zone - second.zone),
      });
    });
    return mapPanel(panel, 'owner', this.config.FIRMWARE_AVAILABLE_VERSION);
  }

  async deletePanel(access: PanelAccess): Promise<void> {
    await this.database.runTransaction(async transaction => {
      const panel = await lockAccessiblePanel(transaction.queries, access);
      await this.deleteLockedPanel(transaction, panel);
    });
  }

  /** Deletes the panel with all its data, and sends UNPAIR so that it stops reporting. */
  async deleteLockedPanel(
    transaction: Transaction,
    panel: PanelRow
  ): Promise<void> {
    const { queries } = transaction;
    const members = await queries
      .delete(memberships)
      .where(eq(memberships.panelId, panel.id))
      .returning();
    await queries.delete(panels).where(eq(panels.id, panel.id));

    this.publisher.publishEvent(
      transaction,
      getMemberRooms(members),
      'panel.removed',
      { panelId: panel.id }
    );
    this.signedTextSender.sendAfterCommit(transaction, panel, {
      type: 'unpair',
    });
  }
}
