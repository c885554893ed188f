import {
  type Alarm,
  type AlarmEvent,
  isSerious,
  type Severity,
  type TimedReason,
} from '../alarms/alarm';
import { hasStarted, loserOf } from '../alarms/handovers';
import { holdOf, isUntaken, untakenSince } from '../alarms/standing';

export type AlertReason =
  | 'raised'
  | 'worsened'
  | 'returned'
  | 'released'
  | 'reminder'
  | 'assigned'
  | 'lost'
  | 'joined'
  | TimedReason;

/** Why an event is news. */
export interface AlertCause {
  reason: AlertReason;
  /** Who caused it, and so needs no telling. */
  actorId: string | null;
  /** Who lost the alarm by it. */
  loserId?: string;
}

/** One piece of news about an alarm. */
export interface Alert extends AlertCause {
  alarmId: string;
  assetId: string;
  severity: Severity;
  /** 1 for the raise, and one more for each later piece of news. */
  notice: number;
  /** Who had the alarm then. */
  assigneeId: string | null;
  /** Set if the alarm was serious and waiting for someone to take it. */
  untakenSince?: string;
}

/** These go to one person, whatever their area, duty or any planned work. */
export const isPersonal = (reason: AlertReason) =>
  reason === 'assigned' || reason === 'lost' || reason === 'joined';

/** Whether an alarm is serious, untaken and not on hold. */
export const needsTaking = (
  alarm: Pick<Alarm, 'state' | 'severity' | 'events'>,
  now: number,
) => isSerious(alarm.severity) && isUntaken(alarm) && !holdOf(alarm, now);

/** Why an event in the history of this alarm is news, if it is. */
export function causeOf(
  event: AlarmEvent,
  alarm: Alarm,
  now: number,
): AlertCause | undefined {
  const { actorId } = event;
  const reason = reasonOf(event, alarm, now);
  const loserId = loserOf(event);
  if (loserId) return { reason: reason ?? 'lost', actorId, loserId };
  return reason && { reason, actorId };
}

function reasonOf(
  event: AlarmEvent,
  alarm: Alarm,
  now: number,
): AlertReason | undefined {
  if (event.kind === 'timed_alert') return event.reason;
  if (alarm.state === 'closed') return undefined;
  const when = (isNews: boolean, reason: AlertReason) =>
    isNews ? reason : undefined;
  const serious = isSerious(alarm.severity);

  switch (event.kind) {
    case 'raised':
    case 'worsened':
      return when(serious && !event.historic, event.kind);
    case 'returned': {
      const isSilent = event.chatter || event.historic || holdOf(alarm, now);
      return when(serious && !isSilent, 'returned');
    }
    case 'released':
      return when(needsTaking(alarm, now), 'released');
    case 'reminded':
      return when(needsTaking(alarm, now), 'reminder');
    case 'assigned':
      return when(event.assigneeId !== event.actorId, 'assigned');
    case 'started':
      return when(!!event.sharedWithId && isFirstStart(event, alarm), 'joined');
    default:
      return undefined;
  }
}

/** Whether this is its actor's first start since the alarm changed hands. */
const isFirstStart = (start: AlarmEvent, { events }: Alarm) =>
  !hasStarted(events.slice(0, events.indexOf(start)), start.actorId);

/** The alerts that a cause sends. Whoever lost the alarm hears that first. */
export function alertsOf(
  alarm: Alarm,
  cause: AlertCause,
  now: number,
): Alert[] {
  const alert: Alert = {
    alarmId: alarm.id,
    assetId: alarm.assetId,
    severity: alarm.severity,
    notice: alarm.notice ?? 1,
    assigneeId: alarm.assigneeId,
    untakenSince: needsTaking(alarm, now) ? untakenSince(alarm) : undefined,
    ...cause,
  };
  return cause.loserId && cause.reason !== 'lost'
    ? [{ ...alert, reason: 'lost' }, alert]
    : [alert];
}
