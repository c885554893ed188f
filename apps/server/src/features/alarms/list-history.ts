import { SEVERITIES } from '@fault-tracker/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { anyOf, contains } from '../../core/database/columns';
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
import { alarmIsClosed, alarms } from './tables';

/** Up to this many assets, reading each one's history is the quickest. */
const FEW_ASSETS = 1000;
/** Up to this many fault codes, their parts of the index are merged. */
const FEW_CODES = 8;
/** How many of the newest alarms are tried for each one that is wanted. */
const WINDOW_FACTOR = 50;
/** What the filters ask of an asset. */
const BRANCH_FIELDS = sql`org_id, id, level, type, name, ancestor_ids`;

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
      this.matching(and(onAsset, contains(assets.name, search))),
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
    const parts = this.indexParts(codes);
    if (!onAsset) {
      return codes && codes.length > FEW_CODES
        ? ((await this.amongNewest(parts, onCode)) ?? this.byCode(codes))
        : this.newestOf(this.newest(parts, this.query.limit));
    }

    const some = this.assetIds(onAsset);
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
    return (
      (await this.amongNewest(parts, onBoth)) ?? this.byAsset(some, onCode)
    );
  }

  /** With an area, only its branch of the tree is read. */
  private assetIds(condition: SQL) {
    const { areaId, assetId } = this.query;
    const own = (where: SQL) => this.scope.owns(assets, where);
    const source =
      areaId && !assetId
        ? sql`(
          with recursive branch as (
            select ${BRANCH_FIELDS} from ${assets} where ${own(eq(assets.id, areaId))}
            union all
            select child.* from branch, lateral (
              select ${BRANCH_FIELDS} from ${assets} where ${own(sql`parent_id = branch.id`)} offset 0
            ) as child where branch.level <> 'asset'
          ) select * from branch) as ${assets}`
        : assets;
    return sql`select id from ${source} where ${own(sql`level = 'asset' and ${condition}`)}`;
  }

  /** Undefined when the newest alarms are not enough to tell. */
  private async amongNewest(parts: SQL[], condition: SQL | undefined) {
    const size = this.query.limit * WINDOW_FACTOR;
    const fields = sql`raised_at, id, asset_id, fault_code`;
    const keys = await this.newestOf(sql`
      select raised_at, id from (${this.newest(parts, size, fields)}) as ${alarms}
      where ${condition}`);
    if (keys.length === this.query.limit) return keys;
    const full = await this.scope.rows(
      sql`select 1 from (${this.newest(parts, size)}) as newest offset ${size - 1}`,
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
      select code from codes where ${contains(sql`code`, text)}`);
    return rows.map(({ code }) => code);
  }

  /** The stretches of an index that are each in the order of time. */
  private indexParts(codes?: string[]): SQL[] {
    const bySeverity = this.severities().map((one) => eq(alarms.severity, one));
    if (!codes || codes.length > FEW_CODES) return bySeverity;
    return codes.flatMap((code) =>
      bySeverity.map((part) => sql`${part} and fault_code = ${code}`),
    );
  }

  private newest(parts: SQL[], count: number, fields = sql`raised_at, id`) {
    const sorted = parts.map(
      (part) => sql`(
        select ${fields} from ${alarms} where ${this.conditions(part)}
        ${NEWEST_FIRST} limit ${count})`,
    );
    return sql`select * from (${sql.join(sorted, sql` union all `)}) as parts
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
