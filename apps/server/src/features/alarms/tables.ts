import type {
  Alarm,
  AlarmEvent,
  AlarmState,
  Severity,
} from '@fault-tracker/contract';
import { sql, type SQLWrapper } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  orgIdColumn,
  revisionColumn,
  timeColumn,
} from '../../core/database/columns';
import type { Signals } from './spells';

/** What `digitsOf` gives for a work-order number, by which it is indexed. */
export const workOrderDigitsOf = (number: SQLWrapper) =>
  sql`regexp_replace(${number}, '[^0-9]', '', 'g')`;

/** A new alarm is in none of the indexes of history, which keeps storms fast. */
export const alarms = pgTable(
  'alarms',
  {
    orgId: orgIdColumn(),
    id: uuid().notNull(),
    reference: text().notNull(),
    assetId: text().notNull(),
    faultCode: text().notNull(),
    severity: text().$type<Severity>().notNull(),
    description: text().notNull(),
    source: text().$type<Alarm['source']>().notNull(),
    state: text().$type<AlarmState>().notNull(),
    occurrences: integer().notNull(),
    raisedAt: timeColumn().notNull(),
    acknowledgedAt: timeColumn(),
    clearedAt: timeColumn(),
    closedAt: timeColumn(),
    assigneeId: uuid(),
    resolutionCode: text(),
    resolutionNote: text(),
    workOrderId: text(),
    workOrderSync: text().$type<Alarm['workOrderSync']>().notNull(),
    workOrderAttempts: integer().notNull(),
    workOrderRetryAt: timeColumn(),
    workOrderError: text(),
    updatedAt: timeColumn().notNull(),
    events: jsonb().$type<AlarmEvent[]>().notNull(),
    eventCount: integer().notNull(),
    notice: integer().notNull(),
    alertedAt: timeColumn().notNull(),
    signals: jsonb().$type<Signals>().notNull(),
    revision: revisionColumn(),
  },
  ({ orgId, id, assetId, faultCode, severity, raisedAt, ...table }) => {
    const closed = sql`state = 'closed'`;
    return [
      primaryKey({ columns: [orgId, id] }),
      uniqueIndex('alarms_reference').on(table.reference),
      index('alarms_revision').on(orgId, table.revision, id),
      index('alarms_live')
        .on(orgId, assetId)
        .where(sql`state <> 'closed' or cleared_at is null`),
      index('alarms_open')
        .on(orgId, raisedAt, id)
        .where(sql`state <> 'closed'`),
      // These hold all that a list and its summary need, so neither reads rows.
      index('alarms_history')
        .on(orgId, raisedAt, id, assetId, severity, faultCode, table.closedAt)
        .where(closed),
      index('alarms_history_of_severity')
        .on(orgId, severity, raisedAt, id, assetId, table.closedAt)
        .where(closed),
      index('alarms_history_of_code')
        .on(orgId, faultCode, raisedAt, id, assetId, severity, table.closedAt)
        .where(closed),
      index('alarms_history_of_asset')
        .on(orgId, assetId, faultCode, raisedAt, severity, id, table.closedAt)
        .where(closed),
      index('alarms_history_of_assignee')
        .on(orgId, table.assigneeId, raisedAt, id, table.closedAt)
        .where(closed),
      // Its keys repeat, so it is small. The collation keeps it from other
      // queries, which would have to read rows through it.
      index('alarms_assets_of_severity')
        .on(orgId, severity, sql`${assetId} collate "C"`)
        .where(closed),
      index('alarms_work_order_digits')
        .on(orgId, workOrderDigitsOf(table.workOrderId))
        .where(sql`work_order_id is not null`),
      index('alarms_closed_at').on(orgId, table.closedAt).where(closed),
      index('alarms_work_order_unsent')
        .on(orgId, table.workOrderSync)
        .where(sql`work_order_sync in ('pending', 'failed')`),
    ];
  },
);

// Written out, not bound, so that the planner can match the partial indexes.
export const alarmIsOpen = sql`${alarms.state} <> 'closed'`;
export const alarmIsClosed = sql`${alarms.state} = 'closed'`;
/** Open, or closed but still failing. */
export const alarmIsLive = sql`(${alarmIsOpen} or ${alarms.clearedAt} is null)`;

/** The whole history of each alarm whose row no longer holds all of it. */
export const alarmEvents = pgTable(
  'alarm_events',
  {
    orgId: orgIdColumn(),
    alarmId: uuid().notNull(),
    position: integer().notNull(),
    event: jsonb().$type<AlarmEvent>().notNull(),
  },
  ({ orgId, alarmId, position }) => [
    primaryKey({ columns: [orgId, alarmId, position] }),
  ],
);

/** The spells of failure that have left an alarm's `signals`. */
export const settledSpells = pgTable(
  'settled_spells',
  {
    orgId: orgIdColumn(),
    alarmId: uuid().notNull(),
    startedAt: timeColumn().notNull(),
    clearedAt: timeColumn().notNull(),
  },
  ({ orgId, alarmId, startedAt }) => [
    primaryKey({ columns: [orgId, alarmId, startedAt] }),
  ],
);
