import type { AssetRow, Guide } from '@fault-tracker/contract';
import { and, eq, gt, isNotNull, or, sql, type SQLWrapper } from 'drizzle-orm';

import type { SyncStream } from '../../core/feature';
import type { Reader, RowOf } from '../../core/scope/reader';
import { alarms } from '../alarms/tables';
import { ASSET_TABLES, readChangedAssetRows } from '../assets/sync-rows';
import { logbookEntries } from '../logbook/tables';
import type { Bookmark, Bookmarks } from './cursor';

/** Small enough that one page does not hold up the embedded database. */
export const PAGE_ROWS = { alarms: 1000, logbook: 200, assets: 5000 };

/** The parts of a page that may need more than one. */
export interface Records {
  alarms: RowOf<typeof alarms>[];
  entries: RowOf<typeof logbookEntries>[];
  assets: AssetRow[];
  guides: Guide[];
}

/**
 * Where a stream is read from. Rows come in the order of their commits, so one
 * that changes between two pages moves ahead and is never passed over.
 */
interface Start {
  since: number;
  after?: Bookmark;
}

/** `last` is set when there may be more. */
type Chunk = Partial<Records> & { last?: Bookmark };

type Revised = Record<'revision' | 'id', SQLWrapper>;

const from = ({ revision, id }: Revised, { since, after }: Start) =>
  after
    ? sql`(${revision}, ${id}) > (${after[0]}, ${after[1]})`
    : gt(revision, since);

const bookmarkOf = (row?: { revision: number; id: string }) =>
  row && ([row.revision, row.id] satisfies Bookmark);

async function readAlarms(scope: Reader, start: Start) {
  const rows = await scope
    .select(alarms, from(alarms, start))
    .orderBy(alarms.revision, alarms.id)
    .limit(PAGE_ROWS.alarms);
  return { alarms: rows, last: bookmarkOf(rows[PAGE_ROWS.alarms - 1]) };
}

async function readLogbook(scope: Reader, start: Start, userId: string) {
  const { authorId, alarmId, deleted, revision, id } = logbookEntries;
  // An entry may change after its alarm has closed, while a phone still has it.
  // Any deletion is sent, since a screen may show an entry that it fetched.
  const wanted = or(
    eq(authorId, userId),
    isNotNull(alarmId),
    eq(deleted, true),
  );
  const entries = await scope
    .select(logbookEntries, and(wanted, from(logbookEntries, start)))
    .orderBy(revision, id)
    .limit(PAGE_ROWS.logbook);
  return { entries, last: bookmarkOf(entries[PAGE_ROWS.logbook - 1]) };
}

async function readAssets(scope: Reader, start: Start): Promise<Chunk> {
  const { rows, revision } = await readChangedAssetRows(
    scope,
    (table) => from(table, start),
    PAGE_ROWS.assets,
  );
  const last = rows[PAGE_ROWS.assets - 1];
  return { assets: rows, last: last && [revision, last[0]] };
}

/** The changes that may need more than one page. */
export const PAGED_STREAMS: Record<
  keyof Bookmarks,
  SyncStream<Start, Chunk>
> = {
  alarms: { audience: 'organisation', tables: [alarms], read: readAlarms },
  logbook: { audience: 'user', tables: [logbookEntries], read: readLogbook },
  assets: { audience: 'organisation', tables: ASSET_TABLES, read: readAssets },
};
