import { eq } from 'drizzle-orm';

import { iso } from '../../core/clock';
import type { RunContext } from '../../core/jobs/worker';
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
  context: RunContext<string>,
  [id]: [string, ...string[]],
): Promise<void> {
  const { scope, config, clock, log, signal } = context;
  const row = await scope.find(unsentOrders, eq(unsentOrders.id, id));
  if (!row) return;
  const backoffMs = config.workOrderBackoffMs;
  const newHold = () => iso(clock.now() + Math.max(...backoffMs));

  let { holdUntil } = row;
  // Judged before the search: one that began during the hold proves nothing.
  const hold =
    holdUntil && Date.parse(holdUntil) > clock.now() ? holdUntil : null;
  let createWentOut = false;

  try {
    const order = await readWorkOrder(scope, id);
    const system = connect(await readConnection(scope), context, signal);
    let number = await system.find(order.reference);
    if (number === null) {
      if (hold) {
        await context.finish((tx) => waitOutHold(tx, id, hold));
        return;
      }
      createWentOut = await context.write((tx) =>
        tx.update(unsentOrders, eq(unsentOrders.id, id), {
          holdUntil: iso(Date.parse(newHold()) + config.mmsTimeoutMs),
        }),
      );
      if (!createWentOut) return;
      number = await system.create(order);
    }
    // The number is true whoever holds the lease by now.
    await scope.write((tx) => recordSent(tx, id, number));
  } catch (error) {
    if (signal.aborted) return;
    const failure = failureOf(error);
    if (createWentOut && failure.leavesOutcomeUnknown) holdUntil = newHold();
    const { code, detail } = failure;
    log.warn({ alarmId: id, code, detail }, 'Work order not sent');
    await context.finish((tx) =>
      recordFailure(tx, id, { failure, holdUntil, backoffMs }),
    );
  }
}
