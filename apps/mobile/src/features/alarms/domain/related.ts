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
  const bySection = new Map<Asset['id'] | undefined, Alarm[]>();
  for (const alarm of alarms) {
    const id = findSection(alarm.assetId)?.id;
    if (!bySection.has(id)) bySection.set(id, []);
    bySection.get(id)?.push(alarm);
  }
  return (alarm: Alarm) => {
    const section = findSection(alarm.assetId);
    const raisedAt = Date.parse(alarm.raisedAt);
    const related = ((section && bySection.get(section.id)) ?? [])
      .filter(
        (other) =>
          Math.abs(Date.parse(other.raisedAt) - raisedAt) <= RELATED_WITHIN_MS,
      )
      .sort((a, b) => newestFirst(b, a));
    const otherCount = related.filter(({ id }) => id !== alarm.id).length;
    return { section, related, otherCount };
  };
}
