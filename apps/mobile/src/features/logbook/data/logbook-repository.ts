import { logbookApi } from '@fault-tracker/contract';

import type { Core } from '@/core/create-core';
import { createDrafts } from '@/core/drafts/drafts';

import { ENTRY_DRAFTS, keyOf } from '../domain/draft';
import type { LogbookRepository } from '../domain/logbook-repository';

const PAGE_SIZE = 50;

export function createLogbookRepository(core: Core): LogbookRepository {
  const drafts = createDrafts(core, ENTRY_DRAFTS);
  return {
    drafts,

    page: (filter, cursor) =>
      core.api.call(logbookApi.list, {
        query: { ...filter, cursor, limit: PAGE_SIZE },
      }),

    remove: (entry) =>
      drafts.submit(keyOf({ entryId: entry.id }), core.newId(), {
        kind: 'delete_entry',
        entry,
      }),
  };
}
