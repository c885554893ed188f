import type { FeedHealth } from '@fault-tracker/contract';
import { subHours } from 'date-fns/subHours';
import { gte, sql } from 'drizzle-orm';

import type { Reader } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import { feedContacts, rejectedEvents } from './tables';

/** Announced when the feed's health changes, other than by waiting. */
export const FEED_TABLES = [feedContacts, rejectedEvents];

/** A feed that has never called is silent. */
export async function readFeedHealth(
  scope: Reader,
  silenceMs: number,
): Promise<FeedHealth> {
  const now = Date.now();
  const recent = gte(
    rejectedEvents.receivedAt,
    subHours(now, 24).toISOString(),
  );
  const [row] = await scope.rows<Omit<FeedHealth, 'silent'>>(sql`
    select max(last_contact_at) as "lastContactAt",
      (select count(*) from ${rejectedEvents}
        where ${scope.owns(rejectedEvents, recent)}) as "rejectedCount"
    from ${feedContacts} where ${scope.owns(feedContacts)}`);
  const { lastContactAt = null, rejectedCount = 0 } = row ?? {};
  const silent =
    lastContactAt === null || now - Date.parse(lastContactAt) >= silenceMs;
  return { lastContactAt, silent, rejectedCount };
}

/** Notes a call of the feed. Phones are told only if it ends a silence. */
export async function noteContact(
  tx: Writer,
  keyId: string,
  silenceMs: number,
) {
  if ((await readFeedHealth(tx, silenceMs)).silent) tx.announce(feedContacts);
  await tx.insertMany(feedContacts, [{ keyId, lastContactAt: tx.now }], {
    onConflict: { key: ['orgId', 'keyId'] },
  });
}
