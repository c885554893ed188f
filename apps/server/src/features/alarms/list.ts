import {
  type Alarm,
  type AlarmEvent,
  type AlarmFilter,
  type AlarmSummary,
  MAX_SUMMARISED_ALARMS,
  type Page,
  type PageQuery,
} from '@fault-tracker/contract';
import { and, eq, gte, sql } from 'drizzle-orm';
import * as z from 'zod';

import { decodeCursor, newestFirst, toPage } from '../../core/paging';
import { commaList } from '../../core/scope/bulk';
import { jsonFieldsOf } from '../../core/scope/json-fields';
import type { Reader, RowOf } from '../../core/scope/reader';
import { newestAlarmsQuery } from './list-query';
import { hasOverflowed } from './stamp-change';
import { readStoredAlarm } from './store';
import { toAlarm } from './stored-alarm';
import { alarmEvents, alarms } from './tables';

const ALARM_FIELDS = jsonFieldsOf(alarms);

export async function listAlarms(
  scope: Reader,
  { cursor, limit, ...filter }: AlarmFilter & PageQuery,
): Promise<Page<Alarm>> {
  const { where, order } = newestFirst(alarms.raisedAt, alarms.id, cursor);
  const newest = await newestAlarmsQuery(scope, filter, limit + 1, where);
  const isFound = sql`${alarms.id} = any(array(select id from ${newest} as newest))`;
  const rows = await scope.rowsAsJson<RowOf<typeof alarms>>(sql`
    select ${ALARM_FIELDS} from ${alarms} where ${scope.owns(alarms, isFound)}
    order by ${commaList(order)}`);
  return toPage(rows.map(toAlarm), limit, ({ raisedAt, id }) => [raisedAt, id]);
}

/** It stops at a limit, because the embedded database stores no alarm meanwhile. */
export async function summariseAlarms(
  scope: Reader,
  filter: AlarmFilter,
): Promise<AlarmSummary> {
  const most = MAX_SUMMARISED_ALARMS;
  const newest = await newestAlarmsQuery(scope, filter, most + 1);
  const [{ count = 0, mttrHours = null } = {}] = await scope.rows<
    Omit<AlarmSummary, 'isCutShort'>
  >(sql`
    select count(*), date_part('epoch',
      avg(closed_at - raised_at) filter (where place <= ${most})) / 3600 as "mttrHours"
    from (select *, row_number() over () as place from ${newest} as newest) as counted`);
  return { count: Math.min(count, most), mttrHours, isCutShort: count > most };
}

/** An alarm's whole history, in the order in which it was stored. */
export async function listAlarmEvents(
  scope: Reader,
  alarmId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<AlarmEvent>> {
  const first = decodeCursor(cursor, z.int32().min(0)) ?? 0;
  const alarm = await readStoredAlarm(scope, alarmId);
  const { position } = alarmEvents;
  const rest = and(eq(alarmEvents.alarmId, alarmId), gte(position, first));
  const events = hasOverflowed(alarm)
    ? (
        await scope
          .select(alarmEvents, rest)
          .orderBy(position)
          .limit(limit + 1)
      ).map(({ event }) => event)
    : alarm.events.slice(first);
  return toPage(events, limit, () => first + limit);
}
