import { THROW_DIRECTIONS } from '@fault-tracker/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { sql, type SQL } from 'drizzle-orm';

import { iso } from '../../core/clock';
import type { Reader } from '../../core/scope/reader';
import { pointsSamples } from '../feed/tables';
import type { Drift } from './risk';

// The most throws read keep a busy machine as cheap as a quiet one.
const RECENT = { days: 7, minThrows: 5, maxThrows: 20 };
const BASELINE = { days: 35, minThrows: 20, maxThrows: 50 };

/** A baseline of about nothing is a value that the feed does not measure. */
const rise = (recent: SQL, baseline: SQL) =>
  sql`case when ${baseline} > 0.001 then greatest(${recent}, ${baseline}) / ${baseline} - 1 else 0 end`;

/** The drift of each machine and direction that has enough throws. */
export function readDrifts(scope: Reader, assetIds: string[], now: number) {
  const { assetId, at, direction, throwTimeMs, peakCurrentA } = pointsSamples;
  const medians = (from: string, to: string, order: SQL, limit: number) => sql`
    select count(*) as throws,
      percentile_cont(0.5) within group (order by ms) as ms,
      percentile_cont(0.5) within group (order by amps) as amps
    from (
      select ${throwTimeMs} as ms, ${peakCurrentA} as amps from ${pointsSamples}
      where ${scope.owns(pointsSamples)} and ${assetId} = machine.id
        and ${direction} = way.name and ${at} > ${from} and ${at} <= ${to}
      order by ${at} ${order} limit ${limit}
    ) as throws`;
  const ago = (days: number) => iso(now - days * millisecondsInDay);

  return scope.rows<Drift & { assetId: string }>(sql`
    select machine.id as "assetId", way.name as direction,
      ${rise(sql`recent.ms`, sql`baseline.ms`)} as "throwTime",
      ${rise(sql`recent.amps`, sql`baseline.amps`)} as "current"
    from unnest(${sql.param(assetIds)}::text[]) as machine (id)
    cross join unnest(${sql.param([...THROW_DIRECTIONS])}::text[]) as way (name)
    cross join lateral (
      ${medians(ago(RECENT.days), ago(0), sql`desc`, RECENT.maxThrows)}
    ) as recent
    cross join lateral (
      ${medians(ago(BASELINE.days), ago(RECENT.days), sql`asc`, BASELINE.maxThrows)}
    ) as baseline
    where recent.throws >= ${RECENT.minThrows}
      and baseline.throws >= ${BASELINE.minThrows}`);
}
