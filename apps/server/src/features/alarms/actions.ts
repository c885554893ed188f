import {
  type Actor,
  type Alarm,
  type AlarmCommand,
  type QueuedWriteTimes,
} from '@fault-tracker/contract';

import { correctedTime } from '../../core/corrected-time';
import type { Writer } from '../../core/scope/writer';
import { readOrgConfig } from '../organisations/organisations';
import { queueWorkOrders } from '../work-orders/send-order-job';
import { refreshAssetStatus } from './asset-status';
import { clearRestOfFault } from './clear-by-hand';
import { commitAlarm } from './commit-alarms';
import { tellOfEscalation } from './escalation';
import { requirePossible, requireValidFields } from './refusals';
import { readStoredAlarm } from './store';
import { type StoredAlarm, toAlarm, withCommand } from './stored-alarm';

/** A write's times; without `updatedAt` it counts as made on the newest. */
type AlarmWrite = QueuedWriteTimes & { updatedAt?: string };

/**
 * When a queued action was done: not before the raise or the actor's last one.
 * Logbook entries do not count, since they arrive in an order of their own.
 */
const timeOfAction = (
  alarm: Alarm,
  actor: Actor,
  times: QueuedWriteTimes,
  now: string,
) =>
  correctedTime(
    times,
    now,
    alarm.raisedAt,
    alarm.events.findLast(
      ({ actorId, kind }) => actorId === actor.id && kind !== 'logged',
    )?.at,
  );

/** Carries out a person's command, or throws the problem that refuses it. */
export async function actOnAlarm(
  tx: Writer,
  actor: Actor,
  alarmId: string,
  command: AlarmCommand,
  write: AlarmWrite,
): Promise<Alarm> {
  const before = await readStoredAlarm(tx, alarmId);
  await requirePossible(tx, before, {
    kind: command.kind,
    actor,
    knownUpdatedAt: write.updatedAt ?? before.updatedAt,
  });
  const at = timeOfAction(before, actor, write, tx.now);
  await requireValidFields(tx, command, at);

  const after = withCommand(before, command, actor, at);
  const stored =
    command.kind === 'close'
      ? await commitClose(tx, before, after)
      : await commitAlarm(tx, { before, after });
  if (command.kind === 'clear') {
    await clearRestOfFault(tx, stored, command, actor);
  }
  if (stored.clearedAt !== before.clearedAt) {
    await refreshAssetStatus(tx, stored.assetId);
  }
  if (command.kind !== 'escalate') return toAlarm(stored);
  await tellOfEscalation(tx, stored, actor, command.steps);
  return toAlarm(await readStoredAlarm(tx, alarmId));
}

async function commitClose(
  tx: Writer,
  before: StoredAlarm,
  after: StoredAlarm,
) {
  const { mmsType } = await readOrgConfig(tx);
  const workOrderSync = mmsType === 'none' ? 'none' : 'pending';
  const closed = await commitAlarm(tx, {
    before,
    after: { ...after, workOrderSync },
  });
  if (workOrderSync === 'pending') await queueWorkOrders(tx, [closed.id]);
  return closed;
}
