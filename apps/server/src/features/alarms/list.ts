import {
  type Alarm,
  type AlarmEvent,
  type AlarmFilter,
  type Page,
  type PageQuery,
} from '@fault-tracker/contract';
import { and, eq, gte, or, sql } from 'drizzle-orm';
import * as z from 'zod';

import { anyOf, contains } from '../../core/database/columns';
import { decodeCursor, newestFirst, toPage } from '../../core/paging';
import type { Reader } from '../../core/scope/reader';
import { assets } from '../assets/tables';
import {
  type AlarmKey,
  type AlarmSearch,
  assetConditions,
  itsAssetMeets,
  KEY_FIELDS,
  NEWEST_FIRST,
  ownConditions,
} from './list-conditions';
import { HistorySearch } from './list-history';
import { hasOverflowed } from './stamp-change';
import { readStoredAlarm } from './store';
import { toAlarm } from './stored-alarm';
import { alarmEvents, alarmIsOpen, alarms } from './tables';

export async function listAlarms(
  scope: Reader,
  { cursor, limit, ...filter }: AlarmFilter & PageQuery,
): Promise<Page<Alarm>> {
  const after = newestFirst(alarms.raisedAt, alarms.id, cursor).where;
  const query = { ...filter, after, limit: limit + 1 };
  const isHistoric = filter.state === 'closed' || filter.state === 'historic';

  // Open ones first: one that is closed meanwhile is then found twice, not never.
  const found = isHistoric ? [] : await openKeys(scope, query);
  if (isHistoric || !filter.state) {
    found.push(...(await new HistorySearch(scope, query).keys()));
  }
  const keys = [...new Map(found.map((key) => [key.id, key])).values()].sort(
    (a, b) => (a.raisedAt + a.id < b.raisedAt + b.id ? 1 : -1),
  );
  const page = toPage(keys, limit, ({ raisedAt, id }) => [raisedAt, id]);

  const ids = page.items.map(({ id }) => id);
  const rows = await scope.select(alarms, anyOf(alarms.id, ids));
  const byId = new Map(rows.map((row) => [row.id, toAlarm(row)]));
  return { ...page, items: ids.flatMap((id) => byId.get(id) ?? []) };
}

/** Open alarms are few enough to be tried one by one. */
function openKeys(scope: Reader, query: AlarmSearch) {
  const { state, assetId, search } = query;
  const onAsset = assetConditions(query);
  const conditions = and(
    alarmIsOpen,
    state && state !== 'current' ? sql`state = ${state}` : undefined,
    assetId ? eq(alarms.assetId, assetId) : undefined,
    ownConditions(query),
    onAsset && itsAssetMeets(scope, onAsset),
    search
      ? or(
          eq(alarms.reference, search.toUpperCase()),
          contains(alarms.faultCode, search),
          itsAssetMeets(scope, contains(assets.name, search)),
        )
      : undefined,
  );
  return scope.rows<AlarmKey>(sql`
    select ${KEY_FIELDS} from ${alarms} where ${scope.owns(alarms, conditions)}
    ${NEWEST_FIRST} limit ${query.limit}`);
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
