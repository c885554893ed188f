import { SEVERITIES } from '@fault-tracker/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { anyOf, contains } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import type { WantedAssets } from './list-assets';
import {
  type AlarmQuery,
  AlarmSearch,
  type Newest,
  newestOf,
} from './list-search';
import { alarmIsClosed, alarmIsOpen, alarms } from './tables';

/** Up to this many fault codes, their stretches of the index are merged. */
const FEW_CODES = 4;

const hasReference = (text: string) => eq(alarms.reference, text.toUpperCase());

/** Ids that include those of the newest open matches, in no order. */
export async function findOpen(
  scope: Reader,
  query: AlarmQuery,
  { filtered, named }: WantedAssets,
): Promise<string[]> {
  const { state, search: text } = query;
  const only = state && state !== 'current' ? sql`state = ${state}` : undefined;
  const search = new AlarmSearch(scope, query, and(alarmIsOpen, only));
  const all = search.merged(undefined);
  if (!text) return search.find(filtered, all);

  const onOwnRow = sql`(${hasReference(text)} or ${contains(alarms.faultCode, text)})`;
  const found = await Promise.all([
    search.find(named, all),
    search.find(filtered, search.merged(onOwnRow), onOwnRow),
  ]);
  return found.flat();
}

/** Ids that include those of the newest closed matches, in no order. */
export async function findClosed(
  scope: Reader,
  query: AlarmQuery,
  { filtered, named }: WantedAssets,
): Promise<string[]> {
  const { severity, search: text } = query;
  const search = new AlarmSearch(scope, query, alarmIsClosed);
  const severities = severity ? [severity] : SEVERITIES;
  const bySeverity = severities.map((one) => eq(alarms.severity, one));
  const all = search.merged(...bySeverity);
  if (!text) return search.find(filtered, all);

  function withCodes(codes: string[]): Newest {
    if (codes.length <= FEW_CODES) {
      return search.merged(
        ...codes.flatMap((code) =>
          bySeverity.map((part) => and(part, eq(alarms.faultCode, code))),
        ),
      );
    }
    const own = search.where(sql`fault_code = code and severity = grade`);
    return (count) =>
      newestOf(
        sql`select own.* from unnest(${sql.param(codes)}::text[]) as code,
          unnest(${sql.param(severities)}::text[]) as grade,
          lateral (${newestOf(own, count)}) as own`,
        count,
      );
  }

  const codes = await closedCodesWith(scope, text);
  const found = await Promise.all([
    search.find(named, all),
    codes.length > 0
      ? search.find(filtered, withCodes(codes), anyOf(alarms.faultCode, codes))
      : [],
    search.findOne(filtered, hasReference(text)),
  ]);
  return found.flat();
}

/** Hops through the index from one fault code to the next. */
async function closedCodesWith(scope: Reader, text: string) {
  const next = (after?: SQL) => sql`
    select min(fault_code) from ${alarms}
    where ${scope.owns(alarms, and(alarmIsClosed, after))}`;
  const rows = await scope.rows<{ code: string }>(sql`
    with recursive codes (code) as (
      (${next()}) union all
      select (${next(sql`fault_code > code`)}) from codes where code is not null
    )
    select code from codes where ${contains(sql`code`, text)}`);
  return rows.map(({ code }) => code);
}
