import { defineJob } from '../../core/jobs/job';
import type { Writer } from '../../core/scope/writer';
import { unsentOrders } from './tables';

/** One attempt at an order. Its data and its key are the alarm's id. */
export const sendOrderJob = defineJob<string>('send-work-order');

/** Starts a round of attempts. A hold from an earlier round stays in force. */
export async function queueWorkOrders(tx: Writer, alarmIds: string[]) {
  const rows = alarmIds.map((id) => ({ id }));
  await tx.insertMany(unsentOrders, rows, { onConflict: 'skip' });
  for (const id of alarmIds) tx.enqueue(sendOrderJob, id, { key: id });
}
