import { and, eq } from 'drizzle-orm';

import type { Writer } from '../../core/scope/writer';
import { statusOf } from '../assets/condition';
import { readMonitoredAssets } from '../assets/monitored';
import { changeStatuses } from '../assets/rollup';
import { alarmIsLive, alarms } from './tables';

/** Brings an asset's status up to date after a person raised or ended a fault. */
export async function refreshAssetStatus(tx: Writer, assetId: string) {
  const live = await tx.selectFields(
    { severity: alarms.severity, clearedAt: alarms.clearedAt },
    alarms,
    and(eq(alarms.assetId, assetId), alarmIsLive),
  );
  const found = await readMonitoredAssets(tx, [assetId]);
  await changeStatuses(
    tx,
    found.map((asset) => ({
      before: asset,
      after: { ...asset, status: statusOf(asset.monitoring, live) },
    })),
  );
}
