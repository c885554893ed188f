import {
  type AlarmState,
  type Alert,
  isPersonal,
} from '@fault-tracker/contract';
import { millisecondsInHour } from 'date-fns/constants';

import { anyOf } from '../../core/database/columns';
import type { Scope } from '../../core/scope/scope';
import { alarms } from '../alarms/tables';
import { eventsIfHeld, isOnHold } from './queries';
import type { PushBatch } from './queue';

/** How long a push is tried when no untaken alarm depends on it. */
const GIVE_UP_MS = millisecondsInHour;

interface CurrentState {
  state: AlarmState;
  notice: number;
  isOnHold: boolean;
}

function isStillDue(alert: Alert, alarm: CurrentState, isRecent: boolean) {
  const { reason, notice, untakenSince } = alert;
  if (reason === 'still_failing') return isRecent;
  if (isPersonal(reason) || !untakenSince) {
    return isRecent && alarm.state !== 'closed';
  }
  if (alarm.isOnHold) return false;
  // Each reminder replaces what was not sent before it, so retries do not pile up.
  if (alarm.state === 'raised') return isRecent || alarm.notice === notice;
  // A fault that cleared while the gateway was down has still been seen by nobody.
  return isRecent && alarm.state === 'cleared' && reason !== 'reminder';
}

/** The batches without what was overtaken while it waited. */
export async function withoutOvertaken(scope: Scope, batches: PushBatch[]) {
  const now = Date.parse(scope.now);
  const isFresh = (batch: PushBatch, alert: Alert) =>
    batch.failedRounds === 0 && alert.reason !== 'reminder';
  const ids = batches.flatMap((batch) =>
    batch.alerts.flatMap((alert) =>
      isFresh(batch, alert) ? [] : alert.alarmId,
    ),
  );
  const { id, state, notice } = alarms;
  const events = eventsIfHeld;
  const rows =
    ids.length > 0
      ? await scope.selectFields(
          { id, state, notice, events },
          alarms,
          anyOf(id, ids),
        )
      : [];
  const states = new Map(
    rows.map((row) => [row.id, { ...row, isOnHold: isOnHold(row, now) }]),
  );

  return batches.map((batch): PushBatch => {
    const age = now - Date.parse(batch.queuedAt);
    const isRecent = batch.failedRounds === 0 || age < GIVE_UP_MS;
    const alerts = batch.alerts.filter((alert) => {
      const alarm = states.get(alert.alarmId);
      return (
        isFresh(batch, alert) || (alarm && isStillDue(alert, alarm, isRecent))
      );
    });
    return { ...batch, alerts, message: isRecent ? batch.message : undefined };
  });
}
