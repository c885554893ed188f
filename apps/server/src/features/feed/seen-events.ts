import type { FeedEvent } from '@fault-tracker/contract';
import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';

import { anyOf } from '../../core/database/columns';
import type { Scope } from '../../core/scope/scope';
import type { Writer } from '../../core/scope/writer';
import { seenEvents } from './tables';

const KEPT_DAYS = 30;
const FORGOTTEN_AT_ONCE = 10_000;

/** The events whose ids are new, each once; their ids are now remembered. */
export async function withoutRepeats(tx: Writer, events: FeedEvent[]) {
  const inserted = await tx.insertMany(
    seenEvents,
    events.map(({ eventId }) => ({ eventId, receivedAt: tx.now })),
    { onConflict: 'skip', returning: ['eventId'] },
  );
  const unseen = new Set(inserted.map(({ eventId }) => eventId));
  return events.filter(({ eventId }) => unseen.delete(eventId));
}

/** In short transactions, so that the feed and people do not wait for it. */
export async function forgetOldEvents(scope: Scope) {
  const { eventId, receivedAt } = seenEvents;
  const isOld = lt(receivedAt, subDays(Date.now(), KEPT_DAYS).toISOString());
  for (;;) {
    const old = await scope
      .selectFields({ eventId }, seenEvents, isOld)
      .limit(FORGOTTEN_AT_ONCE);
    if (old.length === 0) return;
    const ids = old.map((row) => row.eventId);
    await scope.write((tx) => tx.delete(seenEvents, anyOf(eventId, ids)));
  }
}
