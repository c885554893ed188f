import type { AlarmFilter } from '@fault-tracker/contract';
import { and, eq, gte, lte, type SQL, sql } from 'drizzle-orm';

import type { Reader } from '../../core/scope/reader';
import type { AssetSet } from './list-assets';
import { alarms } from './tables';

export interface AlarmQuery extends AlarmFilter {
  /** Keeps to the alarms behind the cursor. */
  after: SQL | undefined;
  limit: number;
}

/** A query for the newest `count` alarms of some kind, newest first. */
export type Newest = (count: number) => SQL;

/** Trying this many alarms takes as long as looking up those of one asset. */
const TRIES_PER_ASSET = 20;
/** Trying one alarm here takes as long as sending the database this many ids. */
const IDS_PER_TRY = 2;

export const newestOf = (found: SQL, count: number) =>
  sql`select * from (${found}) as found order by raised_at desc, id desc limit ${count}`;

const listOf = (assets: AssetSet) =>
  sql`select json_array_elements_text(${JSON.stringify(assets.ids())}::json)`;

/**
 * Finds the ids of the newest open or closed alarms without walking all of
 * them, as the planner would for a rare match. The alarms of many assets turn
 * up among the newest; those of a few are looked up.
 */
export class AlarmSearch {
  constructor(
    private readonly scope: Reader,
    private readonly query: AlarmQuery,
    private readonly state: SQL | undefined,
  ) {}

  /** The alarms that pass the filters on their own rows, and `more`. */
  where(more: SQL | undefined) {
    return this.#select(and(this.#filters(), more));
  }

  /** Each condition should pick a stretch of an index in the order of time. */
  merged(...stretches: (SQL | undefined)[]): Newest {
    return (count) => {
      const each = stretches.map(
        (stretch) => sql`(${newestOf(this.where(stretch), count)})`,
      );
      return newestOf(sql.join(each, sql` union all `), count);
    };
  }

  /** `kind` is the condition that the alarms of `newest` meet. */
  async find(
    assets: AssetSet | undefined,
    newest: Newest,
    kind?: SQL,
  ): Promise<string[]> {
    const { limit } = this.query;
    if (!assets) return this.#idsOf(newest(limit));
    const { size, share } = assets;
    if (size === 0) return [];

    const likelyTries = Math.ceil(limit / share);
    const few = Math.ceil(likelyTries * 1.5);
    if (few * IDS_PER_TRY < size) {
      const found = await this.#tryHere(assets, newest, few);
      if (found) return found;
    }
    if (likelyTries < size * TRIES_PER_ASSET) {
      const many = Math.max(likelyTries * 3, size * 2);
      const found = await this.#tryThere(assets, newest, many);
      if (found) return found;
    }
    // `is true` and `offset 0` keep the planner to the index by asset. For a
    // short period it would walk that period once for each asset.
    const passes = and(this.#filters(), kind) ?? sql`true`;
    const own = this.#select(
      sql`asset_id = wanted.asset and (${passes}) is true`,
    );
    const all = sql`select own.* from (${listOf(assets)}) as wanted (asset),
      lateral (${own} offset 0) as own`;
    return this.#idsOf(newestOf(all, limit));
  }

  /** For a condition that at most one alarm meets. */
  async findOne(assets: AssetSet | undefined, unique: SQL) {
    const found = await this.scope.rows<{ id: string; asset_id: string }>(
      this.where(unique),
    );
    return found.flatMap(({ id, asset_id }) =>
      !assets || assets.has(asset_id) ? id : [],
    );
  }

  /** Undefined when `count` alarms are not enough to tell. */
  async #tryHere(assets: AssetSet, newest: Newest, count: number) {
    const { limit } = this.query;
    const [row] = await this.scope.rows<
      Record<'ids' | 'assetIds', string[] | null>
    >(sql`
      select json_agg(id) as ids, json_agg(asset_id) as "assetIds"
      from (${newest(count)}) as newest`);
    const tried = row?.ids ?? [];
    const ids = tried
      .filter((_, place) => assets.has(row?.assetIds?.[place] ?? ''))
      .slice(0, limit);
    return ids.length === limit || tried.length < count ? ids : undefined;
  }

  /** The same, in the database, which stops when the page is full. */
  async #tryThere(assets: AssetSet, newest: Newest, count: number) {
    // A null says that the last of them was reached.
    const ids = await this.#idsOf(sql`
      select case when place < ${count} then id end as id
      from (select *, row_number() over () as place from (${newest(count)}) as newest) as tried
      where place = ${count} or asset_id in (${listOf(assets)})
      limit ${this.query.limit}`);
    return ids.every(Boolean) ? ids : undefined;
  }

  #filters() {
    const { severity, from, to, after } = this.query;
    return and(
      severity && eq(alarms.severity, severity),
      from ? gte(alarms.raisedAt, from) : undefined,
      to ? lte(alarms.raisedAt, to) : undefined,
      after,
    );
  }

  #select(condition: SQL | undefined) {
    return sql`select raised_at, id, asset_id from ${alarms}
      where ${this.scope.owns(alarms, and(this.state, condition))}`;
  }

  async #idsOf(found: SQL) {
    const [row] = await this.scope.rows<{ ids: string[] | null }>(
      sql`select json_agg(id) as ids from (${found}) as found`,
    );
    return row?.ids ?? [];
  }
}
