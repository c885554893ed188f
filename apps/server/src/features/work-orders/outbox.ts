import { Outbox } from '../../core/jobs/outbox';
import type { Writer } from '../../core/scope/writer';
import { unsentOrders } from './tables';

export const workOrderOutbox = new Outbox('work-orders', unsentOrders, {
  lanes: 8,
  rowsPerLease: 1,
});

/** Starts a round of attempts. A hold from an earlier round stays in force. */
export async function queueWorkOrders(tx: Writer, alarmIds: string[]) {
  const due = workOrderOutbox.dueIn(tx, 0, alarmIds.length);
  await tx.insertMany(
    unsentOrders,
    alarmIds.map((id) => ({ id, ...due })),
    { onConflict: { key: ['orgId', 'id'], update: ['dueAt', 'leaseId'] } },
  );
}
