import {
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { idColumn, orgIdColumn, timeColumn } from '../database/columns';

// Drizzle's own jsonb column would read the string "12" back as a number.
const jsonColumn = customType<{ data: unknown }>({
  dataType: () => 'jsonb',
  toDriver: (value) => JSON.stringify(value),
});

/** Each run that is under way, on any instance, holds a lease. */
export const jobLeases = pgTable('job_leases', {
  id: idColumn(),
  orgId: orgIdColumn(),
  name: text().notNull(),
  renewedAt: timeColumn().notNull(),
});

/** The jobs that have not finished. */
export const jobs = pgTable(
  'jobs',
  {
    orgId: orgIdColumn(),
    name: text().notNull(),
    key: text().notNull(),
    data: jsonColumn(),
    dueAt: timeColumn().notNull(),
    /** When its delay began. A job for a fixed time has none. */
    delayedAt: timeColumn(),
    failures: integer().notNull().default(0),
    leaseId: uuid().references(() => jobLeases.id, { onDelete: 'set null' }),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.name, table.key] }),
    index().on(table.orgId, table.name, table.dueAt),
    index().on(table.leaseId),
  ],
);
