import type { FeedHealth } from '@fault-tracker/contract';
import { addHours } from 'date-fns/addHours';
import { gte } from 'drizzle-orm';

import type { Reader } from '../../core/scope/reader';
import { isSilent, readContacts } from './contacts';
import { feedContacts, rejectedEvents } from './tables';

/** These are announced when the feed's health changes. */
export const FEED_TABLES = [feedContacts, rejectedEvents];

/** The feed is silent if any key is, or if none has ever called. */
export async function readFeedHealth(
  scope: Reader,
  now: string,
  silenceMs: number,
): Promise<FeedHealth> {
  const contacts = await readContacts(scope);
  const silent = contacts.filter((key) => isSilent(key, now, silenceMs));
  const shown = (silent[0] ?? contacts.at(-1))?.lastContactAt;
  return {
    lastContactAt: shown ? (shown < now ? shown : now) : null,
    silent: silent.length > 0 || contacts.length === 0,
    silentKeys: silent.map(({ name }) => name),
    rejectedCount: await scope.count(
      rejectedEvents,
      gte(rejectedEvents.receivedAt, addHours(now, -24).toISOString()),
    ),
  };
}
