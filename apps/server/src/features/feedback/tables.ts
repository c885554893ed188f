import type { Feedback } from '@fault-tracker/contract';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { orgIdColumn, timeColumn } from '../../core/database/columns';

export const feedback = pgTable(
  'feedback',
  {
    orgId: orgIdColumn(),
    id: uuid().notNull(),
    userId: uuid().notNull(),
    type: text().$type<Feedback['type']>().notNull(),
    text: text().notNull(),
    screenshotUrl: text(),
    appVersion: text().notNull(),
    device: text().notNull(),
    screen: text().notNull(),
    createdAt: timeColumn().notNull(),
  },
  ({ orgId, id, createdAt }) => [
    primaryKey({ columns: [orgId, id] }),
    index().on(orgId, createdAt, id),
  ],
);
