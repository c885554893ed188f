import {
  type PageQuery,
  type PointsAnalysis,
  THROW_DIRECTIONS,
} from '@fault-tracker/contract';
import { and, count, eq, gte, lte, sql } from 'drizzle-orm';

import { readNewestFirst } from '../../core/paging';
import type { Reader } from '../../core/scope/reader';
import { pointsSamples } from '../feed/tables';

/** For each direction; a phone's chart is about twice as many points wide. */
export const MAX_SERIES_POINTS = 150;

interface Span {
  from?: string | undefined;
  to?: string | undefined;
}

const { at, direction, throwTimeMs, peakCurrentA } = pointsSamples;

const throwsOf = (assetId: string, { from, to }: Span) =>
  and(
    eq(pointsSamples.assetId, assetId),
    from ? gte(at, from) : undefined,
    to ? lte(at, to) : undefined,
  );

export const listThrows = (
  scope: Reader,
  assetId: string,
  query: Span & PageQuery,
) =>
  readNewestFirst(pointsSamples, 'at', query, (afterCursor) =>
    scope.select(pointsSamples, and(throwsOf(assetId, query), afterCursor)),
  );

/** Counts the throws, and thins them to the highest values of equal intervals. */
export async function summariseThrows(
  scope: Reader,
  assetId: string,
  span: Span,
): Promise<Pick<PointsAnalysis, 'movements' | 'series' | 'thinned'>> {
  const where = throwsOf(assetId, span);
  const start = sql`min(${at})`.mapWith(at);
  const end = sql`max(${at})`.mapWith(at);
  const [all] = await scope.selectFields(
    { throws: count(), start, end },
    pointsSamples,
    where,
  );
  const movements = { normal: 0, reverse: 0 };
  if (!all || all.throws <= MAX_SERIES_POINTS * THROW_DIRECTIONS.length) {
    const series = await scope
      .selectFields(
        { at, direction, throwTimeMs, peakCurrentA },
        pointsSamples,
        where,
      )
      .orderBy(at);
    for (const sample of series) movements[sample.direction] += 1;
    return { movements, series, thinned: false };
  }

  const spanMs = Date.parse(all.end) - Date.parse(all.start);
  const interval = `${Math.floor(spanMs / MAX_SERIES_POINTS) + 1} ms`;
  const series = await scope
    .selectFields(
      {
        at: start,
        direction,
        throwTimeMs: sql<number>`max(${throwTimeMs})`,
        peakCurrentA: sql<number>`max(${peakCurrentA})`,
        throws: count(),
      },
      pointsSamples,
      where,
    )
    .groupBy(direction, sql`date_bin(${interval}, ${at}, ${all.start})`)
    .orderBy(start);
  for (const point of series) movements[point.direction] += point.throws;
  return { movements, series, thinned: true };
}
