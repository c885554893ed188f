import type { WorkOrderErrorCode } from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';

import { iso } from '../../core/clock';
import type { Config } from '../../core/config';
import type { RunContext } from '../../core/jobs/worker';
import type { Writer } from '../../core/scope/writer';
import { readStoredAlarm } from '../alarms/store';
import { connect, readConnection } from './connection';
import {
  giveUp,
  keepChecking,
  MAX_ATTEMPTS,
  recordFailure,
  recordSent,
} from './outcomes';
import { readWorkOrder } from './read-order';
import {
  failureOf,
  type MaintenanceSystem,
  ownOrder,
  type RemoteOrder,
  WorkOrderFailure,
} from './systems/maintenance-system';
import { unsentOrders } from './tables';
import type { WorkOrder } from './work-order';

/** After these, the system itself has not said what became of a create. */
const UNANSWERED: WorkOrderErrorCode[] = ['no_answer', 'unexpected_answer'];

/** How long after it goes out a create may still commit. */
const longestHoldMs = (config: Config) =>
  config.mmsTimeoutMs +
  Math.max(config.mmsSettleMs, ...config.workOrderBackoffMs);

/** A job that starts later than this may have seen the clock jump forward. */
const CLOCK_JUMP_MS = 60_000;

/**
 * When a hold ends. Time that the clock may have skipped does not count, and a
 * hold that seems too long was dated by a fast clock.
 */
function endOfHold(
  { config, dueAt }: RunContext<string>,
  holdUntil: string | null,
  now: number,
) {
  if (!holdUntil) return 0;
  const lateMs = now - Date.parse(dueAt);
  const skippedMs = lateMs > CLOCK_JUMP_MS ? lateMs : 0;
  return Math.min(
    Date.parse(holdUntil) + skippedMs,
    now + longestHoldMs(config),
  );
}

const updateRow = (
  tx: Writer,
  id: string,
  values: Partial<typeof unsentOrders.$inferSelect>,
) => tx.update(unsentOrders, eq(unsentOrders.id, id), values);

/**
 * One attempt at an order: search for it, and create it only if it is missing
 * and no earlier create can still turn up.
 */
export async function attemptWorkOrder(
  context: RunContext<string>,
  id: string,
) {
  const { scope, config, clock, signal, finish } = context;
  const row = await scope.find(unsentOrders, eq(unsentOrders.id, id));
  if (!row) return;
  const order = await readWorkOrder(scope, id);
  const backoffMs = config.workOrderBackoffMs;

  // Judged before the search, since one that began during the hold proves nothing.
  const now = clock.now();
  const holdEnd = endOfHold(context, row.holdUntil, now);
  const isHeld = holdEnd > now;
  const waitOutHold = () =>
    finish(async (tx) => {
      await updateRow(tx, id, { holdUntil: iso(holdEnd) });
      await keepChecking(tx, id, holdEnd, backoffMs);
    });

  let system, found;
  try {
    system = connect(await readConnection(scope), context, signal);
    found = await system.search(order.reference);
  } catch (error) {
    const failure = loggedFailure(context, id, error);
    return isHeld
      ? waitOutHold()
      : finish((tx) => recordFailure(tx, id, failure, backoffMs));
  }

  const remote = ownOrder(found, order.reference);
  if (remote) return completeOrder(context, system, order, remote);
  if (row.sentTo && (row.sentTo !== system.id || found.length > 0)) {
    const code = row.sentTo === system.id ? 'search_ignored' : 'system_changed';
    return finish((tx) =>
      giveUp(tx, id, new WorkOrderFailure(code, row.sentTo ?? '')),
    );
  }
  if (isHeld) return waitOutHold();
  if ((await readStoredAlarm(scope, id)).workOrderAttempts < MAX_ATTEMPTS) {
    return createOrder(context, system, order);
  }
  // The last attempt's create got no answer, and has not turned up.
  return finish(async (tx) => {
    await updateRow(tx, id, { sentTo: null });
    await giveUp(tx, id, new WorkOrderFailure('no_answer'));
  });
}

async function createOrder(
  context: RunContext<string>,
  system: MaintenanceSystem & { id: string },
  order: WorkOrder,
) {
  const { config, clock, write, finish } = context;
  const { alarmId: id } = order;
  const backoffMs = config.workOrderBackoffMs;
  const holdFor = (ms: number) => ({
    holdUntil: iso(clock.now() + ms),
    sentTo: system.id,
  });

  // Stored first, for the case that this server is killed during the call.
  if (!(await write((tx) => updateRow(tx, id, holdFor(longestHoldMs(config))))))
    return;
  let remote;
  try {
    remote = await system.create(order);
  } catch (error) {
    const failure = loggedFailure(context, id, error);
    return finish(async (tx) => {
      if (UNANSWERED.includes(failure.code)) {
        const hold = holdFor(config.mmsSettleMs);
        await updateRow(tx, id, hold);
        return recordFailure(tx, id, failure, backoffMs, hold.holdUntil);
      }
      await updateRow(
        tx,
        id,
        failure.code === 'system_error'
          ? holdFor(Math.max(...backoffMs))
          : { holdUntil: null, sentTo: null },
      );
      return recordFailure(tx, id, failure, backoffMs);
    });
  }
  return completeOrder(context, system, order, remote);
}

async function completeOrder(
  context: RunContext<string>,
  system: MaintenanceSystem,
  order: WorkOrder,
  remote: RemoteOrder,
) {
  const { config, finish } = context;
  const { alarmId: id } = order;
  try {
    await system.complete?.(order, remote);
  } catch (error) {
    const { code, detail } = loggedFailure(context, id, error);
    const failure = new WorkOrderFailure(
      'not_completed',
      `${remote.number}: ${detail || code}`,
    );
    return finish((tx) =>
      recordFailure(tx, id, failure, config.workOrderBackoffMs),
    );
  }
  return finish((tx) => recordSent(tx, id, remote.number));
}

/** Logs a failed call. One that this server cut off itself is no failure. */
function loggedFailure(
  { log, signal }: RunContext<string>,
  alarmId: string,
  error: unknown,
) {
  signal.throwIfAborted();
  const failure = failureOf(error);
  const { code, detail } = failure;
  log.warn({ alarmId, code, detail }, 'Work order not sent');
  return failure;
}
