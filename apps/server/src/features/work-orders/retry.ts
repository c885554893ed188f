import {
  type Alarm,
  needsDecision,
  needsManualRetry,
  type QueuedWriteTimes,
} from '@fault-tracker/contract';
import { eq, sql } from 'drizzle-orm';

import { correctedTime } from '../../core/corrected-time';
import { ProblemError } from '../../core/problem';
import type { Writer } from '../../core/scope/writer';
import { readAlarm, updateAlarms } from '../alarms/store';
import { withEvent } from '../alarms/stored-alarm';
import { alarms } from '../alarms/tables';
import { queueWorkOrders } from './send-order-job';
import { recordSent } from './outcomes';
import { unsentOrders } from './tables';

interface RetryRequest {
  actorId: string;
  times: QueuedWriteTimes;
}

// Written out, not bound, so that the planner can match the partial index.
const awaitsManualRetry = sql`${alarms.workOrderSync} = 'failed'
  and ${alarms.workOrderRetryAt} is null`;

/** An order that is sent or on its way is left alone: others may have tapped. */
export async function retryWorkOrder(
  tx: Writer,
  id: string,
  retry: RetryRequest,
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

/** Whether a decision waited on a phone while the order was tried again. */
function isOutdated({ events }: Alarm, times: QueuedWriteTimes, now: string) {
  const decidedAt = correctedTime(times, now);
  return events.some(
    ({ kind, at }) =>
      kind === 'work_order_failed' && decidedAt < at && at <= now,
  );
}

/** Records the number that a manager found, or without one sends the order again. */
export async function decideWorkOrder(
  tx: Writer,
  id: string,
  workOrderId: string | undefined,
  retry: RetryRequest,
): Promise<Alarm> {
  const current = await readAlarm(tx, id);
  const mayDouble = !workOrderId && isOutdated(current, retry.times, tx.now);
  if (!needsDecision(current) || mayDouble) {
    throw new ProblemError(
      'impossible_transition',
      'This work order does not wait for this decision',
      { current },
    );
  }
  if (workOrderId === undefined) {
    await tx.update(unsentOrders, eq(unsentOrders.id, id), { sentTo: null });
    await startRound(tx, [id], retry);
  } else {
    await recordSent(tx, id, workOrderId, retry.actorId);
  }
  return readAlarm(tx, id);
}

export async function retryAllWorkOrders(tx: Writer, retry: RetryRequest) {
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
  { actorId, times }: RetryRequest,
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
      correctedTime(times, tx.now, alarm.events.at(-1)?.at),
      actorId,
    ),
  );
}
