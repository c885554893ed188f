import type { Asset } from '@fault-tracker/contract';
import { eq, type SQL, sql } from 'drizzle-orm';

import { isoText } from '../../core/database/columns';
import { notFound } from '../../core/problem';
import { jsonFieldsOf } from '../../core/scope/json-fields';
import type { Reader, RowOf } from '../../core/scope/reader';
import { assets, assetStatuses } from './tables';

/** A node's register data with its live status. */
type TreeNode = RowOf<typeof assets> &
  Pick<Asset, 'status' | 'statusUpdatedAt'>;

/** The FROM and WHERE clauses of a query on nodes with their statuses. */
export const withStatuses = (scope: Reader, where: SQL | undefined) => sql`
  ${assets} join ${assetStatuses}
    on ${scope.owns(assetStatuses, eq(assetStatuses.id, assets.id))}
  where ${scope.owns(assets, where)}`;

const NODE_FIELDS = sql`${jsonFieldsOf(assets)}, status,
  ${isoText(assetStatuses.statusUpdatedAt)} as "statusUpdatedAt"`;

export const readNodes = (
  scope: Reader,
  where: SQL | undefined,
  page?: { order: SQL; limit: number },
) =>
  scope.rowsAsJson<TreeNode>(sql`
    select ${NODE_FIELDS} from ${withStatuses(scope, where)}
    ${page && sql`order by ${page.order} limit ${page.limit}`}`);

export async function readNode(scope: Reader, id: string) {
  const [node] = await readNodes(scope, eq(assets.id, id));
  if (!node) throw notFound('Asset');
  return node;
}

export function toAsset(row: TreeNode): Asset {
  const { accessLat: lat, accessLng: lng } = row;
  return {
    id: row.id,
    orgId: row.orgId,
    parentId: row.parentId,
    level: row.level,
    name: row.name,
    type: row.type,
    status: row.status,
    lat: row.lat,
    lng: row.lng,
    accessPoint: lat === null || lng === null ? null : { lat, lng },
    kmPost: row.kmPost,
    trackSide: row.trackSide,
    guidePhotos: row.guidePhotos,
    statusUpdatedAt: row.statusUpdatedAt,
    retired: row.retired,
  };
}

export const readAsset = async (scope: Reader, id: string) =>
  toAsset(await readNode(scope, id));
