import {
  type Actor,
  type Alarm,
  isCurrent,
  refusalOf,
} from '@fault-tracker/contract';

import {
  canAcknowledge,
  isColleagues,
} from '@/features/alarms/domain/ownership';

export type ActionName =
  'acknowledge' | 'take' | 'assign' | 'hold' | 'release' | 'fix' | 'close';

interface FixState {
  hasGuide: boolean;
  /** A fix is under way, even if its alarm has cleared or its guide has gone. */
  isResuming: boolean;
}

function mainActionOf(alarm: Alarm, user: Actor, fix: FixState): ActionName {
  const isDispatching =
    user.role === 'manager' && alarm.assigneeId !== user.id && !fix.isResuming;
  if (alarm.state === 'cleared') return fix.isResuming ? 'fix' : 'close';
  if (isDispatching) return 'assign';
  if (alarm.state === 'raised') {
    return isColleagues(alarm, user.id) ? 'take' : 'acknowledge';
  }
  return fix.hasGuide || fix.isResuming ? 'fix' : 'close';
}

/** The blue button, and what else the user can do to the alarm. */
export function actionsFor(
  alarm: Alarm,
  user: Actor,
  fix: FixState,
): { main: ActionName | null; others: ActionName[] } {
  if (!isCurrent(alarm)) return { main: null, others: [] };
  const isOffered: Record<ActionName, boolean> = {
    acknowledge: canAcknowledge(alarm, user.id),
    take: alarm.assigneeId !== user.id && !canAcknowledge(alarm, user.id),
    assign: !refusalOf(alarm, 'assign', user),
    hold: user.role === 'manager' || !isColleagues(alarm, user.id),
    release: !refusalOf(alarm, 'release', user),
    fix: fix.hasGuide || fix.isResuming,
    close: !refusalOf(alarm, 'close', user),
  };
  const main = mainActionOf(alarm, user, fix);
  const others = (Object.keys(isOffered) as ActionName[]).filter(
    (name) => isOffered[name] && name !== main,
  );
  return { main, others };
}
