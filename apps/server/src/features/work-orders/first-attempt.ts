import type { Alarm } from '@fault-tracker/contract';

import type { Scope } from '../../core/scope/scope';
import { readAlarm } from '../alarms/store';

const WAIT_MS = 1000;

const isSettled = (alarm: Alarm) => alarm.workOrderSync !== 'pending';

/** Waits briefly, so that a reply normally has the work order's number. */
export const afterFirstAttempt = async (scope: Scope, alarm: Alarm) =>
  isSettled(alarm)
    ? alarm
    : scope.waitFor(() => readAlarm(scope, alarm.id), isSettled, WAIT_MS);
