import { type AlertCause, causeOf } from '@fault-tracker/contract';

import type { AlarmChange, StoredAlarm } from './stored-alarm';

/** Something that people are to be told about an alarm. */
export interface AlarmNews extends AlertCause {
  alarm: StoredAlarm;
}

export const addedEvents = ({ before, after }: AlarmChange) =>
  after.events.slice(before?.events.length ?? 0);

/** Why a change is news, if it is: the first cause among its events. */
export function newsOf(change: AlarmChange, now: number) {
  for (const event of addedEvents(change)) {
    const cause = causeOf(event, change.after, now);
    if (cause) return cause;
  }
  return undefined;
}
