import {
  type Asset,
  ASSET_STATUSES,
  type AssetStatus,
  type Position,
} from '@fault-tracker/contract';

interface AssetLookup {
  get(id: string): Asset | undefined;
  /** Far cheaper than `get`, for a pass over a whole network. */
  statusOf(id: string): AssetStatus | undefined;
}

/** One asset, or several that are too close together to draw apart. */
export interface Cluster extends Position {
  assetIds: readonly string[];
}

export interface Pin extends Cluster {
  counts: Record<AssetStatus, number>;
  /** The worst among its assets, so that a cluster never hides a failure. */
  status: AssetStatus;
}

/** Tells apart the clusters of one view, and stays the same while it is moved. */
export const keyOf = ({ assetIds }: Cluster) =>
  `${assetIds.length}:${assetIds[0]}`;

/** Leaves out an asset that is drawn by itself. */
export const without = (clusters: Cluster[], assetId: string | undefined) =>
  clusters.flatMap((cluster) => {
    if (!assetId || !cluster.assetIds.includes(assetId)) return cluster;
    const assetIds = cluster.assetIds.filter((id) => id !== assetId);
    return assetIds.length > 0 ? { ...cluster, assetIds } : [];
  });

export function pinOf(cluster: Cluster, assets: AssetLookup): Pin {
  const counts = { failed: 0, degraded: 0, unknown: 0, ok: 0 };
  for (const id of cluster.assetIds) counts[assets.statusOf(id) ?? 'unknown']++;
  const status = ASSET_STATUSES.find((each) => counts[each] > 0) ?? 'unknown';
  const [first = '', second] = cluster.assetIds;
  const { lat, lng } = (!second && assets.get(first)) || cluster;
  return { assetIds: cluster.assetIds, lat, lng, counts, status };
}

/** The first few assets of some pins, worst first. */
export function worstAssetsOf(
  pins: readonly Pin[],
  assets: AssetLookup,
  limit: number,
): Asset[] {
  const found: Asset[] = [];
  for (const status of ASSET_STATUSES) {
    for (const pin of pins.filter(({ counts }) => counts[status] > 0)) {
      for (const id of pin.assetIds) {
        const asset = assets.statusOf(id) === status && assets.get(id);
        if (asset) found.push(asset);
        if (found.length === limit) return found;
      }
    }
  }
  return found;
}
