import { isOffDuty } from '../accounts';
import { type Alert, isPersonal } from './alert';
import { isAvailable, type RosterEntry } from './roster';

type Addressing = Pick<
  Alert,
  'reason' | 'severity' | 'actorId' | 'assigneeId' | 'loserId'
>;

interface Recipients {
  people: RosterEntry[];
  /** The alarm needs a maintainer and none can be reached. Managers are told. */
  noMaintainer: boolean;
}

const wants = ({ notifications }: RosterEntry, severity: Alert['severity']) =>
  severity === 'critical' ? notifications.critical : notifications.major;

/**
 * Whether an alarm is among those that a person hears of while on duty.
 * `placeIds` are the ids of its asset and of the nodes above it.
 */
export function follows(
  person: RosterEntry,
  { severity, assigneeId }: Pick<Alert, 'severity' | 'assigneeId'>,
  placeIds: readonly string[],
) {
  if (person.id === assigneeId) {
    return wants(person, severity) || person.notifications.assigned;
  }
  return (
    wants(person, severity) &&
    (person.role === 'manager' ||
      placeIds.some((id) => person.areaIds.includes(id)))
  );
}

function isMeantFor(person: RosterEntry, alert: Addressing) {
  const isAssignee = person.id === alert.assigneeId;
  switch (alert.reason) {
    case 'assigned':
      return isAssignee && person.notifications.assigned;
    case 'lost':
      return person.id === alert.loserId;
    case 'joined':
      return isAssignee;
    case 'hold_ended':
      return isAssignee || !alert.assigneeId;
    case 'reminder':
    case 'stalled':
      return isAssignee || person.role === 'manager' || isForArea(alert);
    case 'still_failing':
      return person.role === 'manager';
    default:
      return true;
  }
}

const isForArea = ({ reason, assigneeId }: Addressing) =>
  reason === 'reminder' && !assigneeId;

/** Who is alerted, unless planned work silences the alert. */
export function recipientsOf(
  alert: Addressing,
  roster: readonly RosterEntry[],
  placeIds: readonly string[],
  now: number,
): Recipients {
  const { reason, actorId, assigneeId } = alert;
  const meant = roster.filter(
    (person) => person.id !== actorId && isMeantFor(person, alert),
  );
  if (isPersonal(reason)) return { people: meant, noMaintainer: false };

  const followers = meant.filter((person) => follows(person, alert, placeIds));
  const isAwake = (person: RosterEntry) =>
    person.id === assigneeId || !isOffDuty(person, now);
  const reached = followers.filter(
    (person) => person.reachable && isAwake(person),
  );
  const needsMaintainer = reason !== 'still_failing' && reason !== 'stalled';
  return {
    people: followers.filter(
      (person) =>
        isAwake(person) || (reached.length === 0 && person.role === 'manager'),
    ),
    noMaintainer:
      needsMaintainer &&
      !reached.some(
        ({ id, role }) => role === 'maintainer' || id === assigneeId,
      ),
  };
}

/** Whether any maintainer at all would get an alert for a new critical alarm. */
export const hasAvailableMaintainer = (
  roster: readonly RosterEntry[],
  now: number,
) =>
  roster.some(
    (person) =>
      person.role === 'maintainer' &&
      person.areaIds.length > 0 &&
      wants(person, 'critical') &&
      isAvailable(person, now),
  );
