import type { NotificationSettings, Role } from '@fault-tracker/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  idColumn,
  orgIdColumn,
  revisionColumn,
  timeColumn,
} from '../../core/database/columns';

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    orgId: orgIdColumn(),
    /** Unique on the server, since signing in names no organisation. */
    email: text().notNull().unique(),
    displayName: text().notNull(),
    role: text().$type<Role>().notNull(),
    admin: boolean().notNull().default(false),
    /** The administrator's flag; `contractActive` is the operator's. */
    active: boolean().notNull().default(true),
    contractActive: boolean().notNull().default(true),
    language: text().notNull().default('en'),
    areaIds: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
    notifications: jsonb()
      .$type<NotificationSettings>()
      .notNull()
      .default({ critical: true, major: true, assigned: true }),
    offDutyUntil: timeColumn(),
    /** Null until an invitation is accepted. */
    passwordHash: text(),
    createdAt: timeColumn().notNull(),
    revision: revisionColumn(),
  },
  (table) => [index().on(table.orgId)],
);

/** One sign-in on one device. Deleting the row ends it at once. */
export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    orgId: orgIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Signed into its refresh tokens; the key alone cannot make one. */
    salt: text().notNull(),
    /** The number of the newest refresh token. */
    generation: integer().notNull().default(0),
    refreshedAt: timeColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    orgId: orgIdColumn(),
    userId: uuid().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: text().$type<'ios' | 'android'>().notNull(),
    allowsCriticalAlerts: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.orgId, table.userId),
    index().on(table.sessionId),
  ],
);

/** Recent sign-ins that did not succeed, counted under a hashed key. */
export const signInAttempts = pgTable('sign_in_attempts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: timeColumn().notNull(),
});

/** A user's one link from an invite or a reset. Using it deletes the row. */
export const passwordLinks = pgTable('password_links', {
  userId: uuid().primaryKey(),
  orgId: orgIdColumn(),
  tokenHash: text().notNull().unique('password_links_token_hash'),
  expiresAt: timeColumn().notNull(),
});
