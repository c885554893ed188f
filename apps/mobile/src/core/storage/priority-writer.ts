import { attempt, type Outcome } from '../failures';
import type { KeyValueStore } from '../ports/types';
import { KEYS, keysUnder } from './keys';

/** Stores what the user made, which cannot be fetched again. */
export type PriorityWriter = (key: string, value: string) => Outcome<void>;

/**
 * On a full disk this gives up first the room that the cache holds in reserve,
 * and then the cache itself.
 */
export function createPriorityWriter(storage: KeyValueStore): PriorityWriter {
  const makeRoom = async (prefix: string) =>
    storage.remove(await keysUnder(storage, prefix));

  return (key, value) => {
    const write = () => storage.set(key, value);
    return attempt(
      () =>
        write()
          .catch(() => makeRoom(KEYS.reserve).then(write))
          .catch(() => makeRoom(KEYS.cache).then(write)),
      'storageFull',
    );
  };
}
