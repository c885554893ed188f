import {
  type Alarm,
  isCurrent,
  isStillFailing,
  RECENTLY_CLOSED,
} from '@fault-tracker/contract';
import { millisecondsInDay } from 'date-fns/constants';

import type { Replica } from './replica';

/** Older entries of the user's own are read from the server. */
const MAX_OWN_ENTRIES = 2000;

/** Closed, but Overview still counts it. */
const needsAttention = (alarm: Alarm) =>
  isStillFailing(alarm) ||
  alarm.workOrderSync === 'pending' ||
  alarm.workOrderSync === 'failed';

const closedMs = (alarm: Alarm) => Date.parse(alarm.closedAt ?? alarm.raisedAt);

/** Keeps the replica bounded. `inUse` names alarms that must stay. */
export function prune(
  { alarms, logbook, reference }: Replica,
  now: number,
  inUse: ReadonlySet<string | null>,
) {
  const oldest = now - RECENTLY_CLOSED.days * millisecondsInDay;
  alarms
    .all()
    .filter((alarm) => !isCurrent(alarm))
    .map((alarm) => ({ alarm, at: closedMs(alarm) }))
    .sort((a, b) => b.at - a.at)
    .forEach(({ alarm, at }, rank) => {
      const isRecent = rank < RECENTLY_CLOSED.count && at >= oldest;
      if (isRecent || needsAttention(alarm) || inUse.has(alarm.id)) return;
      alarms.remove(alarm.id);
    });

  const entries = logbook.all();
  const own = entries
    .filter((entry) => entry.authorId === reference.user.id)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  const keptAsOwn = new Set(own.slice(0, MAX_OWN_ENTRIES));
  for (const entry of entries) {
    if (keptAsOwn.has(entry) || alarms.get(entry.alarmId ?? '')) continue;
    logbook.remove(entry.id);
  }
}
