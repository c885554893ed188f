import type { Asset } from '@fault-tracker/contract';
import Supercluster, { type PointFeature } from 'supercluster';

import { type Bounds, degreesPerPoint, type Viewport } from './bounds';
import type { Cluster } from './pin';

/** Native maps stall on more custom markers than this. */
export const MAX_PINS = 120;

/** Assets that overlap even at this zoom stay one pin. */
const MAX_CLUSTER_ZOOM = 20;

// In points of the screen.
const PIN_SPACING = 48;
const CELL = 16;
const TILE = 1024;

type Place = Pick<Asset, 'id' | 'lat' | 'lng'>;
type Members = { assetIds: string[] };

/** The whole tiles around a view, so that a small move needs no new index. */
function tilesAround(view: Bounds, zoom: number): Bounds {
  const size = TILE * degreesPerPoint(zoom);
  return {
    west: Math.floor(view.west / size) * size,
    south: Math.floor(view.south / size) * size,
    east: Math.ceil(view.east / size) * size,
    north: Math.ceil(view.north / size) * size,
  };
}

/** Joins what no eye could tell apart, which leaves little to cluster. */
function cellsIn(places: readonly Place[], area: Bounds, zoom: number) {
  const size = CELL * degreesPerPoint(zoom);
  const columns = Math.ceil((area.east - area.west) / size) + 1;
  const cells = new Map<number, PointFeature<Members>>();
  for (const { id, lat, lng } of places) {
    if (lng < area.west || lng > area.east) continue;
    if (lat < area.south || lat > area.north) continue;
    const key =
      Math.floor((lat - area.south) / size) * columns +
      Math.floor((lng - area.west) / size);
    const cell = cells.get(key);
    if (cell) {
      cell.properties.assetIds.push(id);
    } else {
      cells.set(key, {
        type: 'Feature',
        properties: { assetIds: [id] },
        geometry: { type: 'Point', coordinates: [lng, lat] },
      });
    }
  }
  return [...cells.values()];
}

function indexOf(places: readonly Place[], area: Bounds, zoom: number) {
  return new Supercluster<Members, Members>({
    extent: 256,
    radius: PIN_SPACING,
    minZoom: zoom,
    maxZoom: zoom,
    reduce: (cluster, { assetIds }) => {
      cluster.assetIds = cluster.assetIds.concat(assetIds);
    },
  }).load(cellsIn(places, area, zoom));
}

/**
 * Gives at most {@link MAX_PINS} clusters for a view. It indexes only the zoom
 * and area asked for, since all zooms of a national network would block a phone,
 * and only positions, so that a change of status needs no new index.
 */
export function createClusterer(places: readonly Place[]) {
  const byZoom = new Map<
    number,
    { key: string; index: ReturnType<typeof indexOf> }
  >();

  function featuresAt(view: Bounds, zoom: number) {
    const area = tilesAround(view, zoom);
    const key = Object.values(area).join();
    let built = byZoom.get(zoom);
    if (built?.key !== key) {
      built = { key, index: indexOf(places, area, zoom) };
      byZoom.set(zoom, built);
    }
    const { west, south, east, north } = view;
    return built.index.getClusters([west, south, east, north], zoom);
  }

  return (view: Viewport): Cluster[] => {
    let zoom = Math.max(0, Math.min(Math.round(view.zoom), MAX_CLUSTER_ZOOM));
    let features = featuresAt(view, zoom);
    while (features.length > MAX_PINS && zoom > 0) {
      features = featuresAt(view, --zoom);
    }
    return features.map(({ geometry, properties: { assetIds } }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      return { assetIds, lat, lng };
    });
  };
}
