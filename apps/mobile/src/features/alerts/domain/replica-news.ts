import {
  type Alarm,
  type Alert,
  type AlertCause,
  alertsOf,
  causeOf,
  isCurrent,
  isOffDuty,
  isPersonal,
  needsTaking,
  plannedWorkAt,
  recipientsOf,
  sharerOf,
} from '@fault-tracker/contract';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Replica } from './replica';

/** The alerts that the server sends this user for the changes since `known`. */
export function alertsSince(
  known: ReadonlyMap<string, Alarm>,
  replica: Replica,
): Alert[] {
  const { alarms, now } = replica;
  return alarms.flatMap((alarm) => {
    const before = known.get(alarm.id);
    if (before === alarm) return [];
    const alerts = newCauses(alarm, before, replica).flatMap((cause, age) => {
      const notice = Math.max(1, (alarm.notice ?? 1) - age);
      return alertsOf({ ...alarm, notice }, cause, now);
    });
    const own = alerts.filter((alert) => isForUser(alert, replica));
    // That an alarm is no longer theirs matters more than what followed.
    const lost = own.find(
      ({ reason }) => reason === 'lost' && alarm.assigneeId !== replica.user.id,
    );
    return lost ?? own[0] ?? lateSharing(alarm, before, replica);
  });
}

/** Of the alerts that came while the app was closed, those that still matter. */
export function stillRelevant(alerts: Alert[], { alarms, user, now }: Replica) {
  const byId = new Map(alarms.map((alarm) => [alarm.id, alarm]));
  return alerts.filter(({ alarmId, reason }) => {
    const alarm = byId.get(alarmId);
    if (!alarm || !isCurrent(alarm)) return false;
    // The user's queued acknowledge may have answered news that they never saw.
    const isOwnAndLive = alarm.assigneeId === user.id && !alarm.clearedAt;
    return (
      needsTaking(alarm, now) ||
      isPersonal(reason) ||
      reason === 'hold_ended' ||
      (isOwnAndLive && (reason === 'worsened' || reason === 'returned'))
    );
  });
}

const newEvents = (alarm: Alarm, before: Alarm | undefined) =>
  alarm.events.filter(
    ({ recordedAt }) => !before || recordedAt > before.updatedAt,
  );

/** Newest first. One stored change is at most one piece of news. */
function newCauses(alarm: Alarm, before: Alarm | undefined, { now }: Replica) {
  const causes = newEvents(alarm, before).flatMap((event) => {
    const cause = causeOf(event, alarm, now);
    return cause ? { cause, recordedAt: event.recordedAt } : [];
  });
  return uniqBy(causes, ({ recordedAt }) => recordedAt)
    .map(({ cause }) => cause)
    .reverse();
}

function isForUser(alert: Alert, replica: Replica) {
  const { user, roster, plannedWork, now } = replica;
  const placeIds = replica.placeIdsOf(alert.assetId);
  if (!isPersonal(alert.reason) && plannedWorkAt(plannedWork, placeIds, now)) {
    return false;
  }
  // Only a manager's alerts can depend on who else is there.
  const people =
    user.role === 'manager' && isOffDuty(user, now) ? roster : [user];
  return recipientsOf(alert, people, placeIds, now).people.includes(user);
}

/** The user started work, and only now learns that a colleague has the alarm. */
function lateSharing(
  alarm: Alarm,
  before: Alarm | undefined,
  { user, now }: Replica,
): Alert[] {
  const [holderId] = newEvents(alarm, before).flatMap((event) =>
    event.actorId === user.id ? (sharerOf(event, user.id) ?? []) : [],
  );
  if (!holderId || !before || before.assigneeId === holderId) return [];
  const cause: AlertCause = { reason: 'joined', actorId: holderId };
  return alertsOf(alarm, cause, now);
}
