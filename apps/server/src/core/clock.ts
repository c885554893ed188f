/** Where the server reads the time of day. Network time-outs do not use it. */
export interface Clock {
  /** Milliseconds since 1970. It steps back when a wrong clock is corrected. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

/** A time in milliseconds as ISO 8601, the form in which times are stored. */
export const iso = (ms: number) => new Date(ms).toISOString();

/**
 * A record's next `updatedAt`. It is a version, so it rises even if the clock
 * has not. It may lie in the future, and says nothing about when work was done.
 */
export const nextUpdatedAt = (last: string | undefined, now: number) =>
  iso(last === undefined ? now : Math.max(now, Date.parse(last) + 1));
