import { eq } from 'drizzle-orm';

import type { Reader } from '../../core/scope/reader';
import { users } from '../accounts/tables';
import { readStoredAlarm } from '../alarms/store';
import { assets } from '../assets/tables';
import type { WorkOrder } from './work-order';

const dateOf = (time: string | null) => (time === null ? null : new Date(time));

export async function readWorkOrder(
  scope: Reader,
  alarmId: string,
): Promise<WorkOrder> {
  const alarm = await readStoredAlarm(scope, alarmId);
  const close = alarm.events.find((event) => event.kind === 'closed');
  if (!close?.actorId) throw new Error(`Alarm ${alarmId} is not closed`);
  const asset = await scope.get(assets, eq(assets.id, alarm.assetId), 'Asset');
  const closer = await scope.get(users, eq(users.id, close.actorId), 'User');
  return {
    alarmId,
    reference: alarm.reference,
    assetId: asset.id,
    assetName: asset.name,
    faultCode: alarm.faultCode,
    severity: alarm.severity,
    description: alarm.description,
    raisedAt: new Date(alarm.raisedAt),
    acknowledgedAt: dateOf(alarm.acknowledgedAt),
    clearedAt: dateOf(alarm.clearedAt),
    closedAt: new Date(close.at),
    closedBy: closer.displayName,
    resolutionCode: close.resolutionCode,
    resolutionNote: alarm.resolutionNote,
    guidedPath: close.guidedPath,
  };
}
