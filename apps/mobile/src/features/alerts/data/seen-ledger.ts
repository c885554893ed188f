import * as z from 'zod';

import type { UserStore } from '@/core/storage';
import { createInTurn } from '@/core/storage/in-turn';

const KEPT = 1000;

/** Remembers the highest number seen under each id, across restarts. */
export function createSeenLedger(userStore: UserStore, key: string) {
  const stored = userStore.collection({
    name: 'seen-alerts',
    version: 1,
    schema: z.array(z.tuple([z.string(), z.number()])),
  });
  const inTurn = createInTurn();

  /** Notes a number, and says whether it was higher than all before it. */
  return (id: string, number: number) =>
    inTurn(async () => {
      const seen = new Map(await stored.read(key));
      if (number <= (seen.get(id) ?? -Infinity)) return false;
      seen.delete(id);
      // On a full disk an alert may come twice, which is better than never.
      await stored.write(key, [...seen.set(id, number)].slice(-KEPT));
      return true;
    });
}
