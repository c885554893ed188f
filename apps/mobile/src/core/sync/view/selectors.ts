import {
  type Alarm,
  isCurrent,
  type LogbookEntry,
  SEVERITIES,
} from '@fault-tracker/contract';

import {
  relatedAlarmIdOf,
  entryIdOf,
  isWaiting,
  type QueuedWrite,
} from '../queue/queued-write';
import { remediesOf, type Remedy } from '../queue/remedies';
import type { View } from './view-store';

/** Works a list out once, however many screens read it. */
function derived<Row>(derive: (rows: readonly Row[]) => Row[]) {
  const results = new WeakMap<readonly Row[], Row[]>();
  return (rows: readonly Row[]) => {
    const result = results.get(rows) ?? derive(rows);
    results.set(rows, result);
    return result;
  };
}

// Every time here is ISO 8601 in UTC, which sorts as text.
const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

export const currentAlarmsOf = derived<Alarm>((alarms) => {
  const current = alarms.filter(isCurrent);
  return SEVERITIES.flatMap((severity) =>
    current
      .filter((alarm) => alarm.severity === severity)
      .sort(
        (a, b) =>
          compareText(b.raisedAt, a.raisedAt) || compareText(a.id, b.id),
      ),
  );
});

export const closedAlarmsOf = derived<Alarm>((alarms) =>
  alarms
    .filter((alarm) => !isCurrent(alarm))
    .sort(
      (a, b) =>
        compareText(b.closedAt ?? '', a.closedAt ?? '') ||
        compareText(a.id, b.id),
    ),
);

export const newestEntryFirst = (a: LogbookEntry, b: LogbookEntry) =>
  compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id);

export interface EntryFilter {
  assetId?: string;
  alarmId?: string;
  authorId?: string;
}

/** Gives a function that picks these entries, newest first. */
export const entriesMatching = ({ assetId, alarmId, authorId }: EntryFilter) =>
  derived<LogbookEntry>((entries) =>
    entries
      .filter(
        (entry) =>
          (assetId === undefined || entry.assetId === assetId) &&
          (alarmId === undefined || entry.alarmId === alarmId) &&
          (authorId === undefined || entry.authorId === authorId),
      )
      .sort(newestEntryFirst),
  );

/** How a record with these writes is marked in a list. */
type QueueMark = 'queued' | 'refused' | null;

export function markOf(writes: readonly QueuedWrite[]): QueueMark {
  if (writes.length === 0) return null;
  return writes.every(isWaiting) ? 'queued' : 'refused';
}

export const remediesIn = (view: View, write: QueuedWrite): Remedy[] =>
  view.user
    ? remediesOf(write, {
        actor: view.user,
        orgConfig: view.orgConfig,
        alarm: view.alarms.get(relatedAlarmIdOf(write) ?? ''),
        entry: view.logbook.get(entryIdOf(write) ?? ''),
      })
    : [];
