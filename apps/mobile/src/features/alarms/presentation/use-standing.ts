import {
  type Alarm,
  sortCurrentAlarms,
  type StandingContext,
  standingOf,
} from '@fault-tracker/contract';

import { useCurrentAlarms, usePlannedWorkOf, useUser } from '@/core/sync';
import { useNow } from '@/core/translations';

import type { Scope } from '../domain/list-filter';

export function useStandingContext(): StandingContext {
  const plannedWorkOf = usePlannedWorkOf();
  return {
    nowMs: useNow(),
    isUnderPlannedWork: ({ assetId }) => !!plannedWorkOf(assetId),
  };
}

/** The current alarms of a scope: untaken, taken, waiting and cleared, in turn. */
export function useAlarmsIn(scope: Scope) {
  const alarms = useCurrentAlarms();
  const context = useStandingContext();
  const { id: userId } = useUser();
  const isInScope = {
    mine: (alarm: Alarm) => alarm.assigneeId === userId,
    untaken: (alarm: Alarm) => standingOf(alarm, context) === 'untaken',
    all: () => true,
  }[scope];
  const inScope = alarms.filter(isInScope);
  // Alarms of one standing are in order already.
  return scope === 'untaken' ? inScope : sortCurrentAlarms(inScope, context);
}
