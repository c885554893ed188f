import {
  formatWorkOrderError,
  needsDecision,
  parseWorkOrderError,
  type WorkOrderError,
} from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';

import { iso } from '../../core/clock';
import type { Writer } from '../../core/scope/writer';
import { readStoredAlarm, updateAlarms } from '../alarms/store';
import { withEvent } from '../alarms/stored-alarm';
import { sendMessage } from '../alerts/send-message';
import { sendOrderJob } from './send-order-job';
import { unsentOrders } from './tables';

export const MAX_ATTEMPTS = 4;

/** With an `actorId`, it was a person who found the number. */
export async function recordSent(
  tx: Writer,
  id: string,
  workOrderId: string,
  actorId?: string,
) {
  await tx.delete(unsentOrders, eq(unsentOrders.id, id));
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
      actorId,
    ),
  );
}

/**
 * Counts a failed attempt, and plans the next or leaves the order for a person.
 * With `checkUntil`, the searches go on even after the last attempt.
 */
export async function recordFailure(
  tx: Writer,
  id: string,
  failure: WorkOrderError,
  backoffMs: number[],
  checkUntil?: string,
) {
  const attempts = (await readStoredAlarm(tx, id)).workOrderAttempts + 1;
  if (attempts >= MAX_ATTEMPTS && !checkUntil)
    return giveUp(tx, id, failure, attempts);

  const delayMs = backoffMs[attempts - 1] ?? Math.max(...backoffMs);
  const { code, detail } = failure;
  tx.enqueue(sendOrderJob, id, { key: id, delayMs });
  await updateAlarms(tx, [id], (alarm) => ({
    ...alarm,
    workOrderSync: 'failed',
    workOrderAttempts: attempts,
    workOrderRetryAt: checkUntil ?? iso(Date.parse(tx.now) + delayMs),
    workOrderError: formatWorkOrderError({
      code: checkUntil ? 'checking' : code,
      detail,
    }),
  }));
}

/** Plans the next search while an earlier create may commit. It uses up no retry. */
export async function keepChecking(
  tx: Writer,
  id: string,
  until: number,
  backoffMs: number[],
) {
  const delayMs = Math.min(until - Date.parse(tx.now), Math.max(...backoffMs));
  tx.enqueue(sendOrderJob, id, { key: id, delayMs });
  await updateAlarms(tx, [id], (alarm) => {
    if (alarm.workOrderRetryAt === iso(until)) return alarm;
    const { detail } = parseWorkOrderError(alarm.workOrderError ?? '');
    return {
      ...alarm,
      workOrderSync: 'failed',
      workOrderRetryAt: iso(until),
      workOrderError: formatWorkOrderError({ code: 'checking', detail }),
    };
  });
}

/** Leaves the order for a person, and tells whoever closed the alarm. */
export async function giveUp(
  tx: Writer,
  id: string,
  failure: WorkOrderError,
  attemptCount?: number,
) {
  const stopped = await updateAlarms(tx, [id], (alarm) => {
    const attempts = attemptCount ?? Math.max(1, alarm.workOrderAttempts);
    return withEvent(
      {
        ...alarm,
        workOrderSync: 'failed',
        workOrderAttempts: attempts,
        workOrderRetryAt: null,
        workOrderError: formatWorkOrderError(failure),
      },
      { kind: 'work_order_failed', attempts },
      tx.now,
    );
  });
  for (const alarm of stopped) {
    const closerId = alarm.events.find(
      ({ kind }) => kind === 'closed',
    )?.actorId;
    const userIds = closerId ? [closerId] : [];
    await (needsDecision(alarm)
      ? sendMessage(
          tx,
          { userIds, managers: true },
          { kind: 'work_order_in_doubt', alarmId: id },
        )
      : sendMessage(
          tx,
          { userIds },
          { kind: 'work_order_not_sent', alarmId: id },
        ));
  }
}
