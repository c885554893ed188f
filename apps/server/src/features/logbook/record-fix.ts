import {
  type Actor,
  type FixRecord,
  type LogbookEntry,
  type QueuedWriteTimes,
  withFixRecord,
} from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';

import { nextUpdatedAt } from '../../core/clock';
import { invalidField } from '../../core/problem';
import type { Writer } from '../../core/scope/writer';
import { type Author, readOwnEntry } from './change';
import { createEntry } from './create';
import { toLogbookEntry } from './records';
import { logbookEntries as entries } from './tables';

/**
 * Writes a guided fix's record into its entry. It never conflicts, since it
 * leaves the author's text and photos alone. Null once the entry is deleted.
 */
export async function recordFix(
  tx: Writer,
  author: Actor & Author,
  id: string,
  record: FixRecord & QueuedWriteTimes,
): Promise<LogbookEntry | null> {
  if (!(await tx.find(entries, eq(entries.id, id)))) {
    return createEntry(tx, author, { ...record, id, text: '' });
  }
  const row = await readOwnEntry(tx, author, id);
  if (row.alarmId !== record.alarmId) {
    throw invalidField('alarmId', 'This entry is about another alarm');
  }
  if (row.deleted) return null;
  const values = {
    ...withFixRecord(row, record),
    updatedAt: nextUpdatedAt(row.updatedAt, Date.parse(tx.now)),
  };
  await tx.update(entries, eq(entries.id, id), values);
  return { ...toLogbookEntry(row), ...values };
}
