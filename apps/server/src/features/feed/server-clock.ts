import { isStillFailing } from '@fault-tracker/contract';

import {
  lastRaiseOf,
  statedRaiseOf,
  withSignals,
  withStatedRaise,
} from '../alarms/spells';
import { iso, type StoredAlarm } from '../alarms/stored-alarm';
import type { ReportedStatus } from '../assets/condition';
import type { EventTime } from './event-times';

// A stored time can only lie in the future if the server's clock was fast.
// These rules keep such a time from holding up what monitoring says next.

/** Clocks that differ by less are not worth correcting. */
const TOLERANCE_MS = 10 * 60_000;

const isAhead = (at: number, now: number) => at > now + TOLERANCE_MS;
const isRight = (at: number, now: number) => Math.abs(at - now) <= TOLERANCE_MS;

/** Whether both clocks were fast at a status, and are right at a later one. */
export const wasDatedAhead = (
  last: ReportedStatus,
  statedAt: number,
  now: number,
) =>
  isAhead(Math.min(last.at, last.arrivedAt ?? last.at), now) &&
  isRight(statedAt, now);

/** Moves an alarm's future raises and clears to just before `next`. */
export function withoutFutureTimes(
  alarm: StoredAlarm,
  next: EventTime,
  now: number,
): StoredAlarm {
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
  const wasAheadToo = isAhead(stated, now) && isRight(next.statedAt, now);
  return {
    ...alarm,
    raisedAt: iso(Math.min(Date.parse(alarm.raisedAt), raise)),
    clearedAt: clearedAt && iso(clear),
    signals: withStatedRaise(moved, wasAheadToo ? raise : stated),
  };
}
