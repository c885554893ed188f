import { createHash } from 'node:crypto';

import type { Writer } from '../../core/scope/writer';
import type { IncomingEvent } from './event-times';
import { seenEvents } from './tables';

/** Parsing has put the fields in one order, so equal events have equal text. */
export const digestOf = (event: IncomingEvent) =>
  createHash('sha1')
    .update(JSON.stringify(event))
    .digest('base64')
    .slice(0, 11);

/**
 * Remembers events, and marks each that was seen before with the same id and
 * the same content.
 */
export async function markDuplicates(tx: Writer, events: IncomingEvent[]) {
  const rows = events.map((event) => ({
    eventId: event.eventId,
    digest: digestOf(event),
    receivedAt: tx.now,
  }));
  const inserted = await tx.insertMany(seenEvents, rows, {
    onConflict: 'skip',
    returning: ['eventId', 'digest'],
  });
  if (inserted.length === events.length) return;

  const unseen = new Set(inserted.map((row) => `${row.digest} ${row.eventId}`));
  for (const event of events) {
    event.duplicate = !unseen.delete(`${digestOf(event)} ${event.eventId}`);
  }
}
