import {
  type Actor,
  type Alarm,
  needsManualRetry,
} from '@fault-tracker/contract';

import { isWaiting, type QueuedWrite } from '@/core/sync/queue/queued-write';

export type WorkOrderState =
  'closeQueued' | 'retryQueued' | 'sending' | 'retrying' | 'notSent' | 'sent';

/** Where an alarm's work order stands; null where there is none to speak of. */
export function workOrderStateOf(
  alarm: Alarm,
  writes: readonly QueuedWrite[],
  hasMaintenanceSystem: boolean,
): WorkOrderState | null {
  if (alarm.workOrderSync === 'sent') return 'sent';
  if (!hasMaintenanceSystem) return null;
  const isQueued = (...kinds: QueuedWrite['command']['kind'][]) =>
    writes.some(
      (write) => isWaiting(write) && kinds.includes(write.command.kind),
    );

  switch (alarm.workOrderSync) {
    case 'none':
      return isQueued('close') ? 'closeQueued' : null;
    case 'pending':
      return isQueued(
        'retry_work_order',
        'decide_work_order',
        'retry_all_work_orders',
      )
        ? 'retryQueued'
        : 'sending';
    case 'failed':
      return alarm.workOrderRetryAt ? 'retrying' : 'notSent';
  }
}

/** The unsent orders that are a user's to see to: a manager's all, others' their own. */
export const unsentOrdersOf = (alarms: readonly Alarm[], user: Actor) =>
  alarms.filter(
    (alarm) =>
      needsManualRetry(alarm) &&
      (user.role === 'manager' ||
        alarm.events.some(
          ({ kind, actorId }) => kind === 'closed' && actorId === user.id,
        )),
  );
