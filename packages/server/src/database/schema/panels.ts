import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  FIRMWARE_STATUSES,
  PANEL_STATES,
  POWER_SOURCES,
} from '../../protocol/messages.js';
import { CASCADE, instant } from './columns.js';
import { users } from './users.js';

export const siteType = pgEnum('site_type', ['home', 'shop', 'office']);
export const panelState = pgEnum('panel_state', [...PANEL_STATES, 'unknown']);
export const powerSource = pgEnum('power_source', POWER_SOURCES);
export const firmwareStatus = pgEnum('firmware_status', FIRMWARE_STATUSES);
export const role = pgEnum('role', ['owner', 'member']);
export const contactKind = pgEnum('contact_kind', ['alarmCall', 'sms']);
export const scheduleAction = pgEnum('schedule_action', ['arm', 'disarm']);

export const panels = pgTable(
  'panels',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Increases with every change, so that a phone can discard an older copy. */
    revision: integer('revision').notNull().default(0),
    name: text('name').notNull(),
    siteType: siteType('site_type').notNull(),
    zones: jsonb('zones')
      .$type<{ zone: number; name: string }[]>()
      .notNull()
      .default([]),

    simNumber: text('sim_number').notNull(),
    /** The id of the pair command. Report sequences restart with each pairing. */
    pairingId: uuid('pairing_id').notNull(),
    /** Null once a newer pairing of the same SIM number displaces this panel. */
    pairingKey: text('pairing_key'),
    pairedAt: instant('paired_at').notNull(),

    state: panelState('state').notNull(),
    delayEndsAt: instant('delay_ends_at'),
    powerSource: powerSource('power_source').notNull(),
    backupMinutesLeft: integer('backup_minutes_left'),
    firmwareVersion: text('firmware_version').notNull(),
    firmwareStatus: firmwareStatus('firmware_status').notNull(),
    lastSeenAt: instant('last_seen_at').notNull(),

    exitDelaySec: integer('exit_delay_sec').notNull(),
    entryDelaySec: integer('entry_delay_sec').notNull(),
    sirenOn: boolean('siren_on').notNull(),
    timezone: text('timezone').notNull(),
    // Null until the panel has reported the list.
    alarmCallNumberCount: integer('alarm_call_number_count'),
    smsNumberCount: integer('sms_number_count'),
    scheduleCount: integer('schedule_count'),

    // The sequence of the report that last wrote each group of values; 0 for none.
    snapshotSequence: integer('snapshot_sequence').notNull().default(0),
    settingsSequence: integer('settings_sequence').notNull().default(0),
    nameSequence: integer('name_sequence').notNull().default(0),
    siteTypeSequence: integer('site_type_sequence').notNull().default(0),
    numbersSequence: integer('numbers_sequence').notNull().default(0),
    schedulesSequence: integer('schedules_sequence').notNull().default(0),

    nextPollAt: instant('next_poll_at'),
    lastPolledAt: instant('last_polled_at'),
    /** The state becomes unknown unless a new report arrives before this time. */
    pollDeadlineAt: instant('poll_deadline_at'),
    firmwareDeadlineAt: instant('firmware_deadline_at'),
    isFirmwareStalled: boolean('is_firmware_stalled').notNull().default(false),
  },
  table => [
    uniqueIndex('panels_paired_sim_number')
      .on(table.simNumber)
      .where(sql`pairing_key is not null`),
    index().on(table.nextPollAt),
    index()
      .on(table.pollDeadlineAt)
      .where(sql`poll_deadline_at is not null`),
    index()
      .on(table.firmwareDeadlineAt)
      .where(sql`firmware_deadline_at is not null`),
  ]
);

export const memberships = pgTable(
  'memberships',
  {
    panelId: uuid('panel_id')
      .notNull()
      .references(() => panels.id, CASCADE),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, CASCADE),
    role: role('role').notNull(),
    joinedAt: instant('joined_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.panelId, table.userId] }),
    index().on(table.userId),
  ]
);

export const invites = pgTable(
  'invites',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    panelId: uuid('panel_id')
      .notNull()
      .references(() => panels.id, CASCADE),
    invitedBy: uuid('invited_by')
      .notNull()
      .references(() => users.id, CASCADE),
    email: text('email').notNull(),
    code: text('code').notNull(),
    expiresAt: instant('expires_at').notNull(),
    usedAt: instant('used_at'),
  },
  table => [
    unique().on(table.panelId, table.email),
    index().on(table.email),
    index().on(table.invitedBy),
    index().on(table.expiresAt),
  ]
);

export const contactNumbers = pgTable(
  'contact_numbers',
  {
    panelId: uuid('panel_id')
      .notNull()
      .references(() => panels.id, CASCADE),
    kind: contactKind('kind').notNull(),
    slot: integer('slot').notNull(),
    number: text('number').notNull(),
    label: text('label').notNull(),
  },
  table => [primaryKey({ columns: [table.panelId, table.kind, table.slot] })]
);

export const schedules = pgTable(
  'schedules',
  {
    panelId: uuid('panel_id')
      .notNull()
      .references(() => panels.id, CASCADE),
    position: integer('position').notNull(),
    id: uuid('id').notNull(),
    days: integer('days').array().notNull(),
    time: text('time').notNull(),
    action: scheduleAction('action').notNull(),
    enabled: boolean('enabled').notNull(),
  },
  table => [primaryKey({ columns: [table.panelId, table.position] })]
);

export type PanelRow = typeof panels.$inferSelect;
export type Role = (typeof role.enumValues)[number];
export type InviteRow = typeof invites.$inferSelect;
