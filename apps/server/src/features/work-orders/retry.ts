import {
  type Alarm,
  needsManualRetry,
  type QueuedWriteTimes,
} from '@fault-tracker/contract';
import { sql } from 'drizzle-orm';

import { correctedTime } from '../../core/corrected-time';
import { ProblemError } from '../../core/problem';
import type { Reader } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import { readAlarm, updateAlarms } from '../alarms/store';
import { withEvent } from '../alarms/stored-alarm';
import { alarms } from '../alarms/tables';
import { queueWorkOrders } from './outbox';

interface Retry {
  actorId: string;
  times: QueuedWriteTimes;
}

// Written out, not bound, so that the planner can match the partial index.
const awaitsManualRetry = sql`${alarms.workOrderSync} = 'failed'
  and ${alarms.workOrderRetryAt} is null`;

export const countUnsent = (scope: Reader) =>
  scope.count(alarms, awaitsManualRetry);

/** An order that is sent or on its way is left alone: others may have tapped. */
export async function retryWorkOrder(
  tx: Writer,
  id: string,
  retry: Retry,
): Promise<Alarm> {
  const current = await readAlarm(tx, id);
  if (current.workOrderSync === 'none') {
    throw new ProblemError(
      'impossible_transition',
      'This alarm has no work order to send',
      { current },
    );
  }
  if (needsManualRetry(current)) await startRound(tx, [id], retry);
  return readAlarm(tx, id);
}

export async function retryAllWorkOrders(tx: Writer, retry: Retry) {
  const rows = await tx.selectFields(
    { id: alarms.id },
    alarms,
    awaitsManualRetry,
  );
  const ids = rows.map(({ id }) => id);
  await startRound(tx, ids, retry);
  return ids.length;
}

async function startRound(
  tx: Writer,
  ids: string[],
  { actorId, times }: Retry,
) {
  await queueWorkOrders(tx, ids);
  await updateAlarms(tx, ids, (alarm) =>
    withEvent(
      {
        ...alarm,
        workOrderSync: 'pending',
        workOrderAttempts: 0,
        workOrderError: null,
      },
      { kind: 'work_order_retried' },
      correctedTime(times, tx.now, alarm.updatedAt),
      actorId,
    ),
  );
}
