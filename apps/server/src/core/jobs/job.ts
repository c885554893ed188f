/** A kind of background work. It runs at least once, so make it repeatable. */
export interface Job<Data = unknown> {
  name: string;
  /** How often it runs again after its handler threw or its server died. */
  retries: number;
  /** The first wait after a failure; it doubles each time. */
  retryDelaySeconds: number;
  /** After this long, a run counts as dead. */
  timeoutSeconds: number;
  /** Never set; it carries the type of the job's data. */
  data?: Data;
}

export interface QueuedJob {
  job: Job;
  orgId: string;
  data: unknown;
  delayMs: number;
}

export const defineJob = <Data>(
  name: string,
  options: Partial<Omit<Job, 'name' | 'data'>> = {},
): Job<Data> => ({
  name,
  retries: 8,
  retryDelaySeconds: 1,
  timeoutSeconds: 60,
  ...options,
});
