import { integer, pgTable } from 'drizzle-orm/pg-core';

import { orgIdColumn, timeColumn } from '../../core/database/columns';

/** An organisation's latest import. */
export const assetImports = pgTable('asset_imports', {
  orgId: orgIdColumn().primaryKey(),
  done: integer().notNull(),
  total: integer().notNull(),
  updatedAt: timeColumn().notNull(),
});
