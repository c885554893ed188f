import type { Alarm, Asset } from '@fault-tracker/contract';

import { newestFirst } from '@/core/sync/replica/alarm-order';

/** Alarms raised this close together in one section may have one cause. */
const RELATED_WITHIN_MS = 5 * 60_000;

type FindSection = (assetId: string) => Asset | undefined;

/**
 * Gives a function that finds an alarm's section, and those of `alarms` that
 * were raised there at about the same time, earliest first.
 */
export function relatedAlarmsIn(
  alarms: readonly Alarm[],
  findSection: FindSection,
) {
  return (alarm: Alarm) => {
    const section = findSection(alarm.assetId);
    // Times compare as text, and are far cheaper to check than sections.
    const timeAt = (offsetMs: number) =>
      new Date(Date.parse(alarm.raisedAt) + offsetMs).toISOString();
    const [from, to] = [timeAt(-RELATED_WITHIN_MS), timeAt(RELATED_WITHIN_MS)];
    const related = (section ? alarms : [])
      .filter(
        ({ raisedAt, assetId }) =>
          raisedAt >= from &&
          raisedAt <= to &&
          findSection(assetId)?.id === section?.id,
      )
      .sort((a, b) => newestFirst(b, a));
    const otherCount = related.filter(({ id }) => id !== alarm.id).length;
    return { section, related, otherCount };
  };
}
