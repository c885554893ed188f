import type { GuideDraft, OutcomeTally } from '@fault-tracker/contract';
import {
  boolean,
  index,
  integer,
  jsonb,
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

export const guides = pgTable(
  'guides',
  {
    orgId: orgIdColumn(),
    faultCode: text().notNull(),
    /** Null once deleted: the row stays, to tell the phones. */
    draft: jsonb().$type<GuideDraft>(),
    version: integer().notNull(),
    /** The sums of the counted outcomes, so that a read need not add them up. */
    tallies: jsonb().$type<OutcomeTally[]>().notNull(),
    revision: revisionColumn(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.faultCode] })],
);

export const actionOutcomes = pgTable(
  'action_outcomes',
  {
    orgId: orgIdColumn(),
    id: uuid().notNull(),
    faultCode: text().notNull(),
    actionId: text().notNull(),
    alarmId: uuid().notNull(),
    fixId: uuid(),
    /** Null where the result was taken back or corrected. */
    fixed: boolean(),
    /** False once a later outcome replaced it, or its action was removed. */
    counted: boolean().notNull(),
    occurredAt: timeColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    index('action_outcomes_action').on(
      table.orgId,
      table.faultCode,
      table.actionId,
      table.alarmId,
    ),
  ],
);
