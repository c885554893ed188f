import { type Alert, alertsOf, type Message } from '@fault-tracker/contract';

import { defineJob } from '../../core/jobs/job';
import type { Writer } from '../../core/scope/writer';
import type { AlarmNews } from '../alarms/news';

/** What one write has to push, kept until every phone has been sent it. */
export interface PushBatch {
  queuedAt: string;
  alerts: Alert[];
  message?: Message;
  failedRounds: number;
  /** After a failed round, the phones that are still owed it. */
  tokens?: string[];
}

export const pushJob = defineJob<PushBatch>('push-alerts');

export function queuePushes(
  tx: Writer,
  content: Pick<PushBatch, 'alerts' | 'message'>,
) {
  tx.enqueue(pushJob, { ...content, queuedAt: tx.now, failedRounds: 0 });
}

export function queueAlerts(tx: Writer, news: readonly AlarmNews[]) {
  if (news.length === 0) return;
  const now = Date.parse(tx.now);
  const alerts = news.flatMap(({ alarm, ...cause }) =>
    alertsOf(alarm, cause, now),
  );
  queuePushes(tx, { alerts });
}
