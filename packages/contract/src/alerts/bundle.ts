import { groupBy } from 'es-toolkit/array/groupBy';

import { compareSeverity } from '../alarms/alarm';
import type { Alert } from './alert';

/** When more notifications than this wait for one user, they get one summary. */
export const MAX_SEPARATE_ALERTS = 10;

/** The alerts that one notification stands for. */
export interface Bundle<Item extends Alert = Alert> {
  kind: 'single' | 'section' | 'reminders' | 'summary';
  /** What it shows and opens: the worst, and of those the earliest. */
  lead: Item;
  /** The latest alert of each alarm. */
  alerts: Item[];
}

/** News of a fault itself, which one cause often brings for several at once. */
const FAULT_REASONS: ReadonlySet<Alert['reason']> = new Set([
  'raised',
  'worsened',
  'returned',
  'planned_work_ended',
]);

const comesFirst = (a: Alert, b: Alert) =>
  compareSeverity(a.severity, b.severity) < 0 ||
  (a.severity === b.severity &&
    !!a.untakenSince &&
    (!b.untakenSince || a.untakenSince < b.untakenSince));

export function bundleOf<Item extends Alert>(
  kind: Bundle['kind'],
  alerts: Item[],
): Bundle<Item> {
  const lead = alerts.reduce((first, alert) =>
    comesFirst(alert, first) ? alert : first,
  );
  return { kind: alerts.length > 1 ? kind : 'single', lead, alerts };
}

/**
 * The notifications for one person's waiting alerts: one for all reminders, one
 * for the faults of each section, and one for each other alarm.
 */
export function bundleAlerts<Item extends Alert>(
  waiting: readonly Item[],
  sectionIdOf: (assetId: string) => string | undefined,
): Bundle<Item>[] {
  const latest = new Map<string, Item>();
  for (const alert of waiting) {
    const known = latest.get(alert.alarmId);
    if (!known || alert.notice > known.notice) latest.set(alert.alarmId, alert);
  }
  const alerts = [...latest.values()];
  const groups = Object.entries(
    groupBy(alerts, ({ reason, alarmId, assetId }) => {
      if (reason === 'reminder') return 'reminders';
      const sectionId = FAULT_REASONS.has(reason) && sectionIdOf(assetId);
      return sectionId ? `section ${sectionId}` : `alarm ${alarmId}`;
    }),
  );
  if (groups.length > MAX_SEPARATE_ALERTS) return [bundleOf('summary', alerts)];
  return groups.map(([key, own]) =>
    bundleOf(key === 'reminders' ? key : 'section', own),
  );
}
