import { Outbox } from '../../core/jobs/outbox';
import type { Writer } from '../../core/scope/writer';
import type { AlarmNews } from '../alarms/news';
import { alertBatches } from './tables';

/** One lane: what arrives during a call to the gateway goes out together. */
export const alertOutbox = new Outbox('alerts', alertBatches, {
  lanes: 1,
  rowsPerLease: 1000,
});

export async function queueAlerts(tx: Writer, news: readonly AlarmNews[]) {
  if (news.length === 0) return;
  const alerts = news.map(({ alarm, reason, actorId }) => ({
    alarmId: alarm.id,
    assetId: alarm.assetId,
    severity: alarm.severity,
    notice: alarm.notice,
    assigneeId: alarm.assigneeId,
    reason,
    actorId,
    ...(alarm.state === 'closed' && { afterClose: true as const }),
  }));
  await tx.insertMany(alertBatches, [
    { ...alertOutbox.dueIn(tx, 0), queuedAt: tx.now, alerts },
  ]);
}
