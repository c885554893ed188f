import type { FeedEvent } from '@fault-tracker/contract';
import { millisecondsInDay } from 'date-fns/constants';

export interface EventTime {
  /** The time that orders events. It may be up to a day in the future. */
  statedAt: number;
  /** The time that is recorded and shown, which is never in the future. */
  at: number;
  /** How far monitoring's time is ahead of the server's; negative if behind. */
  aheadMs: number;
}

/** A valid event with what the intake knows about it. */
export type IncomingEvent = FeedEvent & {
  /** The sender says that the fault is live now, whatever its date. */
  ongoing?: boolean;
  /** A hash of the event as it was sent. */
  digest?: string;
  /** The same event was taken before. */
  duplicate?: boolean;
};

type Timed<Event> = Event extends FeedEvent
  ? Omit<Event, 'at'> & EventTime
  : never;

/** A feed event with its times in milliseconds. */
type TimedEvent = Timed<IncomingEvent>;
export type ConditionEvent = Exclude<TimedEvent, { kind: 'throw' }>;
export type RaiseEvent = Extract<TimedEvent, { kind: 'raise' }>;
export type StatusEvent = Extract<TimedEvent, { kind: 'status' }>;

/** At one time, the clear goes first, so that the raise wins. */
const TIE_ORDER = { clear: 0, raise: 1, status: 2, throw: 3 };

/**
 * One asset's events, oldest first. A time in the future is shown as now.
 * Several such times stay a millisecond apart, so that they keep their order.
 */
export function inTimeOrder(
  events: readonly IncomingEvent[],
  now: number,
): TimedEvent[] {
  const timed = events.map((event) => {
    const at = Date.parse(event.at);
    return { statedAt: at, aheadMs: at - now, ...event, at };
  });
  const future = timed.map(({ at }) => at).filter((at) => at > now);
  const newestFirst = [...new Set(future)].sort((a, b) => b - a);
  for (const event of timed) {
    if (event.at > now) event.at = now - newestFirst.indexOf(event.at);
    if (event.aheadMs > millisecondsInDay) event.statedAt = event.at;
  }
  return timed.sort(
    (a, b) => a.statedAt - b.statedAt || TIE_ORDER[a.kind] - TIE_ORDER[b.kind],
  );
}
