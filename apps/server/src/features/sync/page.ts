import type { FeedHealth, SyncPage } from '@fault-tracker/contract';
import { getTableName } from 'drizzle-orm';

import type { SyncSource } from '../../core/feature';
import { freshReads } from '../../core/fresh-reads';
import type { Runtime } from '../../core/runtime';
import type { OrgTable, Reader, RowOf } from '../../core/scope/reader';
import { clocks } from '../../core/tables';
import { users } from '../accounts/tables';
import { readUser } from '../accounts/users';
import { alarms } from '../alarms/tables';
import { ASSET_TABLES, readAssetRows } from '../assets/sync-rows';
import { FEED_TABLES, readFeedHealth } from '../feed/health';
import { logbookEntries } from '../logbook/tables';
import {
  cursorOf,
  ownerOf,
  positionOf,
  type Bookmarks,
  type Position,
} from './cursor';
import { sharedResults } from './shared-reads';
import {
  readAlarms,
  readAssets,
  readLogbook,
  readPastAlarms,
  type Chunk,
  type Start,
} from './streams';

type Clock = RowOf<typeof clocks>;

/** The organisation as it was just after some requests had come. */
interface Moment {
  clock: Clock;
  feed: FeedHealth;
  /** By cursor: the pages that hold nothing of any one user's. */
  commonPages: Map<string | undefined, Promise<SyncPage>>;
}

/** One phone's request. */
interface Pull extends Position, Moment {
  scope: Reader;
  userId: string;
  owner: string;
  reset: boolean;
}

const lastChangeOf = (clock: Clock, table: OrgTable) =>
  clock.tableRevisions[getTableName(table)] ?? 0;

const hasChanged = ({ since, clock }: Pull, table: OrgTable) =>
  since === 0 || lastChangeOf(clock, table) > since;

const isPersonal = (pull: Pull) =>
  pull.round !== undefined ||
  [users, logbookEntries].some((table) => hasChanged(pull, table));

/** Builds the answers of GET /sync, reading only the tables that changed. */
export class PageReader {
  readonly #shared = sharedResults();
  readonly #fresh = freshReads<Moment>();

  constructor(
    private readonly runtime: Pick<Runtime, 'epoch' | 'services'>,
    private readonly sources: SyncSource[],
  ) {}

  async read(
    scope: Reader,
    userId: string,
    cursor?: string,
  ): Promise<SyncPage> {
    const moment = await this.#fresh(scope.orgId, () =>
      this.#readMoment(scope),
    );
    const known = moment.commonPages.get(cursor);
    if (known) return known;

    const owner = ownerOf(this.runtime.epoch, scope.orgId);
    const position = cursor
      ? positionOf(cursor, owner, moment.clock.revision)
      : undefined;
    const reset = Boolean(cursor) && !position;
    const pull = {
      since: 0,
      ...position,
      ...moment,
      scope,
      userId,
      owner,
      reset,
    };
    const page = this.#readPage(pull);
    if (!isPersonal(pull)) moment.commonPages.set(cursor, page);
    return page;
  }

  async #readMoment(scope: Reader): Promise<Moment> {
    const clock = await scope.get(clocks, undefined, 'Organisation');
    const { feedSilenceMs } = this.runtime.services.config;
    const feed = await this.#shared(
      [scope.orgId, FEED_TABLES.map((table) => lastChangeOf(clock, table))],
      () => readFeedHealth(scope, feedSilenceMs),
    );
    return { clock, feed, commonPages: new Map() };
  }

  async #readPage(pull: Pull): Promise<SyncPage> {
    const { clock, feed, owner, reset } = pull;
    const {
      removedGuides = [],
      guides = [],
      ...wholeParts
    } = pull.round ? {} : await this.#readSmallParts(pull);
    const { after, entries, ...records } = await this.#readStreams(pull);

    const upTo = pull.round?.upTo ?? clock.revision;
    const isOver = Object.values(after).every((bookmark) => !bookmark);
    return {
      cursor: cursorOf(
        owner,
        isOver
          ? { since: upTo }
          : { since: pull.since, round: { upTo, after } },
      ),
      hasMore: !isOver || upTo < clock.revision,
      reset,
      serverTime: new Date().toISOString(),
      feed,
      ...wholeParts,
      ...records,
      guides,
      logbook: entries.filter((entry) => !entry.deleted),
      removed: {
        guides: removedGuides,
        logbook: entries.filter((entry) => entry.deleted).map(({ id }) => id),
      },
    };
  }

  async #readSmallParts(pull: Pull) {
    const { scope, since, clock, userId } = pull;
    const parts: Awaited<ReturnType<SyncSource['read']>> &
      Pick<SyncPage, 'user'> = {};
    if (hasChanged(pull, users)) parts.user = await readUser(scope, userId);
    for (const [index, source] of this.sources.entries()) {
      if (!source.tables.some((table) => hasChanged(pull, table))) continue;
      const key = [scope.orgId, index, since, clock.revision];
      Object.assign(
        parts,
        await this.#shared(key, () => source.read(scope, since)),
      );
    }
    return parts;
  }

  async #readStreams(pull: Pull) {
    const { scope, since, round, clock, userId } = pull;
    const after: Bookmarks = {};
    const next = async <Row>(
      name: keyof Bookmarks,
      tables: OrgTable[],
      read: (
        scope: Reader,
        start: Start,
        userId: string,
      ) => Promise<Chunk<Row>>,
    ) => {
      const start = { since, after: round?.after[name] };
      if (
        round ? !start.after : !tables.some((table) => hasChanged(pull, table))
      )
        return [];
      const reader = name === 'logbook' ? userId : scope.orgId;
      const chunk = await this.#shared(
        [
          reader,
          name,
          start,
          tables.map((table) => lastChangeOf(clock, table)),
        ],
        () => read(scope, start, userId),
      );
      after[name] = chunk.last;
      return chunk.rows;
    };

    const live = await next('alarms', [alarms], readAlarms);
    const past =
      since === 0 ? await next('pastAlarms', [alarms], readPastAlarms) : [];
    const entries = await next('logbook', [logbookEntries], readLogbook);
    let assetRows = await next('assets', ASSET_TABLES, readAssets);

    // So that a large network's first page can already say what and where.
    if (since === 0 && !round && after.assets) {
      const missing = new Set(live.map(({ assetId }) => assetId));
      for (const [id] of assetRows) missing.delete(id);
      assetRows = [...assetRows, ...(await readAssetRows(scope, missing))];
    }
    return { after, entries, alarms: [...live, ...past], assets: assetRows };
  }
}
