import { useMemo } from 'react';

import {
  type EntryFilter,
  useDeletedEntryIds,
  useLogbookEntries,
  useServerPages,
} from '@/core/sync';
import { useServices } from '@/wiring';

import { mergeEntries } from '../domain/entry-rules';

/** This phone's entries at once, joined by the server's as they arrive. */
export function useEntries(filter: EntryFilter) {
  const { logbook } = useServices();
  const local = useLogbookEntries(filter);
  const deletedIds = useDeletedEntryIds();
  const { items, ...pages } = useServerPages(['logbook', filter], (cursor) =>
    logbook.page(filter, cursor),
  );
  const hasMore = pages.hasMore && !pages.failure;

  const entries = useMemo(() => {
    const deleted = new Set(deletedIds);
    const isDeleted = (id: string) => deleted.has(id);
    return mergeEntries({ local, fetched: items, hasMore, isDeleted });
  }, [local, items, hasMore, deletedIds]);

  return { ...pages, entries };
}
