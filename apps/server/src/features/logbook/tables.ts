import type { GuidedFix } from '@fault-tracker/contract';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  orgIdColumn,
  revisionColumn,
  timeColumn,
} from '../../core/database/columns';

export const logbookEntries = pgTable(
  'logbook_entries',
  {
    orgId: orgIdColumn(),
    id: uuid().notNull(),
    assetId: text().notNull(),
    alarmId: uuid(),
    authorId: uuid().notNull(),
    text: text().notNull(),
    photoUrls: text().array().notNull(),
    guidedPath: text().array().notNull(),
    guidedFix: jsonb().$type<GuidedFix>(),
    createdAt: timeColumn().notNull(),
    updatedAt: timeColumn().notNull(),
    /** When its author last changed the text or photos. */
    editedAt: timeColumn(),
    /** A deleted entry stays, emptied, so that phones learn of the deletion. */
    deleted: boolean().notNull().default(false),
    revision: revisionColumn(),
  },
  ({ orgId, id, createdAt, ...table }) => [
    primaryKey({ columns: [orgId, id] }),
    index().on(orgId, table.revision, id),
    index().on(orgId, createdAt, id),
    index().on(orgId, table.assetId, createdAt, id),
    index().on(orgId, table.authorId, createdAt, id),
    index().on(orgId, table.alarmId),
  ],
);
