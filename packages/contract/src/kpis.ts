import * as z from 'zod';

import { isSerious, type Severity } from './alarms/alarm';

const HOUR_MS = 3_600_000;

const availabilitySchema = z.object({
  availabilityPercent: z.number(),
  downtimeHours: z.number(),
});

export const kpisSchema = availabilitySchema.extend({
  /** Null when no alarm was closed in the period. */
  mttrHours: z.number().nullable(),
  /** Null when there was no failure in the period. */
  mtbfHours: z.number().nullable(),
  failures: z.number(),
  repairs: z.number(),
  /** Counts until now each closed fault that still fails; null without one. */
  byMonitoring: availabilitySchema.nullable(),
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
  /** Whether monitoring still reports the fault, closed or not. */
  isStillFailing: boolean;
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
  /** `endOf` ends a spell that was not cleared. */
  function availability(endOf: (alarm: KpiAlarm) => number) {
    const spans = serious.flatMap((alarm) =>
      alarm.spells.map(({ startedAt, clearedAt }) => ({
        from: startedAt,
        to: clearedAt ?? endOf(alarm),
      })),
    );
    const downtimeMs = coveredMs(spans, period);
    return {
      availabilityPercent:
        Math.round(((periodMs - downtimeMs) * 1000) / periodMs) / 10,
      downtimeHours: downtimeMs / HOUR_MS,
    };
  }
  const closeOrNow = ({ closedAt }: KpiAlarm) => closedAt ?? now;
  const hasClosedFailure = serious.some(
    (alarm) => alarm.isStillFailing && closeOrNow(alarm) < period.to,
  );

  return {
    mttrHours: repairsMs.length ? repairMs / repairsMs.length / HOUR_MS : null,
    mtbfHours: failures ? periodMs / failures / HOUR_MS : null,
    failures,
    repairs: repairsMs.length,
    ...availability(closeOrNow),
    byMonitoring: hasClosedFailure
      ? availability((alarm) =>
          alarm.isStillFailing ? now : closeOrNow(alarm),
        )
      : null,
  };
}
