import {
  type Alarm,
  type AlarmEvent,
  type AlarmEventDetail,
  hasEnded,
  holdOf,
  isHandover,
  isInForce,
  isSerious,
  isStillFailing,
  lastHoldOf,
  needsTaking,
  type PlannedWork,
  type TimedReason,
} from '@fault-tracker/contract';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Config } from '../../core/config';

const QUICK_REMINDERS = 3;
/** After the quick reminders, the interval is this many times as long. */
const SLOW_FACTOR = 12;
const STALLED_MS = millisecondsInHour;
const STILL_FAILING_MS = 15 * millisecondsInMinute;
/** Instances' clocks may differ by this much. */
const CLOCK_TOLERANCE_MS = millisecondsInMinute;

export type Intervals = Config['reminderMs'];

export type TimedAlarm = Pick<
  Alarm,
  'state' | 'severity' | 'source' | 'clearedAt' | 'events'
>;

export interface TimerContext {
  now: number;
  intervals: Intervals;
  /** The planned work above the alarm, also that which has only just ended. */
  works: PlannedWork[];
}

/** An event that time alone adds to a history, and that alerts. */
interface Timer {
  dueAt: number;
  event: AlarmEventDetail;
}

/** No timer that a write starts, bar a hold's, runs out sooner than this. */
export const shortestTimerMs = ({ critical, major }: Intervals) =>
  Math.min(critical, major, STILL_FAILING_MS);

/** What happens next to an alarm if nobody does anything. */
export function nextTimer(
  alarm: TimedAlarm,
  { now, intervals, works }: TimerContext,
): Timer | undefined {
  if (works.some((work) => isInForce(work, now))) return undefined;
  if (alarm.state === 'closed') return stillFailingTimer(alarm, now);

  const hold = lastHoldOf(alarm);
  if (
    hold &&
    !hasAlerted(
      eventsFrom(alarm, (e) => e === hold),
      'hold_ended',
    )
  ) {
    return timer('hold_ended', Date.parse(hold.until));
  }
  if (holdOf(alarm, now)) return undefined;
  if (!needsTaking(alarm, now)) return stalledTimer(alarm, now);
  return works.some((work) => hasEnded(work, now))
    ? timer('planned_work_ended', now)
    : reminderTimer(alarm, intervals, now);
}

const timer = (reason: TimedReason, dueAt: number): Timer => ({
  dueAt,
  event: { kind: 'timed_alert', reason },
});

/** The last event that passes the test, and all after it. */
const eventsFrom = ({ events }: TimedAlarm, test: (e: AlarmEvent) => boolean) =>
  events.slice(Math.max(0, events.findLastIndex(test)));

const hasAlerted = (events: AlarmEvent[], reason: TimedReason) =>
  events.some((e) => e.kind === 'timed_alert' && e.reason === reason);

/**
 * When the server learnt of an event. A time in the future came from a wrong
 * clock, and must not put off an alert.
 */
function knownSince(event: AlarmEvent | undefined, now: number) {
  const isOwn = event?.kind === 'reminded' || event?.kind === 'timed_alert';
  const times = event ? [isOwn ? event.at : event.recordedAt, event.at] : [];
  return (
    times.map(Date.parse).find((time) => time <= now + CLOCK_TOLERANCE_MS) ?? 0
  );
}

function restartsReminders(event: AlarmEvent) {
  switch (event.kind) {
    case 'returned':
      return !event.chatter;
    case 'raised':
    case 'worsened':
    case 'released':
    case 'timed_alert':
      return true;
    default:
      return false;
  }
}

function reminderTimer(alarm: TimedAlarm, intervals: Intervals, now: number) {
  const [start, ...later] = eventsFrom(alarm, restartsReminders);
  const reminders = later.filter(({ kind }) => kind === 'reminded');
  const interval =
    intervals[alarm.severity === 'critical' ? 'critical' : 'major'] *
    (reminders.length < QUICK_REMINDERS ? 1 : SLOW_FACTOR);
  const dueAt = knownSince(reminders.at(-1) ?? start, now) + interval;
  return { dueAt, event: { kind: 'reminded' } } satisfies Timer;
}

/** Once for each time that someone takes the alarm. */
function stalledTimer(alarm: TimedAlarm, now: number) {
  if (alarm.severity !== 'critical' || alarm.clearedAt) return undefined;
  const events = eventsFrom(
    alarm,
    (event) => event.kind === 'acknowledged' || isHandover(event),
  );
  if (hasAlerted(events, 'stalled')) return undefined;
  const last = events.findLast(
    ({ actorId, kind }) => actorId !== null || kind === 'timed_alert',
  );
  return timer('stalled', knownSince(last, now) + STALLED_MS);
}

function stillFailingTimer(alarm: TimedAlarm, now: number) {
  if (!isSerious(alarm.severity) || !isStillFailing(alarm)) return undefined;
  const events = eventsFrom(alarm, ({ kind }) => kind === 'closed');
  if (hasAlerted(events, 'still_failing')) return undefined;
  return timer('still_failing', knownSince(events[0], now) + STILL_FAILING_MS);
}

/** A reminder that is nearly due goes out with the others, as one notification. */
export function isDue({ dueAt, event }: Timer, context: TimerContext) {
  const earlyMs =
    event.kind === 'reminded' ? shortestTimerMs(context.intervals) / 10 : 0;
  return dueAt <= context.now + earlyMs;
}
