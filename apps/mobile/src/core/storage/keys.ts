import type { KeyValueStore } from '../ports/types';

/** Every key, or start of a key, in the key-value store. */
export const KEYS = {
  session: 'session',
  clock: 'clock',
  reserve: 'reserve',
  tracks: 'tracks',
  cache: 'cache/',
  queue: 'queue/',
  user: 'user/',
  upload: 'upload/',
} as const;

export interface Account {
  serverUrl: string;
  userId: string;
}

/** One user on one server, fit to be part of a key. */
export const accountKey = ({ serverUrl, userId }: Account) =>
  `${encodeURIComponent(serverUrl)}/${userId}/`;

export const keysUnder = async (storage: KeyValueStore, prefix: string) =>
  (await storage.keys()).filter((key) => key.startsWith(prefix));
