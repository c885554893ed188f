import { RECENTLY_CLOSED, SEVERITIES } from '@fault-tracker/contract';
import { subDays } from 'date-fns/subDays';
import { and, desc, eq, gt, lt, or, sql, type SQL } from 'drizzle-orm';

import type { SyncStream } from '../../core/feature';
import type { Reader } from '../../core/scope/reader';
import type { Scope } from '../../core/scope/scope';
import {
  alarmIsClosed,
  alarmIsLive,
  alarmIsOpen,
  alarms,
} from '../alarms/tables';
import { ASSET_TABLES, readAssetRowsAfter } from '../assets/sync-rows';
import { published, readGuidesAfter } from '../guides/read-guides';
import { guides } from '../guides/tables';
import { logbookEntries } from '../logbook/tables';
import { unsentOrders } from '../work-orders/tables';
import type { Position } from './cursor';
import type { Records } from './streams';

/** So many of one kind fill a page: about two seconds on a weak signal. */
export const BACKFILL_ROWS = {
  openAlarms: 500,
  guides: 50,
  logbook: 500,
  assets: 5000,
  closedAlarms: 1000,
};

interface Range {
  /** The id of the last row sent. */
  after?: string;
  limit: number;
}

type Row = Records[keyof Records][number];

type BackfillStream = SyncStream<Range, Row[]> & {
  part: keyof Records;
  kind: keyof typeof BACKFILL_ROWS;
};

/** Ids begin with the time. As text, they keep the planner from walking all of history. */
async function newestFirst<Table extends typeof alarms | typeof logbookEntries>(
  scope: Reader,
  table: Table,
  where: SQL | undefined,
  { after, limit }: Range,
) {
  const id = sql`${table.id}::text`;
  return scope
    .select(table, and(where, after ? lt(id, after) : undefined))
    .orderBy(desc(id))
    .limit(limit);
}

/** Those closed lately, those still failing, and those whose work order is unsent. */
function isKeptThoughClosed(scope: Scope) {
  const cutoff = subDays(scope.now, RECENTLY_CLOSED.days).toISOString();
  const idsWhere = (where: SQL | undefined) =>
    sql`select id from ${alarms} where ${scope.owns(alarms, where)}`;
  return sql`${alarmIsClosed} and ${alarms.id} = any(array(
    (${idsWhere(and(alarmIsClosed, gt(alarms.closedAt, cutoff)))}
      order by closed_at desc limit ${RECENTLY_CLOSED.count})
    union ${idsWhere(alarmIsLive)}
    union ${idsWhere(sql`work_order_sync = 'failed'`)}
    union select id from ${unsentOrders} where ${scope.owns(unsentOrders)}))`;
}

/** The user's own entries, and those on open alarms. */
function isKeptEntry(scope: Reader, userId: string) {
  const { authorId, alarmId, deleted } = logbookEntries;
  const onOpenAlarm = sql`${alarmId} = any(array(
    select id from ${alarms} where ${scope.owns(alarms, alarmIsOpen)}))`;
  return and(eq(deleted, false), or(eq(authorId, userId), onOpenAlarm));
}

/**
 * What a first sync sends, the most urgent first. Every page also has the
 * changes since the one before, so a row that moves meanwhile is not lost.
 */
const STREAMS: BackfillStream[] = [
  ...SEVERITIES.map((severity): BackfillStream => ({
    kind: 'openAlarms',
    part: 'alarms',
    audience: 'organisation',
    tables: [alarms],
    read: (scope, range) =>
      newestFirst(
        scope,
        alarms,
        and(alarmIsOpen, eq(alarms.severity, severity)),
        range,
      ),
  })),
  {
    kind: 'guides',
    part: 'guides',
    audience: 'organisation',
    tables: [guides],
    read: async (scope, { after = '', limit }) =>
      (await readGuidesAfter(scope, after, limit)).map(published),
  },
  {
    kind: 'logbook',
    part: 'entries',
    audience: 'user',
    tables: [logbookEntries],
    read: (scope, range, userId) =>
      newestFirst(scope, logbookEntries, isKeptEntry(scope, userId), range),
  },
  {
    kind: 'assets',
    part: 'assets',
    audience: 'organisation',
    tables: ASSET_TABLES,
    read: (scope, { after = '', limit }) =>
      readAssetRowsAfter(scope, after, limit),
  },
  {
    kind: 'closedAlarms',
    part: 'alarms',
    audience: 'organisation',
    tables: [alarms],
    read: (scope, range) =>
      newestFirst(scope, alarms, isKeptThoughClosed(scope), range),
  },
];

function idOf(row: Row) {
  if (Array.isArray(row)) return row[0];
  return 'nodes' in row ? row.faultCode : row.id;
}

export const streamsLeftOf = (backfill: Position['backfill']) =>
  backfill ? STREAMS.slice(backfill.stream) : [];

/** Reads on, stream after stream, until a page is full. */
export async function readBackfill(
  start: Position['backfill'],
  read: (name: string, source: BackfillStream, range: Range) => Promise<Row[]>,
) {
  const chunks: Partial<Records>[] = [];
  let after = start?.after;
  let room = 1;
  for (const source of streamsLeftOf(start)) {
    const stream = STREAMS.indexOf(source);
    const size = BACKFILL_ROWS[source.kind];
    const count = Math.round(room * size);
    // One row more tells whether the stream goes on.
    const range = { after, limit: count + 1 };
    const rows = await read(`backfill ${stream}`, source, range);
    const sent = rows.slice(0, count);
    chunks.push({ [source.part]: sent });
    if (rows.length > count) {
      const last = sent.at(-1);
      return { chunks, backfill: { stream, after: last && idOf(last) } };
    }
    after = undefined;
    room = Math.max(0, room - sent.length / size);
  }
  return { chunks };
}
