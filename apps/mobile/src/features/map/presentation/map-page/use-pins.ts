// The index changes in place, so these name what they depend on by hand.
'use no memo';

import { useMemo } from 'react';

import { useAssetCounts, useAssetLayout } from '@/core/sync';

import type { Viewport } from '../../domain/bounds';
import { createClusterer } from '../../domain/clusters';
import { type Cluster, pinOf, without } from '../../domain/pin';

/** The pins in view but for the chosen asset, and the pin that was opened. */
export function usePins(
  viewport: Viewport | undefined,
  chosenId: string | undefined,
  stack: Cluster | undefined,
) {
  // New when an asset was added or moved, and when a status changed.
  const layout = useAssetLayout();
  const statuses = useAssetCounts();

  const clustersIn = useMemo(
    () => createClusterer(layout.assets.all()),
    [layout],
  );
  const clusters = useMemo(
    () => (viewport ? without(clustersIn(viewport), chosenId) : []),
    [clustersIn, viewport, chosenId],
  );
  return useMemo(() => {
    const pins = clusters.map((cluster) => pinOf(cluster, layout.assets));
    const stackPin = stack && pinOf(stack, layout.assets);
    return { statuses, pins, stackPin };
  }, [layout, clusters, stack, statuses]);
}
