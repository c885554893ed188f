import {
  formatWorkOrderError,
  type WorkOrderError,
} from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';

import { iso } from '../../core/clock';
import type { Writer } from '../../core/scope/writer';
import { readStoredAlarm, updateAlarms } from '../alarms/store';
import { withEvent } from '../alarms/stored-alarm';
import { sendOrderJob } from './outbox';
import { unsentOrders } from './tables';

const RETRIES = 3;

function retryIn(tx: Writer, id: string, delayMs: number) {
  tx.enqueue(sendOrderJob, id, { key: id, delayMs });
  return iso(Date.parse(tx.now) + delayMs);
}

export async function recordSent(tx: Writer, id: string, workOrderId: string) {
  if ((await tx.delete(unsentOrders, eq(unsentOrders.id, id))) === 0) return;
  await updateAlarms(tx, [id], (alarm) =>
    withEvent(
      {
        ...alarm,
        workOrderId,
        workOrderSync: 'sent',
        workOrderAttempts: alarm.workOrderAttempts + 1,
        workOrderRetryAt: null,
        workOrderError: null,
      },
      { kind: 'work_order_sent', workOrderId },
      tx.now,
    ),
  );
}

/** Plans the next retry or, after the last, leaves the order for a person. */
export async function recordFailure(
  tx: Writer,
  id: string,
  outcome: {
    failure: WorkOrderError;
    holdUntil: string | null;
    backoffMs: number[];
  },
) {
  const { failure, holdUntil, backoffMs } = outcome;
  const attempts = (await readStoredAlarm(tx, id)).workOrderAttempts + 1;
  const delayMs = backoffMs[attempts - 1] ?? Math.max(...backoffMs);
  const retryAt = attempts <= RETRIES ? retryIn(tx, id, delayMs) : null;

  await tx.update(unsentOrders, eq(unsentOrders.id, id), {
    holdUntil,
  });
  await updateAlarms(tx, [id], (alarm) => {
    const failed = {
      ...alarm,
      workOrderSync: 'failed' as const,
      workOrderAttempts: attempts,
      workOrderRetryAt: retryAt,
      workOrderError: formatWorkOrderError(failure),
    };
    return retryAt
      ? failed
      : withEvent(failed, { kind: 'work_order_failed', attempts }, tx.now);
  });
}

/** Puts the attempt off until a create is safe. That uses up no retry. */
export async function waitOutHold(tx: Writer, id: string, holdUntil: string) {
  const delayMs = Math.max(0, Date.parse(holdUntil) - Date.parse(tx.now));
  const retryAt = retryIn(tx, id, delayMs);
  await updateAlarms(tx, [id], (alarm) =>
    alarm.workOrderRetryAt ? { ...alarm, workOrderRetryAt: retryAt } : alarm,
  );
}
