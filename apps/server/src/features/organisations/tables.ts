import type { Contact, MmsType } from '@fault-tracker/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';

import {
  idColumn,
  orgIdColumn,
  revisionColumn,
  timeColumn,
} from '../../core/database/columns';

export const organisations = pgTable(
  'organisations',
  {
    orgId: orgIdColumn().primaryKey(),
    name: text().notNull(),
    /** The operator's flag; a user needs it and their own. */
    contractActive: boolean().notNull().default(true),
    demo: boolean().notNull().default(false),
    supportPhone: text().notNull().default(''),
    supportEmail: text().notNull().default(''),
    contacts: jsonb().$type<Contact[]>().notNull().default([]),
    mmsType: text().$type<MmsType>().notNull().default('none'),
    languages: text().array().notNull(),
    resolutionCodes: text().array().notNull(),
    createdAt: timeColumn().notNull(),
    revision: revisionColumn(),
  },
  (table) => [uniqueIndex('organisations_name').on(sql`lower(${table.name})`)],
);

/** Revoking a key deletes its row. */
export const feedKeys = pgTable('feed_keys', {
  id: idColumn(),
  orgId: orgIdColumn(),
  name: text().notNull(),
  keyHash: text().notNull().unique('feed_keys_key_hash'),
  createdAt: timeColumn().notNull(),
});
