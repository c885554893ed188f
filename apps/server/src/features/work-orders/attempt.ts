import { eq } from 'drizzle-orm';

import type { Lease } from '../../core/jobs/outbox';
import type { JobContext } from '../../core/jobs/worker';
import { connect, readConnection } from './connection';
import { recordFailure, recordSent, waitOutHold } from './outcomes';
import { readWorkOrder } from './read-order';
import { failureOf } from './systems/maintenance-system';
import { unsentOrders } from './tables';

/**
 * One attempt at an order: search for it, and create it only if it is missing
 * and no earlier create can still turn up.
 */
export async function attemptWorkOrder(
  context: JobContext,
  row: typeof unsentOrders.$inferSelect,
  lease: Lease,
): Promise<void> {
  const { scope, config, log } = context;
  const { id } = row;
  const backoffMs = config.workOrderBackoffMs;
  const newHold = () =>
    new Date(Date.now() + Math.max(...backoffMs)).toISOString();

  // `creating` is still set if the last attempt was cut off in its create.
  let holdUntil = row.creating ? newHold() : row.holdUntil;
  // Judged before the search: one that began during the hold proves nothing.
  const hold =
    holdUntil && Date.parse(holdUntil) > Date.now() ? holdUntil : null;
  let createWentOut = false;

  try {
    const order = await readWorkOrder(scope, id);
    const system = connect(await readConnection(scope), context, lease.signal);
    let number = await system.find(order.reference);
    if (number === null) {
      if (hold) {
        await lease.write((tx) => waitOutHold(tx, id, hold));
        return;
      }
      createWentOut = await lease.write((tx) =>
        tx.update(unsentOrders, eq(unsentOrders.id, id), { creating: true }),
      );
      if (!createWentOut) return;
      number = await system.create(order);
    }
    // The number is true whoever holds the lease by now.
    await scope.write((tx) => recordSent(tx, id, number));
  } catch (error) {
    if (lease.signal.aborted) return;
    const failure = failureOf(error);
    if (createWentOut && failure.leavesOutcomeUnknown) holdUntil = newHold();
    const { code, detail } = failure;
    log.warn({ alarmId: id, code, detail }, 'Work order not sent');
    await lease.write((tx) =>
      recordFailure(tx, id, { failure, holdUntil, backoffMs }),
    );
  }
}
