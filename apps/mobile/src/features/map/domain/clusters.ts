import { type Asset, toLngLat } from '@fault-tracker/contract';
import Supercluster from 'supercluster';

import type { Viewport } from './bounds';
import type { Cluster } from './pin';

/** Native maps stall on more custom markers than this. */
export const MAX_PINS = 120;

/** Assets that overlap even at this zoom stay one pin. */
const MAX_CLUSTER_ZOOM = 20;
const PIN_SPACING = 40;

type Members = { assetIds: string[] };

export type ClusterIndex = Supercluster<Members, Members>;

/** Holds positions only, so a change of status needs no new index. */
export function indexAssets(
  assets: readonly Pick<Asset, 'id' | 'lat' | 'lng'>[],
): ClusterIndex {
  return new Supercluster<Members, Members>({
    extent: 256,
    radius: PIN_SPACING,
    maxZoom: MAX_CLUSTER_ZOOM,
    reduce: (cluster, { assetIds }) => {
      cluster.assetIds = cluster.assetIds.concat(assetIds);
    },
  }).load(
    assets.map((asset) => ({
      type: 'Feature',
      properties: { assetIds: [asset.id] },
      geometry: { type: 'Point', coordinates: toLngLat(asset) },
    })),
  );
}

/** At most {@link MAX_PINS}: a crowded view is clustered more coarsely. */
export function clustersIn(index: ClusterIndex, view: Viewport): Cluster[] {
  const at = (zoom: number) =>
    index.getClusters([view.west, view.south, view.east, view.north], zoom);

  let zoom = Math.min(Math.round(view.zoom), MAX_CLUSTER_ZOOM);
  let features = at(zoom);
  while (features.length > MAX_PINS && zoom > 0) features = at(--zoom);

  return features.map(({ geometry, properties: { assetIds } }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    return { assetIds, lat, lng };
  });
}
