import { logbookApi } from '@fault-tracker/contract';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { deleteEntry, editEntry } from './change';
import { createEntry } from './create';
import { listEntries } from './list';
import { recordFix } from './record-fix';

export const logbookFeature: Feature = {
  routes: [
    route(logbookApi.list, ({ scope, user, query }) =>
      listEntries(scope, user, query),
    ),
    route(logbookApi.create, ({ commit, user, body }) =>
      commit((tx) => createEntry(tx, user, body)),
    ),
    route(logbookApi.edit, ({ commit, user, params, body }) =>
      commit((tx) => editEntry(tx, user, params.id, body)),
    ),
    route(logbookApi.recordFix, ({ commit, user, params, body }) =>
      commit(async (tx) => ({
        entry: await recordFix(tx, user, params.id, body),
      })),
    ),
    route(logbookApi.remove, ({ commit, user, params, body }) =>
      commit(async (tx) => {
        await deleteEntry(tx, user, params.id, body ?? {});
        return { ok: true };
      }),
    ),
  ],
};
