import { isCurrent, type SyncPage } from '@fault-tracker/contract';
import DataLoader from 'dataloader';
import { getTableName } from 'drizzle-orm';
import { differenceBy, memoize } from 'es-toolkit';

import { iso } from '../../core/clock';
import type { SyncParts, SyncSource, SyncStream } from '../../core/feature';
import type { Runtime } from '../../core/runtime';
import type { OrgTable, RowOf } from '../../core/scope/reader';
import type { Scope } from '../../core/scope/scope';
import { clocks } from '../../core/tables';
import { readPlaceRows } from '../assets/sync-rows';
import { FEED_TABLES, readFeedHealth } from '../feed/health';
import { readBackfill, streamsLeftOf } from './backfill';
import { ReadCache } from './cache';
import {
  cursorOf,
  ownerOf,
  positionOf,
  type Bookmarks,
  type Position,
} from './cursor';
import { PAGED_STREAMS, type Records } from './streams';

/** How old a shared page's `serverTime` may be. */
const PAGE_AGE_MS = 250;
/** How late a feed's silence may show. */
const FEED_HEALTH_AGE_MS = 1000;

type Revisions = RowOf<typeof clocks>;
type StreamName = keyof typeof PAGED_STREAMS;

/** One phone's request, with the organisation's revisions just after it came. */
interface Pull extends Position {
  scope: Scope;
  userId: string;
  revisions: Revisions;
  nowMs: number;
  owner: string;
  reset: boolean;
}

const lastChangesOf = ({ revisions }: Pull, tables: OrgTable[]) =>
  tables.map((table) => revisions.tableRevisions[getTableName(table)] ?? 0);

const hasChanged = (pull: Pull, tables: OrgTable[]) =>
  pull.since === 0 ||
  lastChangesOf(pull, tables).some((revision) => revision > pull.since);

/** A round's first page reads what changed; the next, what has more. */
const dueStreamsOf = (pull: Pull) =>
  (Object.keys(PAGED_STREAMS) as StreamName[]).filter((name) =>
    pull.round
      ? pull.round.after[name]
      : pull.since > 0 && hasChanged(pull, PAGED_STREAMS[name].tables),
  );

const joined = (chunks: Partial<Records>[]): Records => ({
  alarms: chunks.flatMap((chunk) => chunk.alarms ?? []),
  entries: chunks.flatMap((chunk) => chunk.entries ?? []),
  assets: chunks.flatMap((chunk) => chunk.assets ?? []),
  guides: chunks.flatMap((chunk) => chunk.guides ?? []),
});

/** Builds the answers of GET /sync, reading only the tables that changed. */
export class PageReader {
  readonly #cache = new ReadCache();

  /** Requests that come together share one read for each organisation. */
  readonly #revisions = new DataLoader<Scope, Revisions>(
    (scopes) => {
      const read = memoize(
        (scope: Scope) => scope.get(clocks, undefined, 'Organisation'),
        { getCacheKey: ({ orgId }) => orgId },
      );
      return Promise.all(scopes.map((scope) => read(scope)));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );

  constructor(
    private readonly runtime: Pick<Runtime, 'epoch' | 'services'>,
    private readonly sources: SyncSource[],
  ) {}

