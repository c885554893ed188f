import { Cron } from 'croner';

import type { Scope } from '../scope/scope';
import type { Writer } from '../scope/writer';
import type { Services } from '../services';
import { defineJob, type Job } from './job';

export interface JobContext extends Services {
  scope: Scope;
  /** Aborts when the server stops or the lease is lost. The jobs then run again. */
  signal: AbortSignal;
}

/** Its two functions write only while the lease is held, and say whether it was. */
export interface RunContext<Data> extends JobContext {
  /** When the first of the jobs was due. */
  dueAt: string;
  write(work: (tx: Writer) => Promise<unknown>): Promise<boolean>;
  /**
   * Ends the jobs in the same transaction as `work`, which gets those that have
   * not been cancelled or replaced since the run began.
   */
  finish(work: (tx: Writer, items: Data[]) => unknown): Promise<boolean>;
}

interface WorkerLimits {
  /** The most jobs that one run gets. */
  batchSize: number;
  /** The most runs of one organisation at a time, over all instances. */
  concurrency: number;
}

interface QueueWorker extends WorkerLimits {
  job: Job;
  run(context: RunContext<unknown>, items: unknown[]): Promise<unknown>;
}

export interface RecurringWorker extends WorkerLimits {
  job: Job;
  /** When it is next due after a time. */
  nextAfter(time: number): number;
  run(context: JobContext, dueAt: string): Promise<unknown>;
}

export type Worker = QueueWorker | RecurringWorker;

const DEFAULT_LIMITS = { batchSize: 1, concurrency: 1 };

/** Each run gets jobs of one organisation. If it throws, they are retried. */
export const worker = <Data>(
  job: Job<Data>,
  run: (
    context: RunContext<Data>,
    items: [Data, ...Data[]],
  ) => Promise<unknown>,
  limits: Partial<WorkerLimits> = {},
): Worker => ({
  job,
  run: run as QueueWorker['run'],
  ...DEFAULT_LIMITS,
  ...limits,
});

/**
 * Runs for each organisation on a cron schedule in UTC, on one of the
 * instances. The runs that were missed during an outage are made up by one.
 */
export function scheduled(
  name: string,
  pattern: string,
  run: RecurringWorker['run'],
): Worker {
  const cron = new Cron(pattern, { utcOffset: 0 });
  const nextAfter = (time: number) => Number(cron.nextRun(new Date(time)));
  return { job: defineJob(name), nextAfter, run, ...DEFAULT_LIMITS };
}

/** Like {@link scheduled}, with a fixed wait between the runs. */
export function repeating(
  name: string,
  intervalMs: number,
  run: RecurringWorker['run'],
): Worker {
  const nextAfter = (time: number) => time + intervalMs;
  return { job: defineJob(name), nextAfter, run, ...DEFAULT_LIMITS };
}
