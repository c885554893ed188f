import * as z from 'zod';

import type { UserStore } from '@/core/storage';
import { createSerialQueue } from '@/core/storage/serial-queue';

const KEPT = 1000;

/** Remembers the highest number seen under each id, across restarts. */
export function createSeenStore(userStore: UserStore, key: string) {
  const stored = userStore.collection({
    name: 'seen-alerts',
    version: 1,
    schema: z.array(z.tuple([z.string(), z.number()])),
  });
  const serially = createSerialQueue();

  /** Notes the items, and returns those whose number is higher than any before. */
  const keepNew = <Item>(
    items: Item[],
    entryOf: (item: Item) => [id: string, number: number],
  ) =>
    serially(async () => {
      const seen = new Map(await stored.read(key));
      const fresh = items.filter((item) => {
        const [id, number] = entryOf(item);
        if (number <= (seen.get(id) ?? -Infinity)) return false;
        seen.delete(id);
        seen.set(id, number);
        return true;
      });
      // On a full disk an alert may come twice, which is better than never.
      if (fresh.length > 0) await stored.write(key, [...seen].slice(-KEPT));
      return fresh;
    });

  return {
    keepNew,
    isNew: async (id: string, number: number) =>
      (await keepNew([id], () => [id, number])).length > 0,
  };
}
