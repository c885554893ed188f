import { randomUUID } from 'node:crypto';

import type {
  Actor,
  logbookApi,
  LogbookEntry,
  ParsedRequestOf,
} from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';

import { correctedTime } from '../../core/corrected-time';
import { invalidField } from '../../core/problem';
import type { Writer } from '../../core/scope/writer';
import { commitAlarm } from '../alarms/commit-alarms';
import { readStoredAlarm } from '../alarms/store';
import { withCommand } from '../alarms/stored-alarm';
import { readAsset } from '../assets/records';
import { attachMedia } from '../media/store';
import { toLogbookEntry } from './records';
import { logbookEntries } from './tables';

type NewEntry = ParsedRequestOf<typeof logbookApi.create>['body'] &
  Pick<LogbookEntry, 'guidedFix'>;

/** Writes an entry. Repeating its `id` changes nothing, even once deleted. */
export async function createEntry(
  tx: Writer,
  author: Actor,
  entry: NewEntry,
): Promise<LogbookEntry> {
  const { id = randomUUID(), assetId, text } = entry;
  const { alarmId = null, photoUrls = [], guidedPath = [] } = entry;

  const earlier = await tx.find(logbookEntries, eq(logbookEntries.id, id));
  if (earlier) {
    if (earlier.authorId !== author.id || earlier.assetId !== assetId) {
      throw invalidField('id', 'Another entry has this id');
    }
    const stored = toLogbookEntry(earlier);
    // Older than its deletion, so that no replica takes it for a newer state.
    const asFirst = {
      text,
      photoUrls,
      guidedPath,
      updatedAt: stored.createdAt,
    };
    return earlier.deleted ? { ...stored, ...asFirst } : stored;
  }

  await readAsset(tx, assetId);
  await attachMedia(tx, 'photoUrls', photoUrls);
  const createdAt = alarmId
    ? await logOnAlarm(tx, author, { ...entry, id, alarmId })
    : correctedTime(entry, tx.now);
  return toLogbookEntry(
    await tx.insert(logbookEntries, {
      id,
      assetId,
      alarmId,
      authorId: author.id,
      text,
      photoUrls,
      guidedPath,
      guidedFix: entry.guidedFix,
      createdAt,
      updatedAt: tx.now,
    }),
  );
}

/** Notes the entry in its alarm's history; resolves to when it was written. */
async function logOnAlarm(
  tx: Writer,
  author: Actor,
  entry: NewEntry & { id: string; alarmId: string },
) {
  const before = await readStoredAlarm(tx, entry.alarmId);
  if (before.assetId !== entry.assetId) {
    throw invalidField('alarmId', 'This alarm is on another asset');
  }
  // The author's later close may have overtaken an entry with photos.
  const at = correctedTime(entry, tx.now, before.raisedAt);
  const guidedSteps = entry.guidedPath?.length ?? 0;
  const command = { kind: 'log', entryId: entry.id, guidedSteps } as const;
  const after = withCommand(before, command, author, at);
  await commitAlarm(tx, { before, after });
  return at;
}
