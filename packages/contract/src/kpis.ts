import * as z from 'zod';

import { isSerious, type Severity } from './alarms/alarm';

const HOUR_MS = 3_600_000;

export const kpisSchema = z.object({
  /** Null when no alarm was closed in the period. */
  mttrHours: z.number().nullable(),
  /** Null when there was no failure in the period. */
  mtbfHours: z.number().nullable(),
  availabilityPercent: z.number(),
  failures: z.number(),
  repairs: z.number(),
  downtimeHours: z.number(),
});
export type Kpis = z.infer<typeof kpisSchema>;

/** In milliseconds since 1970, like every time here. Both ends belong to it. */
export interface Period {
  from: number;
  to: number;
}

export interface KpiAlarm {
  severity: Severity;
  raisedAt: number;
  closedAt: number | null;
  /** Each time the fault was live, and its clear if there was one. */
  spells: { startedAt: number; clearedAt: number | null }[];
}

/** The length of the period that some spans cover; overlaps count once. */
function coveredMs(spans: Period[], period: Period): number {
  let covered = 0;
  let reached = period.from;
  for (const span of spans.sort((a, b) => a.from - b.from)) {
    const end = Math.min(span.to, period.to);
    covered += Math.max(0, end - Math.max(span.from, reached));
    reached = Math.max(reached, end);
  }
  return covered;
}

/**
 * The figures of one asset. A failure that began before the period is not
 * counted again, but the asset is down for as long as it lasts.
 */
export function computeKpis(
  alarms: readonly KpiAlarm[],
  period: Period,
  now: number,
): Kpis {
  const periodMs = period.to - period.from;
  const within = (time: number) => time >= period.from && time <= period.to;

  const repairsMs = alarms.flatMap(({ raisedAt, closedAt }) =>
    closedAt !== null && within(closedAt) ? [closedAt - raisedAt] : [],
  );
  const repairMs = repairsMs.reduce((sum, duration) => sum + duration, 0);

  const serious = alarms.filter((alarm) => isSerious(alarm.severity));
  const failures = serious.filter((alarm) => within(alarm.raisedAt)).length;
  const downtimeMs = coveredMs(
    serious.flatMap(({ spells, closedAt }) =>
      spells.map(({ startedAt, clearedAt }) => ({
        from: startedAt,
        to: clearedAt ?? closedAt ?? now,
      })),
    ),
    period,
  );

  return {
    mttrHours: repairsMs.length ? repairMs / repairsMs.length / HOUR_MS : null,
    mtbfHours: failures ? periodMs / failures / HOUR_MS : null,
    availabilityPercent:
      Math.round(((periodMs - downtimeMs) * 1000) / periodMs) / 10,
    failures,
    repairs: repairsMs.length,
    downtimeHours: downtimeMs / HOUR_MS,
  };
}
