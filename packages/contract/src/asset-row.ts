import type {
  Asset,
  AssetLevel,
  AssetStatus,
  AssetType,
  TrackSide,
} from './assets';

/**
 * An asset without its field names, as sync sends it and the phone caches it:
 * a national network takes less than half the space and parsing time.
 */
export type AssetRow = [
  id: string,
  parentId: string | null,
  level: AssetLevel,
  name: string,
  type: AssetType,
  status: AssetStatus,
  lat: number,
  lng: number,
  accessPoint: [lat: number, lng: number] | null,
  kmPost: number | null,
  trackSide: TrackSide,
  guidePhotos: string[],
  statusUpdatedAt: string,
  retired: boolean,
];

export function toAssetRow(asset: Asset): AssetRow {
  return [
    asset.id,
    asset.parentId,
    asset.level,
    asset.name,
    asset.type,
    asset.status,
    asset.lat,
    asset.lng,
    asset.accessPoint && [asset.accessPoint.lat, asset.accessPoint.lng],
    asset.kmPost,
    asset.trackSide,
    asset.guidePhotos,
    asset.statusUpdatedAt,
    asset.retired,
  ];
}

export function fromAssetRow(row: AssetRow, orgId: string): Asset {
  const access = row[8];
  return {
    id: row[0],
    orgId,
    parentId: row[1],
    level: row[2],
    name: row[3],
    type: row[4],
    status: row[5],
    lat: row[6],
    lng: row[7],
    accessPoint: access && { lat: access[0], lng: access[1] },
    kmPost: row[9],
    trackSide: row[10],
    guidePhotos: row[11],
    statusUpdatedAt: row[12],
    retired: row[13],
  };
}
