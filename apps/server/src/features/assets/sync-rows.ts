import type { AssetRow } from '@fault-tracker/contract';
import { and, gt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { isoText } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import { assetsWithIds } from './look-up';
import { withStatuses } from './records';
import { assets, assetStatuses } from './tables';

/** A node has changed for the phones when either of these has. */
export const ASSET_TABLES = [assets, assetStatuses];

const ASSET_ROW = sql`json_build_array(
  id, parent_id, level, name, type, status, lat, lng,
  case when access_lat is not null and access_lng is not null
    then json_build_array(access_lat, access_lng) end,
  km_post, track_side, guide_photos, ${isoText(sql`status_updated_at`)}, retired)`;

const FIELDS = sql`${assets.id}, parent_id, level, name, type, status, lat, lng,
  access_lat, access_lng, km_post, track_side, guide_photos, status_updated_at, retired`;

/**
 * The next nodes in the order of their latest change, and the revision of the
 * last one. `isUnseen` gives the condition on a table's revision and id.
 */
export async function readChangedAssetRows(
  scope: Reader,
  isUnseen: (table: Record<'revision' | 'id', SQLWrapper>) => SQL,
  limit: number,
) {
  // Each node is read through the index of the table that changed last.
  const through = (table: (typeof ASSET_TABLES)[number], isLater: SQL) => sql`(
    select ${table.revision}, ${FIELDS}
    from ${withStatuses(scope, sql`${isUnseen(table)} and ${isLater}`)}
    order by ${table.revision}, ${table.id} limit ${limit})`;
  const [page] = await scope.rows<{
    rows: AssetRow[] | null;
    revision: number;
  }>(sql`
    select max(revision) as revision, json_agg(${ASSET_ROW} order by revision, id) as rows
    from (
      ${through(assets, sql`${assets.revision} > ${assetStatuses.revision}`)} union all
      ${through(assetStatuses, sql`${assets.revision} <= ${assetStatuses.revision}`)}
      order by revision, id limit ${limit}) as page`);
  return { rows: page?.rows ?? [], revision: page?.revision ?? 0 };
}

async function asAssetRows(scope: Reader, nodes: SQL) {
  const [found] = await scope.rows<{ rows: AssetRow[] | null }>(
    sql`select json_agg(${ASSET_ROW} order by id) as rows from ${nodes} as nodes`,
  );
  return found?.rows ?? [];
}

/** The next nodes by id. Both tables get the bound, so that neither is read from its start. */
export function readAssetRowsAfter(scope: Reader, id: string, limit: number) {
  const isNext = and(gt(assets.id, id), gt(assetStatuses.id, id));
  return asAssetRows(
    scope,
    sql`(select ${FIELDS} from ${withStatuses(scope, isNext)}
      order by ${assets.id} limit ${limit})`,
  );
}

/** These nodes, and all above them. */
export const readPlaceRows = (scope: Reader, ids: string[]) =>
  asAssetRows(
    scope,
    sql`(select distinct unnest(ancestor_ids || id) as place
        from ${assetsWithIds(scope, ids)}) as places,
      lateral (select ${FIELDS}
        from ${withStatuses(scope, sql`${assets.id} = place`)} offset 0)`,
  );
