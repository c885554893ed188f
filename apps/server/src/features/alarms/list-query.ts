import {
  addToGroup,
  type AlarmFilter,
  digitsOf,
  isNumberOfAlarm,
  searchTextsOf,
  searchWordsOf,
  type Severity,
} from '@fault-tracker/contract';
import { and, eq, gte, lte, or, type SQL, sql } from 'drizzle-orm';

import { anyOf } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import { textsWithWords } from '../assets/search';
import { assets } from '../assets/tables';
import {
  alarmIsClosed,
  alarmIsOpen,
  alarms,
  workOrderDigitsOf,
} from './tables';

/**
 * The alarms of up to this many assets are looked up asset by asset. Those of
 * more turn up sooner among the newest.
 */
const FEW_ASSETS = 1000;

/** One way to match a search: a condition on the alarm, and words that its asset must have. */
interface Match {
  where?: SQL;
  assetWords: string[];
}

/**
 * A query for the `id`, `raised_at` and `closed_at` of the newest alarms that
 * pass a filter, newest first. `after` is the condition of a page's cursor.
 */
export async function newestAlarmsQuery(
  scope: Reader,
  filter: AlarmFilter,
  limit: number,
  after?: SQL,
): Promise<SQL> {
  const newest = (found: SQL) =>
    sql`(select * from (${found}) as found order by raised_at desc, id desc limit ${limit})`;

  // The more alarms are asked for, the longer they take to turn up.
  const few = Math.max(FEW_ASSETS, Math.ceil(limit / 3));

  const parts: SQL[] = [];
  for (const match of await matchesOf(scope, filter.search)) {
    const wanted = wantedAssetsQuery(scope, filter, match.assetWords);
    const passes = and(ownFilters(filter), after, match.where) ?? sql`true`;
    const select = (state: SQL | undefined, where: SQL) => sql`
      select id, raised_at, closed_at from ${alarms}
      where ${scope.owns(alarms, and(state, where))}`;
    // The planner cannot tell how many assets a text finds, so the query itself
    // chooses. `is true` and `offset 0` keep each half to its own index.
    const ofAssets = (state: SQL | undefined, ids: SQL) => {
      const oneByOne = sql`select own.* from wanted, unnest(ids) as asset,
        lateral (${select(state, sql`asset_id = asset and (${passes}) is true`)} offset 0) as own
        where cardinality(ids) <= ${few}`;
      const byAge = select(
        state,
        sql`${passes} and (select cardinality(ids) > ${few} from wanted)
          and (asset_id in (select unnest(ids) from wanted)) is true`,
      );
      return sql`(with wanted as materialized (${ids})
        ${newest(oneByOne)} union all ${newest(byAge)})`;
    };
    const found = statesOf(filter).map((state) => {
      if (!wanted) return newest(select(state, passes));
      const all = sql`select ids from asked`;
      const { severity } = filter;
      return ofAssets(
        state,
        severity && state === alarmIsClosed
          ? narrowedToSeverity(scope, all, severity)
          : all,
      );
    });
    parts.push(sql`(
      ${wanted && sql`with asked as materialized (select array(${wanted}) as ids)`}
      select * from (${sql.join(found, sql` union all `)}) as found)`);
  }
  return newest(sql.join(parts, sql` union `));
}

/** Open and closed alarms have indexes of their own, so each is asked for apart. */
function statesOf({ state }: AlarmFilter) {
  if (!state) return [alarmIsOpen, alarmIsClosed];
  if (state === 'historic' || state === 'closed') return [alarmIsClosed];
  if (state === 'current') return [alarmIsOpen];
  return [and(alarmIsOpen, eq(alarms.state, state))];
}

