import { SEVERITIES } from '@fault-tracker/contract';
import { and, eq, ilike, type SQL, sql } from 'drizzle-orm';

import { anyOf } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import { assets } from '../assets/tables';
import {
  type AlarmKey,
  type AlarmSearch,
  assetConditions,
  containing,
  itsAssetMeets,
  KEY_FIELDS,
  NEWEST_FIRST,
  ownConditions,
} from './list-conditions';
import { alarmIsClosed, alarms } from './tables';

/** Up to this many assets, reading each one's history is the quickest. */
const FEW_ASSETS = 1000;
/** How many of the newest alarms are tried for each one that is wanted. */
const WINDOW_FACTOR = 50;

/**
 * Finds closed alarms without walking the whole history, as the planner would
 * for a rare match. What is common turns up among the newest alarms; what is
 * rare is looked up by its assets or fault codes.
 */
export class HistorySearch {
  constructor(
    private readonly scope: Reader,
    private readonly query: AlarmSearch,
  ) {}

  /** Keys that include the newest matches, in no order and maybe twice. */
  async keys(): Promise<AlarmKey[]> {
    const { search } = this.query;
    const onAsset = assetConditions(this.query);
    if (!search) return this.matching(onAsset);

    const codes = await this.faultCodesWith(search);
    const found = await Promise.all([
      this.matching(and(onAsset, ilike(assets.name, containing(search)))),
      codes.length > 0 ? this.matching(onAsset, codes) : [],
      this.newestOf(
        this.closedAlarms(
          eq(alarms.reference, search.toUpperCase()),
          onAsset && itsAssetMeets(this.scope, onAsset),
        ),
      ),
    ]);
    return found.flat();
  }

  private async matching(onAsset: SQL | undefined, codes?: string[]) {
    const onCode = codes && anyOf(alarms.faultCode, codes);
    if (!onAsset) {
      if (!codes) return this.newestOf(this.newest(this.query.limit));
      return (await this.amongNewest(onCode)) ?? this.byCode(codes);
    }

    const some = sql`select id from ${assets}
      where ${this.scope.owns(assets, onAsset)}`;
    const [{ ids = [] } = {}] = await this.scope.rows<{ ids: string[] }>(
      sql`select array(${some} limit ${FEW_ASSETS + 1}) as ids`,
    );
    if (ids.length === 0) return [];
    if (ids.length <= FEW_ASSETS) {
      return this.byAsset(
        sql`select unnest(${sql.param(ids)}::text[])`,
        onCode,
      );
    }
    const onBoth = and(onCode, itsAssetMeets(this.scope, onAsset));
    return (await this.amongNewest(onBoth)) ?? this.byAsset(some, onCode);
  }

  /** Undefined when the newest alarms are not enough to tell. */
  private async amongNewest(condition: SQL | undefined) {
    const size = this.query.limit * WINDOW_FACTOR;
    const window = this.newest(size, sql`raised_at, id, asset_id, fault_code`);
    const keys = await this.newestOf(
      sql`select raised_at, id from (${window}) as ${alarms} where ${condition}`,
    );
    if (keys.length === this.query.limit) return keys;
    const full = await this.scope.rows(
      sql`select 1 from (${this.newest(size)}) as newest offset ${size - 1}`,
    );
    return full.length === 0 ? keys : undefined;
  }

  private byAsset(ids: SQL, onCode: SQL | undefined) {
    const own = this.closedAlarms(sql`asset_id = wanted.asset`, onCode);
    // `offset 0` keeps the planner from turning the look-ups into one scan.
    return this.newestOf(
      sql`select raised_at, id from (${ids}) as wanted (asset), lateral (${own} offset 0) as own`,
    );
  }

  private byCode(codes: string[]) {
    const own = this.closedAlarms(sql`fault_code = code and severity = grade`);
    return this.newestOf(sql`
      select raised_at, id from unnest(${sql.param(codes)}::text[]) as code,
        unnest(${sql.param(this.severities())}::text[]) as grade,
        lateral (${own} ${NEWEST_FIRST} limit ${this.query.limit}) as own`);
  }

  /** Hops through the index from one fault code to the next. */
  private async faultCodesWith(text: string): Promise<string[]> {
    const next = (after?: SQL) => sql`
      select min(fault_code) from ${alarms}
      where ${this.scope.owns(alarms, and(alarmIsClosed, after))}`;
    const rows = await this.scope.rows<{ code: string }>(sql`
      with recursive codes (code) as (
        (${next()}) union all
        select (${next(sql`fault_code > code`)}) from codes where code is not null
      )
      select code from codes where code ilike ${containing(text)}`);
    return rows.map(({ code }) => code);
  }

  /** The index is by severity first, so its parts are merged. */
  private newest(count: number, fields = sql`raised_at, id`) {
    const parts = this.severities().map(
      (severity) => sql`(
        select ${fields} from ${alarms}
        where ${this.conditions(eq(alarms.severity, severity))}
        ${NEWEST_FIRST} limit ${count})`,
    );
    return sql`select * from (${sql.join(parts, sql` union all `)}) as parts
      ${NEWEST_FIRST} limit ${count}`;
  }

  private newestOf(keys: SQL) {
    return this.scope.rows<AlarmKey>(
      sql`select ${KEY_FIELDS} from (${keys}) as keys ${NEWEST_FIRST} limit ${this.query.limit}`,
    );
  }

  private closedAlarms(...more: (SQL | undefined)[]) {
    return sql`select raised_at, id from ${alarms} where ${this.conditions(...more)}`;
  }

  private conditions(...more: (SQL | undefined)[]) {
    return this.scope.owns(
      alarms,
      and(alarmIsClosed, ownConditions(this.query), ...more),
    );
  }

  private severities() {
    return this.query.severity ? [this.query.severity] : SEVERITIES;
  }
}
