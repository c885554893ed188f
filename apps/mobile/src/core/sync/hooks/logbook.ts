import { useMemo } from 'react';

import { entriesMatching, type EntryFilter, markOf } from '../view/selectors';
import { useView, useViewList } from './use-view';

/** The entries on this phone, newest first. */
export function useLogbookEntries({ assetId, alarmId, authorId }: EntryFilter) {
  const pick = useMemo(
    () => entriesMatching({ assetId, alarmId, authorId }),
    [assetId, alarmId, authorId],
  );
  return useViewList(({ logbook }) => pick(logbook.all()));
}

export const useEntryMark = (id: string) =>
  useView(({ logbook }) => markOf(logbook.writesOn(id)));

/** Deleted on the server or in the queue; a page fetched earlier may hold them. */
export const useDeletedEntryIds = () =>
  useViewList(({ removedEntryIds, writes }) => [
    ...removedEntryIds,
    ...writes.flatMap(({ command, refusal }) =>
      command.kind === 'delete_entry' && !refusal ? command.entry.id : [],
    ),
  ]);
