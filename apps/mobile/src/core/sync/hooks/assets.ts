// The index changes in place, so these name what they depend on by hand.
'use no memo';

import type { AssetStatus } from '@fault-tracker/contract';
import { useMemo } from 'react';

import { useView, useViewList } from './use-view';

export const useAsset = (id: string) => useView(({ assets }) => assets.get(id));

/** By name, without the retired. Null gives the regions. */
export const useAssetChildren = (parentId: string | null) =>
  useView(({ assets }) => assets.children(parentId));

/** From the region down to the asset's parent. */
export const useAssetAncestors = (id: string) =>
  useViewList(({ assets }) => assets.ancestors(id));

export const useHasAssets = () =>
  useView(({ assets }) => Object.values(assets.counts()).some(Boolean));

export const useAssetCounts = () => useView(({ assets }) => assets.counts());

/** Changes only when an asset is added, moved, renamed or retired. */
const useAssetLayoutVersion = () =>
  useView(({ assets }) => assets.layoutVersion);

/** The index of all assets, in a new object whenever the layout changes. */
export function useAssetLayout() {
  const assets = useView((view) => view.assets);
  const version = useAssetLayoutVersion();
  return useMemo(() => ({ assets, version }), [assets, version]);
}

/** For filtering a list. It is a new function whenever the layout changes. */
export function useAssetLookup() {
  const layout = useAssetLayout();
  return useMemo(() => (id: string) => layout.assets.get(id), [layout]);
}

/** For walking the tree. It too is a new function when the layout changes. */
export function useChildrenLookup() {
  const layout = useAssetLayout();
  return useMemo(
    () => (parentId: string | null) => layout.assets.children(parentId),
    [layout],
  );
}

export function useAssetIdsOfStatus(status: AssetStatus) {
  const layout = useAssetLayout();
  // New whenever a status changes.
  const counts = useAssetCounts();
  return useMemo(
    () => (counts[status] > 0 ? layout.assets.idsOfStatus(status) : []),
    [layout, counts, status],
  );
}

/** For a search field's focus: the index is built while the keyboard rises. */
export function usePrepareSearch() {
  const assets = useView((view) => view.assets);
  return () => void setTimeout(() => assets.prepareSearch());
}

export function useAssetSearch(text: string, limit = 50) {
  const layout = useAssetLayout();
  const ids = useMemo(
    () => layout.assets.search(text, limit + 1),
    [layout, text, limit],
  );
  const found = useViewList(({ assets }) =>
    assets.getEach(ids.slice(0, limit)),
  );
  return { found, isCutShort: ids.length > limit };
}
