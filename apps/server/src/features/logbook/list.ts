import {
  type Actor,
  type logbookApi,
  type LogbookEntry,
  type Page,
  type ParsedRequestOf,
} from '@fault-tracker/contract';
import { and, eq } from 'drizzle-orm';

import { readNewestFirst } from '../../core/paging';
import { ProblemError } from '../../core/problem';
import type { Reader } from '../../core/scope/reader';
import { toLogbookEntry } from './records';
import { logbookEntries as entries } from './tables';

type EntryQuery = ParsedRequestOf<typeof logbookApi.list>['query'];

export async function listEntries(
  scope: Reader,
  reader: Actor,
  query: EntryQuery,
): Promise<Page<LogbookEntry>> {
  const { assetId, alarmId } = query;
  const authorId = authorToList(reader, query);

  const conditions = and(
    eq(entries.deleted, false),
    assetId ? eq(entries.assetId, assetId) : undefined,
    alarmId ? eq(entries.alarmId, alarmId) : undefined,
    authorId ? eq(entries.authorId, authorId) : undefined,
  );
  const page = await readNewestFirst(
    entries,
    'createdAt',
    query,
    (afterCursor) => scope.select(entries, and(conditions, afterCursor)),
  );
  return { ...page, items: page.items.map(toLogbookEntry) };
}

/** Maintainers read their own entries, and those of any one asset or alarm. */
function authorToList(reader: Actor, query: EntryQuery) {
  const { assetId, alarmId, authorId } = query;
  if (reader.role === 'manager') return authorId;
  if (authorId && authorId !== reader.id) {
    const detail = "Only a manager may list another user's entries";
    throw new ProblemError('forbidden', detail);
  }
  return assetId || alarmId ? authorId : reader.id;
}
