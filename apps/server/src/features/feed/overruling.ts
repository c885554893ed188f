import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { EventTime } from './event-times';

/** How long after good news older bad news can still be merely late. */
export const MAX_DELAY_MS = 10 * 60_000;
/** A live fault with an older date comes from a clock that was reset. */
const MAX_AGE_MS = 365 * millisecondsInDay;

/** A clear, or a better status. */
export interface GoodNews {
  statedAt: number;
  /** Missing where it was stored before arrivals were recorded. */
  arrivedAt?: number | undefined;
}

/** What to make of a raise or a bad status. */
export interface Verdict {
  /** The time to record. */
  at: number;
  /** Its own date was not believed, so `at` is its arrival. */
  doubtfulTime?: true;
  /** It ended more than an hour ago, so it alerts nobody. */
  historic?: true;
  /** It is overruled by good news with this time. */
  endedAt?: number;
}

/**
 * Weighs bad news against the good news that has a later date. If that has
 * not just arrived, monitoring's clock may have stepped back since.
 *
 * @param stored The good news that arrived in earlier batches.
 * @param inBatch The good news that arrived with it.
 */
export function judgeBadNews(
  news: EventTime,
  stored: readonly GoodNews[],
  inBatch: readonly GoodNews[],
  now: number,
): Verdict & { isContradicted: boolean } {
  const isLater = ({ statedAt }: GoodNews) => statedAt > news.statedAt;
  const isHistory = (at: number) => now - at > millisecondsInHour;
  const overrules = ({ statedAt, arrivedAt = 0 }: GoodNews) =>
    Math.abs(now - arrivedAt) <= MAX_DELAY_MS &&
    // Fresh good news, then bad news from days ago, is a clock that was reset.
    (isHistory(statedAt) || statedAt - news.statedAt <= millisecondsInDay);

  const later = stored.filter(isLater);
  const isContradicted = later.length > 0;
  const ends = [...later.filter(overrules), ...inBatch.filter(isLater)].map(
    ({ statedAt, arrivedAt = now }) => Math.min(statedAt, arrivedAt, now),
  );
  if (ends.length === 0) {
    return isContradicted || now - news.statedAt > MAX_AGE_MS
      ? { at: now, doubtfulTime: true, isContradicted }
      : { at: news.at, isContradicted };
  }
  const endedAt = Math.min(...ends);
  return {
    at: Math.min(news.at, endedAt - 1),
    endedAt,
    isContradicted,
    ...(isHistory(endedAt) && { historic: true }),
  };
}
