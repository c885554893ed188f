import * as z from 'zod';

import type { UserStore } from '@/core/storage';

const KEY = 'since';

/**
 * Remembers, across restarts, from when on the replica has changes that were
 * fetched in the background, and that the user has therefore not been shown.
 */
export function createUnseenMark(userStore: UserStore) {
  const stored = userStore.collection({
    name: 'unseen-changes',
    version: 1,
    schema: z.string(),
  });
  return {
    /** An earlier mark stands. */
    async set(since: string) {
      if (!(await stored.read(KEY))) await stored.write(KEY, since);
    },
    async take() {
      const since = await stored.read(KEY);
      if (since) await stored.remove(KEY);
      return since;
    },
  };
}
