import { Injectable } from '@nestjs/common';
import { and, desc, eq, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { events, memberships, users } from '../database/schema/index.js';
import { checkAccess } from '../panels/panel-access.js';
import {
  encodeCursor,
  mapEvent,
  type EventPage,
  type EventQuery,
  type PanelEvent,
} from './events.dto.js';

@Injectable()
export class EventsService {
  constructor(private readonly database: Database) {}

  /** Returns one page of the user's events, newest first. */
  async listEvents(userId: string, query: EventQuery): Promise<EventPage> {
    const { panelId, limit } = query;
    const rows = await this.selectEvents(userId, query, limit + 1);
    // The query reads the user's own panels only, so any row proves access.
    if (panelId && rows.length === 0) {
      const access = { userId, panelId, requiredRole: 'member' } as const;
      await checkAccess(this.database.queries, access);
    }

    const items = rows.slice(0, limit);
    const lastItem = rows.length > limit ? items.at(-1) : undefined;
    return { items, nextCursor: lastItem ? encodeCursor(lastItem) : null };
  }

  /** Reads at most `rowCount` index entries per panel, however long its history is. */
  private async selectEvents(
    userId: string,
    { panelId, type, cursor }: EventQuery,
    rowCount: number
  ): Promise<PanelEvent[]> {
    const { queries } = this.database;
    const newestEvents = queries
      .select()
      .from(events)
      .where(
        and(
          eq(events.panelId, memberships.panelId),
          type && eq(events.type, type),
          cursor &&
            sql`(${events.at}, ${events.sequence}, ${events.id}) < (${cursor.at}, ${cursor.sequence}, ${cursor.id})`
        )
      )
      .orderBy(desc(events.at), desc(events.sequence), desc(events.id))
      .limit(rowCount)
      .as('event');

    const rows = await queries
      .select()
      .from(memberships)
      .crossJoinLateral(newestEvents)
      .leftJoin(users, eq(users.id, newestEvents.userId))
      .where(
        and(
          eq(memberships.userId, userId),
          panelId ? eq(memberships.panelId, panelId) : undefined
        )
      )
      .orderBy(
        desc(newestEvents.at),
        desc(newestEvents.sequence),
        desc(newestEvents.id)
      )
      .limit(rowCount);
    return rows.map(row => mapEvent(row.event, row.users?.displayName ?? null));
  }
}
