import type { MmsSettings } from '@fault-tracker/contract/admin';
import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { orgIdColumn, timeColumn } from '../../core/database/columns';

/** No row means no maintenance system. */
export const maintenanceSystems = pgTable('maintenance_systems', {
  orgId: orgIdColumn().primaryKey(),
  settings: jsonb().$type<Exclude<MmsSettings, { type: 'none' }>>().notNull(),
  encryptedSecret: text().notNull(),
});

/** By alarm id. With no job, an order waits for a manual retry or for its close. */
export const unsentOrders = pgTable(
  'unsent_orders',
  {
    orgId: orgIdColumn(),
    id: uuid().notNull(),
    /** Until then an earlier create may still commit, so no other goes out. */
    holdUntil: timeColumn(),
    /** The system that may have the order, although it has not said so. */
    sentTo: text(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);
