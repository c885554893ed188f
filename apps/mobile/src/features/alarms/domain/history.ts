import {
  type Alarm,
  type AlarmFilter,
  type AlarmSummary,
  isSameFaultCode,
  type Page,
} from '@fault-tracker/contract';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { Outcome } from '@/core/failures';
import { newestFirst } from '@/core/sync/replica/alarm-order';

/** The server's alarms, which go back further than the replica's. */
export interface AlarmHistory {
  page(filter: AlarmFilter, cursor?: string): Outcome<Page<Alarm>>;
  summary(filter: AlarmFilter): Outcome<AlarmSummary>;
}

export const REPEAT_WINDOW_DAYS = 30;
const REPEAT_WINDOW = REPEAT_WINDOW_DAYS * millisecondsInDay;

const raised = (alarm: Alarm) => Date.parse(alarm.raisedAt);

/**
 * One list of the replica's alarms, which are the fresher, and the server's
 * pages. While more pages follow it ends where they end, so that it has no gap.
 */
export function mergeHistory(
  local: readonly Alarm[],
  fetched: readonly Alarm[],
  morePagesFollow: boolean,
): Alarm[] {
  const last = fetched.at(-1);
  const oldest = morePagesFollow && last ? raised(last) : -Infinity;
  const byId = new Map(
    [...fetched, ...local].map((alarm) => [alarm.id, alarm]),
  );
  return [...byId.values()]
    .filter((alarm) => raised(alarm) >= oldest)
    .sort(newestFirst);
}

/** The server's summary of a list, for closed alarms that are all on the phone. */
export function summaryOf(closed: readonly Alarm[]): AlarmSummary {
  const totalMs = closed.reduce(
    (sum, alarm) => sum + Date.parse(alarm.closedAt ?? '') - raised(alarm),
    0,
  );
  const count = closed.length;
  return {
    count,
    mttrHours: count > 0 ? totalMs / count / millisecondsInHour : null,
    isCutShort: false,
  };
}

/** The last time that the same fault was closed, and how often it has come. */
export function recurrenceOf(alarm: Alarm, earlier: readonly Alarm[]) {
  const same = earlier
    .filter(({ faultCode }) => isSameFaultCode(faultCode, alarm.faultCode))
    .sort(newestFirst);
  const [last] = same;
  if (!last) return null;
  const recent = same.filter(
    (each) => raised(alarm) - raised(each) <= REPEAT_WINDOW,
  );
  return { last, timesInWindow: recent.length + 1 };
}
