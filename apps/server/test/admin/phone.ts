import { syncApi } from '@fault-tracker/contract';

/** A phone that is up to date; each call gives what changed since the last. */
export async function phoneOf(user) {
  let { cursor } = await user.call(syncApi.changes);
  return async () => {
    const page = await user.call(syncApi.changes, { query: { cursor } });
    cursor = page.cursor;
    return page;
  };
}
