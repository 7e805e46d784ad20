// Neither table references events: a foreign key would make the deletion of a
// panel check each of its events.
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Notification } from '../../push/push.dto.js';
import { CASCADE, instant } from './columns.js';
import { panels } from './panels.js';
import { sessions, users } from './users.js';

/** A notification that one phone has not acknowledged yet. */
export const deliveries = pgTable(
  'deliveries',
  {
    sessionId: uuid('session_id')
      .notNull()
      .references(() => sessions.id, CASCADE),
    notificationId: uuid('notification_id').notNull(),
    /** Null for a test alarm. */
    panelId: uuid('panel_id').references(() => panels.id, CASCADE),
    notification: jsonb('notification').$type<Notification>().notNull(),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.sessionId, table.notificationId] }),
    index().on(table.panelId),
    index().on(table.createdAt),
  ]
);

/** An email that is sent at `dueAt` unless one of the user's phones acknowledges first. */
export const escalations = pgTable(
  'escalations',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, CASCADE),
    notificationId: uuid('notification_id').notNull(),
    panelId: uuid('panel_id')
      .notNull()
      .references(() => panels.id, CASCADE),
    notification: jsonb('notification').$type<Notification>().notNull(),
    attemptCount: integer('attempt_count').notNull().default(0),
    createdAt: instant('created_at').notNull(),
    dueAt: instant('due_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.notificationId] }),
    index().on(table.panelId),
    index().on(table.dueAt),
  ]
);

export type EscalationRow = typeof escalations.$inferSelect;
