import { escalationCount, outcomesOf } from '@fault-tracker/contract';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { err, ok } from 'neverthrow';

import type { Outcome } from '@/core/failures';
import type { Enqueue, SyncService, View } from '@/core/sync';
import { i18n } from '@/core/translations';

import type { Fix } from './fix';
import { describeFix, stepsTriedOn } from './fix-path';

export interface ReportServices {
  enqueue: Enqueue;
  sync: Pick<SyncService, 'view'>;
}

/** What a fix must remember of a report; null when there was nothing new. */
type Marks = Partial<Pick<Fix, 'logged' | 'reported' | 'escalations'>> | null;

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

/** Queues the outcomes that are new or taken back. The last one counts. */
export async function reportOutcomes(
  { enqueue }: ReportServices,
  { alarmId, entryId, guide, moves, reported }: Fix,
): Outcome<Marks> {
  const known = new Map(reported);
  const outcomes = outcomesOf(moves);
  const changed = [...new Set([...known.keys(), ...outcomes.keys()])].filter(
    (id) => known.get(id) !== outcomes.get(id),
  );
  for (const actionId of changed) {
    const queued = await enqueue({
      kind: 'guide_outcome',
      faultCode: guide.faultCode,
      alarmId,
      actionId,
      fixId: entryId,
      fixed: outcomes.get(actionId) ?? null,
    });
    if (queued.isErr()) return err(queued.error);
  }
  return ok(changed.length > 0 ? { reported: [...outcomes] } : null);
}

/** Marks the alarm and alerts the managers, each time the fix escalates. */
export async function reportEscalation(
  { enqueue, sync }: ReportServices,
  fix: Fix,
): Outcome<Marks> {
  const { alarmId } = fix;
  const escalations = escalationCount(fix.guide, fix.moves);
  if (escalations <= fix.escalations) return ok(null);
  // The last line would only say that the fix was escalated.
  const steps = stepsTriedOn(sync.view.getState(), alarmId, fix).slice(0, -1);
  const queued = await enqueue({ kind: 'escalate', alarmId, steps });
  return queued.map(() => ({ escalations }));
}

const isDeleted = ({ removedEntryIds, logbook }: View, entryId: string) =>
  removedEntryIds.includes(entryId) ||
  (!logbook.get(entryId) && logbook.writesOn(entryId).length > 0);

/** Brings the fix's record up to date, unless its author has deleted it. */
export async function reportPath(
  { enqueue, sync }: ReportServices,
  fix: Fix,
): Outcome<Marks> {
  const { entryId, assetId, alarmId, logged } = fix;
  const record = describeFix(fix, i18n.language);
  const isLogged = logged
    ? isEqual(record, {
        guidedPath: logged.guidedPath,
        guidedFix: logged.guidedFix,
      })
    : record.guidedPath.length === 0;
  if (isLogged || isDeleted(sync.view.getState(), entryId)) return ok(null);

  const queued = await enqueue({
    kind: 'record_fix',
    entryId,
    assetId,
    alarmId,
    ...record,
    formerHeadline: logged?.text,
  });
  return queued.map(() => ({ logged: { ...logged, ...record } }));
}
