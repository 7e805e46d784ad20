import { sql } from 'drizzle-orm';
import {
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { CommandPayload } from '../../commands/commands.dto.js';
import { PANEL_ERRORS } from '../../protocol/messages.js';
import { RELAY_ERROR_CODES } from '../../relay/panel-relay.js';
import { CASCADE, instant } from './columns.js';
import { panels } from './panels.js';
import { users } from './users.js';

export const commandType = pgEnum('command_type', [
  'pair',
  'arm',
  'disarm',
  'settings',
  'numbers',
  'schedules',
  'firmware',
  'status',
]);
export const commandStatus = pgEnum('command_status', [
  'pending',
  'sent',
  'acked',
  'failed',
  'timedOut',
]);
export const commandError = pgEnum('command_error', [
  ...RELAY_ERROR_CODES,
  ...PANEL_ERRORS,
]);

// Literal SQL: the planner uses a partial index only when it sees these constants.
export const IS_IN_FLIGHT = sql`status in ('pending', 'sent')`;
export const IS_ARMING_IN_FLIGHT = sql`type in ('arm', 'disarm') and ${IS_IN_FLIGHT}`;
export const IS_PAIRING_IN_FLIGHT = sql`type = 'pair' and ${IS_IN_FLIGHT}`;

export const commands = pgTable(
  'commands',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Null for a first pairing until the panel acknowledges it. */
    panelId: uuid('panel_id').references(() => panels.id, CASCADE),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, CASCADE),
    simNumber: text('sim_number').notNull(),
    type: commandType('type').notNull(),
    status: commandStatus('status').notNull().default('pending'),
    payload: jsonb('payload').$type<CommandPayload>(),
    error: commandError('error'),
    createdAt: instant('created_at').notNull(),
    expiresAt: instant('expires_at').notNull(),
    resolvedAt: instant('resolved_at'),
  },
  table => [
    uniqueIndex('commands_one_arming_in_flight')
      .on(table.panelId)
      .where(IS_ARMING_IN_FLIGHT),
    uniqueIndex('commands_one_change_in_flight')
      .on(table.panelId, table.type)
      .where(sql`type not in ('arm', 'disarm', 'status') and ${IS_IN_FLIGHT}`),
    uniqueIndex('commands_one_pairing_in_flight')
      .on(table.simNumber)
      .where(IS_PAIRING_IN_FLIGHT),
    index().on(table.expiresAt).where(IS_IN_FLIGHT),
    index().on(table.panelId, table.createdAt),
    index().on(table.userId),
    index().on(table.createdAt),
  ]
);

/** The key that a pair command in flight has offered to its panel. */
export const pairingOffers = pgTable('pairing_offers', {
  commandId: uuid('command_id')
    .primaryKey()
    .references(() => commands.id, CASCADE),
  pairingKey: text('pairing_key').notNull(),
});

export type CommandRow = typeof commands.$inferSelect;
