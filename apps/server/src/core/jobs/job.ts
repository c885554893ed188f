/** A kind of background work. It runs at least once, so make it repeatable. */
export interface Job<Data = unknown> {
  name: string;
  /** Never set; it carries the type of the job's data. */
  data?: Data;
}

export const defineJob = <Data>(name: string): Job<Data> => ({ name });

export interface JobOptions {
  /** Names the job for cancelling. A job with the same key is replaced. */
  key?: string;
  /** A wait, which keeps its length when a fast clock is corrected. */
  delayMs?: number;
  /** A fixed time, in place of a wait. */
  at?: string;
}

/** What a transaction does to one job. Without `options`, it cancels it. */
export interface JobChange {
  name: string;
  key: string;
  data?: unknown;
  options?: JobOptions;
}

/** Owns the recurring jobs, which serve every organisation. */
export const INSTALLATION_ID = '00000000-0000-0000-0000-000000000000';
