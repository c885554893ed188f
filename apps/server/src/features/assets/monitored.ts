import type { Asset } from '@fault-tracker/contract';
import { sql } from 'drizzle-orm';

import type { Reader } from '../../core/scope/reader';
import type { AssetCondition } from './condition';
import { assetsWithIds } from './look-up';
import { assetMonitoring, assets, assetStatuses } from './tables';

export type MonitoredAsset = AssetCondition &
  Pick<Asset, 'level' | 'type'> & { ancestorIds: string[] };

/** Those of some assets that exist, with what the feed has said of them. */
export function readMonitoredAssets(scope: Reader, ids: Iterable<string>) {
  const own = sql`${assetMonitoring.assetId} = ${assets.id}`;
  const ownStatus = sql`${assetStatuses.id} = ${assets.id}`;
  // Subqueries are look-ups by key, where a join may scan every status.
  return scope.rowsAsJson<MonitoredAsset>(sql`
    select ${assets.id}, level, type, retired, ancestor_ids as "ancestorIds",
      (select status from ${assetStatuses}
        where ${scope.owns(assetStatuses, ownStatus)}),
      (select monitoring from ${assetMonitoring}
        where ${scope.owns(assetMonitoring, own)})
    from ${assetsWithIds(scope, ids)}`);
}
