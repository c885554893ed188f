import { defineJob } from '../../core/jobs/job';
import type { Writer } from '../../core/scope/writer';

export const timerJob = defineJob<null>('run-alarm-timers');

/** Has the organisation's timers looked at when a hold or planned work ends. */
export const checkTimersAt = (tx: Writer, at: string) =>
  tx.enqueue(timerJob, null, { key: at, at });