function ownFilters(filter: AlarmFilter) {
  const { severity, assetId, assigneeId, workOrderSync, from, to } = filter;
  return and(
    severity && eq(alarms.severity, severity),
    assetId ? eq(alarms.assetId, assetId) : undefined,
    assigneeId ? eq(alarms.assigneeId, assigneeId) : undefined,
    workOrderSync && eq(alarms.workOrderSync, workOrderSync),
    from ? gte(alarms.raisedAt, from) : undefined,
    to ? lte(alarms.raisedAt, to) : undefined,
  );
}

/**
 * Narrows an array of asset `ids` to those that have had a severity, if they
 * seldom had it. To find so few among the newest, all of history would be read.
 */
function narrowedToSeverity(scope: Reader, ids: SQL, severity: Severity) {
  const hasHad = sql`${alarmIsClosed} and severity = ${severity} and asset_id collate "C" = any(ids)`;
  return sql`
    select case when cardinality(had) > ${FEW_ASSETS} then ids
      else array(select distinct unnest(had)) end as ids
    from (${ids}) as asked, lateral (select array(
      select asset_id from ${alarms} where ${scope.owns(alarms, hasHad)}
      limit ${FEW_ASSETS + 1}) as had offset 0) as past`;
}

/** A query for the ids of the assets in question; undefined when all are. */
function wantedAssetsQuery(
  scope: Reader,
  { assetType, areaId }: AlarmFilter,
  words: string[],
) {
  const named =
    words.length > 0
      ? sql`select id from (${textsWithWords(scope, words)}) as texts`
      : undefined;
  if (!assetType && !areaId) return named;
  const passes = and(
    assetType && eq(assets.type, assetType),
    areaId
      ? sql`(${assets.id} = ${areaId} or ${assets.ancestorIds} @> array[${areaId}])`
      : undefined,
    named && sql`${assets.id} in (${named})`,
  );
  return sql`select id from ${assets} where ${scope.owns(assets, passes)}`;
}

/** Each word is in the asset's text or in the fault code, unless the search is a number. */
async function matchesOf(scope: Reader, search = ''): Promise<Match[]> {
  const words = searchWordsOf(search);
  if (words.length === 0) return [{ assetWords: [] }];
  const [codes, numbered] = await Promise.all([
    readFaultCodes(scope),
    findByNumber(scope, words),
  ]);

  const codesByWordsLeft = new Map<string, string[]>();
  searchTextsOf(codes).forEach((text, at) => {
    const left = words.filter((word) => !text.includes(word));
    if (left.length < words.length)
      addToGroup(codesByWordsLeft, left.join(' '), codes[at] ?? '');
  });
  return [
    { assetWords: words },
    ...[...codesByWordsLeft].map(([left, group]) => ({
      where: anyOf(alarms.faultCode, group),
      assetWords: left ? left.split(' ') : [],
    })),
    ...(numbered.length > 0
      ? [{ where: anyOf(alarms.id, numbered), assetWords: [] }]
      : []),
  ];
}

/** Those of closed alarms are found by hopping through their index. */
async function readFaultCodes(scope: Reader) {
  const next = (after?: SQL) => sql`
    select min(fault_code) from ${alarms}
    where ${scope.owns(alarms, and(alarmIsClosed, after))}`;
  const rows = await scope.rowsAsJson<{ code: string }>(sql`
    with recursive codes (code) as (
      (${next()}) union all
      select (${next(sql`fault_code > code`)}) from codes where code is not null
    )
    select code from codes where code is not null
    union select fault_code from ${alarms} where ${scope.owns(alarms, alarmIsOpen)}`);
  return rows.map(({ code }) => code);
}

async function findByNumber(scope: Reader, words: string[]) {
  const { id, reference, workOrderId } = alarms;
  const typed = words.join('');
  const candidates = await scope.selectFields(
    { id, reference, workOrderId },
    alarms,
    or(
      eq(reference, typed.toUpperCase()),
      sql`${workOrderId} is not null and ${workOrderDigitsOf(workOrderId)} = ${digitsOf(typed)}`,
    ),
  );
  return candidates
    .filter((alarm) => isNumberOfAlarm(words, alarm))
    .map((alarm) => alarm.id);
}
