import {
  isWithinEditWindow,
  type LogbookEntry,
  type User,
} from '@fault-tracker/contract';

import { newestEntryFirst } from '@/core/sync';

export const mayChange = (entry: LogbookEntry, user: User, now: number) =>
  entry.authorId === user.id && isWithinEditWindow(entry, now);

interface Sources {
  /** From the replica, with queued writes applied. These win. */
  local: readonly LogbookEntry[];
  fetched: readonly LogbookEntry[];
  /** The server has older ones, which would leave gaps between local ones. */
  hasMore: boolean;
  isDeleted(id: string): boolean;
}

/** One list, newest first, from this phone's entries and the server's pages. */
export function mergeEntries({ local, fetched, hasMore, isDeleted }: Sources) {
  const oldest = hasMore ? (fetched.at(-1)?.createdAt ?? '') : '';
  const byId = new Map([...fetched, ...local].map((one) => [one.id, one]));
  return [...byId.values()]
    .filter(({ id, createdAt }) => createdAt >= oldest && !isDeleted(id))
    .sort(newestEntryFirst);
}

const SEPARATOR = ' · ';

/** A line of a guided path, as its question and its answer. */
export function splitStep(line: string): { title: string; detail?: string } {
  const at = line.lastIndexOf(SEPARATOR);
  if (at < 0) return { title: line };
  return {
    title: line.slice(0, at),
    detail: line.slice(at + SEPARATOR.length),
  };
}
