import { isStillFailing } from '@fault-tracker/contract';

import { iso } from '../../core/clock';
import {
  lastRaiseOf,
  statedRaiseOf,
  withSignals,
  withStatedRaise,
} from '../alarms/spells';
import { type StoredAlarm } from '../alarms/stored-alarm';
import type { ReportedStatus } from '../assets/condition';
import type { EventTime } from './event-times';

// A stored time can only lie in the future if the server's clock was fast.
// These rules keep such a time from holding up what monitoring says next.

/** Clocks that differ by less are not worth correcting. */
const TOLERANCE_MS = 10 * 60_000;

const isAhead = (at: number, now: number) => at > now + TOLERANCE_MS;
/** Without this, the server's clock may be slow now rather than fast before. */
const clocksAgree = ({ aheadMs }: EventTime) =>
  Math.abs(aheadMs) <= TOLERANCE_MS;

/** Whether both clocks were fast at a status, and are right at the next. */
export const wasDatedAhead = (
  last: ReportedStatus,
  next: EventTime,
  now: number,
) =>
  isAhead(Math.min(last.at, last.arrivedAt ?? last.at), now) &&
  clocksAgree(next);

/** Moves an alarm's future raises and clears to just before some events. */
export function withoutFutureTimes(
  alarm: StoredAlarm,
  events: readonly EventTime[],
  now: number,
): StoredAlarm {
  const next = events.find(clocksAgree);
  if (!next) return alarm;
  const { signals, clearedAt } = alarm;
  const end = clearedAt === null ? 0 : Date.parse(clearedAt);
  if (!isAhead(Math.max(lastRaiseOf(signals), end), now)) return alarm;

  const [raise, clear] = [next.at - 2, next.at - 1];
  const raises = signals.raises.filter((at) => at < raise);
  const clears = signals.clears.filter((at) => at < raise);
  const moved = withSignals(
    { raises, clears },
    { raises: [raise], clears: isStillFailing(alarm) ? [] : [clear] },
  );
  const stated = statedRaiseOf(signals);
  return {
    ...alarm,
    raisedAt: iso(Math.min(Date.parse(alarm.raisedAt), raise)),
    clearedAt: clearedAt && iso(clear),
    signals: withStatedRaise(moved, isAhead(stated, now) ? raise : stated),
  };
}
