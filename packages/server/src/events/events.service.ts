import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { events, memberships } from '../database/schema/index.js';
import { cacheStatementVariants } from '../database/statements.js';
import { checkAccess } from '../panels/panel-access.js';
import {
  encodeCursor,
  mapEvent,
  type EventPage,
  type EventQuery,
} from './events.dto.js';

type Filter = 'panelId' | 'type' | 'cursor';

const NEWEST_FIRST = [desc(events.at), desc(events.sequence), desc(events.id)];
const IS_AFTER_CURSOR = sql`(${events.at}, ${events.sequence}, ${events.id})
  < (${sql.placeholder('at')}, ${sql.placeholder('sequence')}, ${sql.placeholder('id')})`;

/** Reads at most `rowCount` index entries per panel, however long its history is. */
const selectEvents = cacheStatementVariants((queries, filters: Filter[]) => {
  const newestOfPanel = queries
    .select()
    .from(events)
    .where(
      and(
        eq(events.panelId, memberships.panelId),
        eq(events.type, sql.placeholder('type')).if(filters.includes('type')),
        IS_AFTER_CURSOR.if(filters.includes('cursor'))
      )
    )
    .orderBy(...NEWEST_FIRST)
    .limit(sql.placeholder('rowCount'))
    .as('events');

  return queries
    .select({
      ...getTableColumns(events),
      // A subquery runs for the returned rows only; a join would run before the limit.
      userName: sql<
        string | null
      >`(select display_name from users where id = events.user_id)`,
    })
    .from(memberships)
    .crossJoinLateral(newestOfPanel)
    .where(
      and(
        eq(memberships.userId, sql.placeholder('userId')),
        eq(memberships.panelId, sql.placeholder('panelId')).if(
          filters.includes('panelId')
        )
      )
    )
    .orderBy(...NEWEST_FIRST)
    .limit(sql.placeholder('rowCount'));
});

@Injectable()
export class EventsService {
  constructor(private readonly database: Database) {}

  /** Returns one page of the user's events, newest first. */
  async listEvents(userId: string, query: EventQuery): Promise<EventPage> {
    const { queries } = this.database;
    const { panelId, type, cursor, limit } = query;
    const rows = await selectEvents(queries, { panelId, type, cursor }).execute(
      { userId, panelId, type, ...cursor, rowCount: limit + 1 }
    );
    // The query reads the user's own panels only, so any row proves access.
    if (panelId && rows.length === 0)
      await checkAccess(queries, { userId, panelId, requiredRole: 'member' });

    const items = rows.slice(0, limit).map(row => mapEvent(row, row.userName));
    const lastItem = rows.length > limit ? items.at(-1) : undefined;
    return { items, nextCursor: lastItem ? encodeCursor(lastItem) : null };
  }
}
