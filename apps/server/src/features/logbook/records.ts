import type { LogbookEntry } from '@fault-tracker/contract';

import type { RowOf } from '../../core/scope/reader';
import type { logbookEntries } from './tables';

export function toLogbookEntry(
  row: RowOf<typeof logbookEntries>,
): LogbookEntry {
  const { orgId, revision, deleted, editedAt, ...entry } = row;
  return entry;
}
