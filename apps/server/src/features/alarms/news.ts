import {
  type AlertReason,
  alertReasonOf,
  isStillFailing,
} from '@fault-tracker/contract';

import type { AlarmChange, StoredAlarm } from './stored-alarm';

/** Something people are to be told. For `assigned`, only the assignee is. */
export interface AlarmNews {
  alarm: StoredAlarm;
  reason: AlertReason;
  /** Who reported or assigned it; null for the feed. */
  actorId: string | null;
}

export const addedEvents = ({ before, after }: AlarmChange) =>
  after.events.slice(before?.events.length ?? 0);

/** Why a change is news, if it is: at most one reason, the first that holds. */
export function newsOf(
  change: AlarmChange,
): Omit<AlarmNews, 'alarm'> | undefined {
  const { state, severity } = change.after;
  const events = addedEvents(change);
  // Whoever closed an alarm did not know of a return that arrives after that.
  const isBack =
    isStillFailing(change.after) &&
    events.some(({ kind }) => kind === 'returned');
  if (state === 'closed' && !isBack) return undefined;
  for (const event of events) {
    const reason = alertReasonOf(event, severity);
    if (reason) {
      return { reason, actorId: event.actorId };
    }
  }
  return undefined;
}
