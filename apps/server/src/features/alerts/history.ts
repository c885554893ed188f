import { groupByValue, MAX_SEPARATE_ALERTS } from '@fault-tracker/contract';
import { chunk, sumBy } from 'es-toolkit';

import { defineJob } from '../../core/jobs/job';
import { worker } from '../../core/jobs/worker';
import type { Writer } from '../../core/scope/writer';
import { updateAlarms } from '../alarms/store';
import { withEvent } from '../alarms/stored-alarm';

/** How many of those notified an event names; the rest are only counted. */
const NAMED_USERS = { usually: 20, inStorm: 3 };
const ALARMS_PER_WRITE = 250;
const MAX_DELAY_MS = 5000;
const DELAY_PER_ALARM_MS = 10;

/** Who was reached about some alarms; it may be nobody. */
export interface Receipt {
  alarmIds: string[];
  userIds: string[];
  /** An alarm with a `notified` event from this time on is left as it is. */
  unlessSince: string;
}

interface History {
  at: string;
  entries: (Receipt & { userCount: number })[];
}

const historyJob = defineJob<History>('alert-history');

/**
 * Notes in alarms' histories who was reached. Rewriting a storm's alarms would
 * hold up the rest of it, so the more there are, the later that is done.
 */
export async function recordReceipts(tx: Writer, receipts: Receipt[]) {
  const count = sumBy(receipts, ({ alarmIds }) => alarmIds.length);
  const isStorm = count > MAX_SEPARATE_ALERTS;
  const named = isStorm ? NAMED_USERS.inStorm : NAMED_USERS.usually;
  const delayMs = Math.min(count * DELAY_PER_ALARM_MS, MAX_DELAY_MS);

  const notes = receipts.flatMap((receipt) =>
    receipt.alarmIds.map((alarmId) => ({ alarmId, receipt })),
  );
  for (const part of chunk(notes, ALARMS_PER_WRITE)) {
    const entries = [...groupByValue(part, ({ receipt }) => receipt)].map(
      ([{ userIds, unlessSince }, own]) => ({
        alarmIds: own.map(({ alarmId }) => alarmId),
        userIds: userIds.slice(0, named),
        userCount: userIds.length,
        unlessSince,
      }),
    );
    const history = { at: tx.now, entries };
    if (isStorm) tx.enqueue(historyJob, history, { delayMs });
    else await writeHistory(tx, history);
  }
}

function writeHistory(tx: Writer, { at, entries }: History) {
  const entryOf = new Map(
    entries.flatMap((entry) => entry.alarmIds.map((id) => [id, entry])),
  );
  return updateAlarms(tx, entryOf.keys(), (alarm) => {
    const entry = entryOf.get(alarm.id);
    if (!entry) return alarm;
    const { userIds, userCount, unlessSince } = entry;
    const last = alarm.events.findLast(({ kind }) => kind === 'notified');
    if (last && last.at >= unlessSince) return alarm;
    return withEvent(alarm, { kind: 'notified', userIds, userCount }, at);
  });
}

export const historyWorker = worker(historyJob, ({ scope }, [history]) =>
  scope.write((tx) => writeHistory(tx, history), 'background'),
);
