import type { FeedKeyState } from '@fault-tracker/contract/admin';
import { eq } from 'drizzle-orm';

import type { Reader } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import { feedKeys } from '../organisations/tables';
import { feedContacts } from './tables';

type Contact = Pick<
  typeof feedContacts.$inferSelect,
  'lastContactAt' | 'sendsHeartbeats'
>;

/** A call dated in the future, by a clock that was wrong, proves nothing. */
export const isSilent = (contact: Contact, now: string, silenceMs: number) =>
  contact.sendsHeartbeats &&
  Math.abs(Date.parse(now) - Date.parse(contact.lastContactAt)) >= silenceMs;

export function stateOf(
  contact: Contact | undefined,
  now: string,
  silenceMs: number,
): FeedKeyState {
  if (!contact) return 'unused';
  if (!contact.sendsHeartbeats) return 'no_heartbeat';
  return isSilent(contact, now, silenceMs) ? 'silent' : 'reporting';
}

/** The keys that have called and are not revoked, the longest quiet first. */
export function readContacts(scope: Reader) {
  const { keyId, lastContactAt, sendsHeartbeats, silenceReported } =
    feedContacts;
  const { name } = feedKeys;
  return scope
    .selectFields(
      { keyId, name, lastContactAt, sendsHeartbeats, silenceReported },
      feedContacts,
    )
    .innerJoin(feedKeys, eq(feedKeys.id, keyId))
    .orderBy(lastContactAt);
}

/** Notes a call of the feed. Phones are told only if it ends a silence. */
export async function noteContact(
  tx: Writer,
  keyId: string,
  isHeartbeat: boolean,
  silenceMs: number,
) {
  const last = await tx.find(feedContacts, eq(feedContacts.keyId, keyId));
  if (!last || isSilent(last, tx.now, silenceMs)) tx.announce(feedContacts);
  const contact = {
    keyId,
    lastContactAt: tx.now,
    sendsHeartbeats: isHeartbeat || !!last?.sendsHeartbeats,
    silenceReported: false,
  };
  await tx.insertMany(feedContacts, [contact], {
    onConflict: { key: ['orgId', 'keyId'] },
  });
}
