import {
  type Alarm,
  type AlarmEvent,
  type AlarmFilter,
  type Page,
  type PageQuery,
} from '@fault-tracker/contract';
import { and, eq, gte, sql } from 'drizzle-orm';
import * as z from 'zod';

import { anyOf } from '../../core/database/columns';
import { decodeCursor, newestFirst, toPage } from '../../core/paging';
import { commaList } from '../../core/scope/bulk';
import { jsonFieldsOf } from '../../core/scope/json-fields';
import type { Reader, RowOf } from '../../core/scope/reader';
import type { Directories } from '../assets/directory';
import { wantedAssets } from './list-assets';
import { findClosed, findOpen } from './list-sources';
import type { PastSeverities } from './past-severities';
import { hasOverflowed } from './stamp-change';
import { readStoredAlarm } from './store';
import { toAlarm } from './stored-alarm';
import { alarmEvents, alarms } from './tables';

const ALARM_FIELDS = jsonFieldsOf(alarms);

/** What an instance keeps in memory for finding alarms. */
interface ListAids {
  directories: Directories;
  severities: PastSeverities;
}

export async function listAlarms(
  scope: Reader,
  { directories, severities }: ListAids,
  { cursor, limit, ...filter }: AlarmFilter & PageQuery,
): Promise<Page<Alarm>> {
  const { where, order } = newestFirst(alarms.raisedAt, alarms.id, cursor);
  const query = { ...filter, after: where, limit: limit + 1 };
  const wanted = await wantedAssets(scope, directories, filter);
  const isHistoric = filter.state === 'closed' || filter.state === 'historic';

  // Open ones first: one that is closed meanwhile is then found twice, not never.
  const ids = isHistoric ? [] : await findOpen(scope, query, wanted);
  if (isHistoric || !filter.state) {
    const filtered = await severities.narrow(
      scope,
      wanted.filtered,
      filter.severity,
    );
    const named = await severities.narrow(scope, wanted.named, filter.severity);
    ids.push(...(await findClosed(scope, query, { filtered, named })));
  }
  if (ids.length === 0) return { items: [], nextCursor: null };

  const rows = await scope.rowsAsJson<RowOf<typeof alarms>>(sql`
    select ${ALARM_FIELDS} from ${alarms}
    where ${scope.owns(alarms, anyOf(alarms.id, ids))}
    order by ${commaList(order)} limit ${query.limit}`);
  return toPage(rows.map(toAlarm), limit, ({ raisedAt, id }) => [raisedAt, id]);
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
