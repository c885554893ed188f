import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

import { idColumn, orgIdColumn, timeColumn } from '../../core/database/columns';

/** Each row has a file in the media folder, named by its id. */
export const media = pgTable('media', {
  id: idColumn(),
  orgId: orgIdColumn(),
  contentType: text().notNull(),
  /** No record shows it, so it is not served. */
  removed: boolean().notNull().default(false),
  createdAt: timeColumn().notNull(),
});
