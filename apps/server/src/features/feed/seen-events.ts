import { hash } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { recordsetOf } from '../../core/scope/bulk';
import type { Reader } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import type { IncomingEvent } from './event-times';
import { seenEvents } from './tables';

type EventKey = Pick<IncomingEvent, 'eventId' | 'digest'>;

/** Parsing has put the fields in one order, so equal events have equal text. */
export const digestOf = (event: IncomingEvent) =>
  hash('sha1', JSON.stringify(event), 'base64').slice(0, 11);

const textOf = ({ eventId, digest }: EventKey) => `${digest} ${eventId}`;

/**
 * Gives each event its digest, and marks those that were seen before with the
 * same id and the same content.
 */
export async function markDuplicates(scope: Reader, events: IncomingEvent[]) {
  if (events.length === 0) return;
  for (const event of events) event.digest = digestOf(event);
  const keys = events.map(({ eventId, digest }) => ({ eventId, digest }));
  const isSame = sql`event_id = given."eventId" and digest = given.digest`;
  const found = await scope.rows<EventKey>(sql`
    select given.* from ${recordsetOf(seenEvents, keys).source}, lateral (
      select from ${seenEvents} where ${scope.owns(seenEvents, isSame)} offset 0
    ) as seen`);

  const seen = new Set(found.map(textOf));
  for (const event of events) {
    const text = textOf(event);
    event.duplicate = seen.has(text);
    seen.add(text);
  }
}

/** Call it in the transaction in which the duplicates were marked. */
export const rememberEvents = (tx: Writer, events: IncomingEvent[]) =>
  tx.insertMany(
    seenEvents,
    events
      .filter(({ duplicate }) => !duplicate)
      .map(({ eventId, digest }) => ({ eventId, digest, receivedAt: tx.now })),
  );
