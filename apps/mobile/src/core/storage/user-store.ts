import { attempt, fail, type Outcome } from '../failures';
import type { KeyValueStore } from '../ports/types';
import { createSerialQueue } from './serial-queue';
import { type Account, accountKey, KEYS, keysUnder } from './keys';
import type { PriorityWriter } from './priority-writer';
import { decode, encode, type Format } from './versioned';

/** Android cannot read back a value over 2 MB, and a character takes 3 bytes. */
export const MAX_VALUE_LENGTH = 500_000;

interface Collection<Value> {
  read(key: string): Promise<Value | undefined>;
  write(key: string, value: Value): Outcome<void>;
  remove(key: string): Outcome<void>;
  keys(): Promise<string[]>;
}

/** Small things of the signed-in user that outlast a restart and a sign-out. */
export interface UserStore {
  collection<Value>(
    format: Format<Value> & { name: string },
  ): Collection<Value>;
}

export function createUserStore(
  storage: KeyValueStore,
  write: PriorityWriter,
  currentAccount: () => Account | null,
): UserStore {
  const serially = createSerialQueue();

  return {
    collection(format) {
      function run<Result>(
        signedOut: Result,
        work: (prefix: string) => Promise<Result>,
      ) {
        const account = currentAccount();
        if (!account) return Promise.resolve(signedOut);
        const prefix = `${KEYS.user}${accountKey(account)}${format.name}/`;
        return serially(() => work(prefix));
      }

      return {
        read: (key) =>
          run(undefined, async (prefix) =>
            decode(format, await storage.get(prefix + key).catch(() => null)),
          ),
        write: (key, value) =>
          run(fail('sessionEnded'), async (prefix) => {
            const text = encode(format, value);
            return text.length > MAX_VALUE_LENGTH
              ? fail('tooLarge')
              : write(prefix + key, text);
          }),
        remove: (key) =>
          run(fail('sessionEnded'), (prefix) =>
            attempt(() => storage.remove([prefix + key]), 'storageFull'),
          ),
        keys: () =>
          run([], async (prefix) =>
            (await keysUnder(storage, prefix)).map((key) =>
              key.slice(prefix.length),
            ),
          ),
      };
    },
  };
}
