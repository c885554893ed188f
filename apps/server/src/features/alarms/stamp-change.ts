import type { AlarmEvent } from '@fault-tracker/contract';

import { nextUpdatedAt } from '../../core/clock';
import { addedEvents, type AlarmNews, newsOf } from './news';
import { compactSignals, type Spell } from './spells';
import { type AlarmChange, type StoredAlarm } from './stored-alarm';

/** Kinds that can repeat without end. Conflicts need only the last of each. */
const REPEATING_KINDS: ReadonlySet<AlarmEvent['kind']> = new Set([
  'cleared',
  'returned',
  'notified',
  'reminded',
  'work_order_failed',
  'work_order_retried',
]);
const KEPT_OF_EACH_KIND = 10;

/** A change made ready for storing. */
export interface StampedChange {
  alarm: StoredAlarm;
  before?: StoredAlarm;
  news?: AlarmNews;
  /** History that belongs in the events table, by its place in the whole. */
  overflow: { position: number; event: AlarmEvent }[];
  settledSpells: Spell[];
}

/** Dates a change, counts it if it is news, and bounds the alarm's row. */
export function stampChange(change: AlarmChange, now: number): StampedChange {
  const { before, after } = change;
  const isVisible =
    !before || changedFields(before, after).some((key) => key !== 'signals');
  const updatedAt = isVisible
    ? nextUpdatedAt(before?.updatedAt, now)
    : after.updatedAt;
  const added = addedEvents(change).map((event) => ({
    ...event,
    recordedAt: updatedAt,
  }));
  const events = [...(before?.events ?? []), ...added];
  const { signals, settled } = compactSignals(after.signals);
  const news = newsOf(change, now);
  const alarm = {
    ...after,
    updatedAt,
    events: withoutOldRepeats(events),
    eventCount: (before?.eventCount ?? 0) + added.length,
    notice: after.notice + (before && news ? 1 : 0),
    signals,
  };

  // The events table holds all of a history once the row no longer does.
  const unstored = before && hasOverflowed(before) ? added : events;
  const first = alarm.eventCount - unstored.length;
  return {
    alarm,
    before,
    news: news && { alarm, ...news },
    overflow: hasOverflowed(alarm)
      ? unstored.map((event, index) => ({ position: first + index, event }))
      : [],
    settledSpells: settled,
  };
}

export const hasOverflowed = (alarm: StoredAlarm) =>
  alarm.eventCount > alarm.events.length;

export const changedFields = (before: StoredAlarm, after: StoredAlarm) =>
  (Object.keys(after) as (keyof StoredAlarm)[]).filter(
    (key) => before[key] !== after[key],
  );

function withoutOldRepeats(events: AlarmEvent[]): AlarmEvent[] {
  if (events.length <= KEPT_OF_EACH_KIND) return events;
  const newer = new Map<string, number>();
  return events
    .toReversed()
    .filter((event) => {
      const { kind } = event;
      // Chatter must not crowd out the return from which reminders count.
      const group = kind === 'returned' && event.chatter ? 'chatter' : kind;
      const count = newer.get(group) ?? 0;
      newer.set(group, count + 1);
      return count < KEPT_OF_EACH_KIND || !REPEATING_KINDS.has(kind);
    })
    .reverse();
}
