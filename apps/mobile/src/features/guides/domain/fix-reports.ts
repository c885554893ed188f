import { isWithinEditWindow, outcomesOf } from '@fault-tracker/contract';
import { err, ok } from 'neverthrow';

import type { Outcome } from '@/core/failures';
import type { Enqueue, SyncService } from '@/core/sync';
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

/**
 * Brings the fix's one logbook entry up to date. Only when that entry was
 * deleted or is too old to edit does the path go into a new one.
 */
export async function reportPath(
  { enqueue, sync, newId, clock }: ReportServices,
  fix: Fix,
): Outcome<Marks> {
  const logged = describeFix(fix, i18n.language);
  const isEmpty = logged.guidedPath.length === 0 && !fix.logged;
  if (isEmpty || JSON.stringify(logged) === JSON.stringify(fix.logged)) {
    return ok(null);
  }

  const entry = sync.view.getState().logbook.get(fix.entryId);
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
