import type { Alarm } from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';

import { iso } from '../../core/clock';
import { anyOf } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import type { AlarmNews } from './news';
import { changedFields, stampChange, type StampedChange } from './stamp-change';
import { type AlarmChange, type StoredAlarm, toAlarm } from './stored-alarm';
import { alarmEvents, alarms, settledSpells } from './tables';

export const readStoredAlarm = (
  scope: Reader,
  id: string,
): Promise<StoredAlarm> => scope.get(alarms, eq(alarms.id, id), 'Alarm');

export const readAlarm = async (scope: Reader, id: string): Promise<Alarm> =>
  toAlarm(await readStoredAlarm(scope, id));

/**
 * The one way in which alarms are written, at most one change for each. It
 * sets `updatedAt`, `notice` and the new events' `recordedAt`; it alerts nobody
 * and leaves assets' statuses alone.
 */
export async function saveAlarms(
  tx: Writer,
  changes: readonly AlarmChange[],
): Promise<{ alarms: StoredAlarm[]; news: AlarmNews[] }> {
  const now = Date.parse(tx.now);
  const stamped = changes.map((change) => stampChange(change, now));

  await tx.insertMany(
    alarms,
    stamped.flatMap(({ before, alarm }) => (before ? [] : alarm)),
  );
  await tx.updateMany(alarms, ['id'], changedParts(stamped));
  await tx.insertMany(
    alarmEvents,
    stamped.flatMap(({ alarm, overflow }) =>
      overflow.map((entry) => ({ alarmId: alarm.id, ...entry })),
    ),
  );
  await tx.insertMany(
    settledSpells,
    stamped.flatMap((change) =>
      change.settledSpells.map(({ start, end }) => ({
        alarmId: change.alarm.id,
        startedAt: iso(start),
        clearedAt: iso(end ?? start),
      })),
    ),
  );
  return {
    alarms: stamped.map(({ alarm }) => alarm),
    news: stamped.flatMap(({ news }) => news ?? []),
  };
}

/** Of each changed alarm, its id and the fields in which any of them changed. */
function changedParts(changes: StampedChange[]): Partial<StoredAlarm>[] {
  const updates = changes.filter(({ before }) => before);
  const fields = new Set<keyof StoredAlarm>(['id']);
  for (const { before, alarm } of changes) {
    if (before) changedFields(before, alarm).forEach((key) => fields.add(key));
  }
  return updates.map(({ alarm }) =>
    Object.fromEntries([...fields].map((key) => [key, alarm[key]])),
  );
}

/** Changes many alarms at once; one that `change` returns as is, is left. */
export async function updateAlarms(
  tx: Writer,
  ids: Iterable<string>,
  change: (alarm: StoredAlarm) => StoredAlarm,
): Promise<StoredAlarm[]> {
  const rows = await tx.select(alarms, anyOf(alarms.id, ids));
  const changes = rows
    .map((before) => ({ before, after: change(before) }))
    .filter(({ before, after }) => before !== after);
  return (await saveAlarms(tx, changes)).alarms;
}
