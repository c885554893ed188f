import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useAssetCounts, useAssetLookup } from '@/core/sync';
import { useServices } from '@/wiring';

import type { Viewport } from '../../domain/bounds';
import { createClusterer } from '../../domain/clusters';
import { pinOf, without } from '../../domain/pin';

/** The pins in view but for the chosen asset; none behind another screen. */
export function usePins(viewport: Viewport | undefined, chosenId?: string) {
  const { sync } = useServices();
  const isFocused = useIsFocused();
  // New when an asset was added or moved, and when a status changed.
  const lookUp = useAssetLookup();
  const statuses = useAssetCounts();

  const layout = useMemo(() => {
    const assets = isFocused ? sync.view.getState().assets.all() : [];
    return { lookUp, clustersIn: createClusterer(assets) };
  }, [sync, isFocused, lookUp]);

  return useMemo(() => {
    const clusters = viewport ? layout.clustersIn(viewport) : [];
    const pins = without(clusters, chosenId).map((cluster) =>
      pinOf(cluster, layout.lookUp),
    );
    return { statuses, pins };
  }, [layout, viewport, chosenId, statuses]).pins;
}
