import {
  type Alarm,
  type FaultReport,
  type QueuedWriteTimes,
  REPORTED_FAULT_CODE,
  RETIRED_ASSET,
} from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';

import { correctedTime } from '../../core/corrected-time';
import { invalidField, ProblemError } from '../../core/problem';
import type { Writer } from '../../core/scope/writer';
import { readAsset } from '../assets/records';
import { refreshAssetStatus } from './asset-status';
import { commitAlarm } from './commit-alarms';
import { newAlarm, toAlarm } from './stored-alarm';
import { alarms } from './tables';

/** Raises an alarm by hand. Repeating a report's `id` answers with the first. */
export async function reportFault(
  tx: Writer,
  reporterId: string,
  report: FaultReport & QueuedWriteTimes & { id?: string },
): Promise<Alarm> {
  const earlier =
    report.id && (await tx.find(alarms, eq(alarms.id, report.id)));
  if (earlier) {
    const isSame =
      earlier.events[0]?.actorId === reporterId &&
      earlier.assetId === report.assetId;
    if (!isSame) throw invalidField('id', 'Another alarm has this id');
    return toAlarm(earlier);
  }

  const asset = await readAsset(tx, report.assetId);
  if (asset.level !== 'asset') {
    throw invalidField('assetId', `This is a ${asset.level}, not an asset`);
  }
  if (asset.retired) {
    throw new ProblemError(
      'invalid_request',
      `assetId: ${asset.name} is retired, and takes no faults`,
      { reason: RETIRED_ASSET },
    );
  }
  const after = newAlarm(
    { ...report, faultCode: report.faultCode ?? REPORTED_FAULT_CODE },
    Date.parse(correctedTime(report, tx.now)),
    reporterId,
  );
  const alarm = await commitAlarm(tx, { after });
  await refreshAssetStatus(tx, asset.id);
  return toAlarm(alarm);
}
