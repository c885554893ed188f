import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { orgIdColumn, revisionColumn, timeColumn } from './database/columns';

/** One row that describes this database. */
export const installation = pgTable('installation', {
  only: boolean().primaryKey().default(true),
  /** Tells whether a server holds the key that this data was written with. */
  keyCheck: text().notNull(),
  /** A restore makes a new one, which ends every sync cursor. */
  epoch: uuid().notNull().defaultRandom(),
});

/** Every write transaction of an organisation starts by advancing its row. */
export const clocks = pgTable('clocks', {
  orgId: orgIdColumn().primaryKey(),
  revision: revisionColumn(),
  /** The revision at which each replicated table last changed. */
  tableRevisions: jsonb()
    .$type<Record<string, number>>()
    .notNull()
    .default(sql`'{}'`),
});

export const idempotencyRecords = pgTable(
  'idempotency_records',
  {
    orgId: orgIdColumn(),
    callerId: uuid().notNull(),
    key: text().notNull(),
    fingerprint: text().notNull(),
    /** Encrypted, since an answer may hold a feed key or an invitation. */
    answer: text().notNull(),
    createdAt: timeColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.callerId, table.key] }),
    index().on(table.orgId, table.createdAt),
  ],
);
