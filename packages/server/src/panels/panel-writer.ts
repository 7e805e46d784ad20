import { Inject, Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Clock } from '../clock/clock.js';
import { CONFIG, type Config } from '../config/config.js';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { createNullablePlaceholder } from '../database/operators.js';
import { panels, role, type PanelRow } from '../database/schema/index.js';
import { cacheStatementVariants } from '../database/statements.js';
import { getMemberRooms, Publisher } from '../push/publisher.js';
import type { ServerEvents } from '../push/push.dto.js';
import { mapPanel, panelViewColumns, type PanelView } from './panel-view.js';

export type PanelChanges = Partial<Omit<PanelRow, 'id' | 'revision'>>;

const updateColumns = cacheStatementVariants(
  (queries, keys: (keyof PanelChanges)[]) =>
    queries
      .update(panels)
      .set({
        ...Object.fromEntries(
          keys.map(key => [key, createNullablePlaceholder(key, panels[key])])
        ),
        revision: sql`${panels.revision} + 1`,
      })
      .where(eq(panels.id, sql.placeholder('panelId')))
      .returning(panelViewColumns)
);

/** Every change that a phone can see goes through here. Callers hold the panel's lock. */
@Injectable()
export class PanelWriter {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly clock: Clock,
    private readonly publisher: Publisher
  ) {}

  /** Call it after any change of the panel's members or of its command in flight, too. */
  async updatePanel(
    transaction: Transaction,
    panelId: string,
    changes: PanelChanges = {}
  ): Promise<PanelView> {
    const statement = updateColumns(transaction.queries, changes);
    const panel = getOnlyRow(await statement.execute({ ...changes, panelId }));
    this.publishPanel(transaction, panel);
    return panel;
  }

  /** Publishes the panel as it is stored, with the same revision. */
  async republishPanel(
    transaction: Transaction,
    panelId: string
  ): Promise<PanelView> {
    const panel = getOnlyRow(
      await transaction.queries
        .select(panelViewColumns)
        .from(panels)
        .where(eq(panels.id, panelId))
    );
    this.publishPanel(transaction, panel);
    return panel;
  }

  /** Tells the members' phones to fetch `resource` again. */
  invalidateResource(
    transaction: Transaction,
    panel: PanelView,
    resource: ServerEvents['panel.invalidated']['resource']
  ): void {
    this.publisher.publishEvent(
      transaction,
      getMemberRooms(panel.members),
      'panel.invalidated',
      { panelId: panel.id, resource }
    );
  }

  private publishPanel(transaction: Transaction, panel: PanelView): void {
    const serverTime = this.clock.getTime().toISOString();
    for (const memberRole of role.enumValues) {
      const rooms = getMemberRooms(
        panel.members.filter(member => member.role === memberRole)
      );
      this.publisher.publishEvent(transaction, rooms, 'panel.changed', {
        panel: mapPanel(
          panel,
          memberRole,
          this.config.FIRMWARE_AVAILABLE_VERSION
        ),
        serverTime,
      });
    }
  }
}
