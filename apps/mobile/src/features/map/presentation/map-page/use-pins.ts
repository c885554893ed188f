import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useAssetCounts, useAssetLookup, type View } from '@/core/sync';
import { useServices } from '@/wiring';

import type { Viewport } from '../../domain/bounds';
import {
  type ClusterIndex,
  clustersIn,
  indexAssets,
} from '../../domain/clusters';
import { pinOf } from '../../domain/pin';

const indexes = new WeakMap<object, { layout: number; index: ClusterIndex }>();

/** Built when first needed, and again only after assets were added or moved. */
function indexOf({ assets }: View): ClusterIndex {
  let built = indexes.get(assets);
  if (built?.layout !== assets.layoutVersion) {
    built = { layout: assets.layoutVersion, index: indexAssets(assets.all()) };
    indexes.set(assets, built);
  }
  return built.index;
}

/** The pins in view; none while another screen is in front. */
export function usePins(viewport: Viewport | undefined) {
  const { sync } = useServices();
  const isFocused = useIsFocused();
  const lookUp = useAssetLookup();
  // A new object after each change of status, which is the cue to recolour.
  const statuses = useAssetCounts();

  return useMemo(() => {
    const clusters =
      viewport && isFocused
        ? clustersIn(indexOf(sync.view.getState()), viewport)
        : [];
    return { statuses, pins: clusters.map((each) => pinOf(each, lookUp)) };
  }, [sync, viewport, isFocused, lookUp, statuses]).pins;
}
