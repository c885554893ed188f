import type { Alert, Message, Severity } from '@fault-tracker/contract';
import {
  index,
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
import { outboxColumns } from '../../core/jobs/outbox';

export interface QueuedAlert extends Alert {
  assetId: string;
  /** News about an alarm that was closed already. */
  afterClose?: true;
}

/** The alerts of one write, kept until every phone has been sent them. */
export const alertBatches = pgTable(
  'alert_batches',
  {
    ...outboxColumns(),
    queuedAt: timeColumn().notNull(),
    alerts: json().$type<QueuedAlert[]>().notNull(),
    failedRounds: integer().notNull().default(0),
    /** By push token: the alarms that it has been sent, or all of them. */
    sent: json()
      .$type<Record<string, string[] | 'all'>>()
      .notNull()
      .default({}),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    index().on(table.orgId, table.dueAt),
  ],
);

export type AlertBatch = typeof alertBatches.$inferSelect;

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
