/** Every wait of the sync, in milliseconds. */
export const DEFAULT_TIMING = {
  request: 15_000,
  /** A photo on a weak signal needs longer than any other call. */
  upload: 120_000,
  /** The first wait after a failure; each further one doubles it. */
  firstRetry: 500,
  longestRetry: 60_000,
  /** The longest wait between two looks for the server while offline. */
  probe: 4000,
  /** Between two syncs while the live socket is down, and while it is up. */
  poll: 5000,
  livePoll: 30_000,
  /** The shortest time between two syncs in a stream of changes. */
  pullGap: 100,
  /** The shortest time between two redraws while the queue is being sent. */
  progressGap: 250,
  /** Changes gather this long before the cache is written. */
  cacheSave: 1000,
};
export type Timing = typeof DEFAULT_TIMING;

/** The wait after so many failures in a row. */
export const backoff = (
  timing: Timing,
  failures: number,
  longest = timing.longestRetry,
) => Math.min(timing.firstRetry * 2 ** (failures - 1), longest);
