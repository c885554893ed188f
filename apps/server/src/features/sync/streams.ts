import { RECENTLY_CLOSED, type AssetRow } from '@fault-tracker/contract';
import { subDays } from 'date-fns/subDays';
import {
  and,
  eq,
  gt,
  isNotNull,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { SyncStream } from '../../core/feature';
import type { Reader } from '../../core/scope/reader';
import type { Scope } from '../../core/scope/scope';
import {
  alarmIsClosed,
  alarmIsLive,
  alarmIsOpen,
  alarms,
} from '../alarms/tables';
import { ASSET_TABLES, readChangedAssetRows } from '../assets/sync-rows';
import { logbookEntries } from '../logbook/tables';
import { unsentOrders } from '../work-orders/tables';
import type { Bookmark, Bookmarks } from './cursor';

/** Small enough that one page does not hold up the embedded database. */
export const PAGE_ROWS = { alarms: 1000, logbook: 200, assets: 5000 };

/**
 * Where a stream is read from. Rows come in the order of their commits, so one
 * that changes between two pages moves ahead and is never passed over.
 */
interface Start {
  since: number;
  after?: Bookmark;
}

interface Chunk<Row> {
  rows: Row[];
  /** Set when there may be more. */
  last?: Bookmark;
}

export type PagedStream<Row> = SyncStream<Start, Chunk<Row>>;

type Revised = Record<'revision' | 'id', SQLWrapper>;

const from = ({ revision, id }: Revised, { since, after }: Start) =>
  after
    ? sql`(${revision}, ${id}) > (${after[0]}, ${after[1]})`
    : gt(revision, since);

function chunkOf<Row extends { revision: number; id: string }>(
  rows: Row[],
  limit: number,
): Chunk<Row> {
  const last = rows[limit - 1];
  return { rows, last: last && [last.revision, last.id] };
}

async function readAlarmsWhere(
  scope: Reader,
  where: SQL | undefined,
  order: SQL | PgColumn,
) {
  const rows = await scope
    .select(alarms, where)
    .orderBy(order, alarms.id)
    .limit(PAGE_ROWS.alarms);
  return chunkOf(rows, PAGE_ROWS.alarms);
}

// `+ 0` keeps the planner from walking all of history in revision order.
const unindexed = ({ revision, id }: Revised) => ({
  revision: sql`${revision} + 0`,
  id,
});
const firstAlarms = unindexed(alarms);

/** The live alarms for a first sync; afterwards, every alarm that changed. */
const readAlarms = (scope: Reader, start: Start) =>
  start.since === 0
    ? readAlarmsWhere(
        scope,
        and(alarmIsLive, from(firstAlarms, start)),
        firstAlarms.revision,
      )
    : readAlarmsWhere(scope, from(alarms, start), alarms.revision);

/** For a first sync: those closed lately, and those whose work order is unsent. */
function readPastAlarms(scope: Scope, start: Start) {
  const cutoff = subDays(scope.now, RECENTLY_CLOSED.days).toISOString();
  const recent = and(alarmIsClosed, gt(alarms.closedAt, cutoff));
  const kept = sql`${alarms.id} = any(array(
    (select id from ${alarms} where ${scope.owns(alarms, recent)}
      order by closed_at desc limit ${RECENTLY_CLOSED.count})
    union select id from ${alarms} where ${scope.owns(alarms, sql`work_order_sync = 'failed'`)}
    union select id from ${unsentOrders} where ${scope.owns(unsentOrders)}))`;
  return readAlarmsWhere(
    scope,
    and(kept, sql`not ${alarmIsLive}`, from(firstAlarms, start)),
    firstAlarms.revision,
  );
}

/** The user's own entries, and those on alarms that the phone has as current. */
async function readLogbook(scope: Reader, start: Start, userId: string) {
  const { authorId, alarmId, deleted } = logbookEntries;
  const order = start.since === 0 ? unindexed(logbookEntries) : logbookEntries;
  const own = eq(authorId, userId);
  const onOpenAlarm = sql`${alarmId} = any(array(
    select id from ${alarms} where ${scope.owns(alarms, alarmIsOpen)}))`;
  // An entry may change after its alarm has closed, while a phone still has it.
  // Any deletion is sent, since a screen may show an entry that it fetched.
  const wanted =
    start.since === 0
      ? and(eq(deleted, false), or(own, onOpenAlarm))
      : or(own, isNotNull(alarmId), eq(deleted, true));
  const rows = await scope
    .select(logbookEntries, and(wanted, from(order, start)))
    .orderBy(order.revision, logbookEntries.id)
    .limit(PAGE_ROWS.logbook);
  return chunkOf(rows, PAGE_ROWS.logbook);
}

async function readAssets(
  scope: Reader,
  start: Start,
): Promise<Chunk<AssetRow>> {
  const { rows, revision } = await readChangedAssetRows(
    scope,
    (table) => from(table, start),
    PAGE_ROWS.assets,
  );
  const last = rows[PAGE_ROWS.assets - 1];
  return { rows, last: last && [revision, last[0]] };
}

/** The streams that may need more than one page. */
export const PAGED_STREAMS = {
  alarms: { audience: 'organisation', tables: [alarms], read: readAlarms },
  pastAlarms: {
    audience: 'organisation',
    tables: [alarms],
    read: readPastAlarms,
  },
  logbook: { audience: 'user', tables: [logbookEntries], read: readLogbook },
  assets: { audience: 'organisation', tables: ASSET_TABLES, read: readAssets },
} satisfies Record<keyof Bookmarks, PagedStream<unknown>>;
