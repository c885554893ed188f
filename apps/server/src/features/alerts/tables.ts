import type { Message, Severity } from '@fault-tracker/contract';
import {
  integer,
  json,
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

/** What people were told lately, for their open apps to fetch. */
export const messages = pgTable(
  'messages',
  {
    orgId: orgIdColumn(),
    id: uuid().notNull(),
    sentAt: timeColumn().notNull(),
    userIds: text().array().notNull(),
    severity: text().$type<Severity>().notNull(),
    alarmId: uuid(),
    notice: integer().notNull(),
    texts: json().$type<Message['texts']>().notNull(),
    revision: revisionColumn(),
  },
  ({ orgId, id }) => [primaryKey({ columns: [orgId, id] })],
);
