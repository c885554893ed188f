import {
  boolean,
  index,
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
    createdAt: timeColumn().notNull(),
    updatedAt: timeColumn().notNull(),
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
