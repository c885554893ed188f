import {
  type AlarmState,
  compareSeverity,
  type FaultReport,
  isSerious,
} from '@fault-tracker/contract';

import { spellsOf, withSignals } from '../alarms/spells';
import {
  iso,
  newAlarm,
  type StoredAlarm,
  withEvent,
} from '../alarms/stored-alarm';

const CHATTER_MS = 10 * 60 * 1000;

export type Raise = Required<FaultReport> & { at: number };

/**
 * One fault's alarms, oldest first, after a raise. It belongs to the first
 * alarm that was not yet closed at its time, or else makes a new one.
 *
 * @param clears The fault's recent clears, which may be newer than the raise.
 */
export function applyRaise(
  alarms: readonly StoredAlarm[],
  raise: Raise,
  clears: number[],
): StoredAlarm[] {
  const owner = alarms.find(
    ({ closedAt }) => closedAt === null || raise.at <= Date.parse(closedAt),
  );
  if (!owner) return [...alarms, cleared(newAlarm(raise, raise.at), clears)];
  return alarms.map((alarm) =>
    alarm === owner ? repeated(alarm, raise, clears) : alarm,
  );
}

/** A clear reaches closed alarms too: they may be closed but still failing. */
export const applyClear = (alarms: readonly StoredAlarm[], at: number) =>
  alarms.map((alarm) => cleared(alarm, [at]));

function cleared(alarm: StoredAlarm, clears: number[]): StoredAlarm {
  if (clears.length === 0) return alarm;
  const signals = withSignals(alarm.signals, { clears });
  if (signals.clears.length === alarm.signals.clears.length) return alarm;
  const end = spellsOf(signals).at(-1)?.end;
  if (end == null) return { ...alarm, signals };

  const clearedAt = iso(end);
  const state = alarm.state === 'closed' ? 'closed' : 'cleared';
  const next: StoredAlarm = { ...alarm, signals, clearedAt, state };
  return alarm.clearedAt === null
    ? withEvent(next, { kind: 'cleared' }, clearedAt)
    : next;
}

function repeated(
  alarm: StoredAlarm,
  raise: Raise,
  clears: number[],
): StoredAlarm {
  const counted = { ...alarm, occurrences: alarm.occurrences + 1 };
  const raisedAt = Math.min(raise.at, Date.parse(alarm.raisedAt));
  if (alarm.state === 'closed' && raise.at < Date.parse(alarm.raisedAt)) {
    return counted;
  }

  const signals = withSignals(alarm.signals, { raises: [raise.at], clears });
  const next = { ...counted, signals, raisedAt: iso(raisedAt) };
  const isAfterClear =
    alarm.clearedAt !== null && raise.at >= Date.parse(alarm.clearedAt);
  if (!isAfterClear) return worsened(next, raise);

  const end = spellsOf(signals).at(-1)?.end;
  return worsened(
    end == null ? returned(next, raise.at) : cameAndWent(next, raise.at, end),
    raise,
  );
}

function returned(alarm: StoredAlarm, at: number): StoredAlarm {
  const chatter = at - Date.parse(alarm.alertedAt) < CHATTER_MS;
  const next = withEvent(
    { ...alarm, clearedAt: null },
    { kind: 'returned', chatter },
    iso(at),
  );
  const alertedAt = chatter ? alarm.alertedAt : iso(at);
  if (alarm.state === 'closed') return { ...next, alertedAt };
  return chatter
    ? { ...next, state: progressOf(alarm) }
    : { ...next, state: 'raised', acknowledgedAt: null, alertedAt };
}

/** A spell that was over before its raise arrived changes only the record. */
function cameAndWent(alarm: StoredAlarm, at: number, end: number) {
  const back = withEvent(alarm, { kind: 'returned', chatter: true }, iso(at));
  const clearedAt = iso(end);
  return withEvent({ ...back, clearedAt }, { kind: 'cleared' }, clearedAt);
}

/** How far people had come with an alarm, counting work since its clear. */
function progressOf({ acknowledgedAt, events }: StoredAlarm): AlarmState {
  if (acknowledgedAt === null) return 'raised';
  const last = events.findLast(({ kind }) =>
    ['acknowledged', 'started', 'logged'].includes(kind),
  );
  return last?.kind === 'acknowledged' ? 'acknowledged' : 'in_progress';
}

function worsened(alarm: StoredAlarm, raise: Raise): StoredAlarm {
  const { severity, description, at } = raise;
  if (compareSeverity(severity, alarm.severity) >= 0) return alarm;
  const alertedAt = isSerious(severity)
    ? iso(Math.max(at, Date.parse(alarm.alertedAt)))
    : alarm.alertedAt;
  return withEvent(
    { ...alarm, severity, description, alertedAt },
    { kind: 'worsened', severity },
    iso(at),
  );
}
