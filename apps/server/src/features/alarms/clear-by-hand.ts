import {
  type Actor,
  type AlarmCommand,
  isSameFaultCode,
  isSerious,
  isStillFailing,
} from '@fault-tracker/contract';
import { and, eq } from 'drizzle-orm';

import type { Writer } from '../../core/scope/writer';
import { assetMonitoring } from '../assets/tables';
import { commitAlarms } from './commit-alarms';
import { type StoredAlarm, withCommand } from './stored-alarm';
import { alarmIsLive, alarms } from './tables';

/**
 * A manager's clear ends the whole fault: its other alarms, and a failed status
 * that nothing else explains. Call it after the alarm itself is stored.
 */
export async function clearRestOfFault(
  tx: Writer,
  { assetId, faultCode }: StoredAlarm,
  command: AlarmCommand<'clear'>,
  actor: Actor,
) {
  const failing = (
    await tx.select(alarms, and(eq(alarms.assetId, assetId), alarmIsLive))
  ).filter(isStillFailing);
  const isOwn = (alarm: StoredAlarm) =>
    isSameFaultCode(alarm.faultCode, faultCode);
  await commitAlarms(
    tx,
    failing.filter(isOwn).map((before) => ({
      before,
      after: withCommand(before, command, actor, tx.now),
    })),
  );

  if (failing.some((alarm) => !isOwn(alarm) && isSerious(alarm.severity))) {
    return;
  }
  const ofAsset = eq(assetMonitoring.assetId, assetId);
  const { monitoring } = (await tx.find(assetMonitoring, ofAsset)) ?? {};
  if (monitoring?.reported?.status !== 'failed') return;
  await tx.update(assetMonitoring, ofAsset, {
    monitoring: { clears: monitoring.clears },
  });
}
