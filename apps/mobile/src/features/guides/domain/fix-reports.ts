import { isWithinEditWindow, outcomesOf } from '@fault-tracker/contract';
import { err, ok } from 'neverthrow';

import type { Outcome } from '@/core/failures';
import type { Enqueue, SyncService, View } from '@/core/sync';
import { i18n } from '@/core/translations';

import type { Fix } from './fix';
import { describeFix } from './fix-path';

export interface ReportServices {
  enqueue: Enqueue;
  sync: Pick<SyncService, 'view'>;
  newId(): string;
  clock: { now(): number };
}

/** What a fix must remember of a report; null when there was nothing new. */
type Marks = Partial<Pick<Fix, 'entryId' | 'logged' | 'reported'>> | null;

/**
 * Moves the alarm to in progress. A fault that comes back during the fix is
 * raised again, and a maintainer could not close it like that.
 */
export async function reportStart(
  { enqueue, sync }: ReportServices,
  alarmId: string,
  { isNew }: { isNew: boolean },
): Outcome<unknown> {
  const { alarms } = sync.view.getState();
  const alarm = alarms.get(alarmId);
  const hasFallenBack =
    (alarm?.state === 'raised' || alarm?.state === 'acknowledged') &&
    !alarms.writesOn(alarmId).some(({ command }) => command.kind === 'start');
  return alarm && (isNew || hasFallenBack)
    ? enqueue({ kind: 'start', alarmId, updatedAt: alarm.updatedAt })
    : ok();
}

/** Queues the outcomes that are new. A repeat is harmless: the last counts. */
export async function reportOutcomes(
  { enqueue }: ReportServices,
  { alarmId, guide, moves, reported }: Fix,
): Outcome<Marks> {
  const known = new Map(reported);
  const outcomes = [...outcomesOf(moves)];
  const news = outcomes.filter(([id, fixed]) => known.get(id) !== fixed);
  for (const [actionId, fixed] of news) {
    const { faultCode } = guide;
    const queued = await enqueue({
      kind: 'guide_outcome',
      faultCode,
      alarmId,
      actionId,
      fixed,
    });
    if (queued.isErr()) return err(queued.error);
  }
  return ok(news.length > 0 ? { reported: outcomes } : null);
}

/** Whether the logbook has the path as it stands, or there is none. */
export function isPathLogged(fix: Fix) {
  const path = describeFix(fix, i18n.language);
  return fix.logged
    ? JSON.stringify(path) === JSON.stringify(fix.logged)
    : path.guidedPath.length === 0;
}

/** A missing entry may only be missing from a cache that is new or behind. */
function isDeleted(view: View, entryId: string) {
  const isUpToDate =
    view.connection === 'online' && !view.isSyncing && !view.syncFailure;
  return (
    isUpToDate ||
    view.removedEntryIds.includes(entryId) ||
    view.logbook.writesOn(entryId).length > 0
  );
}

/**
 * Brings the fix's one logbook entry up to date. Only when that entry was
 * deleted or is too old to edit does the path go into a new one.
 */
export async function reportPath(
  { enqueue, sync, newId, clock }: ReportServices,
  fix: Fix,
): Outcome<Marks> {
  if (isPathLogged(fix)) return ok(null);
  const view = sync.view.getState();
  const entry = view.logbook.get(fix.entryId);
  if (fix.logged && !entry && !isDeleted(view, fix.entryId)) return ok(null);

  const logged = describeFix(fix, i18n.language);
  if (entry && isWithinEditWindow(entry, clock.now())) {
    const wasRewritten = fix.logged && entry.text !== fix.logged.text;
    const edited = await enqueue({
      kind: 'edit_entry',
      entry,
      text: wasRewritten ? entry.text : logged.text,
      photos: entry.photoUrls,
      guidedPath: logged.guidedPath,
    });
    return edited.map(() => ({ entryId: entry.id, logged }));
  }

  const { alarmId, assetId } = fix;
  const created = await enqueue(
    { kind: 'create_entry', assetId, alarmId, ...logged },
    { id: entry || fix.logged ? newId() : fix.entryId },
  );
  return created.map((entryId) => ({ entryId, logged }));
}
