import type { MmsSettings } from '@fault-tracker/contract/admin';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

import { orgIdColumn, timeColumn } from '../../core/database/columns';
import { outboxColumns } from '../../core/jobs/outbox';

/** No row means no maintenance system. */
export const maintenanceSystems = pgTable('maintenance_systems', {
  orgId: orgIdColumn().primaryKey(),
  settings: jsonb().$type<Exclude<MmsSettings, { type: 'none' }>>().notNull(),
  encryptedSecret: text().notNull(),
});

/** By alarm id. With no `dueAt`, an order waits for a manual retry. */
export const unsentOrders = pgTable(
  'unsent_orders',
  {
    ...outboxColumns(),
    /** Set before a create goes out, and cleared with its outcome. */
    creating: boolean().notNull().default(false),
    /** Until then an earlier create may still commit, so no other goes out. */
    holdUntil: timeColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    index().on(table.orgId, table.dueAt),
  ],
);
