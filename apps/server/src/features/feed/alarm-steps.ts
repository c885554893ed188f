import {
  type AlarmState,
  compareSeverity,
  type FaultReport,
  isSerious,
  isStillFailing,
} from '@fault-tracker/contract';
import { millisecondsInDay } from 'date-fns/constants';

import { iso } from '../../core/clock';
import {
  lastRaiseOf,
  liesInSpell,
  spellsOf,
  statedRaiseOf,
  withSignals,
  withStatedRaise,
} from '../alarms/spells';
import {
  NEVER_ALERTED,
  newAlarm,
  type StoredAlarm,
  withEvent,
} from '../alarms/stored-alarm';
import type { Verdict } from './overruling';

const CHATTER_MS = 10 * 60_000;

export type Raise = Required<FaultReport> &
  Verdict & {
    statedAt: number;
    /** It stands for a failed status that no close has covered. */
    isUnexplained?: true;
  };

/** What an alarm's history says about the time of a raise. */
const flagsOf = ({ doubtfulTime, historic }: Raise) => ({
  ...(doubtfulTime && { doubtfulTime }),
  ...(historic && { historic }),
});

export function raisedAlarm(raise: Raise): StoredAlarm {
  const { at, statedAt, endedAt } = raise;
  const alarm = newAlarm(raise, at, null, flagsOf(raise));
  alarm.signals = withStatedRaise(alarm.signals, statedAt);
  if (raise.historic) alarm.alertedAt = NEVER_ALERTED;
  return endedAt === undefined ? alarm : withClear(alarm, endedAt, endedAt);
}

/** Records a clear. The alarm is cleared if no recorded raise is later. */
export function withClear(alarm: StoredAlarm, at: number, now: number) {
  const signals = withSignals(alarm.signals, { clears: [at] });
  if (signals.clears.length === alarm.signals.clears.length) return alarm;
  const end = spellsOf(signals).at(-1)?.end;
  if (end == null) return { ...alarm, signals };

  const clearedAt = iso(Math.min(end, now));
  const state = alarm.state === 'closed' ? 'closed' : 'cleared';
  const next: StoredAlarm = { ...alarm, signals, clearedAt, state };
  return alarm.clearedAt === null
    ? withEvent(next, { kind: 'cleared' }, clearedAt)
    : next;
}

/** A raise that nothing overrules: a repeat, or the fault's return. */
export function withLiveRaise(alarm: StoredAlarm, raise: Raise, now: number) {
  if (isStillFailing(alarm)) {
    const newest = statedRaiseOf(alarm.signals);
    const next = counted(alarm, raise.at, Math.max(newest, raise.statedAt));
    // History that worsened a live alarm would hide the real worsening.
    return raise.historic && raise.statedAt < newest
      ? next
      : worsened(next, raise, now);
  }
  const lastClear = alarm.signals.clears.at(-1) ?? 0;
  const back: Raise =
    raise.at >= lastClear
      ? raise
      : {
          ...raise,
          at: Math.max(now, lastClear),
          ...(raise.statedAt < now && { doubtfulTime: true }),
        };
  const next = returned(counted(alarm, back.at, back.statedAt), back, now);
  return worsened(next, back, now);
}

/** A raise whose clear is known. It leaves the alarm cleared, or failing. */
export function withEndedRaise(
  alarm: StoredAlarm,
  raise: Raise,
  endedAt: number,
  now: number,
): StoredAlarm {
  const stated = statedRaiseOf(alarm.signals);
  if (isStillFailing(alarm)) {
    const lastRaise = lastRaiseOf(alarm.signals);
    const at = Math.min(raise.at, lastRaise);
    const repeat = counted(alarm, at, Math.max(stated, raise.statedAt));
    const next =
      endedAt <= lastRaise ? withClear(repeat, endedAt, now) : repeat;
    return raise.historic ? next : worsened(next, raise, now);
  }

  const isNews =
    !liesInSpell(alarm.signals, raise.at) &&
    (raise.at > lastRaiseOf(alarm.signals) || !isSilent(alarm, raise));
  const repeat = counted(alarm, raise.at, Math.max(stated, raise.statedAt));
  const next = isNews ? returned(repeat, raise, now) : repeat;
  // The clear may be among the signals already, so the end is read from them.
  const signals = withSignals(next.signals, { clears: [endedAt] });
  const clearedAt = iso(Math.min(spellsOf(signals).at(-1)?.end ?? now, now));
  const over = { ...next, signals, clearedAt, state: alarm.state };
  return worsened(
    isNews ? withEvent(over, { kind: 'cleared' }, iso(endedAt)) : over,
    raise,
    now,
  );
}

/** Counts a raise, and records its time unless that is implausibly early. */
function counted(alarm: StoredAlarm, at: number, stated: number): StoredAlarm {
  const raisedAt = Date.parse(alarm.raisedAt);
  const firstRaise = Date.parse(alarm.events[0]?.at ?? alarm.raisedAt);
  const earliest =
    alarm.state === 'closed'
      ? raisedAt
      : Math.min(raisedAt, firstRaise - millisecondsInDay);
  const raises = at >= earliest ? [at] : [];
  return {
    ...alarm,
    occurrences: alarm.occurrences + 1,
    raisedAt: iso(Math.min(raisedAt, ...raises)),
    signals: withStatedRaise(withSignals(alarm.signals, { raises }), stated),
  };
}

const isSilent = (alarm: StoredAlarm, raise: Raise) =>
  raise.historic ??
  Math.abs(raise.at - Date.parse(alarm.alertedAt)) < CHATTER_MS;

function returned(alarm: StoredAlarm, raise: Raise, now: number): StoredAlarm {
  const chatter = isSilent(alarm, raise);
  const at = iso(Math.min(raise.at, now));
  const next = withEvent(
    { ...alarm, clearedAt: null },
    { kind: 'returned', chatter, ...flagsOf(raise) },
    at,
  );
  return chatter
    ? { ...next, state: progressOf(alarm) }
    : { ...next, state: 'raised', acknowledgedAt: null, alertedAt: at };
}

/** How far people had come with an alarm, counting work since its clear. */
function progressOf({ acknowledgedAt, events }: StoredAlarm): AlarmState {
  if (acknowledgedAt === null) return 'raised';
  const last = events.findLast(({ kind }) =>
    ['acknowledged', 'started', 'logged'].includes(kind),
  );
  return last?.kind === 'acknowledged' ? 'acknowledged' : 'in_progress';
}

/** A worsening to major or critical has to be acknowledged again. */
function worsened(alarm: StoredAlarm, raise: Raise, now: number): StoredAlarm {
  const { severity, description } = raise;
  if (compareSeverity(severity, alarm.severity) >= 0) return alarm;
  const at = iso(Math.min(raise.at, now));
  const next = withEvent(
    { ...alarm, severity, description },
    { kind: 'worsened', severity, ...flagsOf(raise) },
    at,
  );
  if (!isSerious(severity)) return next;
  if (raise.historic) return { ...next, alertedAt: NEVER_ALERTED };
  return {
    ...next,
    state: isStillFailing(alarm) ? 'raised' : alarm.state,
    acknowledgedAt: null,
    alertedAt: at > alarm.alertedAt ? at : alarm.alertedAt,
  };
}
