import {
  entriesOf,
  type EntryFilter,
  markOf,
  matchesFilter,
} from '../view/selectors';
import { useView, useViewList } from './use-view';

/** The entries on this phone, newest first. */
export const useLogbookEntries = (filter: EntryFilter) =>
  useViewList(({ logbook }) =>
    entriesOf(logbook.all()).filter((entry) => matchesFilter(entry, filter)),
  );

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
