import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { CASCADE, instant } from './columns.js';

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  displayName: text('display_name').notNull(),
  createdAt: instant('created_at').notNull(),
});

/** One row per signed-in phone, which is also a push target. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, CASCADE),
    tokenHash: text('token_hash').notNull().unique(),
    deviceName: text('device_name').notNull(),
    createdAt: instant('created_at').notNull(),
    lastUsedAt: instant('last_used_at').notNull(),
  },
  table => [index().on(table.userId), index().on(table.lastUsedAt)]
);

export const signInChallenges = pgTable(
  'sign_in_challenges',
  {
    id: uuid('id').primaryKey(),
    email: text('email').notNull(),
    codeHash: text('code_hash').notNull(),
    attemptCount: integer('attempt_count').notNull().default(0),
    expiresAt: instant('expires_at').notNull(),
  },
  table => [index().on(table.expiresAt)]
);

/** Fixed-window counters. The key is hashed, so a row identifies nobody. */
export const rateLimits = pgTable(
  'rate_limits',
  {
    keyHash: text('key_hash').primaryKey(),
    hitCount: integer('hit_count').notNull(),
    expiresAt: instant('expires_at').notNull(),
  },
  table => [index().on(table.expiresAt)]
);

export type UserRow = typeof users.$inferSelect;
