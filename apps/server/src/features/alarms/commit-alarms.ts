import type { Writer } from '../../core/scope/writer';
import { queueAlerts } from '../alerts/queue';
import { checkTimersAt } from '../alerts/timer-job';
import { addedEvents } from './news';
import { saveAlarms } from './store';
import type { AlarmChange, StoredAlarm } from './stored-alarm';

/** Stores what the feed or a person did to some alarms, with its alerts. */
export async function commitAlarms(
  tx: Writer,
  changes: readonly AlarmChange[],
): Promise<StoredAlarm[]> {
  const saved = await saveAlarms(tx, changes);
  queueAlerts(tx, saved.news);
  for (const event of changes.flatMap(addedEvents)) {
    if (event.kind === 'held') checkTimersAt(tx, event.until);
  }
  return saved.alarms;
}

export async function commitAlarm(tx: Writer, change: AlarmChange) {
  const [stored = change.after] = await commitAlarms(tx, [change]);
  return stored;
}
