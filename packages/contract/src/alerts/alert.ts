import type { User } from '../accounts';
import {
  type AlarmEvent,
  compareSeverity,
  isSerious,
  type Severity,
} from '../alarms/alarm';

/** When more alerts than this wait for one user, they get one summary. */
export const MAX_SEPARATE_ALERTS = 10;

export type AlertReason = 'raised' | 'worsened' | 'returned' | 'assigned';

/** One piece of news about an alarm. */
export interface Alert {
  alarmId: string;
  reason: AlertReason;
  severity: Severity;
  /** 1 for the raise, and one more for each later piece of news. */
  notice: number;
  /** Who caused it, and so needs no telling. */
  actorId: string | null;
  /** Who had the alarm then; the only one to hear of an assignment. */
  assigneeId: string | null;
}

/** Why an event of an alarm with this severity is news, if it is. */
export function alertReasonOf(
  event: AlarmEvent,
  severity: Severity,
): AlertReason | undefined {
  switch (event.kind) {
    case 'raised':
    case 'worsened':
      return isSerious(severity) && !event.historic ? event.kind : undefined;
    case 'returned':
      return isSerious(severity) && !event.chatter ? event.kind : undefined;
    case 'assigned':
      return event.assigneeId === event.actorId ? undefined : event.kind;
    default:
      return undefined;
  }
}

export type AlertedUser = Pick<
  User,
  'id' | 'role' | 'areaIds' | 'notifications'
>;

/** `placeIds` are the ids of the alarm's asset and of the nodes above it. */
export function isAlerted(
  user: AlertedUser,
  alert: Alert,
  placeIds: readonly string[],
): boolean {
  if (user.id === alert.actorId) return false;
  const isAssignee = user.id === alert.assigneeId;
  if (alert.reason === 'assigned') {
    return isAssignee && user.notifications.assigned;
  }
  const { critical, major } = user.notifications;
  return (
    (alert.severity === 'critical' ? critical : major) &&
    (isAssignee ||
      user.role === 'manager' ||
      placeIds.some((id) => user.areaIds.includes(id)))
  );
}

/** What a summary opens: the first of the most severe. */
export const worstAlert = <Item extends Pick<Alert, 'severity'>>(
  alerts: readonly Item[],
) =>
  alerts.reduce((worst, alert) =>
    compareSeverity(alert.severity, worst.severity) < 0 ? alert : worst,
  );
