import { boolean, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import {
  orgIdColumn,
  revisionColumn,
  timeColumn,
} from '../../core/database/columns';

export const plannedWork = pgTable(
  'planned_work',
  {
    orgId: orgIdColumn(),
    id: uuid().notNull(),
    nodeId: text().notNull(),
    reason: text().notNull(),
    from: timeColumn('starts_at').notNull(),
    until: timeColumn('ends_at').notNull(),
    createdBy: uuid().notNull(),
    /** It has ended, and the faults that outlasted it have been alerted. */
    concluded: boolean().notNull().default(false),
    revision: revisionColumn(),
  },
  ({ orgId, id }) => [primaryKey({ columns: [orgId, id] })],
);
