import type { Scope } from '../scope/scope';
import type { Services } from '../services';
import { defineJob, type Job } from './job';

export interface JobContext extends Services {
  scope: Scope;
  /** Aborts when the server shuts down. */
  signal: AbortSignal;
}

export interface Worker {
  job: Job;
  /** The most jobs that one fetch takes. */
  batchSize: number;
  /** How many runs may be under way on one instance. */
  concurrency: number;
  /** A cron expression in UTC. */
  schedule?: string;
  run(context: JobContext, items: unknown[]): Promise<void>;
}

/** Each run gets jobs of one organisation; if it throws, they all run again. */
export const worker = <Data>(
  job: Job<Data>,
  run: (context: JobContext, items: Data[]) => Promise<void>,
  options: Partial<Pick<Worker, 'batchSize' | 'concurrency'>> = {},
): Worker => ({ job, run, batchSize: 1, concurrency: 1, ...options });

/** Runs for each organisation on a cron schedule, on one of the instances. */
export const scheduled = (
  name: string,
  schedule: string,
  run: (context: JobContext) => Promise<void>,
): Worker => ({
  ...worker(defineJob(name, { retries: 2, timeoutSeconds: 3600 }), run),
  schedule,
});
