import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { EVENT_SOURCES, PANEL_EVENT_TYPES } from '../../protocol/messages.js';
import { CASCADE, instant } from './columns.js';
import { panels } from './panels.js';
import { users } from './users.js';

export const eventType = pgEnum('event_type', [
  ...PANEL_EVENT_TYPES,
  'offline',
]);
export const eventSource = pgEnum('event_source', EVENT_SOURCES);

/** The sequence numbers received. The primary key rejects a repeated report. */
export const reports = pgTable(
  'reports',
  {
    panelId: uuid('panel_id')
      .notNull()
      .references(() => panels.id, CASCADE),
    pairingId: uuid('pairing_id').notNull(),
    sequence: integer('sequence').notNull(),
  },
  table => [
    primaryKey({ columns: [table.panelId, table.pairingId, table.sequence] }),
  ]
);

export const events = pgTable(
  'events',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    panelId: uuid('panel_id')
      .notNull()
      .references(() => panels.id, CASCADE),
    type: eventType('type').notNull(),
    zone: integer('zone'),
    source: eventSource('source').notNull(),
    at: instant('at').notNull(),
    /** The report's sequence, which orders events within one second. */
    sequence: integer('sequence').notNull(),
    /** The user whose command caused the event. */
    userId: uuid('user_id').references(() => users.id, {
      onDelete: 'set null',
    }),
    /** The label of the stored number whose call or text caused the event. */
    callerLabel: text('caller_label'),
  },
  table => [
    index().on(table.panelId, table.at, table.sequence, table.id),
    index().on(table.panelId, table.type, table.at, table.sequence, table.id),
    index()
      .on(table.userId)
      .where(sql`user_id is not null`),
  ]
);

export type EventRow = typeof events.$inferSelect;
