import type { Asset, Position } from '@fault-tracker/contract';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';

import { useRouteParams } from '@/core/routing';
import { useAsset, useAssetLookup } from '@/core/sync';
import { useServices } from '@/wiring';

import {
  type Bounds,
  boundsAround,
  boundsOf,
  padBounds,
  spanM,
} from '../../domain/bounds';
import type { Cluster } from '../../domain/pin';

const AROUND_ASSET_M = 120;
const AROUND_USER_M = 1000;
/** No map zooms in far enough to draw assets apart within this span. */
const INSEPARABLE_M = 20;

const setAssetId = (assetId: string | undefined) =>
  router.setParams({ assetId });

/** What the map looks at and what is chosen on it. */
export function useCamera(user: Position | undefined) {
  const { sync } = useServices();
  const lookUp = useAssetLookup();
  const { assetId } = useRouteParams<{ assetId?: string }>();
  const asset = useAsset(assetId ?? '');

  const network = () =>
    padBounds(boundsOf(sync.view.getState().assets.all()), AROUND_ASSET_M);
  const [focus, setFocus] = useState<Bounds>(network);
  const [awaitsUser, setAwaitsUser] = useState(true);
  const [stack, setStack] = useState<Cluster>();
  const [shownId, setShownId] = useState<string>();
  const [tappedId, setTappedId] = useState<string>();
  const [isOnAsset, setOnAsset] = useState(false);

  const moveTo = useCallback((bounds: Bounds, onAsset = false) => {
    setAwaitsUser(false);
    setOnAsset(onAsset);
    setFocus(bounds);
  }, []);

  if (asset?.id !== shownId) {
    setShownId(asset?.id);
    setTappedId(undefined);
    // A pin that was tapped is in view already.
    if (asset && asset.id !== tappedId) {
      moveTo(boundsAround(asset, AROUND_ASSET_M), true);
    }
  } else if (awaitsUser && user) {
    moveTo(boundsAround(user, AROUND_USER_M));
  }

  const openPin = useCallback(
    (cluster: Cluster) => {
      const { assetIds } = cluster;
      setAwaitsUser(false);
      setOnAsset(false);
      setStack(undefined);
      if (assetIds.length === 1) {
        setTappedId(assetIds[0]);
        return setAssetId(assetIds[0]);
      }
      const bounds = boundsOf(assetIds.flatMap((id) => lookUp(id) ?? []));
      setAssetId(undefined);
      if (spanM(bounds) < INSEPARABLE_M) setStack(cluster);
      else moveTo(bounds);
    },
    [lookUp, moveTo],
  );

  return {
    focus,
    asset,
    /** The assets of a pin that zooming cannot split. */
    stack,
    openPin,
    showAsset(next: Asset) {
      moveTo(boundsAround(next, AROUND_ASSET_M), true);
      setAssetId(next.id);
    },
    /** Brings the asset back into the open after its card has changed size. */
    reframe() {
      if (asset && isOnAsset) setFocus({ ...focus });
    },
    close: () => (asset ? setAssetId(undefined) : setStack(undefined)),
    showNetwork: () => moveTo(network()),
    /** Moves to the user's position as soon as there is one. */
    showUser: () => setAwaitsUser(true),
  };
}
