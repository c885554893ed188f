import {
  compareSeverity,
  isCurrent,
  isStillFailing,
} from '@fault-tracker/contract';

import { lastRaiseOf, liesInSpell, statedRaiseOf } from '../alarms/spells';
import type { StoredAlarm } from '../alarms/stored-alarm';
import {
  type Raise,
  raisedAlarm,
  withClear,
  withEndedRaise,
  withLiveRaise,
} from './alarm-steps';
import type { EventTime } from './event-times';

/**
 * One fault's alarms, oldest first, after a raise. The raise joins the alarm
 * that it belongs to, or else makes a new one.
 */
export function applyRaise(
  alarms: readonly StoredAlarm[],
  raise: Raise,
  now: number,
): StoredAlarm[] {
  const open = alarms.find(isCurrent);
  const owner =
    open && raise.at >= Date.parse(open.raisedAt)
      ? open
      : (alarms.findLast((alarm) => closeCovers(alarm, raise, now)) ?? open);
  if (!owner) return [...alarms, raisedAlarm(raise)];
  const next =
    raise.endedAt === undefined
      ? withLiveRaise(owner, raise, now)
      : withEndedRaise(owner, raise, raise.endedAt, now);
  return alarms.map((alarm) => (alarm === owner ? next : alarm));
}

/** A close covers only a plain repeat of what was known at the time. */
function closeCovers(alarm: StoredAlarm, raise: Raise, now: number) {
  if (alarm.closedAt === null || raise.isUnexplained) return false;
  if (compareSeverity(raise.severity, alarm.severity) < 0) return false;
  if (raise.endedAt !== undefined && !isStillFailing(alarm)) {
    return liesInSpell(alarm.signals, raise.at);
  }
  const closedAt = Date.parse(alarm.closedAt);
  // A close in the future was dated by a server clock that was wrong.
  return (
    isStillFailing(alarm) &&
    raise.statedAt <= closedAt &&
    closedAt <= now &&
    !raise.doubtfulTime &&
    (raise.endedAt === undefined || liesInSpell(alarm.signals, raise.at))
  );
}

/** A clear reaches closed alarms too, since they may be still failing. */
export const applyClear = (
  alarms: readonly StoredAlarm[],
  clear: EventTime,
  now: number,
) =>
  alarms.map((alarm) => {
    const isNewest = clear.statedAt > statedRaiseOf(alarm.signals);
    if (isNewest && isStillFailing(alarm)) return ended(alarm, clear.at, now);
    // Any other clear can only shorten or split the recorded spells.
    const fits = isNewest || clear.at <= lastRaiseOf(alarm.signals);
    return fits ? withClear(alarm, clear.at, now) : alarm;
  });

/** Ends a live fault at `at`, or now if its raise is recorded after that. */
export function ended(alarm: StoredAlarm, at: number, now: number) {
  const lastRaise = lastRaiseOf(alarm.signals);
  const end = at > lastRaise ? at : Math.max(now, lastRaise + 1);
  return withClear(alarm, end, now);
}
