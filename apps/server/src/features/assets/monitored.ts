import type { Asset } from '@fault-tracker/contract';
import { sql } from 'drizzle-orm';

import { anyOf } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import type { AssetCondition } from './condition';
import { withStatuses } from './records';
import { assetMonitoring, assets } from './tables';

export type MonitoredAsset = AssetCondition &
  Pick<Asset, 'level' | 'type'> & { ancestorIds: string[] };

/** Those of some assets that exist, with what the feed has said of them. */
export function readMonitoredAssets(scope: Reader, ids: Iterable<string>) {
  const own = sql`${assetMonitoring.assetId} = ${assets.id}`;
  return scope.rowsAsJson<MonitoredAsset>(sql`
    select ${assets.id}, level, type, status, retired, ancestor_ids as "ancestorIds",
      (select monitoring from ${assetMonitoring}
        where ${scope.owns(assetMonitoring, own)})
    from ${withStatuses(scope, anyOf(assets.id, ids))}`);
}
