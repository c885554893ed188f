import { hasEnded } from '@fault-tracker/contract';
import { and, isNull, or } from 'drizzle-orm';

import type { Config } from '../../core/config';
import { anyOf } from '../../core/database/columns';
import {
  type JobContext,
  repeating,
  type Worker,
  worker,
} from '../../core/jobs/worker';
import type { Reader } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import { commitAlarms } from '../alarms/commit-alarms';
import { withEvent } from '../alarms/stored-alarm';
import { alarmIsLive, alarmIsOpen, alarms } from '../alarms/tables';
import { concludeWork } from '../planned-work/conclude';
import { readPlannedWork } from '../planned-work/store';
import { alarmIsSerious, alarmWasHeld, readPlaceIds } from './queries';
import { timerJob } from './timer-job';
import {
  type Intervals,
  isDue,
  nextTimer,
  shortestTimerMs,
  type TimedAlarm,
  type TimerContext,
} from './timers';

const mayHaveTimer = and(
  alarmIsLive,
  or(
    and(alarmIsSerious, isNull(alarms.clearedAt)),
    and(alarmIsOpen, alarmWasHeld),
  ),
);

/**
 * Timers are read from the alarms' histories, so a restart loses none and two
 * instances double none. A regular look finds each before it runs out, and
 * sets a job for that time.
 */
export const timerWorkers = ({ reminderMs }: Config): Worker[] => [
  repeating('find-alarm-timers', shortestTimerMs(reminderMs), runTimers),
  worker(timerJob, runTimers, { batchSize: 1000 }),
];

async function runTimers({ scope, config: { reminderMs } }: JobContext) {
  const { id, assetId, state, severity, source, clearedAt, events } = alarms;
  const candidates = await scope.selectFields(
    { id, assetId, state, severity, source, clearedAt, events },
    alarms,
    mayHaveTimer,
  );
  const now = Date.parse(scope.now);
  const { timers, endedWorks } = await readTimers(
    scope,
    candidates,
    reminderMs,
    now,
  );
  const hasWork =
    endedWorks.length > 0 || timers.some(({ dueAt }) => dueAt <= now);
  const due = new Set(hasWork ? timers.filter((timer) => timer.isDue) : []);
  const dueIds = [...due].map(({ alarm }) => alarm.id);
  const nextAt = timers.reduce(
    (soonest, timer) =>
      due.has(timer) ? soonest : Math.min(soonest, timer.dueAt),
    Infinity,
  );
  const isNextSoon = nextAt <= now + shortestTimerMs(reminderMs);
  if (!hasWork && !isNextSoon) return;

  await scope.write(async (tx) => {
    if (hasWork) await fireTimers(tx, dueIds, reminderMs);
    for (const work of endedWorks) await concludeWork(tx, work);
    if (isNextSoon) {
      const delayMs = nextAt - Date.parse(tx.now);
      tx.enqueue(timerJob, null, { key: 'next', delayMs });
    }
  });
}

/** Judges the alarms again, since a person may have acted after they were read. */
async function fireTimers(tx: Writer, ids: string[], intervals: Intervals) {
  const stored = await tx.select(alarms, anyOf(alarms.id, ids));
  const { timers } = await readTimers(
    tx,
    stored,
    intervals,
    Date.parse(tx.now),
  );
  const changes = timers
    .filter((timer) => timer.isDue)
    .map(({ alarm, event }) => ({
      before: alarm,
      after: withEvent(alarm, event, tx.now),
    }));
  await commitAlarms(tx, changes);
}

async function readTimers<Alarm extends TimedAlarm & { assetId: string }>(
  scope: Reader,
  candidates: Alarm[],
  intervals: Intervals,
  now: number,
) {
  const allWorks = await readPlannedWork(scope);
  const places =
    allWorks.length > 0 ? await readPlaceIds(scope, candidates) : undefined;
  const timers = candidates.flatMap((alarm) => {
    const placeIds = places?.get(alarm.assetId) ?? [];
    const works = allWorks.filter(({ nodeId }) => placeIds.includes(nodeId));
    const context: TimerContext = { now, intervals, works };
    const timer = nextTimer(alarm, context);
    return timer ? { ...timer, alarm, isDue: isDue(timer, context) } : [];
  });
  return { timers, endedWorks: allWorks.filter((work) => hasEnded(work, now)) };
}