  async read(scope: Scope, userId: string, cursor?: string): Promise<SyncPage> {
    const revisions = await this.#revisions.load(scope);
    const nowMs = this.runtime.services.clock.now();
    const owner = ownerOf(
      this.runtime.epoch,
      scope.orgId,
      this.runtime.services.config,
    );
    const position = cursor
      ? positionOf(cursor, owner, revisions.revision, nowMs)
      : undefined;
    const reset = Boolean(cursor) && !position;
    const pull = {
      ...(position ?? { since: 0, backfill: { stream: 0 } }),
      scope,
      userId,
      revisions,
      nowMs,
      owner,
      reset,
    };

    const sources = pull.round
      ? []
      : this.sources.filter(({ tables }) => hasChanged(pull, tables));
    const streams = dueStreamsOf(pull);
    const readPage = () => this.#readPage(pull, sources, streams);
    const isShared = [
      ...sources,
      ...streams.map((name) => PAGED_STREAMS[name]),
      ...streamsLeftOf(pull.backfill),
    ].every(({ audience }) => audience === 'organisation');
    if (!isShared) return readPage();
    const period = Math.floor(nowMs / PAGE_AGE_MS);
    return this.#cache.share(
      [scope.orgId, 'page', cursor, revisions.revision, period],
      readPage,
    );
  }

  /** Only what is meant for the whole organisation goes through the cache. */
  #readStream<From, Result>(
    pull: Pull,
    name: string | number,
    stream: SyncStream<From, Result>,
    from: From,
  ): Promise<Result> {
    const { scope, userId } = pull;
    if (stream.audience === 'user') return stream.read(scope, from, userId);
    return this.#cache.share(
      [scope.orgId, name, from, lastChangesOf(pull, stream.tables)],
      () => stream.read(scope, from),
    );
  }

  async #readPage(
    pull: Pull,
    sources: SyncSource[],
    streams: StreamName[],
  ): Promise<SyncPage> {
    const { since, round, revisions, nowMs, owner, reset } = pull;
    const parts: SyncParts = {};
    for (const source of sources) {
      const name = this.sources.indexOf(source);
      Object.assign(parts, await this.#readStream(pull, name, source, since));
    }
    const { removedGuides = [], guides = [], ...wholeParts } = parts;
    const { after, backfill, entries, ...records } = await this.#readRecords(
      pull,
      streams,
    );

    const upTo = round?.upTo ?? revisions.revision;
    const isOver = Object.values(after).every((bookmark) => !bookmark);
    const next = isOver ? { since: upTo } : { since, round: { upTo, after } };
    const hasAllChanges = isOver && upTo === revisions.revision;
    const [unsent] = streamsLeftOf(backfill);
    return {
      cursor: cursorOf(owner, { ...next, backfill }, nowMs),
      hasMore: !hasAllChanges || !!unsent,
      hasAllAlarms: hasAllChanges && unsent?.kind !== 'openAlarms',
      reset,
      serverTime: iso(nowMs),
      feed: await this.#readFeedHealth(pull),
      ...wholeParts,
      ...records,
      guides: [...records.guides, ...guides],
      logbook: entries.filter((entry) => !entry.deleted),
      removed: {
        guides: removedGuides,
        logbook: entries.filter((entry) => entry.deleted).map(({ id }) => id),
      },
    };
  }

  #readFeedHealth(pull: Pull) {
    const { feedSilenceMs } = this.runtime.services.config;
    const period = Math.floor(pull.nowMs / FEED_HEALTH_AGE_MS);
    return this.#cache.share(
      [pull.scope.orgId, 'feed', period, lastChangesOf(pull, FEED_TABLES)],
      () => readFeedHealth(pull.scope, iso(pull.nowMs), feedSilenceMs),
    );
  }

  async #readRecords(pull: Pull, due: StreamName[]) {
    const { scope, since, round } = pull;
    const after: Bookmarks = {};
    const changes = [];
    for (const name of due) {
      const start = { since, after: round?.after[name] };
      const chunk = await this.#readStream(
        pull,
        name,
        PAGED_STREAMS[name],
        start,
      );
      after[name] = chunk.last;
      changes.push(chunk);
    }
    const { chunks, backfill } = await readBackfill(pull.backfill, (...read) =>
      this.#readStream(pull, ...read),
    );
    const records = joined([...chunks, ...changes]);

    // Until the phone has the register, an open alarm brings its own place.
    const open = backfill ? records.alarms.filter(isCurrent) : [];
    if (open.length > 0) {
      const ids = open.map(({ assetId }) => assetId);
      const places = await readPlaceRows(scope, ids);
      records.assets.push(
        ...differenceBy(places, records.assets, ([id]) => id),
      );
    }
    return { ...records, after, backfill };
  }
}
