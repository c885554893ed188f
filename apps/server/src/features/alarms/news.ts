import { type AlarmEvent, isSerious } from '@fault-tracker/contract';

import type { AlarmChange, StoredAlarm } from './stored-alarm';

export type NewsReason = 'raised' | 'returned' | 'worsened' | 'assigned';

/** Something people are to be told. For `assigned`, only the assignee is. */
export interface AlarmNews {
  alarm: StoredAlarm;
  reason: NewsReason;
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
  if (state === 'closed') return undefined;
  for (const event of addedEvents(change)) {
    const reason = reasonOf(event);
    if (reason === 'assigned' || (reason && isSerious(severity))) {
      return { reason, actorId: event.actorId };
    }
  }
  return undefined;
}

function reasonOf(event: AlarmEvent): NewsReason | undefined {
  switch (event.kind) {
    case 'raised':
    case 'worsened':
      return event.kind;
    case 'returned':
      return event.chatter ? undefined : 'returned';
    case 'assigned':
      return event.assigneeId === event.actorId ? undefined : 'assigned';
    default:
      return undefined;
  }
}
