import type { Asset } from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';

import type { Reader, RowOf } from '../../core/scope/reader';
import { assets } from './tables';

export function toAsset(row: RowOf<typeof assets>): Asset {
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
  toAsset(await scope.get(assets, eq(assets.id, id), 'Asset'));
