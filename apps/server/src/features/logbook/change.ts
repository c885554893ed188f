import {
  isWithinEditWindow,
  type logbookApi,
  type LogbookEntry,
  type ParsedRequestOf,
  type QueuedWriteTimes,
  type User,
} from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import { nextUpdatedAt } from '../../core/clock';
import { correctedTime } from '../../core/corrected-time';
import { invalidField, ProblemError } from '../../core/problem';
import type { RowOf } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import { removePhotos } from '../media/removal';
import { attachMedia } from '../media/store';
import { toLogbookEntry } from './records';
import { logbookEntries as entries } from './tables';

export type Author = Pick<User, 'id' | 'displayName'>;
type EntryWrite = QueuedWriteTimes & { updatedAt?: string };

/** What the edit leaves out is kept, and so is the record of a guided fix. */
export async function editEntry(
  tx: Writer,
  author: Author,
  id: string,
  edit: ParsedRequestOf<typeof logbookApi.edit>['body'],
): Promise<LogbookEntry> {
  const row = await readOwnEntry(tx, author, id);
  requireChangeable(row, author, edit, tx.now);
  const { text, photoUrls = row.photoUrls } = edit;
  const guidedPath = (!row.guidedFix && edit.guidedPath) || row.guidedPath;
  if (text === '' && !row.guidedFix) throw invalidField('text', 'Required');
  await attachMedia(tx, 'photoUrls', photoUrls);

  const updatedAt = nextUpdatedAt(row.updatedAt, Date.parse(tx.now));
  const values = { text, photoUrls, guidedPath, updatedAt };
  await tx.update(entries, eq(entries.id, id), {
    ...values,
    editedAt: updatedAt,
  });
  await removePhotos(tx, difference(row.photoUrls, photoUrls));
  return { ...toLogbookEntry(row), ...values };
}

/** Deleting an entry that is deleted already succeeds. */
export async function deleteEntry(
  tx: Writer,
  author: Author,
  id: string,
  write: EntryWrite,
) {
  const row = await readOwnEntry(tx, author, id);
  if (row.deleted) return;
  requireChangeable(row, author, write, tx.now);
  await tx.update(entries, eq(entries.id, id), {
    deleted: true,
    text: '',
    photoUrls: [],
    guidedPath: [],
    guidedFix: null,
    updatedAt: nextUpdatedAt(row.updatedAt, Date.parse(tx.now)),
  });
  await removePhotos(tx, row.photoUrls);
}

export async function readOwnEntry(tx: Writer, author: Author, id: string) {
  const row = await tx.get(entries, eq(entries.id, id), 'Logbook entry');
  if (row.authorId !== author.id) {
    throw new ProblemError('forbidden', 'Only its author may change an entry');
  }
  return row;
}

function requireChangeable(
  row: RowOf<typeof entries>,
  { id: userId, displayName }: Author,
  write: EntryWrite,
  now: string,
) {
  const known = Date.parse(write.updatedAt ?? row.updatedAt);
  // A guided fix's own progress is no change by its author.
  const changedAt = row.guidedFix ? row.editedAt : row.updatedAt;
  if (changedAt && (row.deleted || known < Date.parse(changedAt))) {
    const kind = row.deleted ? 'deleted' : 'edited';
    throw new ProblemError(
      'conflict',
      `The entry was ${kind} on another device`,
      {
        current: row.deleted ? null : toLogbookEntry(row),
        changedBy: { kind, userId, displayName, at: changedAt },
      },
    );
  }
  if (!isWithinEditWindow(row, Date.parse(correctedTime(write, now)))) {
    const detail = 'An entry can be changed for 24 hours only';
    throw new ProblemError('edit_window_closed', detail);
  }
}
