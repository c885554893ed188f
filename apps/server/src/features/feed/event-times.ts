import type { FeedEvent } from '@fault-tracker/contract';

type Timed<Event> = Event extends FeedEvent
  ? Omit<Event, 'at'> & { at: number }
  : never;

/** A feed event with its time in milliseconds. */
export type TimedEvent = Timed<FeedEvent>;
export type ThrowEvent = Extract<TimedEvent, { kind: 'throw' }>;
export type ConditionEvent = Exclude<TimedEvent, ThrowEvent>;

/** At one time, the clear goes first, so that the raise wins. */
const TIE_ORDER = { clear: 0, raise: 1, status: 2, throw: 3 };

/**
 * One asset's events, oldest first. A time in the future counts as now; where
 * there are several they stay a millisecond apart, or a feed whose clock is
 * fast could never clear a fault in the batch that raised it.
 */
export function inTimeOrder(
  events: readonly FeedEvent[],
  now: number,
): TimedEvent[] {
  const timed = events.map((event) => ({ ...event, at: Date.parse(event.at) }));
  const future = [...new Set(timed.map(({ at }) => at))]
    .filter((at) => at > now)
    .sort((a, b) => b - a);
  for (const event of timed) {
    if (event.at > now) event.at = now - future.indexOf(event.at);
  }
  return timed.sort(
    (a, b) => a.at - b.at || TIE_ORDER[a.kind] - TIE_ORDER[b.kind],
  );
}
