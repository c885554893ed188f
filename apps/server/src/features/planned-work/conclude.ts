import type { PlannedWork } from '@fault-tracker/contract';
import { and, eq, gte } from 'drizzle-orm';

import type { Writer } from '../../core/scope/writer';
import { updateAlarms } from '../alarms/store';
import { NEVER_ALERTED } from '../alarms/stored-alarm';
import { alarmIsOpen, alarms } from '../alarms/tables';
import { readPlaceIds } from '../alerts/queries';
import { plannedWork } from './tables';

/**
 * Puts ended work away. Nobody was alerted to the faults that came and went
 * under it, so the next return of one is no chatter.
 */
export async function concludeWork(tx: Writer, work: PlannedWork) {
  await tx.update(plannedWork, eq(plannedWork.id, work.id), {
    concluded: true,
  });
  const cleared = await tx.selectFields(
    { id: alarms.id, assetId: alarms.assetId },
    alarms,
    and(
      alarmIsOpen,
      eq(alarms.state, 'cleared'),
      gte(alarms.alertedAt, work.from),
    ),
  );
  const places = await readPlaceIds(tx, cleared);
  await updateAlarms(
    tx,
    cleared
      .filter(({ assetId }) => places.get(assetId)?.includes(work.nodeId))
      .map(({ id }) => id),
    (alarm) => ({ ...alarm, alertedAt: NEVER_ALERTED }),
  );
}
