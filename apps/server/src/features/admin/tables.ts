import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { orgIdColumn, timeColumn } from '../../core/database/columns';

/** A user's one link from an invite or a reset. Using it deletes the row. */
export const passwordLinks = pgTable('password_links', {
  userId: uuid().primaryKey(),
  orgId: orgIdColumn(),
  tokenHash: text().notNull().unique('password_links_token_hash'),
  expiresAt: timeColumn().notNull(),
});
